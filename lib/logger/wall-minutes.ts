import type { Moment } from '@/lib/dates/calendar';

// Wall-clock times are counted as if they were UTC, so that no clock change bends the count.

export const INTERVAL_MINUTES = 10;
export const DAY_MINUTES = 1440;

export function minutesOf(moment: Moment): number {
  return Date.parse(`${moment}:00Z`) / 60_000;
}

export function momentOf(minutes: number): Moment {
  return new Date(minutes * 60_000).toISOString().slice(0, 16);
}
