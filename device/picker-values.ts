import { momentAt, timeOf, toCalendarDate, toInstant, toMoment } from '@/lib/dates/calendar';
import type { DateRequest } from '@/lib/services/date-picker';

/** Carries a bare time. Today could be the day on which the clocks skip that hour. */
const ORDINARY_DAY = '2026-01-14';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export function pickerDates({ mode, value, min, max }: DateRequest): PickerDates {
  const instant = (text: string): Date =>
    toInstant(mode === 'time' ? momentAt(ORDINARY_DAY, text) : text);
  return {
    value: instant(value),
    minimumDate: min ? instant(min) : undefined,
    maximumDate: max ? instant(max) : undefined,
  };
}

export function pickedText(mode: DateRequest['mode'], picked: Date): string {
  return mode === 'time' ? timeOf(toMoment(picked)) : toCalendarDate(picked);
}
