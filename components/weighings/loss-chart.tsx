import type { ReactElement } from 'react';

import { BandChart } from '@/components/readings/band-chart';
import { useFormat } from '@/context/format-context';
import { usePalette } from '@/context/theme-context';
import { dayNumbers } from '@/lib/schedule/plan';
import { ON_TRACK_POINTS, type WeightOutlook } from '@/lib/weighings/outlook';

interface LossChartProps {
  outlook: WeightOutlook;
  incubationDays: number;
  height: number;
}

export default function LossChart({
  outlook,
  incubationDays,
  height,
}: LossChartProps): ReactElement {
  const { percent } = useFormat();
  const palette = usePalette();
  const { points, projectedPercent, targetPercent } = outlook;
  const rows = dayNumbers(0, Math.max(incubationDays, outlook.daysIn)).map((daysIn) => {
    const share = daysIn / incubationDays;
    return {
      day: daysIn + 1,
      low: (targetPercent - ON_TRACK_POINTS) * share,
      high: (targetPercent + ON_TRACK_POINTS) * share,
      target: targetPercent * share,
      weighed: points.find((point) => point.daysIn === daysIn)?.percent,
      projected: daysIn >= outlook.daysIn ? projectedPercent * share : undefined,
    };
  });
  return (
    <BandChart
      summary={`Chart of weight lost by day, heading for ${percent(projectedPercent)} against a target of ${percent(targetPercent)}`}
      height={height}
      data={rows}
      connectNulls
      yDomain={{ includeZero: true, nice: true }}
      formatYLabel={(value) => `${value} %`}
      series={[
        { yKey: 'target', color: palette.primary, strokeWidth: 1.5, dot: false },
        {
          yKey: 'projected',
          color: palette.foreground,
          strokeWidth: 1.5,
          strokeDasharray: [2, 5],
          dot: false,
        },
        {
          yKey: 'weighed',
          color: palette.foreground,
          strokeWidth: 2,
          dot: { radius: 3.5, fill: 'series', strokeWidth: 0 },
        },
      ]}
    />
  );
}
