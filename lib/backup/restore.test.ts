import fc from 'fast-check';

import { generateFarm } from '@/dev/sample/generate-farm';
import { makeBackup, recordBackup, saveAndVerify } from '@/lib/backup/back-up';
import { SIZE_LIMIT } from '@/lib/backup/format';
import { planRestore, restore } from '@/lib/backup/restore';
import { changedSinceBackup, isNudgeDue } from '@/lib/backup/standing';
import { removeBatches, updateBatch } from '@/lib/farm/edits';
import { farmDataSchema } from '@/lib/records/farm';
import { LOG_KINDS } from '@/lib/records/kinds';
import { archiveOf, asBackup, checksum, MADE_AT } from '@/test/support/backups';
import { aBatch, aBrooder, aFarm, openStore, preset } from '@/test/support/farm-builder';
import { MemoryStorage } from '@/test/support/memory-storage';

const services = { checksum, now: () => new Date(MADE_AT) };
const backedUp = (data) => ({ ...data, settings: { ...data.settings, lastBackupAt: MADE_AT } });

async function storeWith(data, storage = new MemoryStorage()) {
  const store = await openStore(storage);
  await store.replaceAll(data);
  return store;
}

/** Its newest batch has a log of every kind. */
function farmOfEveryKind(batches, seed) {
  const farm = generateFarm(batches, '2027-03-01', seed);
  const { id } = farm.batches.at(-1);
  const at = '2027-02-27T10:00';
  farm.birds.push({ ...preset('chicken'), id: 'serama', name: 'Serama', isCustom: true });
  farm.brooders.push(aBrooder());
  farm.logs.turns[id] = [at];
  farm.logs.weighings[id] = [{ id: 'w', at, method: 'eggs', eggs: [{ number: 1, grams: 61.25 }] }];
  farm.logs.intervals[id] = Array(250).fill([at, [37.1, 112.6 / 3, 37.9, 3], null]);
  return farm;
}

test('the farms of the round trip hold every kind of record', () => {
  const { logs, ...farm } = farmOfEveryKind(1, 1);
  const filled = (parts) =>
    Object.keys(parts).filter((kind) => Object.keys(parts[kind]).length > 0);
  expect(filled({ ...farm, logs }).sort()).toEqual(Object.keys(farmDataSchema.shape).sort());
  expect(filled(logs).sort()).toEqual([...LOG_KINDS].sort());
});

test('a farm comes back exactly on another phone, also after edits and deletions', async () => {
  const name = fc.option(fc.string({ unit: 'binary', minLength: 1, maxLength: 15 }));
  const edits = fc.array(fc.tuple(fc.nat(), name), { maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 6, max: 25 }),
      fc.nat(),
      edits,
      async (size, seed, steps) => {
        const store = await storeWith(farmOfEveryKind(size, seed));
        for (const [pick, name] of steps) {
          await store.change((farm) => {
            const { id } = farm.batches[pick % farm.batches.length];
            return name ? updateBatch(farm, id, () => ({ name })) : removeBatches(farm, [id]);
          });
        }
        const { bytes } = await makeBackup(store, services);
        const storage = new MemoryStorage();
        const other = await openStore(storage);
        await restore(other, await planRestore(other, asBackup(bytes), checksum));
        expect(await (await openStore(storage)).readAll()).toEqual(backedUp(await store.readAll()));
      },
    ),
    { numRuns: 20 },
  );
});

test('a restore cut off at any storage operation leaves the whole old farm or the whole new', async () => {
  const [before, after] = [farmOfEveryKind(2, 1), farmOfEveryKind(3, 2)];
  const start = new MemoryStorage();
  const first = await storeWith(farmOfEveryKind(1, 3), start);
  await first.replaceAll(before);
  const old = await first.readAll();
  const restored = backedUp(await (await storeWith(after)).readAll());
  const plan = await planRestore(first, asBackup(await archiveOf(after)), checksum);
  const outcomes = new Set();
  for (let allowed = 0, left = -1; left < 0; allowed++) {
    const storage = start.copy();
    const store = await openStore(storage);
    left = allowed;
    storage.beforeStep = () => {
      if (--left < 0) throw new Error('Killed');
    };
    const done = await restore(store, plan).then(
      () => true,
      () => false,
    );
    const reopened = await openStore(storage.copy());
    expect(await reopened.readAll()).toEqual(done ? restored : old);
    if (done) expect(await reopened.readReplaced()).toEqual(old);
    outcomes.add(done);
  }
  expect(outcomes.size).toBe(2);
});

