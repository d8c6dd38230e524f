import { type CalendarDate, dateOf, daysBetween } from '@/lib/dates/calendar';
import { inTimeOrder } from '@/lib/readings/flagged';
import type { Weighing } from '@/lib/records/weighing';
import { sumOf } from '@/lib/units/rounding';

// A weight is only ever compared with a weight of the very same eggs. An average per egg would
// not do: it falls when the heaviest egg is taken out.

/** The share of the set weight lost after so many days in the incubator. */
export interface LossPoint {
  daysIn: number;
  percent: number;
}

interface EggLoss extends LossPoint {
  number: number;
  grams: number;
}

export interface WeightLoss {
  /** Oldest first. Empty until the same eggs have been weighed on two days. */
  points: LossPoint[];
  /** Each numbered egg that was weighed on the latest day. */
  eggs: EggLoss[];
  /** True when the loss over some days that were not weighed was worked out from later ones. */
  estimated: boolean;
}

/** One numbered egg, or a tray while it holds the same eggs. */
interface Sample {
  eggNumber?: number;
  gramsByDay: Map<number, number>;
}

export function netGrams(weighing: Weighing): number {
  return weighing.method === 'tray'
    ? weighing.grossGrams - weighing.tareGrams
    : sumOf(weighing.eggs, ({ grams }) => grams);
}

export function eggsWeighed(weighing: Weighing): number {
  return weighing.method === 'tray' ? weighing.eggCount : weighing.eggs.length;
}

function samplesOf(weighings: readonly Weighing[], setDate: CalendarDate): Sample[] {
  const samples = new Map<string, Sample>();
  let lastTray: string | undefined;
  for (const weighing of inTimeOrder(weighings)) {
    const daysIn = Math.max(0, daysBetween(setDate, dateOf(weighing.at)));
    const note = (key: string, grams: number, eggNumber?: number): void => {
      const sample = samples.get(key) ?? { eggNumber, gramsByDay: new Map<number, number>() };
      sample.gramsByDay.set(daysIn, grams);
      samples.set(key, sample);
    };
    if (weighing.method === 'eggs') {
      for (const { number, grams } of weighing.eggs) note(`egg ${number}`, grams, number);
      continue;
    }
    if (lastTray && weighing.takenOutGrams) {
      note(lastTray, netGrams(weighing) + weighing.takenOutGrams);
    }
    lastTray = `tray of ${weighing.eggCount}`;
    note(lastTray, netGrams(weighing));
  }
  return [...samples.values()].filter(({ gramsByDay }) => gramsByDay.size > 1);
}

/** Carries a sample back, at its own daily rate, to the last day on which the loss is known. */
function setWeightOf({ gramsByDay }: Sample, known: LossPoint): number {
  const weights = [...gramsByDay];
  const [firstDay = 0, first = 0] = weights[0] ?? [];
  const [lastDay = 0, last = 0] = weights.at(-1) ?? [];
  const daily = Math.max(0, first - last) / (lastDay - firstDay);
  return (first + daily * (firstDay - known.daysIn)) / (1 - known.percent / 100);
}

export function weightLoss(weighings: readonly Weighing[], setDate: CalendarDate): WeightLoss {
  const samples = samplesOf(weighings, setDate);
  const days = new Set(samples.flatMap(({ gramsByDay }) => [...gramsByDay.keys()]));
  const setWeights = new Map<Sample, number>();
  const loss: WeightLoss = { points: [], eggs: [], estimated: false };

  for (const daysIn of [...days].sort((a, b) => a - b)) {
    const gramsOf = (sample: Sample): number => sample.gramsByDay.get(daysIn) ?? 0;
    const pointOf = (group: Sample[]): LossPoint => {
      const atSetting = sumOf(group, (sample) => setWeights.get(sample) ?? 0);
      return { daysIn, percent: (100 * (atSetting - sumOf(group, gramsOf))) / atSetting };
    };
    const weighed = samples.filter(({ gramsByDay }) => gramsByDay.has(daysIn));
    const followed = weighed.filter((sample) => setWeights.has(sample));
    const known =
      followed.length > 0 ? pointOf(followed) : (loss.points.at(-1) ?? { daysIn: 0, percent: 0 });
    for (const sample of weighed) {
      if (!setWeights.has(sample)) setWeights.set(sample, setWeightOf(sample, known));
    }
    loss.estimated ||= known.daysIn < daysIn;
    loss.points.push(pointOf(weighed));
    loss.eggs = followed.flatMap((sample) =>
      sample.eggNumber === undefined
        ? []
        : { number: sample.eggNumber, grams: gramsOf(sample), ...pointOf([sample]) },
    );
  }
  loss.eggs.sort((a, b) => a.number - b.number);
  return loss;
}
