import { dateOf, type Moment } from '@/lib/dates/calendar';
import { type Flag, humidityFlag, temperatureFlag } from '@/lib/readings/bands';
import type { Reading } from '@/lib/records/reading';
import { type Plan, targetsOn } from '@/lib/schedule/plan';
import { compareText } from '@/lib/text';
import type { TemperatureUnit } from '@/lib/units/temperature';

export interface FlaggedReading extends Reading {
  flags: { temperature: Flag; humidity: Flag };
}

export function inTimeOrder<T extends { at: Moment }>(entries: readonly T[]): T[] {
  return [...entries].sort((a, b) => compareText(a.at, b.at));
}

/** Holds each reading against the targets of its own day. Oldest first. */
export function flagReadings(
  readings: readonly Reading[],
  plan: Plan,
  unit: TemperatureUnit,
): FlaggedReading[] {
  return inTimeOrder(readings).map((reading) => {
    const targets = targetsOn(plan, dateOf(reading.at));
    return {
      ...reading,
      flags: {
        temperature: temperatureFlag(reading.tempC, targets.tempC, unit),
        humidity: humidityFlag(reading.humidity, targets.humidity),
      },
    };
  });
}

export function isOutOfRange({ flags }: FlaggedReading): boolean {
  return flags.temperature !== null || flags.humidity !== null;
}
