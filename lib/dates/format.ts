import { format } from 'date-fns/format';

import { type CalendarDate, daysBetween, toInstant } from '@/lib/dates/calendar';

/** "7 Mar". */
export function shortDate(date: CalendarDate): string {
  return format(toInstant(date), 'd MMM');
}

/** "Sun 7 Mar". */
export function weekdayDate(date: CalendarDate): string {
  return format(toInstant(date), 'EEE d MMM');
}

/** "7 Mar 2027". */
export function longDate(date: CalendarDate): string {
  return format(toInstant(date), 'd MMM yyyy');
}

/** "21–22 Mar", or "31 Mar–1 Apr". */
export function dateRange(from: CalendarDate, to: CalendarDate): string {
  const sameMonth = from.slice(0, 7) === to.slice(0, 7);
  return `${sameMonth ? toInstant(from).getDate() : shortDate(from)}–${shortDate(to)}`;
}

/** "today", "tomorrow", "in 3 days", "2 days ago". */
export function relativeDay(date: CalendarDate, today: CalendarDate): string {
  const days = daysBetween(today, date);
  if (days === 0) return 'today';
  if (days === 1) return 'tomorrow';
  if (days === -1) return 'yesterday';
  return days > 0 ? `in ${days} days` : `${-days} days ago`;
}

/** "about 7 min", "about 2 h 10 min", "about 31 h". */
export function aboutDuration(minutes: number): string {
  if (minutes < 60) return `about ${minutes} min`;
  const step = minutes < 600 ? 10 : 60;
  const rounded = Math.round(minutes / step) * step;
  const rest = rounded % 60;
  return `about ${Math.floor(rounded / 60)} h${rest > 0 ? ` ${rest} min` : ''}`;
}
