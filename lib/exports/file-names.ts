import { plainWords } from '@/lib/csv/cell-text';
import { batchTitle } from '@/lib/farm/names';
import type { Batch } from '@/lib/records/batch';

/** "chicken-sussex-2027-03-01". */
export function batchFileStem(batch: Batch): string {
  return `${plainWords(batchTitle(batch)).replace(/[$%°]/g, '')} ${batch.setDate}`
    .trim()
    .replace(/ +/g, '-');
}
