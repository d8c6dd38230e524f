import type { ReactElement } from 'react';
import { View } from 'react-native';

import { YARDSTICKS } from '@/components/dashboard/yardsticks';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { toneTint } from '@/components/ui/tones';
import { useFormat } from '@/context/format-context';
import { cn } from '@/lib/class-names';
import { type ComparedGroup, FEW_EGGS, figureOf, type Yardstick } from '@/lib/dashboard/compare';
import type { Format } from '@/lib/units/format';

function figureText(value: number | null, yardstick: Yardstick, format: Format): string {
  if (yardstick === 'hatchRate') return format.percent(value);
  return yardstick === 'profit' && value !== null ? format.signedMoney(value) : format.money(value);
}

interface ComparedGroupCardProps {
  group: ComparedGroup;
  rankedBy: Yardstick;
}

export function ComparedGroupCard({ group, rankedBy }: ComparedGroupCardProps): ReactElement {
  const format = useFormat();
  const { name, bird, place, totals } = group;
  const placeTone = place === 1 ? 'warning' : 'neutral';
  return (
    <Card role="group" aria-label={bird ? `${name}, ${bird}` : name} className="mb-3 gap-2 p-3">
      <View className="flex-row items-center gap-3">
        <View className={cn('min-w-9 items-center rounded-xl p-2', toneTint[placeTone])}>
          <Text variant="label" tone={placeTone}>
            {place ?? '—'}
          </Text>
        </View>
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="strong">
            {name}
          </Text>
          <Text variant="caption">
            {bird ? `${bird} · ` : ''}
            {format.counted(totals.batches, 'batch', 'batches')}
          </Text>
        </View>
        {place !== null && figureOf(totals, rankedBy).eggs < FEW_EGGS && <Badge label="Few eggs" />}
      </View>
      <View className="flex-row flex-wrap">
        {YARDSTICKS.map(({ value: yardstick, label }) => {
          const { value, eggs } = figureOf(totals, yardstick);
          const tone = value === null ? 'neutral' : value < 0 ? 'danger' : 'primary';
          const chosen = yardstick === rankedBy;
          return (
            <View
              key={yardstick}
              role="group"
              aria-label={label}
              className={cn(
                'min-w-[30%] grow items-center rounded-xl px-1 py-2',
                chosen && toneTint[tone],
              )}
            >
              <Text variant="caption">{label}</Text>
              <Text
                variant="strong"
                tone={chosen || tone === 'danger' ? tone : undefined}
                className="font-black"
              >
                {figureText(value, yardstick, format)}
              </Text>
              <Text variant="caption">
                {eggs === 0 ? 'Not recorded' : format.counted(eggs, 'egg')}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
