import { z } from 'zod';

import type { CalendarDate } from '@/lib/dates/calendar';
import { wholeField } from '@/lib/forms/fields';
import { refuse } from '@/lib/forms/refuse';
import { eggCountProblem, type OutcomeCounts, takenOut } from '@/lib/hatch/counts';
import { dateSinceSetField, eggCountField } from '@/lib/forms/entry-fields';
import type { Batch } from '@/lib/records/batch';
import { LIMITS } from '@/lib/records/kinds';
import { dayOfDate, planOf } from '@/lib/schedule/plan';
import type { Format } from '@/lib/units/format';

/** Past this, the keeper is more likely catching up on records than watching a late hatch. */
const LIKELY_DAYS_LATE = 7;

type OutcomeValues = Record<keyof OutcomeCounts | 'hatchedOn', string>;
export type OutcomeDraft = OutcomeCounts & { hatchedOn: CalendarDate };

export function outcomeCountsForm(
  format: Format,
): z.ZodObject<Record<keyof OutcomeCounts, z.ZodType<number, string>>> {
  const count = eggCountField(format);
  return z.object({ hatched: count, pipped: count, deadInShell: count, clear: count });
}

export function outcomeForm(
  format: Format,
  batch: Batch,
  today: CalendarDate,
): z.ZodType<OutcomeDraft, OutcomeValues> {
  return outcomeCountsForm(format)
    .extend({
      hatched: wholeField(format, LIMITS.eggCount),
      hatchedOn: dateSinceSetField(batch.setDate, today),
    })
    .superRefine((outcome, context) => {
      if (context.issues.length > 0) return;
      refuse(context, eggCountProblem({ ...batch, outcome }), 'total');
    });
}

/** A new outcome starts with the clears that candling has found. */
export function outcomeValues(format: Format, batch: Batch, today: CalendarDate): OutcomeValues {
  const { outcome } = batch;
  const { dueDate } = planOf(batch);
  const longAgo = dayOfDate(dueDate, today) > LIKELY_DAYS_LATE;
  return {
    hatched: format.fieldText(outcome?.hatched),
    pipped: format.fieldText(outcome?.pipped),
    deadInShell: format.fieldText(outcome?.deadInShell),
    clear: format.fieldText(outcome?.clear ?? (takenOut(batch.candlings).clear || undefined)),
    hatchedOn: outcome?.hatchedOn ?? (longAgo ? dueDate : today),
  };
}
