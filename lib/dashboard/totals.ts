import { rate, type Rate } from '@/lib/hatch/rates';
import { financesFrom } from '@/lib/money/finances';
import type { Batch } from '@/lib/records/batch';

/** Amounts are whole hundredths. Rates come from the sums, so a large batch counts for more. */
export interface Totals {
  batches: number;
  eggsSet: number;
  cost: number;
  revenue: number;
  profit: number;
  roiPercent: number | null;
  /** Eggs set in the batches that have any money entry. */
  eggsWithMoney: number;
  /** Over the batches that have an outcome. */
  hatchRate: Rate;
  /** Over the batches that have both an outcome and a cost: unrecorded chicks were not free. */
  costPerChick: number | null;
  /** Eggs set in those batches. */
  eggsCosted: number;
}

export function totalsOf(batches: readonly Batch[]): Totals {
  const all = { eggs: 0, eggsWithMoney: 0, cost: 0, revenue: 0 };
  const recorded = { eggs: 0, chicks: 0 };
  const costed = { eggs: 0, chicks: 0, cost: 0 };

  for (const { eggsSet, money, outcome } of batches) {
    all.eggs += eggsSet;
    if (money.length > 0) all.eggsWithMoney += eggsSet;
    for (const { kind, amount } of money) {
      all[kind === 'sale' ? 'revenue' : 'cost'] += amount;
      if (outcome && kind !== 'sale') costed.cost += amount;
    }
    if (!outcome) continue;
    recorded.eggs += eggsSet;
    recorded.chicks += outcome.hatched;
    if (money.every(({ kind }) => kind === 'sale')) continue;
    costed.eggs += eggsSet;
    costed.chicks += outcome.hatched;
  }

  return {
    ...financesFrom(all.cost, all.revenue, recorded.chicks),
    batches: batches.length,
    eggsSet: all.eggs,
    eggsWithMoney: all.eggsWithMoney,
    hatchRate: rate(recorded.chicks, recorded.eggs),
    costPerChick: financesFrom(costed.cost, 0, costed.chicks).costPerChick,
    eggsCosted: costed.eggs,
  };
}
