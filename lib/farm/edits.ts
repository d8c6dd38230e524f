import { KeeperError } from '@/lib/errors';
import type { Batch } from '@/lib/records/batch';
import type { Brooder } from '@/lib/records/brooder';
import type { Farm } from '@/lib/records/farm';
import type { Settings } from '@/lib/records/settings';

// Edits keep every untouched record as the same object: that is how the store sees what changed.

interface Identified {
  id: string;
}

/** Replaces the record with the same id, or adds it at the end. */
export function withRecord<T extends Identified>(records: readonly T[], record: T): T[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((other) => (other.id === record.id ? record : other))
    : [...records, record];
}

export function withoutRecord<T extends Identified>(records: readonly T[], id: string): T[] {
  return records.filter((record) => record.id !== id);
}

function updated<T extends Identified>(
  records: readonly T[],
  id: string,
  changes: (record: T) => Partial<T>,
): T[] {
  const record = records.find((other) => other.id === id);
  if (!record) throw new KeeperError('This record has been deleted.');
  return withRecord(records, { ...record, ...changes(record) });
}

export function updateBatch(
  farm: Farm,
  id: string,
  changes: (batch: Batch) => Partial<Batch>,
): Farm {
  return { ...farm, batches: updated(farm.batches, id, changes) };
}

export function updateBrooder(
  farm: Farm,
  id: string,
  changes: (brooder: Brooder) => Partial<Brooder>,
): Farm {
  return { ...farm, brooders: updated(farm.brooders, id, changes) };
}

export function updateSettings(farm: Farm, changes: Partial<Settings>): Farm {
  return { ...farm, settings: { ...farm.settings, ...changes } };
}

/** Their brooders go too, and the store drops their logs. */
export function removeBatches(farm: Farm, ids: readonly string[]): Farm {
  const gone = new Set<string | undefined>(ids);
  return {
    ...farm,
    batches: farm.batches.filter(({ id }) => !gone.has(id)),
    brooders: farm.brooders.filter(({ batchId }) => !gone.has(batchId)),
  };
}
