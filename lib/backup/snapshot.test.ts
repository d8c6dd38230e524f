import { readArchive } from '@/lib/backup/read-archive';
import { takeSnapshot } from '@/lib/backup/snapshot';
import { scheduleSnapshots } from '@/lib/backup/snapshot-schedule';
import { checksum } from '@/test/support/backups';
import { aBatch, aFarm, aReading, openStore } from '@/test/support/farm-builder';
import { MemoryStorage } from '@/test/support/memory-storage';

async function launch(storage = new MemoryStorage()) {
  const store = await openStore(storage);
  const write = jest.fn();
  const services = { files: { snapshot: { write } }, checksum, now: () => new Date() };
  const take = jest.fn(() => takeSnapshot(store, services, () => false));
  return { storage, store, write, take, ...scheduleSnapshots(store, storage, take) };
}

const oneBatch = aFarm({ batches: [aBatch({ id: 'one' })] });
const logReading = (store) =>
  store.changeLogs('readings', ['one'], (log) => [...log, aReading('2027-03-01T09:00', 37.5)]);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));

test('changes close together give one snapshot, which holds them all', async () => {
  const { store, write, take, hurry } = await launch();
  await store.replaceAll(oneBatch);
  await logReading(store);
  expect(take).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(6_000);
  expect(take).toHaveBeenCalledTimes(1);
  await hurry();
  expect(write).toHaveBeenCalledTimes(1);
  expect((await readArchive(write.mock.calls[0][0], checksum)).data).toEqual(await store.readAll());
});

test('a launch takes one only if the last run missed a change', async () => {
  const first = await launch();
  await first.store.replaceAll(oneBatch);
  await first.hurry();
  const second = await launch(first.storage);
  await second.hurry();
  expect(second.write).not.toHaveBeenCalled();
  await logReading(second.store);
  const third = await launch(first.storage);
  await third.hurry();
  expect(third.write).toHaveBeenCalledTimes(1);
});

test('a failed snapshot is tried again', async () => {
  const { store, write, hurry } = await launch();
  await store.replaceAll(oneBatch);
  write.mockRejectedValueOnce(new Error('Disk full'));
  await hurry();
  await hurry();
  expect(write).toHaveBeenCalledTimes(2);
});

test('an empty, unread or partly read store never replaces the snapshot', async () => {
  const { storage, store, write, take } = await launch();
  await store.replaceAll(aFarm({ incubators: [] }));
  await take();
  await store.replaceAll(oneBatch);
  await logReading(store);
  storage.values.clear();
  await expect(take()).rejects.toThrow('could not be read');
  await store.open();
  await take();
  expect(write).not.toHaveBeenCalled();
});
