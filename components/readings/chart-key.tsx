import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

const SWATCHES = {
  band: 'h-3 w-4 border-y border-primary/40 bg-primary/15',
  dot: 'h-1.5 w-1.5 rounded-full bg-foreground',
  flag: 'h-2 w-2 rotate-45 bg-danger',
  logger: 'h-0.5 w-4 bg-info',
  target: 'h-0.5 w-4 bg-primary',
};

interface ChartKeyProps {
  /** What each mark on the chart means. False leaves one out. */
  labels: Partial<Record<keyof typeof SWATCHES, string | false>>;
}

export function ChartKey({ labels }: ChartKeyProps): ReactElement {
  const marks = Object.keys(labels) as (keyof typeof SWATCHES)[];
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
      {marks
        .filter((mark) => labels[mark])
        .map((mark) => (
          <View key={mark} className="flex-row items-center gap-1.5">
            <View className={SWATCHES[mark]} />
            <Text variant="caption">{labels[mark]}</Text>
          </View>
        ))}
    </View>
  );
}
