import type { Outcome } from '@/lib/records/batch';
import { percentOf } from '@/lib/units/rounding';

/** A rate with its fraction. `percent` is null when there is no denominator. */
export interface Rate {
  part: number;
  whole: number;
  percent: number | null;
}

export interface HatchRates {
  fertility: Rate;
  ofSet: Rate;
  ofFertile: Rate;
}

export function rate(part: number, whole: number): Rate {
  return { part, whole, percent: percentOf(part, whole) };
}

export function hatchRates(
  eggsSet: number,
  { hatched, clear }: Pick<Outcome, 'hatched' | 'clear'>,
): HatchRates {
  const fertile = eggsSet - clear;
  return {
    fertility: rate(fertile, eggsSet),
    ofSet: rate(hatched, eggsSet),
    ofFertile: rate(hatched, fertile),
  };
}
