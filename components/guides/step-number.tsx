import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { toneTint } from '@/components/ui/tones';
import type { Tone } from '@/constants/palette';
import { cn } from '@/lib/class-names';

interface StepNumberProps {
  value: number;
  tone: Tone;
}

export function StepNumber({ value, tone }: StepNumberProps): ReactElement {
  return (
    <View
      className={cn(
        'min-h-7 min-w-7 items-center justify-center self-start rounded-full',
        toneTint[tone],
      )}
    >
      <Text variant="label" tone={tone}>
        {value}
      </Text>
    </View>
  );
}
