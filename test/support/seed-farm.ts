import type { Page } from '@playwright/test';

import { farmDataProblem } from '@/lib/farm/integrity';
import { type FarmData, farmDataSchema } from '@/lib/records/farm';

import { openStore } from './farm-builder';
import { MemoryStorage } from './memory-storage';

/** Call before opening the app. A reload finds what the app has saved since, not the seed again. */
export async function seedFarm(page: Page, data: FarmData) {
  const problem = farmDataProblem(farmDataSchema.parse(data));
  if (problem) throw new Error(problem);
  const storage = new MemoryStorage();
  await (await openStore(storage)).replaceAll(data);
  await page.addInitScript(
    (pairs) => {
      if (window !== window.top || location.protocol !== 'http:' || sessionStorage.seeded) return;
      sessionStorage.seeded = true;
      for (const [key, value] of pairs) localStorage.setItem(key, value);
    },
    [...storage.values],
  );
}

/** Everything that the app would find after a restart. */
export async function storedFarm(page: Page) {
  const pairs = await page.evaluate(() => Object.entries<string>(localStorage));
  return (await openStore(new MemoryStorage(new Map(pairs)))).readAll();
}
