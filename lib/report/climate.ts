import { type CalendarDate, dateOf, daysBetween, shiftDate } from '@/lib/dates/calendar';
import type { Measure } from '@/lib/logger/runs';
import { loggerDays, loggerTotal, type MeasureSummary } from '@/lib/logger/summaries';
import { DAY_MINUTES } from '@/lib/logger/wall-minutes';
import type { Flag } from '@/lib/readings/bands';
import { flagReadings } from '@/lib/readings/flagged';
import type { LoggerInterval } from '@/lib/records/logger-interval';
import type { Reading } from '@/lib/records/reading';
import type { HatchedBatch } from '@/lib/report/egg-fates';
import { dateOfDay, type Plan, planOf } from '@/lib/schedule/plan';
import { sumOf } from '@/lib/units/rounding';
import type { TemperatureUnit } from '@/lib/units/temperature';

/** How one measure held. `total`, `high` and `low` count readings, or a logger's minutes. */
export interface Held {
  source: 'readings' | 'logger';
  lowest: number;
  mean: number;
  highest: number;
  total: number;
  high: number;
  low: number;
  /** Whether there is enough of it to draw a conclusion from. */
  telling: boolean;
}

/** For each measure, one entry for each source that recorded it. */
type Conditions = Record<Measure, Held[]>;
export type Span = 'term' | 'firstDays' | 'settled' | 'beforeLockdown' | 'lockdown';
export type Climate = Record<Span, Conditions>;

export interface ClimateLogs {
  readings: readonly Reading[];
  intervals: readonly LoggerInterval[];
}

interface Sample {
  date: CalendarDate;
  value: number;
  flag: Flag;
}

function samplesOf(
  readings: readonly Reading[],
  plan: Plan,
  unit: TemperatureUnit,
): Record<Measure, Sample[]> {
  const flagged = flagReadings(readings, plan, unit);
  return {
    temperature: flagged.map(({ at, tempC, flags }) => ({
      date: dateOf(at),
      value: tempC,
      flag: flags.temperature,
    })),
    humidity: flagged.flatMap(({ at, humidity, flags }) =>
      humidity === undefined ? [] : { date: dateOf(at), value: humidity, flag: flags.humidity },
    ),
  };
}

function fromReadings(samples: readonly Sample[], days: number): Held[] {
  if (samples.length === 0) return [];
  const values = samples.map(({ value }) => value);
  return [
    {
      source: 'readings',
      lowest: Math.min(...values),
      mean: sumOf(values, (value) => value) / values.length,
      highest: Math.max(...values),
      total: samples.length,
      high: sumOf(samples, ({ flag }) => Number(flag === 'high')),
      low: sumOf(samples, ({ flag }) => Number(flag === 'low')),
      // Many readings on one anxious afternoon say little about three weeks.
      telling: new Set(samples.map(({ date }) => date)).size >= Math.min(7, Math.max(2, days / 3)),
    },
  ];
}

function fromLogger(summary: MeasureSummary | null | undefined, days: number): Held[] {
  if (!summary) return [];
  const {
    lowest,
    mean,
    highest,
    minutesLogged: total,
    minutesHigh: high,
    minutesLow: low,
  } = summary;
  const telling = total >= (days * DAY_MINUTES) / 3;
  return [{ source: 'logger', lowest, mean, highest, total, high, low, telling }];
}

/** How temperature and humidity held against each day's own targets, over parts of the term. */
export function climateOf(batch: HatchedBatch, logs: ClimateLogs, unit: TemperatureUnit): Climate {
  const plan = planOf(batch);
  const samples = samplesOf(logs.readings, plan, unit);
  const hatchedOn = batch.outcome.hatchedOn ?? plan.dueDate;
  // A logger runs on after it is taken out on hatch day, which would read as a power cut.
  const logged = [...loggerDays(logs.intervals, plan, unit)].filter(([date]) => date < hatchedOn);

  function between(first: CalendarDate, last: CalendarDate): Conditions {
    const within = (date: CalendarDate): boolean =>
      date >= first && date <= last && date <= hatchedOn;
    const days = daysBetween(first, last) + 1;
    const logger = loggerTotal(logged.filter(([date]) => within(date)).map(([, day]) => day));
    const held = (measure: Measure): Held[] => [
      ...fromLogger(logger?.[measure], days),
      ...fromReadings(
        samples[measure].filter(({ date }) => within(date)),
        days,
      ),
    ];
    return { temperature: held('temperature'), humidity: held('humidity') };
  }

  const eveOfLockdown = shiftDate(plan.lockdownDate, -1);
  return {
    term: between(plan.setDate, hatchedOn),
    firstDays: between(plan.setDate, dateOfDay(plan.setDate, 3)),
    // Leaves out the day of warming up.
    settled: between(dateOfDay(plan.setDate, 2), eveOfLockdown),
    beforeLockdown: between(plan.setDate, eveOfLockdown),
    lockdown: between(plan.lockdownDate, hatchedOn),
  };
}

export type Drift = 'high' | 'low' | 'unsteady' | 'steady' | 'unknown';

/** A quarter of the record out of range is a drift. A single stray reading never is. */
export function driftOf({ telling, total, high, low }: Held): Drift {
  if (!telling) return 'unknown';
  const outside = high + low;
  if (outside <= total / 10) return 'steady';
  if (outside < total / 4 || outside === 1) return 'unknown';
  if (Math.min(high, low) > outside / 4) return 'unsteady';
  return high > low ? 'high' : 'low';
}
