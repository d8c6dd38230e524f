import { z } from 'zod';

import { refuse } from '@/lib/forms/refuse';
import { LIMITS } from '@/lib/records/kinds';
import { counted } from '@/lib/text';
import type { Format } from '@/lib/units/format';
import { parseNumber } from '@/lib/units/number-text';
import { roundTo } from '@/lib/units/rounding';
import { shownDegrees, type TemperatureUnit, toCelsius } from '@/lib/units/temperature';

// A form keeps what was typed as text. These turn that text into a stored value, or a message.

type Field<T> = z.ZodType<T, string>;

interface Range {
  min: number;
  max: number;
}

function numberField(format: Format, problemOf: (value: number) => string | null): Field<number> {
  return z.string().transform((text, context) => {
    const value = parseNumber(text, format.decimalMark);
    const unreadable = text.trim() === '' ? 'Enter a number.' : 'Enter a number, in digits.';
    refuse(context, value === null ? unreadable : problemOf(value));
    return value ?? z.NEVER;
  });
}

function decimalsProblem(value: number, decimals: number): string | null {
  if (roundTo(value, decimals) === value) return null;
  if (decimals === 0) return 'Enter a whole number.';
  return `Use at most ${counted(decimals, 'decimal place')}.`;
}

export function decimalField(format: Format, { min, max }: Range, decimals: number): Field<number> {
  return numberField(format, (value) =>
    value < min || value > max
      ? `Enter a number from ${format.fieldText(min)} to ${format.fieldText(max)}.`
      : decimalsProblem(value, decimals),
  );
}

export function wholeField(format: Format, range: Range): Field<number> {
  return decimalField(format, range, 0);
}

/** Gives whole hundredths. */
export function moneyField(format: Format): Field<number> {
  return numberField(format, (value) => {
    if (value < 0) return 'An amount cannot be negative.';
    if (value * 100 > LIMITS.amount.max) return `Enter at most ${format.money(LIMITS.amount.max)}.`;
    return decimalsProblem(value, 2);
  }).transform((value) => roundTo(value * 100));
}

/** Takes the keeper's unit and gives °C. */
export function temperatureField(format: Format, rangeC: Range): Field<number> {
  const fits = (value: number, unit: TemperatureUnit): boolean =>
    value >= shownDegrees(rangeC.min, unit) && value <= shownDegrees(rangeC.max, unit);
  const other = format.unit === 'C' ? 'F' : 'C';
  return numberField(format, (value) => {
    if (fits(value, format.unit)) return decimalsProblem(value, 1);
    return fits(value, other)
      ? `Did you mean ${format.fieldText(value)} °${other}? That is ${format.temperature(toCelsius(value, other))}.`
      : `Enter a temperature from ${format.degrees(rangeC.min)} to ${format.temperature(rangeC.max)}.`;
  }).transform((value) => toCelsius(value, format.unit));
}

/** Blank gives undefined, never 0. */
export function optionalField<T>(field: Field<T>): Field<T | undefined> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(field.optional());
}

function textUpTo(length: number): z.ZodString {
  return z.string().trim().max(length, `Use at most ${length} characters.`);
}

export const nameField: Field<string> = textUpTo(LIMITS.nameLength).min(1, 'Enter a name.');
export const optionalNameField = optionalField(nameField);
export const noteField = optionalField(textUpTo(LIMITS.noteLength));
