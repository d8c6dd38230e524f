import type { Batch } from '@/lib/records/batch';
import { COST_KINDS, type MoneyKind } from '@/lib/records/kinds';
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

export function totalOfKind(money: Batch['money'], kind: MoneyKind): number {
  return sumOf(money, (entry) => (entry.kind === kind ? entry.amount : 0));
}

export function financesOf({ money, outcome }: Pick<Batch, 'money' | 'outcome'>): Finances {
  const cost = sumOf(COST_KINDS, (kind) => totalOfKind(money, kind));
  return financesFrom(cost, totalOfKind(money, 'sale'), outcome?.hatched ?? 0);
}
