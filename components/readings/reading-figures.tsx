import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import { cn } from '@/lib/class-names';
import type { Flag } from '@/lib/readings/bands';
import type { FlaggedReading } from '@/lib/readings/flagged';

interface ReadingFiguresProps {
  reading: FlaggedReading;
  variant: 'label' | 'strong';
  className?: string;
}

/** A figure that is out of range is red, and says which way. */
export function ReadingFigures({ reading, variant, className }: ReadingFiguresProps): ReactElement {
  const { temperature } = useFormat();
  const { tempC, humidity, flags } = reading;
  const figure = (text: string, flag: Flag): ReactElement => (
    <Text variant={variant} tone={flag ? 'danger' : undefined}>
      {flag ? `${text} ${flag}` : text}
    </Text>
  );
  return (
    <View className={cn('flex-row flex-wrap gap-x-2', className)}>
      {figure(temperature(tempC), flags.temperature)}
      {humidity !== undefined && figure(`${humidity} %`, flags.humidity)}
    </View>
  );
}
