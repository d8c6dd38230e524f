import type { Directory } from 'expo-file-system';

import type { SnapshotFile } from '@/lib/services/files';

const DRAFT = 'draft';

async function openFolder(): Promise<Directory> {
  const { Directory, Paths } = await import('expo-file-system');
  const folder = new Directory(Paths.document, 'snapshots');
  folder.create({ idempotent: true });
  return folder;
}

/** Finished snapshots are named 1, 2, 3 and so on. Zero when there is none. */
function newestNumber(folder: Directory): number {
  return Math.max(0, ...folder.list().map(({ name }) => Number(name) || 0));
}

export const snapshotFile: SnapshotFile = {
  async read() {
    const { File } = await import('expo-file-system');
    const folder = await openFolder();
    const newest = newestNumber(folder);
    return newest > 0 ? new File(folder, String(newest)).bytes() : null;
  },

  // Neither writing nor overwriting is atomic, so a draft takes a new name once it is whole.
  async write(bytes) {
    const { File } = await import('expo-file-system');
    const folder = await openFolder();
    const name = String(newestNumber(folder) + 1);
    const draft = new File(folder, DRAFT);
    draft.create({ overwrite: true });
    draft.write(bytes);
    draft.rename(name);
    for (const entry of folder.list()) if (entry.name !== name) entry.delete();
  },
};
