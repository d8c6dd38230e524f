import { financesOf } from '@/lib/money/finances';
import type { Batch } from '@/lib/records/batch';
import type { MoneyEntry } from '@/lib/records/money-entry';
import { compareText } from '@/lib/text';
import { roundTo, sumOf } from '@/lib/units/rounding';

/** A tariff is kept in ten-thousandths. */
export const TARIFF_SCALE = 10_000;

type Power = NonNullable<MoneyEntry['power']>;

export function kilowattHours({ watts, heatingPercent, days }: Power): number {
  return (watts * heatingPercent * 24 * days) / 100_000;
}

/** In hundredths. */
export function electricityCost(power: Power): number {
  return roundTo((kilowattHours(power) * power.tariff * 100) / TARIFF_SCALE);
}

/** Within a day, the entry made last comes first. */
export function newestFirst(money: readonly MoneyEntry[]): MoneyEntry[] {
  return [...money].reverse().sort((a, b) => compareText(b.date, a.date));
}

interface BreakEven {
  price: number;
  chicksToSell: number;
  /** Null before the hatch. */
  unsold: number | null;
}

/** Null when the batch has covered its costs, or no sale has named a price. */
export function breakEven(batch: Pick<Batch, 'money' | 'outcome'>, lost: number): BreakEven | null {
  const lots = newestFirst(batch.money).flatMap(({ kind, lot }) => (kind === 'sale' && lot) || []);
  const price = lots.find((lot) => lot.price > 0)?.price;
  const { profit } = financesOf(batch);
  if (profit >= 0 || !price) return null;
  const gone = lost + sumOf(lots, ({ quantity }) => quantity);
  return {
    price,
    chicksToSell: Math.ceil(-profit / price),
    unsold: batch.outcome ? Math.max(0, batch.outcome.hatched - gone) : null,
  };
}
