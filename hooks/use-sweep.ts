import { useEffect } from 'react';

import { useFarmStore } from '@/context/farm-context';

// A sweep lists every key in storage, so it keeps out of the way of the first taps.
const AFTER_START_MS = 30_000;

export function useSweep(open: boolean): void {
  const store = useFarmStore();
  useEffect(() => {
    if (!open) return;
    const timer = setTimeout(() => void store.sweep(), AFTER_START_MS);
    return () => clearTimeout(timer);
  }, [open, store]);
}
