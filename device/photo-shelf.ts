import { Directory, File, Paths } from 'expo-file-system';

import { newId } from '@/device/ids';
import type { PhotoShelf } from '@/lib/services/stories';

// Not the cache, which the system may empty while a draft waits.
const folder = (): Directory => new Directory(Paths.document, 'story-photos');
const fileOf = (name: string): File => new File(folder(), name);

export const photoShelf: PhotoShelf = {
  async keep(uri) {
    const name = `${newId()}.jpg`;
    folder().create({ idempotent: true });
    await new File(uri).move(fileOf(name));
    return name;
  },
  locate: async (name) => fileOf(name).uri,
  async read(name) {
    const file = fileOf(name);
    return file.exists ? file : null;
  },
  async discard(name) {
    const file = fileOf(name);
    if (file.exists) file.delete();
  },
};
