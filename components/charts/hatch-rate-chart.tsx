import type { ReactElement } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';

import { ChartFrame } from '@/components/charts/chart-frame';
import { useFormat } from '@/context/format-context';
import { usePalette } from '@/context/theme-context';
import type { Period } from '@/lib/dashboard/history';

interface HatchRateChartProps {
  periods: readonly Period[];
  /** Drawn as a dashed line. */
  overall: number | null;
  /** The period to ring. */
  markedKey?: string;
}

export default function HatchRateChart({
  periods,
  overall,
  markedKey,
}: HatchRateChartProps): ReactElement {
  const format = useFormat();
  const palette = usePalette();
  const points = periods.map(({ key, label, totals }) => ({
    key,
    label,
    percent: totals.hatchRate.percent,
  }));
  const labels = new Map(points.map(({ key, label }) => [key, label]));
  const marked = points.findIndex(({ key }) => key === markedKey);
  const spoken = points.map(({ label, percent }) => `${label} ${format.percent(percent)}`);
  return (
    <ChartFrame summary={`Hatch rate: ${spoken.join('; ')}`} className="-mx-2">
      {(size) => (
        <LineChart
          {...size}
          data={points}
          xKey="key"
          series={[{ yKey: 'percent', strokeWidth: 2.5, area: points.length > 1 }]}
          yDomain={[0, 100]}
          dots={{ radius: points.length > 12 ? 3 : 4.5, fill: palette.primary }}
          selectedIndex={marked < 0 ? undefined : marked}
          activeDot={{ radius: 7, fill: palette.card, stroke: palette.accent, strokeWidth: 3.5 }}
          referenceLines={
            overall === null
              ? []
              : [{ y: overall, color: palette.neutral, strokeDasharray: [4, 4] }]
          }
          labelStrategy="skip"
          formatXLabel={(key) => labels.get(String(key)) ?? ''}
          formatYLabel={(percent) => `${percent} %`}
          showHorizontalGridLines
        />
      )}
    </ChartFrame>
  );
}
