import { dateOf, type Moment } from '@/lib/dates/calendar';
import { type Flag, humidityFlag, temperatureFlag } from '@/lib/readings/bands';
import type { Batch } from '@/lib/records/batch';
import type { Reading } from '@/lib/records/reading';
import { type Plan, planOf, targetsOn } from '@/lib/schedule/plan';
import { compareText } from '@/lib/text';
import type { TemperatureUnit } from '@/lib/units/temperature';

export interface FlaggedReading extends Reading {
  flags: { temperature: Flag; humidity: Flag };
}

export function inTimeOrder<T extends { at: Moment }>(entries: readonly T[]): T[] {
  return [...entries].sort((a, b) => compareText(a.at, b.at));
}

function flagsOf(
  { at, tempC, humidity }: Omit<Reading, 'id'>,
  plan: Plan,
  unit: TemperatureUnit,
): FlaggedReading['flags'] {
  const targets = targetsOn(plan, dateOf(at));
  return {
    temperature: temperatureFlag(tempC, targets.tempC, unit),
    humidity: humidityFlag(humidity, targets.humidity),
  };
}

/** Holds each reading against the targets of its own day. Oldest first. */
export function flagReadings(
  readings: readonly Reading[],
  plan: Plan,
  unit: TemperatureUnit,
): FlaggedReading[] {
  return inTimeOrder(readings).map((reading) => ({
    ...reading,
    flags: flagsOf(reading, plan, unit),
  }));
}

export function isOutOfRange({ flags }: FlaggedReading): boolean {
  return flags.temperature !== null || flags.humidity !== null;
}

/** "Reading saved", or "Reading saved: temperature high, humidity low". */
export function savedReadingMessage(
  reading: Omit<Reading, 'id'>,
  batches: readonly Batch[],
  unit: TemperatureUnit,
): string {
  const warnings = batches
    .flatMap((batch) => Object.entries(flagsOf(reading, planOf(batch), unit)))
    .flatMap(([measure, flag]) => (flag ? `${measure} ${flag}` : []));
  const saved =
    batches.length > 1 ? `Reading saved for ${batches.length} batches` : 'Reading saved';
  return warnings.length > 0 ? `${saved}: ${[...new Set(warnings)].join(', ')}` : saved;
}
