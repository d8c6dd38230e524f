import { oldestFirst } from '@/lib/dashboard/oldest-first';
import { totalsOf } from '@/lib/dashboard/totals';
import type { Rate } from '@/lib/hatch/rates';
import type { Batch } from '@/lib/records/batch';
import { hasOutcome, type HatchedBatch } from '@/lib/report/egg-fates';
import { nameKey } from '@/lib/text';
import type { Format } from '@/lib/units/format';
import { roundTo } from '@/lib/units/rounding';

const MOST_HATCHES = 10;

export interface Trend {
  /** Oldest first, and always with the batch itself among them. */
  hatches: HatchedBatch[];
  /** Over every hatch of this bird and breed. */
  overall: Rate;
  summary: string;
}

function againstEarlier(batch: Batch, earlier: readonly Batch[], format: Format): string {
  const before = totalsOf(earlier).hatchRate.percent;
  if (before === null) return 'This is your first recorded hatch of this bird and breed.';
  const gap = roundTo((totalsOf([batch]).hatchRate.percent ?? 0) - before, 1);
  const size = `${format.decimal(Math.abs(gap), 1)} points ${gap > 0 ? 'above' : 'below'}`;
  const others =
    earlier.length === 1 ? 'earlier hatch' : `${format.count(earlier.length)} earlier hatches`;
  return `This hatch was ${gap === 0 ? 'level with' : size} your ${others} (${format.percent(before)}).`;
}

export function trendOf(batch: HatchedBatch, batches: readonly Batch[], format: Format): Trend {
  const breed = nameKey(batch.breed);
  const others = batches
    .filter(
      (other) =>
        other.bird.id === batch.bird.id && other.id !== batch.id && nameKey(other.breed) === breed,
    )
    .filter(hasOutcome);
  const alike = oldestFirst([...others, batch]);
  const index = alike.indexOf(batch);
  const first = Math.max(0, index + 1 - MOST_HATCHES);
  return {
    hatches: alike.slice(first, first + MOST_HATCHES),
    overall: totalsOf(alike).hatchRate,
    summary: againstEarlier(batch, alike.slice(0, index), format),
  };
}
