import type { ColourToken } from '@/constants/palette';
import { outcomeTotal, takenOut } from '@/lib/hatch/counts';
import type { Batch, Outcome } from '@/lib/records/batch';
import { percentOf } from '@/lib/units/rounding';

export type HatchedBatch = Batch & { outcome: Outcome };

export type LossStage = 'clear' | 'earlyDead' | 'deadInShell' | 'pipped';
type Fate = 'hatched' | LossStage | 'unaccounted';

export const FATE_NAMES: Record<Fate, string> = {
  hatched: 'Hatched',
  clear: 'Clear',
  earlyDead: 'Early dead',
  deadInShell: 'Dead in shell',
  pipped: 'Pipped, not hatched',
  unaccounted: 'Unaccounted for',
};

const FATE_COLOURS: [Fate, ColourToken][] = [
  ['hatched', 'primary-tint'],
  ['clear', 'info-tint'],
  ['earlyDead', 'warning-tint'],
  ['deadInShell', 'danger-tint'],
  ['pipped', 'accent-tint'],
  ['unaccounted', 'neutral-tint'],
];

export interface EggFate {
  name: string;
  colour: ColourToken;
  eggs: number;
  percentOfSet: number | null;
}

export function hasOutcome(batch: Batch): batch is HatchedBatch {
  return batch.outcome !== undefined;
}

export function fateCounts({ eggsSet, candlings, outcome }: HatchedBatch): Record<Fate, number> {
  const { earlyDead } = takenOut(candlings);
  return { ...outcome, earlyDead, unaccounted: eggsSet - outcomeTotal(outcome) - earlyDead };
}

/** Where every egg went. The counts add up to the eggs set. */
export function eggFates(batch: HatchedBatch): EggFate[] {
  const counts = fateCounts(batch);
  return FATE_COLOURS.filter(([fate]) => fate !== 'unaccounted' || counts[fate] > 0).map(
    ([fate, colour]) => ({
      name: FATE_NAMES[fate],
      colour,
      eggs: counts[fate],
      percentOfSet: percentOf(counts[fate], batch.eggsSet),
    }),
  );
}