test('going back works after a restart, and keeps what it replaces', async () => {
  const [mine, theirs] = [aFarm({ batches: [aBatch()] }), aFarm()];
  const storage = new MemoryStorage();
  let store = await storeWith(mine, storage);
  await restore(store, await planRestore(store, asBackup(await archiveOf(theirs)), checksum));
  expect(changedSinceBackup(store.state.getState())).toBe(false);
  for (const expected of [mine, backedUp(theirs)]) {
    store = await openStore(storage);
    const { replacedAt } = store.state.getState().history;
    await restore(store, await planRestore(store, { kind: 'replaced', replacedAt }, checksum));
    expect(await store.readAll()).toEqual(expected);
    expect(changedSinceBackup(store.state.getState())).toBe(true);
  }
});

test('a store that has lost one log is mended from the automatic copy', async () => {
  const farm = aFarm({
    batches: [aBatch({ id: 'one' })],
    logs: { turns: { one: ['2027-03-01T08:00'] } },
  });
  const storage = new MemoryStorage();
  const store = await storeWith(farm, storage);
  storage.values.delete([...storage.values].find(([, text]) => text.startsWith('["2027'))[0]);
  const planFrom = (read) => planRestore(store, { kind: 'snapshot', file: { read } }, checksum);
  await expect(planFrom(async () => null)).rejects.toThrow('not made an automatic copy');
  const plan = await planFrom(() => archiveOf(farm));
  expect(plan.current).toBeNull();
  await restore(store, plan);
  expect(await store.readAll()).toEqual(farm);
});

test('a file past the limit is refused without being read', async () => {
  const file = { size: SIZE_LIMIT + 1, bytes: jest.fn() };
  const planning = planRestore(await storeWith(aFarm()), { kind: 'backup', file }, checksum);
  await expect(planning).rejects.toThrow('250 MB');
  expect(file.bytes).not.toHaveBeenCalled();
});

test('a saved file counts only if it reads back whole', async () => {
  const store = await storeWith(aFarm());
  const file = await makeBackup(store, services);
  const saving = (bytes) =>
    saveAndVerify({ save: async () => bytes && asBackup(bytes).file }, file);
  await expect(saving(null)).resolves.toBe(false);
  await expect(saving(file.bytes.slice(0, -1))).rejects.toThrow('did not save properly');
  await expect(saving(file.bytes.slice().reverse())).rejects.toThrow('did not save properly');
  await expect(saving(file.bytes.slice())).resolves.toBe(true);
  await recordBackup(store, file);
  expect(store.state.getState().farm.settings.lastBackupAt).toBe(MADE_AT);
});

test.each([
  ['29 days after the first change', {}, '2027-01-30', false],
  ['30 days after the first change', {}, '2027-01-31', true],
  ['29 days after a backup', { lastBackupAt: '2027-01-05T12:00:00Z' }, '2027-02-03', false],
  ['a month after a backup', { lastBackupAt: '2027-01-05T12:00:00Z' }, '2027-02-05', true],
  [
    'with no change since the backup',
    { lastBackupAt: '2027-01-11T12:00:00Z' },
    '2027-09-01',
    false,
  ],
  ['soon after a dismissal', { backupNudgeClosedAt: '2027-02-01T12:00:00Z' }, '2027-03-01', false],
  ['long after a dismissal', { backupNudgeClosedAt: '2027-02-01T12:00:00Z' }, '2027-03-04', true],
])('the nudge, %s', (_, settings, today, due) => {
  const firstChangedAt = new Date(2027, 0, 1, 12).toISOString();
  const history = { firstChangedAt, lastChangedAt: '2027-01-10T12:00:00Z' };
  expect(isNudgeDue({ farm: aFarm({ settings }), history }, today)).toBe(due);
});
