import { Platform } from 'react-native';

import appConfig from '@/app.config';

import { MemoryStorage } from '../../support/memory-storage';

const MB = 1024 * 1024;
const isAndroid = Platform.OS === 'android';
const raisedCap = appConfig.plugins.find(([name]) => name === './plugins/with-storage-cap')?.[1];

/** Android caps the database, and accepts values over 2 MB that it then cannot read back. */
class PhoneStorage extends MemoryStorage {
  private readonly capacity = (raisedCap?.megabytes ?? 6) * MB;

  async getItem(key: string) {
    const value = await super.getItem(key);
    if (isAndroid && Buffer.byteLength(value ?? '') > 2 * MB)
      throw new Error('Row too big to fit into CursorWindow');
    return value;
  }

  async setItem(key: string, value: string) {
    const after = [...new Map(this.values).set(key, value).values()];
    const size = after.reduce((sum, text) => sum + Buffer.byteLength(text), 0);
    if (isAndroid && size > this.capacity)
      throw new Error('database or disk is full (SQLITE_FULL)');
    await super.setItem(key, value);
  }

  async multiSet(pairs: readonly (readonly [string, string])[]) {
    if (pairs.length === 0) throw new Error('Expected array of key-value pairs');
    await super.multiSet(pairs);
  }
}

export const phoneStorage = new PhoneStorage();
