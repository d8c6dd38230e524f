import type { Batch } from '@/lib/records/batch';
import { compareText } from '@/lib/text';

export type BatchGroup = [first: Batch, ...rest: Batch[]];

export function oldestFirst<B extends Batch>(batches: readonly B[]): B[] {
  return [...batches].sort(
    (a, b) => compareText(a.setDate, b.setDate) || compareText(a.createdAt, b.createdAt),
  );
}

/** Groups, and the batches in each, keep the order that they came in. */
export function groupedBy(
  batches: readonly Batch[],
  keyOf: (batch: Batch) => string,
): Map<string, BatchGroup> {
  const groups = new Map<string, BatchGroup>();
  for (const batch of batches) {
    const key = keyOf(batch);
    const group = groups.get(key);
    if (group) group.push(batch);
    else groups.set(key, [batch]);
  }
  return groups;
}
