import type { ReactElement } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';

import { ChartFrame } from '@/components/charts/chart-frame';
import { useFormat } from '@/context/format-context';
import { usePalette } from '@/context/theme-context';
import type { Period } from '@/lib/dashboard/history';

interface ProfitChartProps {
  periods: readonly Period[];
}

export default function ProfitChart({ periods }: ProfitChartProps): ReactElement {
  const format = useFormat();
  const palette = usePalette();
  const bars = periods.map(({ key, totals: { profit } }) => ({
    key,
    gain: profit >= 0 ? profit / 100 : null,
    loss: profit < 0 ? profit / 100 : null,
  }));
  const spoken = periods.map(
    ({ label, totals }) => `${label} ${format.signedMoney(totals.profit)}`,
  );
  return (
    <ChartFrame summary={`Profit: ${spoken.join('; ')}`} className="-mx-2">
      {(size) => (
        <BarChart
          {...size}
          data={bars}
          xKey="key"
          mode="stacked"
          series={[
            { yKey: 'gain', color: palette['primary-tint'] },
            { yKey: 'loss', color: palette['danger-tint'] },
          ]}
          legend={false}
          barRadius={3}
          // One or two bars would otherwise fill the chart's width.
          barWidthRatio={Math.min(0.8, bars.length * 0.18)}
          formatXLabel={(_key, index) => periods[index]?.label ?? ''}
          formatYLabel={(amount) => format.money(Math.round(amount * 100))}
        />
      )}
    </ChartFrame>
  );
}
