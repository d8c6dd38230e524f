import { useFarm } from '@/context/farm-context';
import { useToday } from '@/context/today-context';
import type { Batch } from '@/lib/records/batch';
import { type BatchStatus, broodingBatchIds, statusOf } from '@/lib/schedule/status';

/** Undefined once the batch has been deleted. */
export function useBatch(batchId: string | undefined): Batch | undefined {
  // The batches in daily use are the newest, which lie last.
  return useFarm(({ batches }) => batches.findLast(({ id }) => id === batchId));
}

export function useBatchStatus(batch: Batch): BatchStatus {
  const brooders = useFarm((farm) => farm.brooders);
  return statusOf(batch, useToday(), broodingBatchIds(brooders));
}
