import { z } from 'zod';

import type { KeyValueStorage } from '@/lib/services/storage';
import { storedValue } from '@/lib/stories/stored-value';

const trySchema = z.object({ id: z.string(), title: z.string(), body: z.string() });

interface PostIds {
  idFor(words: { title: string; body: string }): Promise<string>;
  forget(): Promise<void>;
}

/**
 * A post may arrive though its answer is lost. A retry takes the same id, so it cannot post twice.
 * A draft with a new title and a new body is another story, and must not overwrite that one.
 */
export function createPostIds(storage: KeyValueStorage, newId: () => string): PostIds {
  const stored = storedValue(storage, 'last-try', trySchema);
  let lastTry: z.infer<typeof trySchema> | null = null;

  return {
    async idFor({ title, body }) {
      const earlier = lastTry ?? (await stored.read());
      const isRetry = earlier && (earlier.title === title || earlier.body === body);
      const id = isRetry ? earlier.id : newId();
      lastTry = { id, title, body };
      // A full phone must still be able to post.
      await stored.write(lastTry).catch(() => undefined);
      return id;
    },
    async forget() {
      lastTry = null;
      await stored.clear();
    },
  };
}
