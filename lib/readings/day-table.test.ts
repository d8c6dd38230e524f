import fc from 'fast-check';

import { PRESET_BIRDS } from '@/lib/birds/presets';
import { shiftDate } from '@/lib/dates/calendar';
import { dayTable, notableReadings, plannedDays } from '@/lib/readings/day-table';
import { dayNumbers } from '@/lib/schedule/plan';
import {
  aBatch,
  anIncubator,
  anOutcome,
  aReading,
  placedIn,
  preset,
} from '@/test/support/farm-builder';

const table = (today: string, logs = {}, batch = aBatch()) =>
  dayTable(batch, { readings: [], turns: [], intervals: [], ...logs }, today, 'C');
const marked = (rows: { day: number; markers: string[] }[]) =>
  rows.flatMap(({ day, markers }) => markers.map((marker) => `${marker} ${day}`)).join(', ');

test('the set date is Day 1, and turning stops as the humidity rises at lockdown', () => {
  const rows = table('2027-03-01');
  expect(rows[0]).toMatchObject({ day: 1, date: '2027-03-01' });
  expect(marked(rows)).toBe('candle 7, candle 14, lockdown 19, hatch 21');
  expect(rows[17]).toMatchObject({ turning: 'hand', targets: { humidity: 50 } });
  expect(rows[18]).toMatchObject({ turning: 'off', targets: { humidity: 68 } });
});

test('eggs that cannot be candled have weighing days, and a turner turns by itself', () => {
  const incubator = placedIn(anIncubator({ type: 'automatic' }));
  const rows = plannedDays(aBatch({ bird: preset('emu'), incubator }));
  expect(marked(rows)).toMatch(/^weigh 1, weigh 8, .* lockdown 49, hatch 52$/);
  expect(rows[0].turning).toBe('auto');
});

test('every bird has a row a day, up to the hatch day or a later today', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...PRESET_BIRDS),
      fc.integer({ min: -60, max: 30 }),
      fc.nat(365),
      (bird, late, start) => {
        const batch = aBatch({ bird, setDate: shiftDate('2027-01-01', start) });
        const today = shiftDate(batch.setDate, bird.incubationDays - 1 + late);
        const days = dayNumbers(1, bird.incubationDays + Math.max(0, late));
        expect(table(today, {}, batch).map(({ day }) => day)).toEqual(days);
      },
    ),
  );
});

test('late rows come one a day, and stop with the outcome or on abandoning', () => {
  expect(marked(table('2027-03-23'))).toMatch(/hatch 21, due 22, late 23$/);
  const hatched = aBatch({ outcome: anOutcome({ hatchedOn: '2027-03-22' }) });
  expect(table('2027-06-01', {}, hatched)).toHaveLength(22);
  expect(table('2027-06-01', {}, aBatch({ abandonedOn: '2027-03-10' }))).toHaveLength(21);
});

test('a batch forgotten for a year still ends on today, without a row for every day between', () => {
  const rows = table('2028-03-01');
  expect(rows).toHaveLength(52);
  expect(rows.at(-1)?.date).toBe('2028-03-01');
});

test('readings, turns and logger data fall on their own day and meet its targets', () => {
  const rows = table('2027-03-20', {
    readings: [aReading('2027-03-19T00:00', 38.1, 50), aReading('2027-03-18T23:59', 38, 50)],
    turns: ['2027-03-18T08:00', '2027-03-18T14:00'],
    intervals: [['2027-03-19T10:00', [37.2, 37.5, 37.9, 10], null]],
  });
  expect(rows[17]).toMatchObject({
    turnsDone: 2,
    logger: undefined,
    readings: [{ flags: { temperature: null, humidity: null } }],
  });
  expect(rows[18]).toMatchObject({
    logger: { temperature: { lowest: 37.2, highest: 37.9 } },
    readings: [{ flags: { temperature: 'high', humidity: 'low' } }],
  });
});

test('a busy day keeps its out-of-range reading in sight', () => {
  const readings = [39, 37.4, 37.5, 37.6].map((tempC, hour) =>
    aReading(`2027-03-01T1${hour}:00`, tempC),
  );
  const [row] = table('2027-03-01', { readings });
  expect(notableReadings(row.readings, 2).map(({ tempC }) => tempC)).toEqual([39, 37.6]);
});
