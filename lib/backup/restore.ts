import { type Backup, refuseIfTooLarge } from '@/lib/backup/format';
import { readArchive } from '@/lib/backup/read-archive';
import { countRecords, type RecordCounts } from '@/lib/backup/record-counts';
import { KeeperError } from '@/lib/errors';
import { type Progress, stage } from '@/lib/progress';
import type { Checksum } from '@/lib/services/checksum';
import type { ReadableFile, SnapshotFile } from '@/lib/services/files';
import type { FarmStore } from '@/lib/store/farm-store';

export type RestoreSource =
  | { kind: 'backup'; file: Pick<ReadableFile, 'size' | 'bytes'> }
  | { kind: 'snapshot'; file: SnapshotFile }
  | { kind: 'replaced'; replacedAt: string };

/** Checked records, and what restoring them would replace. */
export interface RestorePlan extends Backup {
  kind: RestoreSource['kind'];
  incoming: RecordCounts;
  /** Null when the records on the phone cannot be read. */
  current: RecordCounts | null;
}

async function readSource(
  store: FarmStore,
  source: RestoreSource,
  checksum: Checksum,
  onProgress: Progress,
): Promise<Backup> {
  if (source.kind === 'snapshot') {
    const bytes = await source.file.read();
    if (!bytes) throw new KeeperError('Pipday has not made an automatic copy yet.');
    return readArchive(bytes, checksum, onProgress);
  }
  if (source.kind === 'backup') {
    refuseIfTooLarge(source.file.size);
    return readArchive(await source.file.bytes(), checksum, onProgress);
  }
  const data = await store.readReplaced(onProgress).catch((cause: unknown) => {
    throw new KeeperError('The records from before the last restore could not be read.', { cause });
  });
  return { createdAt: source.replacedAt, data };
}

/** Reads and checks everything, and changes nothing. */
export async function planRestore(
  store: FarmStore,
  source: RestoreSource,
  checksum: Checksum,
  onProgress?: Progress,
): Promise<RestorePlan> {
  const backup = await readSource(store, source, checksum, stage(onProgress, 0, 0.8));
  // Damage on the phone is a reason to restore, so it must not stand in the way.
  const current = await store.readAll(stage(onProgress, 0.8, 1)).then(countRecords, () => null);
  return { ...backup, kind: source.kind, incoming: countRecords(backup.data), current };
}

export async function restore(
  store: FarmStore,
  { kind, createdAt, data }: RestorePlan,
  onProgress?: Progress,
): Promise<void> {
  if (kind === 'backup') {
    // The settings inside a backup only know of the backup before it.
    const settings = { ...data.settings, lastBackupAt: createdAt };
    await store.replaceAll({ ...data, settings }, onProgress);
  } else {
    await store.replaceAll(data, onProgress);
    // These records may be in no backup, so they count as changed. They are restored either way.
    await store.change((farm) => farm).catch(() => undefined);
  }
}
