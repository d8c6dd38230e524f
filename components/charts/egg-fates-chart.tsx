import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';

import { ChartFrame } from '@/components/charts/chart-frame';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import { usePalette } from '@/context/theme-context';
import type { EggFate } from '@/lib/report/egg-fates';
import { sumOf } from '@/lib/units/rounding';

interface EggFatesChartProps {
  fates: readonly EggFate[];
}

export default function EggFatesChart({ fates }: EggFatesChartProps): ReactElement {
  const format = useFormat();
  const palette = usePalette();
  const total = sumOf(fates, ({ eggs }) => eggs);
  const slices = fates
    .filter(({ eggs }) => eggs > 0)
    .map(({ name, eggs, colour }) => ({ name, eggs, color: palette[colour] }));
  const spoken = slices.map(({ name, eggs }) => `${eggs} ${name.toLowerCase()}`);
  return (
    <ChartFrame summary={`Of ${total} set: ${spoken.join('; ')}`}>
      {(size) => (
        <DonutChart
          {...size}
          data={slices}
          valueKey="eggs"
          legend={false}
          innerRadiusRatio={0.62}
          sliceSeparator={slices.length > 1}
          centerLabel={
            <View className="items-center">
              <Text variant="figure">{format.count(total)}</Text>
              <Text variant="caption">{total === 1 ? 'egg set' : 'eggs set'}</Text>
            </View>
          }
        />
      )}
    </ChartFrame>
  );
}
