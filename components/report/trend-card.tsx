import { lazy, type ReactElement } from 'react';

import { ChartSlot } from '@/components/charts/chart-slot';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import { periodsOf } from '@/lib/dashboard/history';
import { birdAndBreed } from '@/lib/farm/names';
import type { Batch } from '@/lib/records/batch';
import type { Trend } from '@/lib/report/trend';

const HatchRateChart = lazy(() => import('@/components/charts/hatch-rate-chart'));

interface TrendCardProps {
  batch: Batch;
  trend: Trend;
}

export function TrendCard({
  batch,
  trend: { hatches, overall, summary },
}: TrendCardProps): ReactElement {
  const format = useFormat();
  return (
    <SectionCard title="Hatch rate trend" subtitle={birdAndBreed(batch)} icon="activity">
      <Text variant="small">{summary}</Text>
      <ChartSlot>
        <HatchRateChart
          periods={periodsOf(hatches, 'batch')}
          overall={hatches.length > 1 ? overall.percent : null}
          markedKey={batch.id}
        />
      </ChartSlot>
      <Text variant="caption">
        {hatches.length > 1
          ? `The ring is this batch, and the dashed line your ${format.percent(overall.percent)} average.`
          : 'A trend will show after the next one.'}
      </Text>
    </SectionCard>
  );
}
