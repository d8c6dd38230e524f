import { type CalendarDate, dateOf } from '@/lib/dates/calendar';
import { groupBy } from '@/lib/group-by';
import { type Measure, type Stretch, unbrokenRuns } from '@/lib/logger/runs';
import {
  type Flag,
  HUMIDITY_BAND,
  humidityFlag,
  TEMP_BAND_C,
  temperatureFlag,
} from '@/lib/readings/bands';
import type { LoggerInterval, Spread } from '@/lib/records/logger-interval';
import { type Plan, targetsOn } from '@/lib/schedule/plan';
import { sumOf } from '@/lib/units/rounding';
import type { TemperatureUnit } from '@/lib/units/temperature';

/** Temperatures are in °C. The minutes high and low are estimates, so say "about". */
export interface MeasureSummary {
  lowest: number;
  mean: number;
  highest: number;
  samples: number;
  minutesLogged: number;
  minutesHigh: number;
  minutesLow: number;
}

export interface LoggerSummary {
  temperature: MeasureSummary;
  humidity: MeasureSummary | null;
}

interface Band {
  target: number;
  width: number;
  flag: (value: number) => Flag;
}

function bandOn(plan: Plan, date: CalendarDate, measure: Measure, unit: TemperatureUnit): Band {
  const { tempC, humidity } = targetsOn(plan, date);
  return measure === 'temperature'
    ? { target: tempC, width: TEMP_BAND_C, flag: (value) => temperatureFlag(value, tempC, unit) }
    : { target: humidity, width: HUMIDITY_BAND, flag: (value) => humidityFlag(value, humidity) };
}

/**
 * The share of an interval's samples above a limit that lies between its lowest and highest.
 * They are taken to spread evenly on each side of the mean, in the shares that keep that mean.
 */
function shareAbove([lowest, mean, highest, count]: Spread, limit: number): number {
  const upper = (mean - lowest) / (highest - lowest);
  const share =
    limit >= mean
      ? (upper * (highest - limit)) / (highest - mean)
      : upper + ((1 - upper) * (mean - limit)) / (mean - lowest);
  return Math.min(1 - 1 / count, Math.max(1 / count, share || 0));
}

function sharesOutside(spread: Spread, { target, width, flag }: Band): [high: number, low: number] {
  const [bottom, top] = [flag(spread[0]), flag(spread[2])];
  if (bottom === top) return [Number(top === 'high'), Number(top === 'low')];
  return [
    top === 'high' ? shareAbove(spread, target + width) : 0,
    bottom === 'low' ? 1 - shareAbove(spread, target - width) : 0,
  ];
}

function summaryOf({ spread, minutes }: Stretch, band: Band): MeasureSummary {
  const [lowest, mean, highest, samples] = spread;
  const [high, low] = sharesOutside(spread, band);
  const outside = { minutesHigh: high * minutes, minutesLow: low * minutes };
  return { lowest, mean, highest, samples, minutesLogged: minutes, ...outside };
}

/** Even the briefest spike counts as a minute, so that it is never shown as none. */
function wholeMinutes(minutes: number): number {
  return minutes === 0 ? 0 : Math.max(1, Math.round(minutes));
}

function combined(parts: readonly MeasureSummary[]): MeasureSummary {
  const minutesLogged = sumOf(parts, (part) => part.minutesLogged);
  return {
    lowest: Math.min(...parts.map((part) => part.lowest)),
    mean: sumOf(parts, (part) => part.mean * part.minutesLogged) / minutesLogged,
    highest: Math.max(...parts.map((part) => part.highest)),
    samples: sumOf(parts, (part) => part.samples),
    minutesLogged,
    minutesHigh: wholeMinutes(sumOf(parts, (part) => part.minutesHigh)),
    minutesLow: wholeMinutes(sumOf(parts, (part) => part.minutesLow)),
  };
}

/** Each logged day's range and time out of range, against that day's own targets. */
export function loggerDays(
  intervals: readonly LoggerInterval[],
  plan: Plan,
  unit: TemperatureUnit,
): Map<CalendarDate, LoggerSummary> {
  function byDay(measure: Measure): [CalendarDate, MeasureSummary][] {
    const days = groupBy(unbrokenRuns(intervals, measure).flat(), ({ at }) => dateOf(at));
    return [...days].map(([date, stretches]) => {
      const band = bandOn(plan, date, measure, unit);
      return [date, combined(stretches.map((stretch) => summaryOf(stretch, band)))];
    });
  }
  const humidities = new Map(byDay('humidity'));
  return new Map(
    byDay('temperature').map(([date, temperature]) => [
      date,
      { temperature, humidity: humidities.get(date) ?? null },
    ]),
  );
}

/** The same over several days, such as a whole batch. Null when there are none. */
export function loggerTotal(days: Iterable<LoggerSummary>): LoggerSummary | null {
  const all = [...days];
  if (all.length === 0) return null;
  const humidities = all.flatMap(({ humidity }) => humidity ?? []);
  return {
    temperature: combined(all.map(({ temperature }) => temperature)),
    humidity: humidities.length > 0 ? combined(humidities) : null,
  };
}
