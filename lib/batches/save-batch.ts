import type { BatchEntry } from '@/lib/batches/batch-form';
import { updateSettings, withRecord } from '@/lib/farm/edits';
import { saveIncubator } from '@/lib/incubators/machines';
import type { Batch } from '@/lib/records/batch';
import type { Farm } from '@/lib/records/farm';
import { isRunning } from '@/lib/schedule/status';

/** A batch's brooder has no bird of its own to choose, so it follows a corrected one. */
function withBatch(farm: Farm, batch: Batch): Farm {
  const { id, bird } = batch;
  return {
    ...farm,
    batches: withRecord(farm.batches, batch),
    brooders: farm.brooders.map((brooder) =>
      brooder.batchId === id && brooder.bird.id !== bird.id ? { ...brooder, bird } : brooder,
    ),
  };
}

/** A type or turner corrected for a running batch is corrected on its incubator too. */
export function saveBatch(farm: Farm, { batch, keepTargets, turningTimes }: BatchEntry): Farm {
  const { id, type, autoTurn } = batch.incubator;
  const machine = farm.incubators.find((incubator) => incubator.id === id);
  let saved = withBatch(farm, batch);
  if (machine && isRunning(batch) && (machine.type !== type || machine.autoTurn !== autoTurn)) {
    saved = saveIncubator(saved, { ...machine, type, autoTurn }, keepTargets);
  }
  if (autoTurn || turningTimes.length === 0) return saved;
  const further = [...new Set(turningTimes)].filter((time) => time !== farm.settings.reminderTime);
  return updateSettings(saved, { turningTimes: further.sort() });
}
