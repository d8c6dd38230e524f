import { useEffect, useState } from 'react';

import { useFarmState, useFarmStore } from '@/context/farm-context';
import { failureMessage } from '@/lib/errors';
import type { LogEntry, LogsByBatch } from '@/lib/records/farm';
import type { LogKind } from '@/lib/records/kinds';

/** `data` is undefined while loading, and after a failure. */
export interface Loaded<T> {
  data: T | undefined;
  error: string | null;
  retry: () => void;
}

export function useLogs<K extends LogKind>(
  kind: K,
  batchIds: readonly string[],
): Loaded<LogsByBatch<K>> {
  const store = useFarmStore();
  const byBatch: LogsByBatch<K> = useFarmState(({ logs }) => logs[kind]);
  const [error, setError] = useState<string | null>(null);
  // Joined, so that an equal list of ids does not start the load again.
  const missing = batchIds.filter((id) => !byBatch[id]).join();

  useEffect(() => {
    if (missing === '' || error) return;
    store.loadLogs(kind, missing.split(',')).catch((cause) => setError(failureMessage(cause)));
  }, [store, kind, missing, error]);

  const retry = (): void => setError(null);
  return missing === '' ? { data: byBatch, error: null, retry } : { data: undefined, error, retry };
}

export function useLog<K extends LogKind>(kind: K, batchId: string): Loaded<LogEntry<K>[]> {
  const { data, ...rest } = useLogs(kind, [batchId]);
  return { data: data?.[batchId], ...rest };
}
