import { type CalendarDate, daysBetween } from '@/lib/dates/calendar';
import { longDate } from '@/lib/dates/format';
import { hatchRates } from '@/lib/hatch/rates';
import type { Batch } from '@/lib/records/batch';
import { dayOfDate, planOf } from '@/lib/schedule/plan';
import { dayCounter, hatchWindow, isRunning } from '@/lib/schedule/status';
import type { Format } from '@/lib/units/format';

/** Model-estimated: eggs kept a little cool can hatch this many days past full term. */
const DAYS_WORTH_WAITING = 3;

/** Where a batch stands, in two short lines. */
export function standingOf(
  batch: Batch,
  today: CalendarDate,
  format: Format,
): { headline: string; detail: string } {
  const { outcome, abandonedOn, setDate, eggsSet } = batch;
  if (outcome) {
    const { percent } = hatchRates(eggsSet, outcome).ofSet;
    return {
      headline: `${format.count(outcome.hatched)} hatched`,
      detail: `${format.percent(percent)} of ${format.count(eggsSet)} set on ${longDate(setDate)}`,
    };
  }
  if (abandonedOn) {
    const day = dayOfDate(setDate, abandonedOn);
    return {
      headline: day < 1 ? 'Never set' : `Ended on day ${day}`,
      detail: longDate(abandonedOn),
    };
  }
  const plan = planOf(batch);
  return { headline: dayCounter(plan, today), detail: `Hatch expected ${hatchWindow(plan)}` };
}

/** From full term until the outcome is saved. */
export function waitingAdvice(batch: Batch, today: CalendarDate): string | null {
  const daysLate = daysBetween(planOf(batch).dueDate, today);
  if (!isRunning(batch) || daysLate < 0) return null;
  if (daysLate === 0) return 'Keep the lid shut and wait. A chick can take a day to hatch.';
  return daysLate <= DAYS_WORTH_WAITING
    ? 'Late hatches are common. Keep the lid shut and wait a little longer.'
    : 'Candle the eggs that are left, and wait on any that show life.';
}
