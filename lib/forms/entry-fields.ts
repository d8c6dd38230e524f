import { z } from 'zod';

import type { CalendarDate } from '@/lib/dates/calendar';
import { longDate } from '@/lib/dates/format';
import { optionalField, wholeField } from '@/lib/forms/fields';
import type { Batch } from '@/lib/records/batch';
import { LIMITS } from '@/lib/records/kinds';
import { planOf } from '@/lib/schedule/plan';
import { isRunning } from '@/lib/schedule/status';
import type { Format } from '@/lib/units/format';

// What the forms for a batch's readings, weighings, candlings and outcome have in common.

/** Blank means none. */
export function eggCountField(format: Format): z.ZodType<number, string> {
  return optionalField(wholeField(format, LIMITS.eggCount)).transform((count) => count ?? 0);
}

export function dateSinceSetField(
  setDate: CalendarDate,
  today: CalendarDate,
): z.ZodType<CalendarDate, string> {
  return z.iso
    .date('Choose a date.')
    .refine((date) => date >= setDate, `The eggs were not set until ${longDate(setDate)}.`)
    .refine((date) => date <= today, 'Choose today or an earlier day.');
}

/** The date that a new entry starts with: today, or the last day of a batch that has ended. */
export function usualEntryDate(batch: Batch, today: CalendarDate): CalendarDate {
  if (isRunning(batch)) return today;
  const end = batch.outcome?.hatchedOn ?? batch.abandonedOn ?? planOf(batch).dueDate;
  return end < today ? end : today;
}
