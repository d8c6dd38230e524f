import { removeBatches, updateBatch, updateSettings } from '@/lib/farm/edits';
import { migrate } from '@/lib/records/migrations';
import {
  aBatch,
  aBrooder,
  aFarm,
  anOutcome,
  aReading,
  openStore,
} from '@/test/support/farm-builder';
import { MemoryStorage } from '@/test/support/memory-storage';

const reading = aReading('2027-03-01T08:00', 37.5, 50);

async function storeWith(batchCount: number) {
  const storage = new MemoryStorage();
  const batches = Array.from({ length: batchCount }, (_, index) => aBatch({ id: `b${index}` }));
  const readings = Object.fromEntries(batches.map(({ id }) => [id, [reading]]));
  await (await openStore(storage)).replaceAll(aFarm({ batches, logs: { readings } }));
  return storage;
}

function recordSteps(storage: MemoryStorage) {
  const steps = { read: [] as string[], write: [] as string[], remove: [] as string[] };
  storage.beforeStep = (step, key) => key && steps[step].push(key);
  return steps;
}

test('a new install is ready and empty, and writes nothing', async () => {
  const storage = new MemoryStorage();
  const store = await openStore(storage);
  expect(store.state.getState()).toMatchObject({ phase: 'ready', everSaved: false });
  expect((await store.readAll()).batches).toEqual([]);
  expect(storage.values.size).toBe(0);
});

test('start-up reads no logs, and a save writes as many keys on a large farm as on a small one', async () => {
  for (const batchCount of [1, 500]) {
    const storage = await storeWith(batchCount);
    const steps = recordSteps(storage);
    const store = await openStore(storage);
    expect(new Set(steps.read).size).toBe(2 + Math.ceil(batchCount / 20));
    await store.changeLogs('readings', ['b0'], (log) => [...log, aReading('2027-03-01T09:00', 38)]);
    expect([steps.write.length, steps.remove.length]).toEqual([3, 2]);
  }
});

test('a long log is split into values that Android can read, without tearing an emoji', async () => {
  const storage = await storeWith(1);
  const log = Array.from({ length: 3000 }, (_, index) => ({
    ...aReading('2027-03-01T08:00', 37.5, 50),
    note: index < 1000 ? '卵'.repeat(500) : '🐣'.repeat(250),
  }));
  await (await openStore(storage)).changeLogs('readings', ['b0'], () => log);
  const sizes = [...storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(500_000);
  expect(await (await openStore(storage)).readLogs('readings', ['b0'])).toEqual({ b0: log });
});

test('deleting a batch leaves nothing of it in storage', async () => {
  const storage = await storeWith(1);
  const store = await openStore(storage);
  await store.change((farm) => ({
    ...updateBatch(farm, 'b0', () => ({ outcome: anOutcome() })),
    brooders: [aBrooder({ batchId: 'b0' })],
  }));
  await store.changeLogs('turns', ['b0'], () => ['2027-03-01T08:00']);
  await store.change((farm) => removeBatches(farm, ['b0']));
  expect(await (await openStore(storage)).readAll()).toEqual(aFarm());
  expect(storage.values.size).toBe(2);
});

test('changes made at once all land', async () => {
  const store = await openStore(await storeWith(1));
  const addEgg = () =>
    store.change((farm) => updateBatch(farm, 'b0', ({ eggsSet }) => ({ eggsSet: eggsSet + 1 })));
  await Promise.all([addEgg(), addEgg(), addEgg()]);
  expect(store.state.getState().farm.batches[0].eggsSet).toBe(27);
});

test('a second window builds on what the first saved', async () => {
  const storage = await storeWith(1);
  const [first, second] = [await openStore(storage), await openStore(storage)];
  await first.change((farm) => updateBatch(farm, 'b0', () => ({ name: 'Easter' })));
  await second.change((farm) => updateSettings(farm, { unit: 'F' }));
  expect(await (await openStore(storage)).readAll()).toMatchObject({
    settings: { unit: 'F' },
    batches: [{ name: 'Easter' }],
  });
});

test('a sweep leaves alone what a second window has saved', async () => {
  const storage = new MemoryStorage();
  const [first, second] = [await openStore(storage), await openStore(storage)];
  const farm = aFarm({ batches: [aBatch()] });
  await second.replaceAll(farm);
  await first.sweep();
  expect(await (await openStore(storage)).readAll()).toEqual(farm);
});

test('a change that contradicts other records is refused in words, and changes nothing', async () => {
  const storage = await storeWith(1);
  const store = await openStore(storage);
  const before = new Map(storage.values);
  await expect(
    store.change((farm) => updateBatch(farm, 'b0', () => ({ eggsSet: 10, outcome: anOutcome() }))),
  ).rejects.toThrow('add up to 20, more than the 10 eggs set');
  await expect(store.change((farm) => ({ ...farm, incubators: [] }))).rejects.toThrow('incubator');
  await expect(
    store.change((farm) => updateBatch(farm, 'b0', () => ({ eggsSet: NaN }))),
  ).rejects.toThrow();
  expect(storage.values).toEqual(before);
});

test('a missing or damaged key is never taken for an empty store, and nothing is then written', async () => {
  const whole = await storeWith(25);
  const steps = recordSteps(whole);
  await openStore(whole);
  for (const key of steps.read) {
    for (const damaged of [undefined, '{}', whole.values.get(key)!.slice(0, -5)]) {
      const storage = whole.copy();
      if (damaged) storage.values.set(key, damaged);
      else storage.values.delete(key);
      const before = new Map(storage.values);
      const store = await openStore(storage);
      expect(store.state.getState().phase).toBe('unreadable');
      await expect(store.change((farm) => updateSettings(farm, { unit: 'F' }))).rejects.toThrow();
      expect(storage.values).toEqual(before);
    }
  }
});

test('a store wiped while the app is open is noticed at the next save, and leaves nothing to go back to', async () => {
  const storage = await storeWith(1);
  const store = await openStore(storage);
  storage.values.clear();
  await expect(store.change((farm) => updateSettings(farm, { unit: 'F' }))).rejects.toThrow();
  expect(store.state.getState().phase).toBe('unreadable');
  expect(storage.values.size).toBe(0);

  await store.replaceAll(aFarm());
  expect(await store.readAll()).toEqual(aFarm());
  expect(store.state.getState().history.replacedAt).toBeUndefined();
});

test('a read that failed can be tried again', async () => {
  const storage = await storeWith(1);
  storage.beforeStep = () => {
    throw new Error('locked');
  };
  const store = await openStore(storage);
  expect(store.state.getState().phase).toBe('unreadable');
  recordSteps(storage);
  await store.open();
  expect(store.state.getState().farm.batches).toHaveLength(1);
});

test('records from a newer app are left alone', async () => {
  const storage = await storeWith(1);
  storage.values.set(
    'pipday:head',
    storage.values.get('pipday:head')!.replace('"format":1', '"format":99'),
  );
  expect((await openStore(storage)).state.getState().problem).toMatch('newer Pipday');
});

test('migrations run in order from the stored format', () => {
  const steps = ['two', 'three'].map((name) => (data: unknown) => `${data} ${name}`);
  expect([1, 2, 3].map((from) => migrate('data', from, steps))).toEqual([
    'data two three',
    'data three',
    'data',
  ]);
});
