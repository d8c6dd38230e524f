import type { Moment } from '@/lib/dates/calendar';
import { type Measure, type Stretch, unbrokenRuns } from '@/lib/logger/runs';
import type { LoggerInterval } from '@/lib/records/logger-interval';
import { slicesOf } from '@/lib/slices-of';
import { sumOf } from '@/lib/units/rounding';

/** A temperature in °C, or a humidity. */
export interface LoggerPoint {
  at: Moment;
  value: number;
}

/** The lowest and the highest sample of these stretches, in the order in which they came. */
function extremes(group: readonly Stretch[]): LoggerPoint[] {
  const low = group.reduce((best, next) => (next.spread[0] < best.spread[0] ? next : best));
  const high = group.reduce((best, next) => (next.spread[2] > best.spread[2] ? next : best));
  const bottom = { at: low.at, value: low.spread[0] };
  const top = { at: high.at, value: high.spread[2] };
  if (bottom.value === top.value) return [bottom];
  return low.start <= high.start ? [bottom, top] : [top, bottom];
}

function thinned(run: readonly Stretch[], groupSize: number): LoggerPoint[] {
  const points = slicesOf(run, groupSize).flatMap(extremes);
  // A line reaches both ends of its run, so that a gap is drawn no wider than it was.
  const [first, last] = [run[0], run.at(-1)];
  if (first && points[0]?.at !== first.at) points.unshift({ at: first.at, value: first.spread[1] });
  if (last && points.at(-1)?.at !== last.at) points.push({ at: last.at, value: last.spread[1] });
  return points;
}

/**
 * A log thinned to about `points` for a chart, with every peak and dip kept. Each inner list is one
 * unbroken line: the logger was silent between them.
 */
export function loggerSeries(
  intervals: readonly LoggerInterval[],
  measure: Measure,
  points = 240,
): LoggerPoint[][] {
  const runs = unbrokenRuns(intervals, measure);
  const groupSize = Math.ceil((2 * sumOf(runs, (run) => run.length)) / points);
  return runs.map((run) => thinned(run, groupSize));
}
