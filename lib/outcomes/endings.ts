import type { CalendarDate } from '@/lib/dates/calendar';
import { updateBatch } from '@/lib/farm/edits';
import { type OutcomeCounts, outcomeTotal, takenOut } from '@/lib/hatch/counts';
import { caughtUp } from '@/lib/incubators/machines';
import type { OutcomeDraft } from '@/lib/outcomes/outcome-form';
import type { Batch } from '@/lib/records/batch';
import type { Farm } from '@/lib/records/farm';
import { counted } from '@/lib/text';

export function withOutcome(farm: Farm, batchId: string, draft: OutcomeDraft, now: Date): Farm {
  return updateBatch(farm, batchId, ({ outcome }) => ({
    outcome: { ...draft, recordedAt: outcome?.recordedAt ?? now.toISOString() },
  }));
}

/** With no hatch there are no chicks, so the batch's brooder goes too. */
export function withoutOutcome(farm: Farm, batchId: string): Farm {
  return {
    ...updateBatch(farm, batchId, (batch) =>
      caughtUp({ ...batch, outcome: undefined }, farm.incubators),
    ),
    brooders: farm.brooders.filter((brooder) => brooder.batchId !== batchId),
  };
}

export function abandonBatch(farm: Farm, batchId: string, abandonedOn: CalendarDate): Farm {
  return updateBatch(farm, batchId, () => ({ abandonedOn }));
}

export function resumeBatch(farm: Farm, batchId: string): Farm {
  return updateBatch(farm, batchId, (batch) =>
    caughtUp({ ...batch, abandonedOn: undefined }, farm.incubators),
  );
}

/** "20 of 24 eggs counted." */
export function outcomeProgress(batch: Batch, counts: OutcomeCounts | undefined): string {
  const { earlyDead } = takenOut(batch.candlings);
  const eggs = counted(batch.eggsSet, 'egg');
  if (!counts) return `${eggs} to count.`;
  const early = earlyDead > 0 ? `, with ${counted(earlyDead, 'early death')} from candling` : '';
  return `${outcomeTotal(counts) + earlyDead} of ${eggs} counted${early}.`;
}
