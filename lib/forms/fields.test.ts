import fc from 'fast-check';

import { moneyField, optionalField, temperatureField, wholeField } from '@/lib/forms/fields';
import { LIMITS } from '@/lib/records/kinds';
import { formatFor } from '@/test/support/format';

const formatIn = (unit: 'C' | 'F') => formatFor({ locale: 'en-US', currency: 'USD', unit });
const format = formatIn('C');
const messageOf = (result: { error?: { issues: { message: string }[] } }) =>
  result.error?.issues[0].message;

test('a temperature comes back exactly as typed, in either unit', () => {
  for (const [unit, most] of [
    ['C', 600],
    ['F', 1400],
  ] as const) {
    const field = temperatureField(formatIn(unit), LIMITS.readingTempC);
    for (let tenths = 0; tenths <= most; tenths++) {
      const typed = (tenths / 10).toFixed(1);
      expect(formatIn(unit).degrees(JSON.parse(JSON.stringify(field.parse(typed))))).toBe(typed);
    }
  }
});

test('99.5 typed as °C asks whether °F was meant', () => {
  expect(messageOf(temperatureField(format, LIMITS.readingTempC).safeParse('99.5'))).toBe(
    'Did you mean 99.5 °F? That is 37.5 °C.',
  );
});

test('blank is never 0', () => {
  const humidity = wholeField(format, LIMITS.humidity);
  expect(['', ' ', '0'].map((text) => optionalField(humidity).parse(text))).toEqual([
    undefined,
    undefined,
    0,
  ]);
  expect(messageOf(humidity.safeParse(''))).toBe('Enter a number.');
});

test.each([
  ['-5', 'An amount cannot be negative.'],
  ['five', 'Enter a number, in digits.'],
  ['0.245', 'Use at most 2 decimal places.'],
])('the amount %j gets a message', (text, message) => {
  expect(messageOf(moneyField(format).safeParse(text))).toBe(message);
});

test('any amount survives being shown in a field and saved again', () => {
  fc.assert(
    fc.property(fc.integer(LIMITS.amount), (hundredths) => {
      expect(moneyField(format).parse(format.fieldText(hundredths / 100))).toBe(hundredths);
    }),
  );
});
