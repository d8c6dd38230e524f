import { isDeepStrictEqual } from 'node:util';

import { removeBatches, updateBatch, updateSettings } from '@/lib/farm/edits';
import type { FarmStore } from '@/lib/store/farm-store';
import {
  aBatch,
  aBrooder,
  aFarm,
  anEntry,
  anIncubator,
  anOutcome,
  aReading,
  openStore,
  placedIn,
} from '@/test/support/farm-builder';
import { MemoryStorage } from '@/test/support/memory-storage';

const reading = aReading('2027-03-02T08:00', 37.5, 50);
const stillAir = anIncubator({ type: 'stillAir' });
const newBatch = aBatch();
const entry = anEntry('feed', 1000);
const newBrooder = aBrooder({ batchId: 'b1' });
const FARM = aFarm({
  batches: Array.from({ length: 22 }, (_, index) =>
    aBatch({ id: `b${index}`, ...(index < 2 && { outcome: anOutcome() }) }),
  ),
  brooders: [aBrooder({ batchId: 'b0' })],
  logs: { readings: { b0: [reading], b21: [reading] }, turns: { b0: ['2027-03-01T08:00'] } },
});

const onBatch = (changes: object) => (store: FarmStore) =>
  store.change((farm) => updateBatch(farm, 'b21', () => changes));

const CHANGES: Record<string, (store: FarmStore) => Promise<void>> = {
  'the first batch of a new install': (store) =>
    store.change((farm) => ({ ...farm, incubators: [anIncubator()], batches: [newBatch] })),
  'a new batch': (store) =>
    store.change((farm) => ({ ...farm, batches: [...farm.batches, newBatch] })),
  'a setting': (store) => store.change((farm) => updateSettings(farm, { unit: 'F' })),
  'a custom bird': (store) =>
    store.change((farm) => ({
      ...farm,
      birds: [{ ...newBatch.bird, id: 'serama', isCustom: true }],
    })),
  'a candling': onBatch({ candlings: [{ id: 'c', day: 7, fertile: 20, clear: 4, earlyDead: 0 }] }),
  'a cost': onBatch({ money: [entry] }),
  'an outcome': onBatch({ outcome: anOutcome() }),
  'a brooder': (store) =>
    store.change((farm) => ({ ...farm, brooders: [...farm.brooders, newBrooder] })),
  'an incubator’s type, with its batches': (store) =>
    store.change((farm) => ({
      ...farm,
      incubators: [stillAir],
      batches: farm.batches.map((batch) => ({ ...batch, incubator: placedIn(stillAir) })),
    })),
  'a reading for several batches': (store) =>
    store.changeLogs('readings', ['b2', 'b21'], (log) => [...log, { ...reading, id: 'new' }]),
  'deleting a batch': (store) => store.change((farm) => removeBatches(farm, ['b0'])),
  'a restore': (store) =>
    store.replaceAll(
      aFarm({ batches: [newBatch], logs: { readings: { [newBatch.id]: [reading] } } }),
    ),
};

const afterRestart = async (storage: MemoryStorage) => (await openStore(storage.copy())).readAll();

describe.each(Object.entries(CHANGES))('%s', (name, change) => {
  async function attempt(start: MemoryStorage, fails: (step: number) => boolean) {
    const storage = start.copy();
    const store = await openStore(storage);
    await store.readAll();
    let steps = 0;
    storage.beforeStep = () => {
      if (fails(steps++)) throw new Error('storage failed');
    };
    const saved = await change(store).then(
      () => true,
      () => false,
    );
    storage.beforeStep = () => undefined;
    return { storage, store, steps, saved };
  }

  test.each(['fails once', 'is killed'])(
    'lands whole or not at all when storage %s at any step',
    async (fault) => {
      const start = new MemoryStorage();
      if (!name.includes('new install')) await (await openStore(start)).replaceAll(FARM);
      const clean = await attempt(start, () => false);
      const [before, after] = [await afterRestart(start), await afterRestart(clean.storage)];
      expect(isDeepStrictEqual(before, after)).toBe(false);

      for (let failing = 0; failing < clean.steps; failing++) {
        const { storage, store, saved } = await attempt(start, (step) =>
          fault === 'is killed' ? step >= failing : step === failing,
        );
        expect(await afterRestart(storage)).toEqual(saved ? after : before);
        expect(await store.readAll()).toEqual(saved ? after : before);

        if (!saved) await change(store);
        expect(await (await openStore(storage)).readAll()).toEqual(after);
        expect(storage.values.size).toBe(clean.storage.values.size);
      }
    },
  );
});

test('a write that fails but stays in the cache, as on iOS, does not come back later', async () => {
  const storage = new MemoryStorage();
  const store = await openStore(storage);
  await store.replaceAll(FARM);
  const failing = jest.spyOn(storage, 'setItem').mockImplementation(async (key, value) => {
    storage.values.set(key, value);
    if (key === 'pipday:head') throw new Error('disk full');
  });
  await expect(CHANGES['a cost'](store)).rejects.toThrow('could not be saved');
  failing.mockRestore();
  expect(await afterRestart(storage)).toEqual(FARM);
});
