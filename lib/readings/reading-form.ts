import { z } from 'zod';

import { type CalendarDate, dateOf, type Moment, momentAt, timeOf } from '@/lib/dates/calendar';
import { dateSinceSetField } from '@/lib/forms/entry-fields';
import { decimalField, noteField, optionalField, temperatureField } from '@/lib/forms/fields';
import { LIMITS } from '@/lib/records/kinds';
import type { Reading } from '@/lib/records/reading';
import { clockTime } from '@/lib/records/values';
import type { Format } from '@/lib/units/format';
import { roundTo } from '@/lib/units/rounding';

type ReadingValues = Record<'temperature' | 'humidity' | 'date' | 'time' | 'note', string>;
export type ReadingDraft = Omit<Reading, 'id'>;

export function readingForm(
  format: Format,
  setDate: CalendarDate,
  today: CalendarDate,
): z.ZodType<ReadingDraft, ReadingValues> {
  // Many hygrometers show a decimal, though none is that accurate.
  const humidity = decimalField(format, LIMITS.humidity, 1).transform((value) => roundTo(value));
  return z
    .object({
      temperature: temperatureField(format, LIMITS.readingTempC),
      humidity: optionalField(humidity),
      date: dateSinceSetField(setDate, today),
      time: clockTime,
      note: noteField,
    })
    .transform(({ temperature, date, time, ...rest }) => ({
      at: momentAt(date, time),
      tempC: temperature,
      ...rest,
    }));
}

export function readingValues(
  format: Format,
  { at, tempC, humidity, note = '' }: Partial<Reading> & { at: Moment },
): ReadingValues {
  return {
    temperature: tempC === undefined ? '' : format.degrees(tempC),
    humidity: format.fieldText(humidity),
    date: dateOf(at),
    time: timeOf(at),
    note,
  };
}
