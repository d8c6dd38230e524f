import { createStore, del, get, set } from 'idb-keyval';

import { newId } from '@/device/ids';
import type { PhotoShelf } from '@/lib/services/stories';

const store = createStore('pipday-story-photos', 'photos');
const read = async (name: string): Promise<Blob | null> => (await get<Blob>(name, store)) ?? null;

export const browserPhotoShelf: PhotoShelf = {
  async keep(uri) {
    const name = newId();
    await set(name, await (await fetch(uri)).blob(), store);
    return name;
  },
  locate: async (name) => URL.createObjectURL((await read(name)) ?? new Blob()),
  read,
  discard: (name) => del(name, store),
};
