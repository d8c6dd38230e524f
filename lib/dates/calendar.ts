import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** "YYYY-MM-DD". Like the two types below, it has no time zone and sorts as text. */
export type CalendarDate = string;
/** "HH:mm". */
export type ClockTime = string;
/** "YYYY-MM-DDTHH:mm" on the wall clock, so that a record keeps its day after a journey. */
export type Moment = string;

export function toCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toMoment(instant: Date): Moment {
  return lightFormat(instant, "yyyy-MM-dd'T'HH:mm");
}

export function momentAt(date: CalendarDate, time: ClockTime): Moment {
  return `${date}T${time}`;
}

export function dateOf(moment: Moment): CalendarDate {
  return moment.slice(0, 10);
}

export function timeOf(moment: Moment): ClockTime {
  return moment.slice(11, 16);
}

/** The instant at which the phone's clock, in its present zone, shows this date or moment. */
export function toInstant(value: CalendarDate | Moment): Date {
  return parseISO(value);
}

// A bare date parses as UTC, where all days are equally long. Schedules count thousands of them.
const DAY_MS = 86_400_000;

export function shiftDate(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `to` is the earlier date. */
export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
