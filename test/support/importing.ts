import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Answers, Importer } from '@/lib/import/importer';
import type { FarmData } from '@/lib/records/farm';

import { openStore } from './farm-builder';
import { MemoryStorage } from './memory-storage';

export const fixturePath = (name: string) => path.join(__dirname, '../fixtures', name);
export const fixture = (name: string) => readFileSync(fixturePath(name), 'utf8');

export async function storeHolding(farm: FarmData) {
  const store = await openStore(new MemoryStorage());
  await store.replaceAll(farm);
  return store;
}

export const unwatched = () => undefined;

/** What the import would still ask, by question id. */
export const asked = (importer: Importer, answers: Answers = {}) =>
  Object.fromEntries(
    importer
      .questions(answers)
      .flatMap(({ id, value, ask }) => (value === undefined ? [[id, ask]] : [])),
  );
