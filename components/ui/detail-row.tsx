import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/palette';

interface DetailRowProps {
  label: string;
  value: string | number;
  /** A line beneath, such as how the value was worked out. */
  hint?: string;
  tone?: Tone;
  className?: string;
}

export function DetailRow({ label, value, hint, tone, className }: DetailRowProps): ReactElement {
  return (
    <View role="group" aria-label={label} className={className}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        <Text variant="muted" className="max-w-full">
          {label}
        </Text>
        <Text variant="strong" tone={tone} className="ml-auto max-w-full">
          {value}
        </Text>
      </View>
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
