import type { KeyValueStorage } from '@/lib/services/storage';

/** Storage that, like iOS and the web, applies a multi-key call one key at a time. */
export class MemoryStorage implements KeyValueStorage {
  /** Called before each step. Throw from it to fail that step. */
  beforeStep: (step: 'read' | 'write' | 'remove', key?: string) => void = () => undefined;

  constructor(readonly values = new Map<string, string>()) {}

  copy() {
    return new MemoryStorage(new Map(this.values));
  }

  async getItem(key: string) {
    this.beforeStep('read', key);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.beforeStep('write', key);
    this.values.set(key, Buffer.from(value).toString());
  }

  async getAllKeys() {
    this.beforeStep('read');
    return [...this.values.keys()];
  }

  multiGet(keys: readonly string[]) {
    return Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));
  }

  async multiSet(pairs: readonly (readonly [string, string])[]) {
    for (const [key, value] of pairs) await this.setItem(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.beforeStep('remove', key);
      this.values.delete(key);
    }
  }
}
