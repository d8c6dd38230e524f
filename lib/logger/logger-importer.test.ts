import fc from 'fast-check';

import { toMoment } from '@/lib/dates/calendar';
import { KeeperError } from '@/lib/errors';
import type { Answers } from '@/lib/import/importer';
import { rowNumbers, rowsWith } from '@/lib/import/row-notes';
import type { FarmStore } from '@/lib/store/farm-store';
import { aBatch, aFarm } from '@/test/support/farm-builder';
import { formatFor } from '@/test/support/format';
import { asked, fixture, storeHolding, unwatched } from '@/test/support/importing';

import { openLoggerFile } from './logger-importer';
import { minutesOf, momentOf } from './wall-minutes';

const batch = aBatch();
const destination = { batch, log: [], today: '2027-03-10', format: formatFor() };
const open = (text: string) => openLoggerFile(text, destination);
const csv = (...rows: string[]) => ['Time,Temp (°C),RH', ...rows].join('\n');
const logOf = async (store: FarmStore) => (await store.readLogs('intervals', [batch.id]))[batch.id];

async function imported(text: string, answers: Answers = {}, into?: FarmStore) {
  const store = into ?? (await storeHolding(aFarm({ batches: [batch] })));
  const importer = openLoggerFile(text, { ...destination, log: await logOf(store) });
  expect(asked(importer, answers)).toEqual({});
  const preview = await importer.preview(answers, unwatched);
  const undo = await preview.save(store);
  return { ...preview, store, undo, log: await logOf(store) };
}

describe('shapes of file', () => {
  test.each([
    ['fahrenheit-beside-dust.csv', {}, '51.2 %'],
    ['no-humidity.csv', {}, 'no humidity'],
    ['quoted-headings-twelve-hour.csv', {}, '51.2 %'],
    ['semicolons-and-events.txt', {}, '51.2 %'],
    ['details-units-and-totals.tsv', {}, '51.2 %'],
    ['formats-lost.csv', {}, '51.2 %'],
    ['date-and-time-both-in-full.csv', {}, 'no humidity'],
    ['serial-dates.csv', {}, '51.2 %'],
    ['italian-date-and-time-apart.csv', { order: 'dmy' }, '51.2 %'],
    ['no-header.csv', { temperature: '2:', humidity: '1:' }, '51.2 %'],
  ])('%s, which asks for %j', async (name, answers, humidity) => {
    const text = fixture(`loggers/${name}`);
    expect(Object.keys(asked(open(text)))).toEqual(Object.keys(answers));
    const { taken, facts, notes } = await imported(text, answers);
    expect([taken, rowsWith('refused', notes)]).toEqual([3, 0]);
    expect(facts).toContainEqual({
      label: 'First reading',
      value: `37.5 °C · ${humidity}`,
      hint: '2 Mar 2027, 08:00',
    });
  });

  test.each(['comma-clash.csv', 'comma-clash-saved-again.csv'])('%s is refused', (name) => {
    expect(() => open(fixture(`loggers/${name}`))).toThrow(
      'both between columns and as the decimal mark',
    );
  });

  test('watts are not taken for a temperature, however alike', () => {
    expect(asked(open(fixture('loggers/power-only.csv'))).temperature).toMatch(
      'No temperature column',
    );
  });

  test('sensors that share the rows are kept apart', async () => {
    const { log, notes } = await imported(fixture('loggers/one-sensor-a-row.csv'));
    expect(log).toEqual([['2027-03-02T08:00', [37.5, 37.5, 37.5, 1], [51.2, 51.2, 51.2, 1]]]);
    expect(notes.map(({ reason }) => reason)).toEqual([
      'No temperature in the row.',
      'From another sensor.',
    ]);
  });

  test.each([
    ['Time,Temp 1,Temp 2\n2027-03-02 08:00,21.5,37.5', ['temperature']],
    ['Time,Sensor,Temp C\n2027-03-02 08:00,Shed,21.5\n2027-03-02 08:00,Box,37.5', ['temperature']],
    ['created_at,field1,field2\n2027-03-02 08:00,37.5,51', ['temperature', 'humidity']],
    ['Time,Temperature\n2027-03-02 08:00,55.5', ['unit']],
    ['Time,Temp (°C),Temp (°F)\n2027-03-02 08:00,37.5,99.5', []],
    ['Time,Set temp,Min temp,Avg temp,Max temp\n2027-03-02 08:00,37.5,37,37.4,38', []],
  ])('%j asks about %j', (text, ids) => {
    expect(Object.keys(asked(open(text)))).toEqual(ids);
  });

  test('times in UTC move to the phone’s clock', async () => {
    const { facts } = await imported(csv('2027-03-02T12:00:00Z,37.5,50'));
    expect(facts[1].hint).toMatch(toMoment(new Date('2027-03-02T12:00:00Z')).slice(11));
  });
});

