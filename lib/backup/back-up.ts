import { lightFormat } from 'date-fns/lightFormat';

import { writeArchive } from '@/lib/backup/write-archive';
import { KeeperError } from '@/lib/errors';
import { updateSettings } from '@/lib/farm/edits';
import { type Progress, stage } from '@/lib/progress';
import type { Checksum } from '@/lib/services/checksum';
import type { Files, OutgoingFile } from '@/lib/services/files';
import type { FarmStore } from '@/lib/store/farm-store';

export interface BackupFile extends OutgoingFile {
  createdAt: string;
}

export function archiveFile(label: string, bytes: Uint8Array): OutgoingFile {
  return { name: `pipday-backup-${label}.zip`, mimeType: 'application/zip', bytes };
}

export async function makeBackup(
  store: FarmStore,
  { now, checksum }: { now: () => Date; checksum: Checksum },
  onProgress?: Progress,
): Promise<BackupFile> {
  const at = now();
  const createdAt = at.toISOString();
  const data = await store.readAll(stage(onProgress, 0, 0.3));
  const bytes = await writeArchive({ createdAt, data }, checksum, stage(onProgress, 0.3, 1));
  return { ...archiveFile(lightFormat(at, 'yyyy-MM-dd-HHmm'), bytes), createdAt };
}

/** Saves the file where the keeper chooses and reads it back. False when the keeper cancels. */
export async function saveAndVerify(files: Files, file: OutgoingFile): Promise<boolean> {
  try {
    const saved = await files.save(file);
    if (!saved) return false;
    const bytes = await saved.bytes();
    if (bytes.length !== file.bytes.length || bytes.some((byte, at) => byte !== file.bytes[at])) {
      throw new Error('The saved file reads back differently');
    }
    return true;
  } catch (cause) {
    throw new KeeperError(
      'The backup did not save properly there. Check for free space, or choose another folder.',
      { cause },
    );
  }
}

/** For a backup that is known to have arrived whole. */
export function recordBackup(store: FarmStore, { createdAt }: BackupFile): Promise<void> {
  return store.change((farm) => updateSettings(farm, { lastBackupAt: createdAt }));
}
