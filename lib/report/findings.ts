import type { ChangeName } from '@/lib/report/changes';
import { driftOf, type Held } from '@/lib/report/climate';
import type { Clue } from '@/lib/report/clues';
import type { LossStage } from '@/lib/report/egg-fates';
import { type Evidence, weightText } from '@/lib/report/evidence';
import type { StageLoss } from '@/lib/report/stages';
import type { Format } from '@/lib/units/format';

/** A stage that lost more than its share, and what the records say about it. */
export interface Finding {
  title: string;
  causes: string;
  evidence: string[];
  /** Called for by the records. */
  changes: ChangeName[];
  /** The likeliest things to try when the records point nowhere. */
  guesses: ChangeName[];
}

const STAGE_WORDS: Record<LossStage, [happened: string, causes: string]> = {
  clear: [
    'eggs never started',
    'Usually down to the parents’ age, diet or pairing, the season, or eggs that were old or shaken in the post.',
  ],
  earlyDead: [
    'embryos died early',
    'Usually down to the wrong temperature, old or shaken eggs, too little turning or infection.',
  ],
  deadInShell: [
    'chicks died in the shell',
    'Usually down to too much or too little humidity before lockdown, the wrong temperature, stale air or too little turning.',
  ],
  pipped: [
    'chicks pipped but did not get out',
    'Usually down to dry or stale air during the hatch, an opened lid, or the wrong temperature or humidity earlier on.',
  ],
};

function heldSteady(sources: readonly Held[]): boolean {
  const telling = sources.filter((held) => held.telling);
  return telling.length > 0 && telling.every((held) => driftOf(held) === 'steady');
}

function reassurances(stage: LossStage, evidence: Evidence, format: Format): string[] {
  const { climate, weight } = evidence;
  if (stage === 'clear')
    return ['Clear eggs are seldom the incubator’s doing, and nothing you recorded points to it.'];
  const { temperature, humidity } = climate[stage === 'pipped' ? 'lockdown' : 'beforeLockdown'];
  const when = stage === 'pipped' ? 'from lockdown on' : 'before lockdown';
  const lines = heldSteady(temperature) ? [`Temperature held its range ${when}.`] : [];
  if (stage !== 'earlyDead') {
    if (heldSteady(humidity)) lines.push(`Humidity held its range ${when}.`);
    if (weight) lines.push(`${weightText(evidence, weight, format)}, which is on track.`);
  }
  return [...lines, 'Nothing you recorded points to one cause.'];
}

function guessesFor(stage: LossStage, { batch, climate, weight }: Evidence): ChangeName[] {
  const turning: ChangeName[] = batch.incubator.autoTurn ? [] : ['turning'];
  const guesses: Record<LossStage, ChangeName[]> = {
    clear: ['breeders'],
    earlyDead: ['storage', ...turning],
    deadInShell: [weight ? 'instruments' : 'weigh', ...turning],
    pipped: [heldSteady(climate.lockdown.humidity) ? 'air' : 'lockdown'],
  };
  return guesses[stage];
}

export function findingFor(
  { stage, lost }: StageLoss,
  clues: readonly Clue[],
  evidence: Evidence,
  format: Format,
): Finding {
  const [happened, causes] = STAGE_WORDS[stage];
  const relevant = clues.filter(({ stages }) => stages.includes(stage));
  const explained = relevant.length > 0;
  return {
    title: `${format.count(lost.part)} ${happened}`,
    causes,
    evidence: explained ? relevant.map(({ text }) => text) : reassurances(stage, evidence, format),
    changes: relevant.map(({ change }) => change),
    // Early heat can pass for infertility, but the parents remain the likelier cause.
    guesses: explained && stage !== 'clear' ? [] : guessesFor(stage, evidence),
  };
}