test('every row that is left out is counted and named', async () => {
  const { taken, notes, facts, log } = await imported(
    csv(
      '2027-02-27 10:00,20,40',
      '2027-02-28 23:59,21,40',
      '2027-03-01 00:00,37.5,140',
      '2027-03-01 00:10,-127,50',
      '2027-03-01 00:20,ERR 5,50',
      '2027-03-41 00:30,37.5,50',
      '2027-03-22 23:59,37.5,',
      '2027-03-23 00:00,22,40',
    ),
  );
  expect([taken, facts[0].value, log.map(([, , humidity]) => humidity)]).toEqual([
    2,
    '5',
    [null, null],
  ]);
  expect(notes.map((note) => [note.verdict, rowNumbers(note, String), note.detail])).toEqual([
    ['skipped', 'Rows 2–3', '27 Feb 2027, 10:00 to 28 Feb 2027, 23:59.'],
    ['partial', 'Row 4', 'Row 4 has “140”.'],
    ['refused', 'Row 5', 'Row 5 has “-127”.'],
    ['refused', 'Row 6', 'Row 6 has “ERR 5”.'],
    ['refused', 'Row 7', 'Row 7 has “2027-03-41 00:30”.'],
    ['skipped', 'Row 9', '23 Mar 2027, 00:00.'],
  ]);
});

test('where exports overlap the fuller interval wins, and undo brings back the earlier', async () => {
  const first = await imported(
    csv('2027-03-02 08:00,37,50', '2027-03-02 08:05,38,52', '2027-03-02 08:10,37,50'),
  );
  const second = await imported(
    csv('2027-03-02 08:05,38,52', '2027-03-02 08:10,37,', '2027-03-02 08:15,41,'),
    {},
    first.store,
  );
  expect(second.taken).toBe(2);
  expect(second.log).toEqual([
    ['2027-03-02T08:00', [37, 37.5, 38, 2], [50, 51, 52, 2]],
    ['2027-03-02T08:10', [37, 39, 41, 2], [50, 50, 50, 1]],
  ]);
  await second.undo();
  expect(await logOf(first.store)).toEqual(first.log);
});

test('any log keeps its count and its extremes, and adds nothing the second time', async () => {
  const samples = fc.array(fc.tuple(fc.nat(300), fc.integer({ min: 1500, max: 4500 })), {
    minLength: 1,
    maxLength: 60,
  });
  await fc.assert(
    fc.asyncProperty(samples, async (rows) => {
      const start = minutesOf('2027-03-02T22:00');
      const text = csv(
        ...rows.map(([minute, temp]) => `${momentOf(start + minute)},${temp / 100},50`),
      );
      const { log, store } = await imported(text);
      const temps = rows.map(([, temp]) => temp / 100);
      expect(log.reduce((sum, [, spread]) => sum + spread[3], 0)).toBe(rows.length);
      expect(Math.min(...log.map(([, spread]) => spread[0]))).toBe(Math.min(...temps));
      expect(Math.max(...log.map(([, spread]) => spread[2]))).toBe(Math.max(...temps));
      expect(await imported(text, {}, store)).toMatchObject({ taken: 0, log });
    }),
    { numRuns: 30 },
  );
});

test('a damaged file is read or refused in the keeper’s words, and never crashes', async () => {
  const text = fixture('loggers/quoted-headings-twelve-hour.csv');
  await fc.assert(
    fc.asyncProperty(
      fc.nat(text.length),
      fc.nat(40),
      fc.string({ unit: 'binary' }),
      async (at, cut, junk) => {
        const read = async () =>
          open(text.slice(0, at) + junk + text.slice(at + cut)).preview({}, unwatched);
        await read().then(
          ({ taken }) => expect(taken).toBeLessThanOrEqual(3),
          (error) => expect(error).toBeInstanceOf(KeeperError),
        );
      },
    ),
  );
});
