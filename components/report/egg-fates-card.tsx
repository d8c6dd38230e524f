import { lazy, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChartSlot } from '@/components/charts/chart-slot';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import { usePalette } from '@/context/theme-context';
import type { EggFate } from '@/lib/report/egg-fates';

const EggFatesChart = lazy(() => import('@/components/charts/egg-fates-chart'));

interface EggFatesCardProps {
  fates: readonly EggFate[];
}

export function EggFatesCard({ fates }: EggFatesCardProps): ReactElement {
  const format = useFormat();
  const palette = usePalette();
  return (
    <SectionCard title="Where every egg went" icon="pie-chart" tone="warning">
      <ChartSlot>
        <EggFatesChart fates={fates} />
      </ChartSlot>
      <View className="gap-2">
        {fates.map(({ name, colour, eggs, percentOfSet }) => (
          <View key={name} role="group" aria-label={name} className="flex-row items-center gap-2">
            <View className="h-3 w-3 rounded-full" style={{ backgroundColor: palette[colour] }} />
            <Text variant={eggs > 0 ? 'small' : 'muted'} className="flex-1">
              {name}
            </Text>
            <Text variant={eggs > 0 ? 'label' : 'muted'}>{format.count(eggs)}</Text>
            <Text variant="muted" className="min-w-16 text-right">
              {format.percent(percentOfSet)}
            </Text>
          </View>
        ))}
      </View>
    </SectionCard>
  );
}
