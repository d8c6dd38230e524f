import type { Directory, File } from 'expo-file-system';

import { nullIfCancelled } from '@/device/cancellation';
import { snapshotFile } from '@/device/snapshot-file';
import type { Files, ReadableFile } from '@/lib/services/files';

function readable(name: string, file: File): ReadableFile {
  return {
    name,
    size: file.size,
    bytes: () => file.bytes(),
    // On iOS the file's own `text()` throws on a byte that is not UTF-8, such as Windows's "°".
    text: async () => new TextDecoder().decode(await file.bytes()),
  };
}

/** iOS refuses a name that is taken, so "farm.zip" becomes "farm (2).zip". */
function freeName(folder: Directory, wanted: string): string {
  const taken = new Set(folder.list().map((entry) => entry.name));
  let name = wanted;
  for (let copy = 2; taken.has(name); copy++) name = wanted.replace(/(\.\w+)?$/, ` (${copy})$1`);
  return name;
}

export const files: Files = {
  async pick() {
    const { getDocumentAsync } = await import('expo-document-picker');
    const { File } = await import('expo-file-system');
    const asset = (await getDocumentAsync()).assets?.[0];
    return asset ? readable(asset.name, new File(asset.uri)) : null;
  },

  async save({ name: wanted, mimeType, bytes }) {
    const { Directory } = await import('expo-file-system');
    const folder = await Directory.pickDirectoryAsync().catch(nullIfCancelled);
    if (!folder) return null;
    const name = freeName(folder, wanted);
    const file = folder.createFile(name, mimeType);
    try {
      file.write(bytes);
    } catch (error) {
      // Half a backup must not be left looking like a whole one.
      file.delete();
      throw error;
    }
    return readable(name, file);
  },

  async share({ name, mimeType, bytes }) {
    const { File, Paths } = await import('expo-file-system');
    const { shareAsync } = await import('expo-sharing');
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  snapshot: snapshotFile,
};
