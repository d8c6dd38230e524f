import type { Sample } from '@/lib/logger/samples';
import { INTERVAL_MINUTES, momentOf } from '@/lib/logger/wall-minutes';
import type { LoggerInterval, Spread } from '@/lib/records/logger-interval';
import { compareText } from '@/lib/text';
import { roundTo } from '@/lib/units/rounding';

interface Running {
  lowest: number;
  sum: number;
  highest: number;
  count: number;
}

interface Slot {
  firstRow: number;
  lastRow: number;
  rows: number;
  temperature: Running | null;
  humidity: Running | null;
}

/** Ten minutes of a file. `interval` is null when they hold no temperature. */
interface Gathered extends Pick<Slot, 'firstRow' | 'lastRow' | 'rows'> {
  interval: LoggerInterval | null;
}

function including(running: Running | null, value: number | null): Running | null {
  if (value === null) return running;
  if (!running) return { lowest: value, sum: value, highest: value, count: 1 };
  running.lowest = Math.min(running.lowest, value);
  running.highest = Math.max(running.highest, value);
  running.sum += value;
  running.count += 1;
  return running;
}

function spreadOf({ lowest, sum, highest, count }: Running): Spread {
  return [roundTo(lowest, 2), roundTo(sum / count, 2), roundTo(highest, 2), count];
}

/** Folds samples, in any order, into ten-minute intervals. */
export class IntervalGatherer {
  private readonly slots = new Map<number, Slot>();

  add({ minutes, tempC, humidity }: Sample, row: number): void {
    const start = minutes - (minutes % INTERVAL_MINUTES);
    let slot = this.slots.get(start);
    if (!slot) {
      slot = { firstRow: row, lastRow: row, rows: 0, temperature: null, humidity: null };
      this.slots.set(start, slot);
    }
    slot.lastRow = row;
    slot.rows += 1;
    slot.temperature = including(slot.temperature, tempC);
    slot.humidity = including(slot.humidity, humidity);
  }

  list(): Gathered[] {
    return [...this.slots].map(([start, { temperature, humidity, ...rows }]) => ({
      ...rows,
      interval: temperature && [
        momentOf(start),
        spreadOf(temperature),
        humidity && spreadOf(humidity),
      ],
    }));
  }
}

function isFuller(spread: Spread | null, than: Spread | null | undefined): boolean {
  return (spread?.[3] ?? 0) > (than?.[3] ?? 0);
}

/** Whether an interval holds more samples, of either measure, than the one already kept. */
export function addsTo(
  kept: LoggerInterval | undefined,
  [, temperature, humidity]: LoggerInterval,
): boolean {
  return isFuller(temperature, kept?.[1]) || isFuller(humidity, kept?.[2]);
}

/** The fuller interval wins, measure by measure, so a file without humidity erases none. */
export function mergeIntervals(
  log: readonly LoggerInterval[],
  incoming: readonly LoggerInterval[],
): LoggerInterval[] {
  const merged = new Map(log.map((interval) => [interval[0], interval]));
  for (const interval of incoming) {
    const [at, temperature, humidity] = interval;
    const kept = merged.get(at) ?? interval;
    merged.set(at, [
      at,
      isFuller(temperature, kept[1]) ? temperature : kept[1],
      isFuller(humidity, kept[2]) ? humidity : kept[2],
    ]);
  }
  return [...merged.values()].sort((a, b) => compareText(a[0], b[0]));
}
