import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Farm } from '@/lib/records/farm';
import type { FarmState, FarmStore } from '@/lib/store/farm-store';

export const FarmContext = createContext<FarmStore | null>(null);

/** For changing records. */
export function useFarmStore(): FarmStore {
  const store = useContext(FarmContext);
  if (!store) throw new Error('useFarmStore needs a FarmContext above it');
  return store;
}

export function useFarmState<T>(select: (state: FarmState) => T): T {
  return useStore(useFarmStore().state, select);
}

/** For reading records. `select` must return part of the farm, not a newly built list or object. */
export function useFarm<T>(select: (farm: Farm) => T): T {
  return useFarmState(({ farm }) => select(farm));
}
