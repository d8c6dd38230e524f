import { dateOf, timeOf, toMoment } from '@/lib/dates/calendar';
import { longDate } from '@/lib/dates/format';
import type { Format } from '@/lib/units/format';

/** "7 Mar 2027 at 09:30", on the phone's clock. */
export function dateAndTime(instant: string): string {
  const moment = toMoment(new Date(instant));
  return `${longDate(dateOf(moment))} at ${timeOf(moment)}`;
}

/** "12 KB" or "3.4 MB". */
export function sizeText(bytes: number, format: Pick<Format, 'decimal'>): string {
  const kilobytes = Math.ceil(bytes / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${format.decimal(kilobytes / 1000, 1)} MB`;
}
