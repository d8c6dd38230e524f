import type { ReactElement } from 'react';
import { LineChart, type LineChartProps } from 'react-native-chart-kit/v2';

import { ChartFrame } from '@/components/charts/chart-frame';
import { usePalette } from '@/context/theme-context';

type BandRow = { day: number; low: number; high: number };

interface BandChartProps<Row extends BandRow> extends Required<
  Pick<LineChartProps<Row>, 'data' | 'series' | 'connectNulls' | 'yDomain' | 'formatYLabel'>
> {
  summary: string;
  height: number;
}

/** Lines by day, over a target band that may step or slope. */
export function BandChart<Row extends BandRow>({
  summary,
  height,
  series,
  ...chart
}: BandChartProps<Row>): ReactElement {
  const palette = usePalette();
  const edge = {
    color: palette.primary,
    strokeWidth: 1,
    strokeOpacity: 0.45,
    dot: false,
    area: true,
  };
  return (
    <ChartFrame summary={summary} height={height} className="-mx-2">
      {(size) => (
        <LineChart<Row>
          {...size}
          {...chart}
          xKey="day"
          // The library's own bands are level, so this one is an area with a second covering its foot.
          series={[
            { ...edge, yKey: 'high', areaFill: { fromOpacity: 0.14, toOpacity: 0.14 } },
            {
              ...edge,
              yKey: 'low',
              areaFill: { fromColor: palette.card, fromOpacity: 1, toOpacity: 1 },
            },
            ...series,
          ]}
          legend={false}
          decimation={false}
          labelStrategy="skip"
          formatXLabel={(day) => String(Math.floor(Number(day)))}
        />
      )}
    </ChartFrame>
  );
}
