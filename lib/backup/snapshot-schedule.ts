import type { KeyValueStorage } from '@/lib/services/storage';
import type { FarmStore } from '@/lib/store/farm-store';

const COVERED_KEY = 'pipday:snapshot-covers';
const SHORTEST_WAIT_MS = 5_000;
// A snapshot's cost grows with the farm, so its wait does too: half a minute for 260 batches.
const WAIT_PER_BATCH_MS = 100;

interface SnapshotSchedule {
  /** Takes a snapshot that is waiting now, as the app may not get another chance. */
  hurry(): Promise<void>;
  stop(): void;
}

/** Calls `take` a while after each change, and after a launch that finds the snapshot behind. */
export function scheduleSnapshots(
  store: FarmStore,
  storage: KeyValueStorage,
  take: () => Promise<void>,
): SnapshotSchedule {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let changed = false;
  let working = Promise.resolve();

  async function catchUp(): Promise<void> {
    const { phase, everSaved, history } = store.state.getState();
    if (phase !== 'ready' || !everSaved) return;
    const covers = JSON.stringify(history);
    if (!changed && (await storage.getItem(COVERED_KEY)) === covers) return;
    changed = false;
    await take();
    await storage.setItem(COVERED_KEY, covers);
  }

  function hurry(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    working = working.then(catchUp).catch(() => {
      // The earlier snapshot stands, and the next change or trip to the background tries again.
      changed = true;
    });
    return working;
  }

  function wait(): void {
    const { batches } = store.state.getState().farm;
    timer ??= setTimeout(hurry, SHORTEST_WAIT_MS + batches.length * WAIT_PER_BATCH_MS);
  }

  wait();
  const stopFollowing = store.state.subscribe(({ farm, history }, before) => {
    if (farm === before.farm && history === before.history) return;
    changed = true;
    wait();
  });

  return {
    hurry,
    stop() {
      clearTimeout(timer);
      stopFollowing();
    },
  };
}
