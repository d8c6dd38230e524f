import { type CalendarDate, dateOf, type Moment } from '@/lib/dates/calendar';
import { groupBy } from '@/lib/group-by';
import { loggerDays, type LoggerSummary } from '@/lib/logger/summaries';
import { type FlaggedReading, flagReadings, isOutOfRange } from '@/lib/readings/flagged';
import type { Batch } from '@/lib/records/batch';
import type { LoggerInterval } from '@/lib/records/logger-interval';
import type { Reading } from '@/lib/records/reading';
import {
  dateOfDay,
  dayNumbers,
  dayOfDate,
  isTurningDay,
  type Plan,
  planOf,
  type Targets,
  targetsOn,
} from '@/lib/schedule/plan';
import { isRunning } from '@/lib/schedule/status';
import type { TemperatureUnit } from '@/lib/units/temperature';

/** A batch forgotten for a year would otherwise have hundreds of empty rows. */
const MOST_EMPTY_LATE_DAYS = 30;

/** `due` is full term, the day after the hatch day; `late` is any day after that. */
export type DayMarker = 'candle' | 'weigh' | 'lockdown' | 'hatch' | 'due' | 'late';

export interface PlannedDay {
  day: number;
  date: CalendarDate;
  targets: Targets;
  turning: 'hand' | 'auto' | 'off';
  markers: DayMarker[];
}

export interface TableDay extends PlannedDay {
  turnsDone: number;
  readings: FlaggedReading[];
  logger: LoggerSummary | undefined;
}

interface TableLogs {
  readings: readonly Reading[];
  turns: readonly Moment[];
  intervals: readonly LoggerInterval[];
}

function plannedDay(plan: Plan, autoTurn: boolean, day: number): PlannedDay {
  const date = dateOfDay(plan.setDate, day);
  const marked: [DayMarker, boolean][] = [
    ['candle', plan.candlingDays.includes(day)],
    ['weigh', plan.weighingDays.includes(day)],
    ['lockdown', day === plan.lockdownDay],
    ['hatch', date === plan.hatchDate],
    ['due', date === plan.dueDate],
    ['late', date > plan.dueDate],
  ];
  const turner = autoTurn ? 'auto' : 'hand';
  return {
    day,
    date,
    targets: targetsOn(plan, date),
    turning: isTurningDay(plan, day) ? turner : 'off',
    markers: marked.flatMap(([marker, applies]) => (applies ? marker : [])),
  };
}

/** The plan alone, from the set day to the hatch day. */
export function plannedDays(batch: Batch): PlannedDay[] {
  const plan = planOf(batch);
  return dayNumbers(1, plan.incubationDays).map((day) =>
    plannedDay(plan, batch.incubator.autoTurn, day),
  );
}

/** The plan with what was logged, and a row for each day past the hatch day as it comes. */
export function dayTable(
  batch: Batch,
  logs: TableLogs,
  today: CalendarDate,
  unit: TemperatureUnit,
): TableDay[] {
  const plan = planOf(batch);
  const readings = groupBy(flagReadings(logs.readings, plan, unit), ({ at }) => dateOf(at));
  const turns = groupBy(logs.turns, dateOf);
  const logger = loggerDays(logs.intervals, plan, unit);

  const end = isRunning(batch) ? today : (batch.outcome?.hatchedOn ?? batch.abandonedOn);
  const lateDays = [end ?? plan.hatchDate, ...readings.keys(), ...logger.keys()]
    .filter((date) => date > plan.hatchDate)
    .sort()
    .map((date) => dayOfDate(plan.setDate, date));
  const unbrokenTo = Math.min(
    lateDays.at(-1) ?? plan.incubationDays,
    plan.incubationDays + MOST_EMPTY_LATE_DAYS,
  );

  return [...new Set([...dayNumbers(1, unbrokenTo), ...lateDays])].map((day) => {
    const planned = plannedDay(plan, batch.incubator.autoTurn, day);
    return {
      ...planned,
      turnsDone: turns.get(planned.date)?.length ?? 0,
      readings: readings.get(planned.date) ?? [],
      logger: logger.get(planned.date),
    };
  });
}

/** The few of a busy day's readings that its row has room for: out of range first, then newest. */
export function notableReadings(
  readings: readonly FlaggedReading[],
  most: number,
): FlaggedReading[] {
  const ranked = [...readings].sort((a, b) => Number(isOutOfRange(a)) - Number(isOutOfRange(b)));
  const kept = new Set(ranked.slice(-most));
  return readings.filter((reading) => kept.has(reading));
}
