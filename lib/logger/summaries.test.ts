import fc from 'fast-check';

import { aboutDuration } from '@/lib/dates/format';
import type { LoggerInterval, Spread } from '@/lib/records/logger-interval';
import { planOf } from '@/lib/schedule/plan';
import { aBatch } from '@/test/support/farm-builder';

import { loggerSeries } from './series';
import { loggerDays, loggerTotal } from './summaries';
import { minutesOf, momentOf } from './wall-minutes';

const plan = planOf(aBatch());
const steady = (value: number): Spread => [value, value, value, 10];

function every(step: number, from: string, temps: (number | Spread)[], humidity?: number) {
  return temps.map((temp, index): LoggerInterval => [
    momentOf(minutesOf(from) + index * step),
    typeof temp === 'number' ? steady(temp) : temp,
    humidity === undefined ? null : steady(humidity),
  ]);
}

test('a day has its range and its time out of range, with the band’s edge in range', () => {
  const log = every(10, '2027-03-02T08:00', [37.5, 38, 38.1, 35, 35, [37.5, 37.75, 40, 10], 37]);
  expect(loggerDays(log, plan, 'C').get('2027-03-02')).toMatchObject({
    temperature: { lowest: 35, highest: 40, minutesLogged: 70, minutesHigh: 11, minutesLow: 20 },
    humidity: null,
  });
});

test('an hourly sample stands for its hour, but not for a gap', () => {
  const log = [
    ...every(60, '2027-03-02T00:00', [37.5, 39, 37.5, 39]),
    ...every(60, '2027-03-02T08:00', [37.5, 37.5]),
  ];
  expect(loggerDays(log, plan, 'C').get('2027-03-02')?.temperature.minutesHigh).toBe(70);
  expect(loggerSeries(log, 'temperature').map((line) => [line[0].at, line.at(-1)?.at])).toEqual([
    ['2027-03-02T00:00', '2027-03-02T03:00'],
    ['2027-03-02T08:00', '2027-03-02T09:00'],
  ]);
});

test('humidity is held against each day’s own target', () => {
  const days = loggerDays(every(10, '2027-03-18T23:40', [37.5, 37.5, 37.5], 50), plan, 'C');
  expect([...days.values()].map(({ humidity }) => humidity?.minutesLow)).toEqual([0, 10]);
  expect(loggerTotal(days.values())?.humidity).toMatchObject({ minutesLogged: 30, minutesLow: 10 });
});

test('a thinned line keeps the highest peak and the lowest dip', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 20, max: 45 }), { minLength: 1, maxLength: 600, size: 'max' }),
      (temps) => {
        const [line, ...others] = loggerSeries(
          every(10, '2027-03-01T00:00', temps),
          'temperature',
          40,
        );
        const values = line.map(({ value }) => value);
        expect([Math.min(...values), Math.max(...values), others]).toEqual([
          Math.min(...temps),
          Math.max(...temps),
          [],
        ]);
        expect(line.length).toBeLessThanOrEqual(42);
      },
    ),
  );
});

test('durations are no more exact than they are known', () => {
  expect([7, 62, 128, 1875].map(aboutDuration)).toEqual([
    'about 7 min',
    'about 1 h',
    'about 2 h 10 min',
    'about 31 h',
  ]);
});
