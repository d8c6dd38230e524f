import fc from 'fast-check';

import { parseNumber } from '@/lib/units/number-text';

test.each([
  ['37,5', 37.5],
  ['37.5', 37.5],
  [' 37. ', 37],
  [',5', 0.5],
  ['1.250,00', 1250],
  ['1,250.00', 1250],
  ['1 250,5', 1250.5],
  ['1,25,000.50', 125000.5],
  ['1.250.000', 1250000],
  ['0,245', 0.245],
  ['0.245', 0.245],
  ['1250,125', 1250.125],
  ['−5', -5],
  ['-0', 0],
  ['٣٧٫٥', 37.5],
  ['۹۰٫۵', 90.5],
  ['३७.५', 37.5],
  ['৩৭.৫', 37.5],
  ['၃၇.၅', 37.5],
])('%j is %d in every region', (text, value) => {
  expect([parseNumber(text, '.'), parseNumber(text, ',')]).toEqual([value, value]);
});

test('the region settles a lone mark before three digits', () => {
  expect([parseNumber('1,250', '.'), parseNumber('1.250', '.')]).toEqual([1250, 1.25]);
  expect([parseNumber('1,250', ','), parseNumber('1.250', ',')]).toEqual([1.25, 1250]);
});

test.each([
  '',
  '.',
  '-',
  'abc',
  '37.5.1',
  '1,2,3',
  '12,34.5',
  '1e3',
  '0x10',
  '3 7',
  '37,5°',
  'Infinity',
])('%j is not a number', (text) => {
  expect([parseNumber(text, '.'), parseNumber(text, ',')]).toEqual([null, null]);
});

test('an amount written in any locale’s way reads back the same in every region', () => {
  const writers = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'].map(
    (locale) => new Intl.NumberFormat(locale, { minimumFractionDigits: 2 }),
  );
  fc.assert(
    fc.property(
      fc.nat(),
      fc.constantFrom(...writers),
      fc.constantFrom('.', ','),
      (hundredths, writer, mark) => {
        expect(parseNumber(writer.format(hundredths / 100), mark)).toBe(hundredths / 100);
      },
    ),
  );
});
