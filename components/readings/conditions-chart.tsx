import type { ReactElement } from 'react';

import { BandChart } from '@/components/readings/band-chart';
import { useFormat } from '@/context/format-context';
import { usePalette } from '@/context/theme-context';
import type { Measure } from '@/lib/logger/runs';
import { chartRows, type Conditions } from '@/lib/readings/chart-rows';

/** Of the axis, left clear above and below what is drawn. */
const MARGIN = 0.12;

interface ConditionsChartProps {
  conditions: Conditions;
  measure: Measure;
  height: number;
}

export default function ConditionsChart({
  conditions,
  measure,
  height,
}: ConditionsChartProps): ReactElement {
  const { unit, unitSign, decimal } = useFormat();
  const palette = usePalette();
  const rows = chartRows(conditions, measure, unit);
  const logged = rows.some(({ logger }) => logger !== undefined);
  const measured = rows.flatMap(({ reading, logger }) => [reading ?? [], logger ?? []].flat());
  const drawn = [...measured, ...rows.flatMap(({ low, high }) => [low, high])];
  const [bottom, top] = [Math.min(...drawn), Math.max(...drawn)];
  const margin = (top - bottom) * MARGIN;
  const [sign, decimals] = measure === 'temperature' ? [unitSign, 1] : ['%', 0];
  const figure = (value: number): string => decimal(value, decimals);
  const range =
    measured.length > 0
      ? `, from ${figure(Math.min(...measured))} to ${figure(Math.max(...measured))} ${sign}`
      : '';
  return (
    <BandChart
      summary={`Chart of ${measure} by day against its target range${range}`}
      height={height}
      data={rows}
      connectNulls={!logged}
      yDomain={[bottom - margin, top + margin]}
      formatYLabel={figure}
      series={[
        { yKey: 'logger', color: palette.info, strokeWidth: 1.25, dot: false },
        {
          yKey: 'lone',
          color: palette.info,
          strokeWidth: 0,
          dot: { radius: 1.5, fill: 'series', strokeWidth: 0 },
        },
        {
          yKey: 'reading',
          color: palette.foreground,
          strokeWidth: logged ? 0 : 1.25,
          dot: { radius: 2.5, fill: 'series', strokeWidth: 0 },
        },
        {
          yKey: 'flagged',
          color: palette.danger,
          strokeWidth: 0,
          dot: { radius: 5, shape: 'diamond', fill: 'series', strokeWidth: 0 },
        },
      ]}
    />
  );
}
