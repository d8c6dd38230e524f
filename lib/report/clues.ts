import { daysBetween } from '@/lib/dates/calendar';
import type { Measure } from '@/lib/logger/runs';
import type { ChangeName } from '@/lib/report/changes';
import { driftOf, type Span } from '@/lib/report/climate';
import type { LossStage } from '@/lib/report/egg-fates';
import { driftText, type Evidence, extentText, weightText } from '@/lib/report/evidence';
import { planOf } from '@/lib/schedule/plan';
import { counted } from '@/lib/text';
import type { Format } from '@/lib/units/format';

/** Something in a batch's own records, the losses that it could explain and what it calls for. */
export interface Clue {
  stages: readonly LossStage[];
  text: string;
  change: ChangeName;
}

const DEATHS: readonly LossStage[] = ['earlyDead', 'deadInShell', 'pipped'];
const LATE_DEATHS: readonly LossStage[] = ['deadInShell', 'pipped'];

const HEAT_INJURY_C = 40.5;
const HOT_SPELL = { aboveC: 1.5, logger: 6 * 60, readings: 2 };
const CHILL = { belowC: 5, logger: 4 * 60, readings: 1 };

interface DriftRule {
  when: string;
  span: Span;
  measure: Measure;
  stages: readonly LossStage[];
  changes: Partial<Record<'high' | 'low' | 'unsteady', ChangeName>>;
}

const HEAT_CHANGES = { high: 'cooler', low: 'warmer', unsteady: 'steadier' } as const;
const BEFORE = { when: 'Before lockdown', span: 'beforeLockdown' } as const;
const DURING = { when: 'From lockdown on', span: 'lockdown' } as const;

const DRIFT_RULES: readonly DriftRule[] = [
  { ...BEFORE, measure: 'temperature', stages: DEATHS, changes: HEAT_CHANGES },
  {
    ...BEFORE,
    measure: 'humidity',
    stages: LATE_DEATHS,
    changes: { high: 'lessWater', low: 'moreWater' },
  },
  // Wet chicks push humidity up by themselves, so only a dry hatch is a fault.
  { ...DURING, measure: 'humidity', stages: LATE_DEATHS, changes: { low: 'lockdown' } },
  {
    ...DURING,
    measure: 'temperature',
    stages: LATE_DEATHS,
    changes: { high: 'hatchHeat', low: 'hatchHeat' },
  },
  {
    when: 'In the first three days',
    span: 'firstDays',
    measure: 'temperature',
    stages: ['clear'],
    changes: { high: 'cooler' },
  },
];

function driftClues({ climate, weight }: Evidence, format: Format): Clue[] {
  return DRIFT_RULES.flatMap(({ when, span, measure, stages, changes }) => {
    return climate[span][measure].flatMap((held): Clue[] => {
      const drift = driftOf(held);
      if (drift === 'steady' || drift === 'unknown') return [];
      // The scales measure what the eggs really lost, so they overrule a hygrometer that disagrees.
      const overruled = weight && weight.advice !== (drift === 'high' ? 'lower' : 'raise');
      if (overruled && measure === 'humidity' && span === 'beforeLockdown') return [];
      const change = changes[drift];
      const fact =
        drift === 'unsteady'
          ? `${measure} swung between ${format.temperature(held.lowest)} and ${format.temperature(held.highest)}, out of range ${extentText(held, held.high + held.low)}`
          : driftText(measure, held, drift, format);
      return change ? [{ stages, change, text: `${when}, ${fact}.` }] : [];
    });
  });
}

/** Heat or cold too brief to count as a drift, but sharp enough to do harm. */
function mishapClues({ batch, climate }: Evidence, format: Format): Clue[] {
  const { tempC } = planOf(batch).incubation;
  const spans = [
    { ...BEFORE, stages: DEATHS },
    { ...DURING, stages: LATE_DEATHS },
  ];
  const spikes = spans.flatMap(({ when, span, stages }) =>
    climate[span].temperature
      .filter((held) => !['high', 'unsteady'].includes(driftOf(held)))
      .filter(
        ({ highest, high, source }) =>
          highest >= HEAT_INJURY_C ||
          (highest >= tempC + HOT_SPELL.aboveC && high >= HOT_SPELL[source]),
      )
      .map((held): Clue => ({
        stages,
        change: 'noSpikes',
        text: `${when}, ${driftText('temperature', held, 'high', format)}.`,
      })),
  );
  // Waterfowl eggs are cooled each day on purpose.
  if (batch.bird.group === 'duck' || batch.bird.group === 'goose') return spikes;
  const chills = climate.settled.temperature
    .filter((held) => !['low', 'unsteady'].includes(driftOf(held)))
    .filter(({ lowest, low, source }) => lowest <= tempC - CHILL.belowC && low >= CHILL[source])
    .map((held): Clue => ({
      stages: ['earlyDead', 'deadInShell'],
      change: 'powerCut',
      text: `${BEFORE.when}, ${driftText('temperature', held, 'low', format)}.`,
    }));
  return [...spikes, ...chills];
}

function weightClues(evidence: Evidence, format: Format): Clue[] {
  const { weight } = evidence;
  if (!weight || weight.advice === 'hold') return [];
  const tooWet = weight.advice === 'lower';
  const effect = tooWet
    ? 'That leaves a chick too little air to hatch on.'
    : 'That can dry a chick out.';
  const text = `${weightText(evidence, weight, format)}. ${effect}`;
  return [{ stages: LATE_DEATHS, change: tooWet ? 'drier' : 'damper', text }];
}

function timingClues({ batch }: Evidence): Clue[] {
  const { hatched, hatchedOn } = batch.outcome;
  if (!hatchedOn || hatched === 0) return [];
  const { dueDate, incubationDays } = planOf(batch);
  const late = daysBetween(dueDate, hatchedOn);
  // Longer terms vary more, and a ratite's most of all.
  const leeway = Math.round(incubationDays / (batch.bird.group === 'ratite' ? 12 : 20));
  if (Math.abs(late) <= leeway) return [];
  const text = `The chicks hatched ${counted(Math.abs(late), 'day')} ${late > 0 ? 'after' : 'before'} full term.`;
  return [{ stages: DEATHS, change: late > 0 ? 'readsHigh' : 'readsLow', text }];
}

function machineClues({ batch }: Evidence): Clue[] {
  if (batch.bird.group !== 'ratite' || batch.incubator.type !== 'stillAir') return [];
  return [{ stages: DEATHS, change: 'fan', text: 'The eggs were in a still-air incubator.' }];
}

const SAYS_WARM: readonly ChangeName[] = ['cooler', 'readsLow'];
const SAYS_COOL: readonly ChangeName[] = ['warmer', 'readsHigh'];

/** Those that call for the plainest change come first. */
export function cluesIn(evidence: Evidence, format: Format): Clue[] {
  const finders = [machineClues, driftClues, weightClues, mishapClues, timingClues];
  const clues = finders.flatMap((find) => find(evidence, format));
  const says = (names: readonly ChangeName[]): boolean =>
    clues.some(({ change }) => names.includes(change));
  if (!says(SAYS_WARM) || !says(SAYS_COOL)) return clues;
  // Records that point both ways mean that an instrument is wrong, and turning the dial could harm.
  return clues.map((clue) =>
    [...SAYS_WARM, ...SAYS_COOL].includes(clue.change) ? { ...clue, change: 'instruments' } : clue,
  );
}
