import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/class-names';

const dots = {
  past: 'border-input bg-input',
  current: 'border-primary bg-primary',
  future: 'border-input bg-card',
};

export interface Period {
  key: string;
  title: string;
  hint?: string;
  value?: string;
  state: keyof typeof dots;
}

interface TimelineProps {
  periods: readonly Period[];
  /** The badge on the current period. */
  currentLabel: string;
}

export function Timeline({ periods, currentLabel }: TimelineProps): ReactElement {
  return (
    <View role="list">
      {periods.map(({ key, title, hint, value, state }, index) => {
        const tone = state === 'current' ? 'primary' : undefined;
        return (
          <View key={key} role="listitem" className="flex-row gap-3">
            <View className="items-center">
              <View className={cn('w-0.5 flex-1 bg-border', index === 0 && 'opacity-0')} />
              <View className={cn('h-3 w-3 rounded-full border-2', dots[state])} />
              <View
                className={cn(
                  'w-0.5 flex-1 bg-border',
                  index === periods.length - 1 && 'opacity-0',
                )}
              />
            </View>
            <Card tone={tone} className="my-1 flex-1 flex-row items-center p-3">
              <View className="flex-1 gap-0.5">
                <View className="flex-row flex-wrap items-center gap-x-2">
                  <Text
                    variant="label"
                    tone={state === 'past' ? 'neutral' : tone}
                    className="max-w-full"
                  >
                    {title}
                  </Text>
                  {tone && (
                    <Badge label={currentLabel} tone={tone} className="rounded-full bg-card" />
                  )}
                </View>
                {hint ? <Text variant="caption">{hint}</Text> : null}
              </View>
              {value ? (
                <Text variant="strong" tone={state === 'past' ? 'neutral' : tone}>
                  {value}
                </Text>
              ) : null}
            </Card>
          </View>
        );
      })}
    </View>
  );
}
