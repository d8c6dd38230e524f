import { DAY_MINUTES, INTERVAL_MINUTES, minutesOf } from '@/lib/logger/wall-minutes';
import type { LoggerInterval, Spread } from '@/lib/records/logger-interval';

export type Measure = 'temperature' | 'humidity';

/** One interval of one measure. It stands for the time until the logger's next sample. */
export interface Stretch {
  at: LoggerInterval[0];
  start: number;
  minutes: number;
  spread: Spread;
}

const NEIGHBOURS = 4;
const GAP_FACTOR = 2.5;
const LONGEST_STEP = DAY_MINUTES / 4;

/** Loggers sample at any pace, so a gap is a pause much longer than the ones around it. */
function isGap(steps: readonly number[], index: number): boolean {
  const step = steps[index] ?? Infinity;
  if (step <= GAP_FACTOR * INTERVAL_MINUTES) return false;
  if (step > LONGEST_STEP) return true;
  const near = steps.slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS + 1);
  const usual = near.sort((a, b) => a - b)[Math.floor((near.length - 1) / 2)] ?? step;
  return step > GAP_FACTOR * usual;
}

/** Splits a log, which is kept in time order, wherever the logger fell silent. */
export function unbrokenRuns(intervals: readonly LoggerInterval[], measure: Measure): Stretch[][] {
  const stretches = intervals.flatMap(([at, temperature, humidity]): Stretch[] => {
    const spread = measure === 'temperature' ? temperature : humidity;
    return spread ? [{ at, start: minutesOf(at), minutes: INTERVAL_MINUTES, spread }] : [];
  });
  const steps = stretches
    .slice(1)
    .map(({ start }, index) => start - (stretches[index]?.start ?? 0));
  const runs: Stretch[][] = [];
  let run: Stretch[] = [];
  stretches.forEach((stretch, index) => {
    run.push(stretch);
    if (isGap(steps, index)) {
      runs.push(run);
      run = [];
    } else {
      stretch.minutes = steps[index] ?? INTERVAL_MINUTES;
    }
  });
  return runs;
}
