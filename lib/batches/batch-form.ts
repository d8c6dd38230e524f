import { z } from 'zod';

import { type BatchValues, type DraftContext, draftOf } from '@/lib/batches/draft';
import type { CalendarDate, ClockTime } from '@/lib/dates/calendar';
import { longDate, shortDate } from '@/lib/dates/format';
import { optionalNameField, wholeField } from '@/lib/forms/fields';
import { refuse } from '@/lib/forms/refuse';
import { eggCountProblem } from '@/lib/hatch/counts';
import type { Batch } from '@/lib/records/batch';
import { LIMITS } from '@/lib/records/kinds';
import { planOf } from '@/lib/schedule/plan';

export interface BatchEntry {
  batch: Batch;
  /** For the incubator's other batches, when its type was changed on the way. */
  keepTargets: boolean;
  turningTimes: ClockTime[];
}

function dateProblem(batch: Batch, values: BatchValues, today: CalendarDate): string | null {
  const { setDate, outcome, candlings } = batch;
  if (values.dateIs === 'hatch' && setDate < today) {
    const earliest = planOf({ ...batch, setDate: today }).hatchDate;
    return `That is too soon. Eggs set today would hatch from ${shortDate(earliest)}.`;
  }
  if (outcome?.hatchedOn && setDate > outcome.hatchedOn) {
    return `These eggs hatched on ${longDate(outcome.hatchedOn)}. Choose an earlier date.`;
  }
  if (setDate > today && (outcome || candlings.length > 0)) {
    return `These eggs have ${outcome ? 'hatched' : 'been candled'}, so the set date cannot be in the future.`;
  }
  return null;
}

export function batchForm(context: DraftContext): z.ZodType<BatchEntry, BatchValues> {
  const typed = z.object({
    eggsSet: wholeField(context.format, LIMITS.eggs),
    name: optionalNameField,
    breed: optionalNameField,
    eggSource: optionalNameField,
  });
  return z.custom<BatchValues>().transform((values, check) => {
    for (const { path, message } of typed.safeParse(values).error?.issues ?? []) {
      refuse(check, message, ...path);
    }
    const batch = draftOf(values, context);
    if (!batch) {
      refuse(check, 'Choose a bird and an incubator.', 'birdId');
      return z.NEVER;
    }
    refuse(check, eggCountProblem(batch), 'eggsSet');
    refuse(check, dateProblem(batch, values, context.today), 'date');
    return { batch, keepTargets: values.setup.keepTargets, turningTimes: values.turningTimes };
  });
}
