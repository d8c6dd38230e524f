import { SLICE_LENGTH } from '@/lib/backup/pieces';
import { hasRecords } from '@/lib/backup/standing';
import { writeArchive } from '@/lib/backup/write-archive';
import { emptyLogs } from '@/lib/farm/empty';
import { paced, type Progress } from '@/lib/progress';
import type { Farm, FarmData } from '@/lib/records/farm';
import { LOG_KINDS } from '@/lib/records/kinds';
import type { Checksum } from '@/lib/services/checksum';
import type { Files } from '@/lib/services/files';
import { slicesOf } from '@/lib/slices-of';
import type { FarmStore } from '@/lib/store/farm-store';

interface SnapshotServices {
  files: Pick<Files, 'snapshot'>;
  checksum: Checksum;
  now: () => Date;
}

/** Many short reads, because a save waits for the read ahead of it. */
async function readLogsGently(
  store: FarmStore,
  farm: Farm,
  rest: Progress,
): Promise<FarmData['logs']> {
  const logs = emptyLogs();
  const batchIds = farm.batches.map(({ id }) => id);
  for (const ids of slicesOf(batchIds, SLICE_LENGTH)) {
    for (const kind of LOG_KINDS) {
      const read = Object.entries(await store.readLogs(kind, ids));
      Object.assign(logs[kind], Object.fromEntries(read.filter(([, log]) => log.length > 0)));
      await rest(0);
    }
  }
  return logs;
}

/**
 * Replaces the automatic copy, unless the store is unread or empty or changes while it is read.
 * It rests between stretches only while `onScreen`: Android stops timers in the background.
 */
export async function takeSnapshot(
  store: FarmStore,
  { files, checksum, now }: SnapshotServices,
  onScreen: () => boolean,
): Promise<void> {
  const { phase, farm, history } = store.state.getState();
  if (phase !== 'ready' || !hasRecords(farm)) return;
  const pace = paced();
  const rest: Progress = (share) => (onScreen() ? pace(share) : undefined);
  const data = { ...farm, logs: await readLogsGently(store, farm, rest) };
  if (store.state.getState().history !== history) return;
  const createdAt = now().toISOString();
  await files.snapshot.write(await writeArchive({ createdAt, data }, checksum, rest));
}
