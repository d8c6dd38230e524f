import { type CalendarDate, dateOf } from '@/lib/dates/calendar';
import { weekdayDate } from '@/lib/dates/format';
import type { FlaggedReading } from '@/lib/readings/flagged';
import { dayOfDate } from '@/lib/schedule/plan';

/** "Day 7 · Sun 7 Mar". Moving the set date later can leave an entry before Day 1. */
export function dayTitle(setDate: CalendarDate, date: CalendarDate): string {
  const day = dayOfDate(setDate, date);
  return `${day < 1 ? 'Before setting' : `Day ${day}`} · ${weekdayDate(date)}`;
}

/** Turns readings in time order into a list, newest first, with a title before each day's. */
export function logLines(
  readings: readonly FlaggedReading[],
  setDate: CalendarDate,
): (string | FlaggedReading)[] {
  return [...readings].reverse().flatMap((reading, index, newestFirst) => {
    const date = dateOf(reading.at);
    return newestFirst[index - 1]?.at.startsWith(date)
      ? [reading]
      : [dayTitle(setDate, date), reading];
  });
}
