import fc from 'fast-check';

import { minutesOf, momentOf } from '@/lib/logger/wall-minutes';
import { chartRows } from '@/lib/readings/chart-rows';
import { flagReadings, savedReadingMessage } from '@/lib/readings/flagged';
import { logLines } from '@/lib/readings/log-lines';
import { readingForm, readingValues } from '@/lib/readings/reading-form';
import { targetHints } from '@/lib/readings/targets';
import { dayNumbers, planOf } from '@/lib/schedule/plan';
import { aBatch, anIncubator, aReading, placedIn, preset } from '@/test/support/farm-builder';
import { formatFor } from '@/test/support/format';

const formatIn = (unit: 'C' | 'F') => formatFor({ unit });
const plan = planOf(aBatch());
const minutesIn = (minutes: number) => momentOf(minutesOf('2027-03-01T00:00') + minutes);

describe('the reading form', () => {
  function parse(typed: object, format = formatIn('C')) {
    const values = { ...readingValues(format, { at: '2027-03-05T09:00', tempC: 37.5 }), ...typed };
    return readingForm(format, '2027-03-01', '2027-03-05').safeParse(values);
  }

  test('a temperature comes back as typed, in either unit and with either decimal mark', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('C', 'F'),
        fc.nat(600),
        fc.constantFrom('.', ','),
        (unit, tenths, mark) => {
          const text = (tenths / 10 + (unit === 'F' ? 60 : 0)).toFixed(1);
          const { data } = parse({ temperature: text.replace('.', mark) }, formatIn(unit));
          expect(readingValues(formatIn(unit), data!).temperature).toBe(text);
        },
      ),
    );
  });

  test('blank humidity is not 0, and a decimal one is rounded', () => {
    const saved = [' ', '0', '54,6'].map((humidity) => parse({ humidity }).data!.humidity);
    expect(saved).toEqual([undefined, 0, 55]);
  });

  test.each([
    [{ temperature: '99.5' }, 'Did you mean 99.5 °F? That is 37.5 °C.'],
    [{ temperature: '37.5.1' }, 'Enter a number, in digits.'],
    [{ humidity: '101' }, 'Enter a number from 0 to 100.'],
    [{ date: '2027-02-28' }, 'The eggs were not set until 1 Mar 2027.'],
    [{ date: '2027-03-06' }, 'Choose today or an earlier day.'],
  ])('refuses %j', (typed, message) => {
    expect(parse(typed).error?.issues).toMatchObject([{ path: Object.keys(typed), message }]);
  });

  test('names the targets of the machine that holds the eggs that day', () => {
    const incubator = placedIn(anIncubator({ type: 'stillAir' }));
    const batch = aBatch({ incubator, hatcher: { id: 'hatcher', type: 'cabinet' } });
    const hint = (date: string) => targetHints([batch], date, formatIn('C')).temperature;
    expect(hint('2027-03-18')).toBe('Target 38.3 °C at the top of the eggs');
    expect(hint('2027-03-19')).toBe('Target 37.5 °C');
  });

  test('one reading for a whole incubator meets each batch’s own targets', () => {
    const batches = [aBatch(), aBatch({ bird: preset('duck') })];
    expect(targetHints(batches, '2027-03-19', formatIn('C')).humidity).toBe('Target 55–68 %');
    expect(savedReadingMessage(aReading('2027-03-19T09:00', 37.5, 55), batches, 'C')).toBe(
      'Reading saved for 2 batches: humidity low',
    );
  });
});

test('the Log lists the newest first, and keeps a reading from before a moved set date', () => {
  const readings = ['02-28T09', '03-02T18', '03-02T08'].map((at) =>
    aReading(`2027-${at}:00`, 37.5),
  );
  expect(logLines(flagReadings(readings, plan, 'C'), plan.setDate)).toMatchObject([
    'Day 2 · Tue 2 Mar',
    readings[1],
    readings[2],
    'Before setting · Sun 28 Feb',
    readings[0],
  ]);
});

describe('the chart', () => {
  const rowsOf = (measure, readings = [], intervals = []) =>
    chartRows({ plan, readings: flagReadings(readings, plan, 'C'), intervals }, measure, 'C');

  test('steps its band at lockdown, and draws no blank humidity', () => {
    const rows = rowsOf('humidity', [aReading('2027-03-02T09:00', 37.5)]);
    const step = rows.findIndex(({ day }) => day === 19);
    expect(rows[step - 1]).toEqual({ day: expect.closeTo(19), low: 40, high: 60 });
    expect(rows[step]).toEqual({ day: 19, low: 58, high: 78 });
    expect(rows.filter((row) => 'reading' in row)).toEqual([]);
  });

  test('breaks the logger’s line where it was silent, and nowhere else', () => {
    const intervals = [...dayNumbers(0, 300), ...dayNumbers(340, 600)].map((index) => [
      minutesIn(index * 10),
      [37.4, 37.5, 37.6, 10],
      null,
    ]);
    const rows = rowsOf('temperature', [aReading('2027-03-01T09:03', 37.5)], intervals);
    expect(rows.map(({ logger }) => (logger ? '-' : ' ')).join('')).toMatch(/^-+ +-+ +$/);
  });

  test('thins thousands of readings without losing a spike', () => {
    const readings = dayNumbers(1, 3000).map((index) =>
      aReading(minutesIn(index * 10), index === 1234 ? 40 : 37.5),
    );
    const rows = rowsOf('temperature', readings);
    expect(rows.length).toBeLessThan(150);
    expect(rows.flatMap(({ flagged }) => flagged ?? [])).toEqual([40]);
  });
});
