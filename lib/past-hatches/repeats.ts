import { cellText } from '@/lib/csv/cell-text';
import { groupBy } from '@/lib/group-by';
import { financesOf } from '@/lib/money/finances';
import type { Batch } from '@/lib/records/batch';
import { nameKey } from '@/lib/text';

function setting({ setDate, bird, breed = '', incubator, eggsSet }: Batch): string {
  return [setDate, bird.id, incubator.id, eggsSet, nameKey(cellText(breed))].join();
}

function settingAndResult(batch: Batch): string {
  const { cost, revenue } = financesOf(batch);
  return [batch.outcome?.hatched, batch.outcome?.clear, cost, revenue, setting(batch)].join();
}

/**
 * The incoming batches that the farm already has. Each of the farm's stands for one row only, so
 * two identical rows are two batches. Exact pairs are made first; a batch whose counts or money were
 * edited since is then known by its setting alone.
 */
export function alreadyKept(incoming: readonly Batch[], kept: readonly Batch[]): Set<Batch> {
  const repeats = new Set<Batch>();
  let unpaired = kept;
  for (const keyOf of [settingAndResult, setting]) {
    const byKey = groupBy(unpaired, keyOf);
    for (const batch of incoming) {
      if (!repeats.has(batch) && byKey.get(keyOf(batch))?.pop()) repeats.add(batch);
    }
    unpaired = [...byKey.values()].flat();
  }
  return repeats;
}
