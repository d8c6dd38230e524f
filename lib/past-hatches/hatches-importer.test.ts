import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { generateFarm } from '@/dev/sample/generate-farm';
import { exportFile } from '@/lib/exports/export-file';
import type { Answers } from '@/lib/import/importer';
import { financesOf } from '@/lib/money/finances';
import type { Batch } from '@/lib/records/batch';
import { batchChores } from '@/lib/schedule/chores';
import { isRunning } from '@/lib/schedule/status';
import type { FarmStore } from '@/lib/store/farm-store';
import { aFarm, anEntry } from '@/test/support/farm-builder';
import { formatFor } from '@/test/support/format';
import { asked, fixture, storeHolding, unwatched } from '@/test/support/importing';

import { MOST_HATCHES, openHatchesFile } from './hatches-importer';
import { hatchesTemplate } from './template';

const now = new Date('2027-03-01T12:00:00Z');
const farmIn = (store: FarmStore) => store.state.getState().farm;
const csv = (...rows: string[]) =>
  ['Set date,Bird,Incubator,Eggs set,Hatched,Sales', ...rows].join('\n');

async function open(text: string, into?: FarmStore) {
  const store = into ?? (await storeHolding(aFarm()));
  const destination = { farm: farmIn(store), format: formatFor(), now, newId: randomUUID };
  return { store, importer: await openHatchesFile(text, destination, unwatched) };
}

async function imported(text: string, answers: Answers = {}, into?: FarmStore) {
  const { store, importer } = await open(text, into);
  expect(asked(importer, answers)).toEqual({});
  const preview = await importer.preview(answers, unwatched);
  const undo = await preview.save(store);
  return { ...preview, ...farmIn(store), store, undo };
}

function totals(batch: Batch) {
  const { setDate, bird, eggsSet, outcome } = batch;
  const { cost, revenue } = financesOf(batch);
  return [setDate, bird.id, eggsSet, outcome?.hatched, outcome?.clear, cost, revenue];
}

test.each(['template-filled.csv', 'european.csv', 'american.csv'])(
  '%s gives the same two finished batches',
  async (name) => {
    const { batches } = await imported(fixture(`hatches/${name}`));
    expect(batches.map(totals)).toEqual([
      ['2025-03-14', 'chicken', 24, 19, 3, 4675, 9500],
      ['2025-05-02', 'japanese-quail', 1200, 950, 150, 142_370, 237_575],
    ]);
    expect(batches.flatMap(batchChores)).toEqual([]);
  },
);

test('strangers are matched, faulty rows are refused by number, and undo takes it all back', async () => {
  const text = fixture('hatches/strangers-and-faults.csv');
  const answers = { 'bird:silkie': 'chicken', 'incubator:foam box': 'new stillAir' };
  expect(Object.keys(asked((await open(text)).importer))).toEqual(Object.keys(answers));

  const { batches, incubators, notes, store, undo } = await imported(text, answers);
  expect(batches.map(({ bird, breed }) => [bird.id, breed])).toEqual([
    ['chicken', 'Silkie'],
    ['duck', undefined],
  ]);
  expect(incubators[1]).toMatchObject({ name: 'Foam box', type: 'stillAir', capacity: 12 });
  expect(notes.map(({ spans, reason }) => `${spans[0][0]}: ${reason}`)).toEqual([
    '3: The hatch counts add up to 12, more than the 10 eggs set.',
    '5: Set date “last spring” is not a date with a day, month and year.',
    '6: “Hatched” is empty.',
    '7: Egg cost “about 8” is not a number.',
  ]);
  expect((await imported(text, { 'bird:silkie': 'chicken' }, store)).taken).toBe(0);
  await undo();
  expect(farmIn(store)).toMatchObject({ batches: [], incubators: aFarm().incubators });
});

