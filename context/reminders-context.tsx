import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useFarmStore } from '@/context/farm-context';
import { useServices } from '@/context/services-context';
import { farmReminders } from '@/lib/reminders/farm-reminders';
import { ReminderService, type ReminderState } from '@/lib/reminders/reminder-service';
import { syncReminders } from '@/lib/reminders/sync-reminders';

// Long enough for the screen to answer first.
const SYNC_DELAY_MS = 300;

const RemindersContext = createContext<ReminderService | null>(null);

/** Keeps the phone's notices in step with the records, so that no screen has to. */
export function RemindersProvider({ children }: { children: ReactNode }): ReactElement {
  const { notifier, now, region } = useServices();
  const store = useFarmStore();
  const [service] = useState(() => new ReminderService(notifier, now));

  useEffect(() => {
    const causes = new Set<'opened' | 'edited'>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function sync(): void {
      const { phase, farm } = store.state.getState();
      // Records that did not open are no reason to cancel what the phone already holds.
      for (const cause of phase === 'ready' ? causes : [])
        void syncReminders(service, farmReminders(farm, region, now()), cause);
      causes.clear();
    }

    function syncSoon(cause: 'opened' | 'edited'): void {
      causes.add(cause);
      clearTimeout(timer);
      // Timers stand still in the background.
      if (AppState.currentState === 'background') sync();
      else timer = setTimeout(sync, SYNC_DELAY_MS);
    }

    syncSoon('opened');
    const stopFollowing = store.state.subscribe(({ farm }, before) => {
      if (farm !== before.farm) syncSoon('edited');
    });
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') syncSoon('opened');
      else sync();
    });
    return () => {
      clearTimeout(timer);
      stopFollowing();
      foreground.remove();
    };
  }, [now, region, service, store]);

  return <RemindersContext value={service}>{children}</RemindersContext>;
}

export function useReminderService(): ReminderService {
  const service = useContext(RemindersContext);
  if (!service) throw new Error('useReminderService needs a RemindersProvider above it');
  return service;
}

export function useReminders<T>(select: (state: ReminderState) => T): T {
  return useStore(useReminderService().state, select);
}
