import { StoriesError } from '@/lib/stories/failures';

const TIME_LIMIT_MS = 15_000;

export async function withinTimeLimit<T>(call: (signal: AbortSignal) => Promise<T>): Promise<T> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIME_LIMIT_MS);
  try {
    return await call(controller.signal);
  } catch (error) {
    // A phone's fetch does not name the error of an aborted request, so ask the signal.
    throw controller.signal.aborted ? new StoriesError('slow') : error;
  } finally {
    clearTimeout(timer);
  }
}