test.each([
  ['2025-03-14,Duck,Barn,0,0,', 'Eggs set “0” is not a whole number from 1 to 5000.'],
  ['2025-03-14,Duck,Barn,12,7.5,', 'Hatched “7.5” is not a whole number from 0 to 5000.'],
  ['2025-03-14,Duck,Barn,120,75%,', 'Hatched “75%” is not a number.'],
  ['2025-03-14,Duck,Barn,12,7,(5.00)', 'Sales “(5.00)” is negative.'],
  ['2052-03-14,Duck,Barn,12,7,', 'Set date “2052-03-14” is in the future.'],
  ['2025-03-14,Duck,Barn,12,7,1,250', 'More cells than there are columns'],
])('%s is refused', async (row, reason) => {
  const { taken, notes } = await imported(csv('2025-01-01,Duck,Barn,6,5,', row));
  expect([taken, notes]).toMatchObject([
    1,
    [{ verdict: 'refused', spans: [[3, 3]], reason: expect.stringContaining(reason) }],
  ]);
});

test('what the file leaves open is asked', async () => {
  const text = csv('02/03/2025,Duck,Barn,1.200,900,1.250');
  expect(Object.keys(asked((await open(text)).importer))).toEqual(['order', 'mark']);
  const { batches } = await imported(text, { order: 'mdy', mark: ',' });
  expect(batches.map(totals)).toEqual([['2025-02-03', 'duck', 1200, 900, 0, 0, 125_000]]);
});

test('two identical rows are two batches, and are known again after an edit', async () => {
  const row = '2025-03-14,Duck,Barn,12,9,40';
  const { store, taken } = await imported(csv(row, row));
  await store.change((farm) => ({
    ...farm,
    batches: farm.batches.map((batch) => ({ ...batch, money: [anEntry('feed', 500)] })),
  }));
  expect([taken, (await imported(csv(row, row, row), {}, store)).taken]).toEqual([2, 1]);
});

test('the template can be filled in under its advice', async () => {
  const template = new TextDecoder().decode(hatchesTemplate(',').bytes);
  const { batches, notes } = await imported(
    `${template}2025-03-14;Goose;;Barn;6;4;0;1;1;12,5;1;2;3;40`,
  );
  expect(batches.map(totals)).toEqual([['2025-03-14', 'goose', 6, 4, 1, 1850, 4000]]);
  expect(notes).toMatchObject([{ verdict: 'skipped', spans: [[2, 2]] }]);
});

test('too many rows are refused', async () => {
  await expect(open(csv('2025-03-14,Duck,Barn,12,9,\n'.repeat(MOST_HATCHES + 1)))).rejects.toThrow(
    'more than 10,000 hatches',
  );
});

test('any farm’s batches import again to the same totals, and add nothing to that farm', async () => {
  const breeds = fc.string({ unit: fc.constantFrom(...'=+-@\'",;é1a🐣'), minLength: 1 });
  await fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.constantFrom('.', ','),
      breeds,
      async (seed, decimalMark, breed) => {
        const farm = generateFarm(8, '2027-03-01', seed);
        farm.batches[0].breed = breed;
        farm.batches.unshift({
          ...farm.batches[0],
          id: 'lost',
          outcome: undefined,
          abandonedOn: '2026-01-01',
        });
        const store = await storeHolding(farm);
        const format = formatFor({ decimalMark });
        const { file } = await exportFile('batches', {
          batches: farm.batches,
          store,
          format,
          now,
          onProgress: unwatched,
        });
        const text = new TextDecoder().decode(file.bytes);

        const essence = (batch: Batch) => [
          ...totals(batch),
          batch.name,
          batch.breed,
          batch.incubator.type,
          batch.abandonedOn,
          isRunning(batch),
        ];
        expect((await imported(text)).batches.map(essence)).toEqual(farm.batches.map(essence));
        expect((await imported(text, {}, store)).taken).toBe(0);
      },
    ),
    { numRuns: 20 },
  );
});
