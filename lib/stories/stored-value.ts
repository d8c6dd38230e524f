import type { z } from 'zod';

import { KeeperError } from '@/lib/errors';
import type { KeyValueStorage } from '@/lib/services/storage';

export interface StoredValue<T> {
  /** Null when there is none, or when what is there is not a T. Rejects when storage fails. */
  read(): Promise<T | null>;
  write(value: T): Promise<void>;
  clear(): Promise<void>;
}

/** One JSON value of Stories, kept apart from the keeper's records and from their backups. */
export function storedValue<T>(
  storage: KeyValueStorage,
  name: string,
  schema: z.ZodType<T>,
): StoredValue<T> {
  const key = `pipday:stories:${name}`;
  return {
    async read() {
      const text = await storage.getItem(key);
      try {
        return text === null ? null : schema.parse(JSON.parse(text));
      } catch {
        return null;
      }
    },
    write: (value) =>
      storage.setItem(key, JSON.stringify(value)).catch(() => {
        throw new KeeperError(
          'That could not be saved on this phone. Free some space and try again.',
        );
      }),
    clear: () => storage.multiRemove([key]),
  };
}
