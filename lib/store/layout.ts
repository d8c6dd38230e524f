import { emptyLogs } from '@/lib/farm/empty';
import type { Batch } from '@/lib/records/batch';
import type { Brooder } from '@/lib/records/brooder';
import type { Farm, FarmData } from '@/lib/records/farm';
import type { LogKind } from '@/lib/records/kinds';
import { FORMAT_VERSION } from '@/lib/records/migrations';
import type { KeyValueStorage } from '@/lib/services/storage';
import { type DocRef, type Draft, type Progress, readDocuments } from '@/lib/store/documents';
import { type Page, repage } from '@/lib/store/pages';

type Catalog = Omit<Farm, 'batches' | 'brooders'>;
export type LogChanges = Partial<FarmData['logs']>;

export interface ShelvedBatch {
  batch: Batch;
  logs: Partial<Record<LogKind, DocRef>>;
}

/** A farm as it lies in storage. */
export interface Layout {
  catalog: { ref: DocRef; value: Catalog };
  batches: Page<ShelvedBatch>[];
  brooders: Page<Brooder>[];
}

/** All that is needed to find one whole farm. */
export interface Root {
  format: number;
  catalog: DocRef;
  batches: DocRef[];
  brooders: DocRef[];
}

export function shelfOf(layout: Layout | null): ShelvedBatch[] {
  return layout?.batches.flatMap(({ items }) => items) ?? [];
}

export function rootOf({ catalog, batches, brooders }: Layout): Root {
  return {
    format: FORMAT_VERSION,
    catalog: catalog.ref,
    batches: batches.map(({ ref }) => ref),
    brooders: brooders.map(({ ref }) => ref),
  };
}

export function farmOf(layout: Layout): Farm {
  return {
    ...layout.catalog.value,
    batches: shelfOf(layout).map(({ batch }) => batch),
    brooders: layout.brooders.flatMap(({ items }) => items),
  };
}

/** The documents that `layout` uses and `other` does not. */
export function documentsOnlyIn(layout: Layout, other?: Layout): DocRef[] {
  const refs = (from: Layout, skipping?: Layout): DocRef[] => {
    const shared = new Set(skipping?.batches);
    const pages = from.batches.filter((page) => !shared.has(page));
    return [
      ...[from.catalog, ...from.brooders, ...pages].map(({ ref }) => ref),
      ...pages.flatMap(({ items }) => items.flatMap(({ logs }) => Object.values(logs))),
    ];
  };
  const kept = new Set(other && refs(other, layout));
  return refs(layout, other).filter((ref) => !kept.has(ref));
}

function shelve(old: Layout | null, farm: Farm, changes: LogChanges, draft: Draft): ShelvedBatch[] {
  const before = new Map(shelfOf(old).map((shelved) => [shelved.batch.id, shelved]));
  const kinds = Object.keys(changes) as LogKind[];
  return farm.batches.map((batch) => {
    const shelved = before.get(batch.id);
    const changed = kinds.filter((kind) => changes[kind]?.[batch.id]);
    if (shelved?.batch === batch && changed.length === 0) return shelved;
    const logs = { ...shelved?.logs };
    for (const kind of changed) {
      const entries = changes[kind]?.[batch.id];
      if (entries?.length) logs[kind] = draft.add(entries);
      else delete logs[kind];
    }
    return { batch, logs };
  });
}

/** Adds to the draft only the documents that differ from the old layout's. */
export function layOut(old: Layout | null, farm: Farm, logs: LogChanges, draft: Draft): Layout {
  const value: Catalog = {
    settings: farm.settings,
    birds: farm.birds,
    incubators: farm.incubators,
  };
  const sameCatalog =
    old &&
    (Object.keys(value) as (keyof Catalog)[]).every((k) => value[k] === old.catalog.value[k]);
  const shelf = shelve(old, farm, logs, draft);
  return {
    catalog: sameCatalog ? old.catalog : { ref: draft.add(value), value },
    batches: repage(old?.batches ?? [], shelf, ({ batch }) => batch.id, draft),
    brooders: repage(old?.brooders ?? [], farm.brooders, ({ id }) => id, draft),
  };
}

async function readPages<T>(storage: KeyValueStorage, refs: DocRef[]): Promise<Page<T>[]> {
  const documents = await readDocuments<T[]>(storage, refs);
  return refs.map((ref, index) => ({ ref, items: documents[index] as T[] }));
}

export async function readLayout(storage: KeyValueStorage, root: Root): Promise<Layout> {
  const [[value], batches, brooders] = await Promise.all([
    readDocuments(storage, [root.catalog]),
    readPages<ShelvedBatch>(storage, root.batches),
    readPages<Brooder>(storage, root.brooders),
  ]);
  return { catalog: { ref: root.catalog, value: value as Catalog }, batches, brooders };
}

/** The logs of these batches: all of them, or one kind. A batch with none has no entry. */
export async function readShelfLogs(
  storage: KeyValueStorage,
  shelf: readonly ShelvedBatch[],
  { only, onProgress }: { only?: LogKind; onProgress?: Progress },
): Promise<FarmData['logs']> {
  const wanted = shelf.flatMap(({ batch, logs }) =>
    Object.entries(logs)
      .filter(([kind]) => !only || kind === only)
      .map(([kind, ref]) => ({ kind, ref, batchId: batch.id })),
  );
  const refs = wanted.map(({ ref }) => ref);
  const documents = await readDocuments(storage, refs, onProgress);
  const logs: Record<string, Record<string, unknown>> = emptyLogs();
  wanted.forEach(({ kind, batchId }, index) => {
    (logs[kind] ??= {})[batchId] = documents[index];
  });
  return logs as FarmData['logs'];
}
