import { lazy, type ReactElement } from 'react';

import { ChartSlot } from '@/components/charts/chart-slot';
import { ChartKey } from '@/components/readings/chart-key';
import { Callout } from '@/components/ui/callout';
import { FigureBox } from '@/components/ui/figure-box';
import { Text } from '@/components/ui/text';
import { TileGrid } from '@/components/ui/tile-grid';
import { useFormat } from '@/context/format-context';
import { useBatchStatus } from '@/hooks/use-batch';
import type { Batch } from '@/lib/records/batch';
import { planOf } from '@/lib/schedule/plan';
import { adviceWords } from '@/lib/weighings/advice-words';
import type { WeightOutlook } from '@/lib/weighings/outlook';

const LossChart = lazy(() => import('@/components/weighings/loss-chart'));

const CHART_HEIGHT = 180;
const ADVICE_TONES = { hold: 'primary', raise: 'warning', lower: 'warning' } as const;

interface LossOutlookProps {
  batch: Batch;
  outlook: WeightOutlook;
}

export function LossOutlook({ batch, outlook }: LossOutlookProps): ReactElement {
  const { percent } = useFormat();
  const canAdjust = useBatchStatus(batch) === 'incubating';
  const tone = outlook.advice ? ADVICE_TONES[outlook.advice] : 'neutral';
  return (
    <>
      <TileGrid>
        <FigureBox
          label="Lost"
          value={percent(outlook.lossPercent)}
          caption={`by day ${outlook.daysIn + 1}`}
        />
        <FigureBox
          label="Projected"
          tone={tone}
          value={percent(outlook.projectedPercent)}
          caption="at full term"
        />
        <FigureBox label="Target" value={percent(outlook.targetPercent)} caption="at full term" />
      </TileGrid>
      <Callout tone={tone} icon="droplet" {...adviceWords(outlook, canAdjust)} />
      <ChartSlot height={CHART_HEIGHT}>
        <LossChart
          outlook={outlook}
          incubationDays={planOf(batch).incubationDays}
          height={CHART_HEIGHT}
        />
      </ChartSlot>
      <ChartKey labels={{ dot: 'Loss by day', target: 'Target', band: 'On track' }} />
      {outlook.estimated && (
        <Text variant="caption">
          Where these eggs were not weighed, their loss is estimated from the days that followed.
        </Text>
      )}
    </>
  );
}
