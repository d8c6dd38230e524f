import type { Batch } from '@/lib/records/batch';
import { percentOf, roundTo, sumOf } from '@/lib/units/rounding';

/** Amounts are whole hundredths. Null means that there is nothing to divide by. */
export interface Finances {
  cost: number;
  revenue: number;
  profit: number;
  costPerChick: number | null;
  roiPercent: number | null;
}

export function financesFrom(cost: number, revenue: number, hatched: number): Finances {
  const profit = revenue - cost;
  return {
    cost,
    revenue,
    profit,
    costPerChick: hatched === 0 ? null : roundTo(cost / hatched),
    roiPercent: percentOf(profit, cost),
  };
}

export function financesOf({ money, outcome }: Pick<Batch, 'money' | 'outcome'>): Finances {
  return financesFrom(
    sumOf(money, ({ kind, amount }) => (kind === 'sale' ? 0 : amount)),
    sumOf(money, ({ kind, amount }) => (kind === 'sale' ? amount : 0)),
    outcome?.hatched ?? 0,
  );
}
