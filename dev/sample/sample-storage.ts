import { readRegion } from '@/device/region';
import { toCalendarDate } from '@/lib/dates/calendar';
import type { KeyValueStorage } from '@/lib/services/storage';
import { Vault } from '@/lib/store/vault';

const SOWN_ON = 'sample:sown-on';

/** Edits last until the next day, when the farm is dated afresh. */
async function sow(storage: KeyValueStorage): Promise<void> {
  const now = new Date();
  if ((await storage.getItem(SOWN_ON)) === toCalendarDate(now)) return;
  const { sampleFarm } = await import('./sample-farm');
  await storage.multiRemove(await storage.getAllKeys());
  await new Vault(storage).replace(sampleFarm(now, readRegion()), now.toISOString());
  await storage.setItem(SOWN_ON, toCalendarDate(now));
}

/** The store's first call is `getItem`, which waits here until the sample farm is in place. */
export function withSampleFarm(storage: KeyValueStorage): KeyValueStorage {
  const sown = sow(storage);
  return { ...storage, getItem: (key) => sown.then(() => storage.getItem(key)) };
}
