import { StoriesError } from '@/lib/stories/failures';
import { withinTimeLimit } from '@/lib/time-limit';

export function withinCallLimit<T>(call: (signal: AbortSignal) => Promise<T>): Promise<T> {
  return withinTimeLimit(15_000, () => new StoriesError('slow'), call);
}
