import { lazy, type ReactElement } from 'react';

import { ChartSlot } from '@/components/charts/chart-slot';
import { DetailRow } from '@/components/ui/detail-row';
import { SectionCard } from '@/components/ui/section-card';
import { useFormat } from '@/context/format-context';
import { historyOf } from '@/lib/dashboard/history';
import type { Rate } from '@/lib/hatch/rates';
import type { Batch } from '@/lib/records/batch';
import { fractionText } from '@/lib/report/wording';

const HatchRateChart = lazy(() => import('@/components/charts/hatch-rate-chart'));

interface HatchHistoryCardProps {
  /** Those with an outcome, oldest first. */
  batches: readonly Batch[];
  overall: Rate;
}

export function HatchHistoryCard({ batches, overall }: HatchHistoryCardProps): ReactElement {
  const format = useFormat();
  const { grain, periods } = historyOf(batches);
  return (
    <SectionCard title="Hatch rate over time" subtitle={`Of eggs set, by ${grain}`} icon="activity">
      <ChartSlot>
        <HatchRateChart periods={periods} overall={overall.percent} />
      </ChartSlot>
      <DetailRow
        label="Overall hatch rate"
        value={format.percent(overall.percent)}
        hint={`The dashed line: ${fractionText(overall, format)} eggs in recorded hatches`}
      />
    </SectionCard>
  );
}
