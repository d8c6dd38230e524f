import { oldestFirst } from '@/lib/dashboard/oldest-first';
import { financesOf } from '@/lib/money/finances';
import type { Batch } from '@/lib/records/batch';
import type { Brooder } from '@/lib/records/brooder';
import { broodingBatchIds } from '@/lib/schedule/status';

export interface Ranking {
  ranked: number;
  best?: Batch;
  /** Never the same batch as `best`. */
  worst?: Batch;
}

interface Entrant {
  batch: Batch;
  profit: number;
}

function firstWithMost(entrants: readonly Entrant[], sign: 1 | -1): Entrant | undefined {
  return entrants.reduce<Entrant | undefined>(
    (leader, next) => (!leader || sign * (next.profit - leader.profit) > 0 ? next : leader),
    undefined,
  );
}

/** Ranks the finished batches that have a money entry. A tie goes to the earlier set date. */
export function rankByProfit(batches: readonly Batch[], brooders: readonly Brooder[]): Ranking {
  const brooding = broodingBatchIds(brooders);
  const entrants = oldestFirst(batches)
    .filter(({ id, outcome, abandonedOn }) => outcome && !abandonedOn && !brooding.has(id))
    .filter(({ money }) => money.length > 0)
    .map((batch) => ({ batch, profit: financesOf(batch).profit }));
  const best = firstWithMost(entrants, 1);
  const rest = entrants.filter((entrant) => entrant !== best);
  return { ranked: entrants.length, best: best?.batch, worst: firstWithMost(rest, -1)?.batch };
}
