import type { z } from 'zod';

import { refusalSchema } from '@/lib/stories/contract';
import { failureFor, StoriesError } from '@/lib/stories/failures';
import { withinCallLimit } from '@/lib/stories/time-limit';

/** One call to the server. Whatever goes wrong becomes a StoriesError. */
export function request<T>(url: string, init: RequestInit, answer: z.ZodType<T>): Promise<T> {
  return withinCallLimit(async (signal) => {
    try {
      const response = await fetch(url, { ...init, signal });
      const body: unknown =
        response.status === 204 ? undefined : await response.json().catch(() => null);
      if (!response.ok)
        throw failureFor(response.status, refusalSchema.safeParse(body).data?.message);
      return answer.parse(body);
    } catch (error) {
      throw error instanceof StoriesError ? error : new StoriesError('unreachable');
    }
  });
}
