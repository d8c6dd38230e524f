import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { toneTint } from '@/components/ui/tones';
import { cn } from '@/lib/class-names';
import { initialsOf } from '@/lib/stories/feed';
import { sumOf } from '@/lib/units/rounding';

const TONES = ['primary', 'info', 'accent', 'warning'] as const;

interface AuthorMarkProps {
  name: string;
  large?: boolean;
}

/** Initials on a disc whose colour stays with the name. */
export function AuthorMark({ name, large = false }: AuthorMarkProps): ReactElement {
  const tone =
    TONES[sumOf([...name], (letter) => letter.charCodeAt(0)) % TONES.length] ?? 'primary';
  return (
    <View
      aria-hidden
      className={cn(
        'items-center justify-center rounded-full border',
        large ? 'h-24 w-24' : 'h-10 w-10',
        toneTint[tone],
      )}
    >
      <Text variant={large ? 'display' : 'label'} tone={tone} allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
