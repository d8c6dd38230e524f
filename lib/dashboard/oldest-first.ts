import type { Batch } from '@/lib/records/batch';
import { compareText } from '@/lib/text';

export function oldestFirst<B extends Batch>(batches: readonly B[]): B[] {
  return [...batches].sort(
    (a, b) => compareText(a.setDate, b.setDate) || compareText(a.createdAt, b.createdAt),
  );
}
