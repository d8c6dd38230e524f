import type { CalendarDate } from '@/lib/dates/calendar';
import type { Batch } from '@/lib/records/batch';
import { planOf, targetsOn } from '@/lib/schedule/plan';
import type { Format } from '@/lib/units/format';

/** Still air is warmer the higher it is, so its target holds only at the top of the eggs. */
export function isStillAirOn(batch: Batch, date: CalendarDate): boolean {
  const moved = date >= planOf(batch).lockdownDate;
  return ((moved && batch.hatcher) || batch.incubator).type === 'stillAir';
}

/** The day's targets in words. Batches that share a machine may each want their own. */
export function targetHints(
  batches: readonly Batch[],
  date: CalendarDate,
  format: Format,
): { temperature: string; humidity: string } {
  const targets = batches.map((batch) => targetsOn(planOf(batch), date));
  const span = (values: number[], text: (value: number) => string): string =>
    [...new Set([Math.min(...values), Math.max(...values)].map(text))].join('–');
  const degrees = span(
    targets.map(({ tempC }) => tempC),
    format.degrees,
  );
  const percent = span(
    targets.map(({ humidity }) => humidity),
    String,
  );
  const place = batches.some((batch) => isStillAirOn(batch, date)) ? ' at the top of the eggs' : '';
  return {
    temperature: `Target ${degrees} ${format.unitSign}${place}`,
    humidity: `Target ${percent} %`,
  };
}
