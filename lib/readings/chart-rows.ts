import { dateOf, type Moment, momentAt } from '@/lib/dates/calendar';
import type { Measure } from '@/lib/logger/runs';
import { loggerSeries } from '@/lib/logger/series';
import { DAY_MINUTES, minutesOf } from '@/lib/logger/wall-minutes';
import { HUMIDITY_BAND, TEMP_BAND_C } from '@/lib/readings/bands';
import type { FlaggedReading } from '@/lib/readings/flagged';
import type { LoggerInterval } from '@/lib/records/logger-interval';
import { dayNumbers, type Plan } from '@/lib/schedule/plan';
import { slicesOf } from '@/lib/slices-of';
import { shownDegrees, type TemperatureUnit } from '@/lib/units/temperature';

/** More dots than this cannot be told apart on a phone. */
const MOST_DOTS = 120;

export interface Conditions {
  plan: Plan;
  /** Oldest first. */
  readings: readonly FlaggedReading[];
  intervals: readonly LoggerInterval[];
}

/** `day` is 7.5 at noon on Day 7. Figures are in the keeper's unit. */
export type ChartRow = {
  day: number;
  low: number;
  high: number;
  reading?: number;
  /** The reading again, when it is out of range. */
  flagged?: number;
  /** Absent wherever the logger was silent. */
  logger?: number;
  /** A logger sample with silence on both sides, which a line would not show. */
  lone?: number;
};

type Mark = Omit<ChartRow, 'low' | 'high'>;

function peaksAndDips<T extends { reading: number }>(marks: T[]): T[] {
  const groupSize = Math.ceil((2 * marks.length) / MOST_DOTS);
  const kept = new Set<T | undefined>();
  for (const group of slicesOf(marks, groupSize)) {
    group.sort((a, b) => a.reading - b.reading);
    kept.add(group[0]).add(group.at(-1));
  }
  return marks.filter((mark) => kept.has(mark));
}

/** All series share their rows, so the logger's line needs a value on each row that it crosses. */
function loggerOn(day: number, runs: { day: number; logger: number }[][]): number | undefined {
  for (const run of runs) {
    const next = run.findIndex((point) => point.day >= day);
    const [from, to] = [run[next - 1], run[next]];
    if (to?.day === day) return to.logger;
    if (from && to) {
      return from.logger + ((to.logger - from.logger) * (day - from.day)) / (to.day - from.day);
    }
  }
  return undefined;
}

/** One measure over the whole term, against a band that steps at lockdown. */
export function chartRows(
  { plan, readings, intervals }: Conditions,
  measure: Measure,
  unit: TemperatureUnit,
): ChartRow[] {
  const isHeat = measure === 'temperature';
  const shown = (value: number): number => (isHeat ? shownDegrees(value, unit) : value);
  const start = minutesOf(momentAt(plan.setDate, '00:00'));
  const dayAt = (at: Moment): number => 1 + (minutesOf(at) - start) / DAY_MINUTES;
  const instant = 0.5 / DAY_MINUTES;

  const sinceSet = intervals.filter(([at]) => dateOf(at) >= plan.setDate);
  const runs = loggerSeries(sinceSet, measure).map((run) =>
    run.map(({ at, value }) => ({ day: dayAt(at), logger: shown(value) })),
  );
  const dots = readings.flatMap(({ at, tempC, humidity, flags }) => {
    const value = isHeat ? tempC : humidity;
    if (value === undefined || dateOf(at) < plan.setDate) return [];
    const reading = shown(value);
    return { day: dayAt(at), reading, flagged: flags[measure] ? reading : undefined };
  });
  const frame = [...dayNumbers(1, plan.incubationDays + 1), plan.lockdownDay - instant];
  const marks: Mark[] = [
    ...[...frame.map((day) => ({ day })), ...peaksAndDips(dots)].map((mark) => ({
      ...mark,
      logger: loggerOn(mark.day, runs),
    })),
    ...runs.flatMap((run) => [
      ...run.map((point) => (run.length === 1 ? { ...point, lone: point.logger } : point)),
      ...run.slice(-1).map(({ day }) => ({ day: day + instant })),
    ]),
  ];

  return marks
    .sort((a, b) => a.day - b.day)
    .map((mark) => {
      const { tempC, humidity } = mark.day >= plan.lockdownDay ? plan.lockdown : plan.incubation;
      const [target, band] = isHeat ? [tempC, TEMP_BAND_C] : [humidity, HUMIDITY_BAND];
      return { ...mark, low: shown(target - band), high: shown(target + band) };
    });
}
