import { rate, type Rate } from '@/lib/hatch/rates';
import { FATE_NAMES, fateCounts, type HatchedBatch, type LossStage } from '@/lib/report/egg-fates';
import type { Format } from '@/lib/units/format';

type Band = [low: number, high: number];

// Model-estimated for chickens: clears as a percentage of eggs set, deaths of fertile eggs.
const USUAL: [LossStage, Band][] = [
  ['clear', [5, 15]],
  ['earlyDead', [2, 6]],
  ['deadInShell', [2, 5]],
  ['pipped', [0, 2]],
];

// Half of the eggs set is a good ratite hatch, so only a stage that takes a quarter stands out.
const RATITE_BAND: Band = [0, 25];

/**
 * `chance` is over the band, but by no more than luck would explain with this many eggs.
 * `unknown` is within it, but would be high if the eggs unaccounted for belonged here.
 */
export type Standing = 'usual' | 'unknown' | 'chance' | 'high';

export const STANDING_NAMES: Record<Standing, string> = {
  usual: 'Fine',
  unknown: 'Can’t tell',
  chance: 'May be chance',
  high: 'High',
};

export interface StageLoss {
  stage: LossStage;
  name: string;
  lost: Rate;
  basis: 'set' | 'fertile';
  usual: Band;
  standing: Standing;
  /** Eggs lost beyond the top of the band. */
  excess: number;
}

function standingOf({ part, whole }: Rate, limitPercent: number, unaccounted: number): Standing {
  const expected = (whole * limitPercent) / 100;
  const twoStandardErrors = 2 * Math.sqrt(expected * (1 - limitPercent / 100));
  const standsOut = (eggs: number): boolean => eggs >= 2 && eggs > expected + twoStandardErrors;
  if (standsOut(part)) return 'high';
  if (part > expected) return 'chance';
  return standsOut(part + unaccounted) ? 'unknown' : 'usual';
}

export function stageLosses(batch: HatchedBatch): StageLoss[] {
  const counts = fateCounts(batch);
  return USUAL.map(([stage, band]): StageLoss => {
    const basis = stage === 'clear' ? 'set' : 'fertile';
    const lost = rate(counts[stage], batch.eggsSet - (basis === 'set' ? 0 : counts.clear));
    const usual = batch.bird.group === 'ratite' ? RATITE_BAND : band;
    const limit = usual[1];
    const excess = lost.part - (lost.whole * limit) / 100;
    const standing = standingOf(lost, limit, counts.unaccounted);
    return { stage, name: FATE_NAMES[stage], lost, basis, usual, standing, excess };
  }).filter(({ lost }) => lost.whole > 0);
}

/** "16.2 % of fertile". */
export function lossShareText({ lost, basis }: StageLoss, format: Format): string {
  return `${format.percent(lost.percent)} of ${basis}`;
}

/** "2–5 %". */
export function bandText([low, high]: Band): string {
  return low === 0 ? `up to ${high} %` : `${low}–${high} %`;
}
