import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useFarmStore } from '@/context/farm-context';
import { type Services, useServices } from '@/context/services-context';
import { scheduleSnapshots } from '@/lib/backup/snapshot-schedule';
import type { FarmStore } from '@/lib/store/farm-store';

async function loadAndTake(store: FarmStore, services: Services): Promise<void> {
  const { takeSnapshot } = await import('@/lib/backup/snapshot');
  await takeSnapshot(store, services, () => AppState.currentState !== 'background');
}

/** Keeps the automatic copy of the records fresh for as long as they are open. */
export function useSnapshots(open: boolean): void {
  const store = useFarmStore();
  const services = useServices();

  useEffect(() => {
    if (!open) return;
    const schedule = scheduleSnapshots(store, services.storage, () => loadAndTake(store, services));
    const leaving = AppState.addEventListener('change', (state) => {
      if (state === 'background') void schedule.hurry();
    });
    return () => {
      leaving.remove();
      schedule.stop();
    };
  }, [open, services, store]);
}
