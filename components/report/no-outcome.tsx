import type { ReactElement } from 'react';

import { ProfitSteps } from '@/components/money/profit-steps';
import { useOpenBatch } from '@/components/report/use-open-batch';
import { EmptyState } from '@/components/ui/empty-state';
import { longDate } from '@/lib/dates/format';
import type { Batch } from '@/lib/records/batch';

interface NoOutcomeProps {
  batch: Batch;
}

/** The report of a batch that was abandoned, or has yet to hatch. */
export function NoOutcome({ batch }: NoOutcomeProps): ReactElement {
  const openBatch = useOpenBatch(batch.id);
  const { abandonedOn } = batch;
  return (
    <>
      <EmptyState
        compact
        icon="egg"
        title={abandonedOn ? `Abandoned on ${longDate(abandonedOn)}` : 'No hatch recorded yet'}
        body={
          abandonedOn
            ? 'Its eggs and money count in your lifetime totals, but not in your hatch rates.'
            : 'Record the hatch in the batch’s Actions to see how it went.'
        }
        action={{ label: 'Open batch', onPress: () => openBatch('actions') }}
      />
      {batch.money.length > 0 && <ProfitSteps batch={batch} />}
    </>
  );
}
