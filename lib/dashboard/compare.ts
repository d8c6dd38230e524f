import { type Totals, totalsOf } from '@/lib/dashboard/totals';
import { incubatorName } from '@/lib/farm/names';
import { groupBy } from '@/lib/group-by';
import type { Batch } from '@/lib/records/batch';
import type { Farm } from '@/lib/records/farm';
import { isRunning } from '@/lib/schedule/status';
import { nameKey } from '@/lib/text';

export type Grouping = 'bird' | 'breed' | 'incubator' | 'eggSource' | 'year';
export type Yardstick = 'hatchRate' | 'costPerChick' | 'profit';

/** Below this many eggs, chance alone can move a hatch rate by 15 points or more. */
export const FEW_EGGS = 30;

type Records = Pick<Farm, 'batches' | 'birds' | 'incubators'>;

export interface ComparedGroup {
  key: string;
  name: string;
  /** The bird that a breed belongs to. */
  bird?: string;
  totals: Totals;
  /** Equal figures share a place. Null when the group has no figure to be placed by. */
  place: number | null;
}

const KEYS: Record<Grouping, (batch: Batch) => string> = {
  bird: ({ bird }) => bird.id,
  breed: ({ bird, breed }) => `${bird.id}/${nameKey(breed)}`,
  incubator: ({ incubator }) => incubator.id,
  eggSource: ({ eggSource }) => `/${nameKey(eggSource)}`,
  year: ({ setDate }) => setDate.slice(0, 4),
};

function namesOf(batch: Batch, { birds, incubators }: Records): Record<Grouping, string> {
  return {
    // A custom bird may have been renamed since this batch copied it.
    bird: (birds.find(({ id }) => id === batch.bird.id) ?? batch.bird).name,
    breed: batch.breed ?? 'No breed noted',
    incubator: incubatorName(incubators, batch.incubator.id),
    eggSource: batch.eggSource ?? 'No source noted',
    year: KEYS.year(batch),
  };
}

/** A figure and the eggs behind it. The figure is null when nothing was recorded for it. */
export function figureOf(
  totals: Totals,
  yardstick: Yardstick,
): { value: number | null; eggs: number } {
  const { hatchRate, costPerChick, eggsCosted, profit, eggsWithMoney } = totals;
  if (yardstick === 'hatchRate') return { value: hatchRate.percent, eggs: hatchRate.whole };
  if (yardstick === 'costPerChick') return { value: costPerChick, eggs: eggsCosted };
  return { value: eggsWithMoney === 0 ? null : profit, eggs: eggsWithMoney };
}

/** Best first. Running batches are left out, since their costs have had no chance to pay back. */
export function compareBy(
  records: Records,
  grouping: Grouping,
  yardstick: Yardstick,
): ComparedGroup[] {
  const ended = records.batches.filter((batch) => !isRunning(batch));
  const better = yardstick === 'costPerChick' ? -1 : 1;
  const scored = [...groupBy(ended, KEYS[grouping])].map(([key, batches]) => {
    const totals = totalsOf(batches);
    const { value } = figureOf(totals, yardstick);
    const score = value === null ? -Infinity : better * value;
    return { key, totals, score, names: namesOf(batches[0], records) };
  });
  scored.sort((a, b) =>
    a.score === b.score ? b.totals.eggsSet - a.totals.eggsSet : b.score - a.score,
  );

  let place = 0;
  return scored.map(({ key, totals, score, names }, index) => {
    if (score !== scored[index - 1]?.score) place = index + 1;
    return {
      key,
      totals,
      name: names[grouping],
      bird: grouping === 'breed' ? names.bird : undefined,
      place: score === -Infinity ? null : place,
    };
  });
}
