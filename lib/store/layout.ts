import { emptyLogs } from '@/lib/farm/empty';
import type { Progress } from '@/lib/progress';
import type { Batch } from '@/lib/records/batch';
import type { Brooder } from '@/lib/records/brooder';
import type { Farm, FarmData } from '@/lib/records/farm';
import type { LogKind } from '@/lib/records/kinds';
import { FORMAT_VERSION } from '@/lib/records/migrations';
import type { KeyValueStorage } from '@/lib/services/storage';
import { type DocRef, type Draft, readDocuments } from '@/lib/store/documents';
import { type Page, partPages, repage } from '@/lib/store/pages';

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

function layOutBatches(
  pages: Layout['batches'],
  batches: Batch[],
  changes: LogChanges,
  draft: Draft,
): Layout['batches'] {
  const kinds = Object.keys(changes) as LogKind[];
  const logged = new Set(Object.values(changes).flatMap((byBatch) => Object.keys(byBatch)));
  const { settled, settledItems, open } = partPages(
    pages,
    ({ batch }, place) => batch === batches[place] && !logged.has(batch.id),
  );
  const before = new Map(open.flatMap(({ items }) => items).map((old) => [old.batch.id, old]));
  const shelf = batches.slice(settledItems).map((batch) => {
    const shelved = before.get(batch.id);
    if (shelved?.batch === batch && !logged.has(batch.id)) return shelved;
    const logs = { ...shelved?.logs };
    for (const kind of kinds) {
      const entries = changes[kind]?.[batch.id];
      if (entries?.length) logs[kind] = draft.add(entries);
      else if (entries) delete logs[kind];
    }
    return { batch, logs };
  });
  return [...settled, ...repage(open, shelf, ({ batch }) => batch.id, draft)];
}

function layOutBrooders(
  pages: Layout['brooders'],
  brooders: Brooder[],
  draft: Draft,
): Layout['brooders'] {
  const { settled, settledItems, open } = partPages(pages, (old, place) => old === brooders[place]);
  return [...settled, ...repage(open, brooders.slice(settledItems), ({ id }) => id, draft)];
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
  return {
    catalog: sameCatalog ? old.catalog : { ref: draft.add(value), value },
    batches: layOutBatches(old?.batches ?? [], farm.batches, logs, draft),
    brooders: layOutBrooders(old?.brooders ?? [], farm.brooders, draft),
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
