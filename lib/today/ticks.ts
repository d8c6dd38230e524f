import { updateBatch, updateBrooder } from '@/lib/farm/edits';
import type { Farm } from '@/lib/records/farm';
import type { BatchTask, BrooderTask } from '@/lib/today/agenda';

/** Ticks a chore off, or brings it back. Only an outcome finishes a hatch. */
export function setTicked(farm: Farm, task: BatchTask | BrooderTask, ticked: boolean): Farm {
  const { kind, date } = task;
  if (kind === 'hatch') return farm;
  if (kind === 'brooderCheck') {
    return updateBrooder(farm, task.brooder.id, ({ checkedOn }) => ({
      checkedOn: [...checkedOn.filter((day) => day !== date), ...(ticked ? [date] : [])],
    }));
  }
  return updateBatch(farm, task.batch.id, ({ ticks }) => ({
    ticks: [
      ...ticks.filter((tick) => tick.kind !== kind || tick.date !== date),
      ...(ticked ? [{ kind, date }] : []),
    ],
  }));
}
