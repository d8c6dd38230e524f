import type { Rate } from '@/lib/hatch/rates';
import type { Format } from '@/lib/units/format';

/** "29 of 42". */
export function fractionText({ part, whole }: Rate, format: Format): string {
  return `${format.count(part)} of ${format.count(whole)}`;
}

/** "1 egg", "12,400 eggs". */
export function eggsText(count: number, format: Format): string {
  return `${format.count(count)} ${count === 1 ? 'egg' : 'eggs'}`;
}

/** "1 batch", "2,600 batches". */
export function batchesText(count: number, format: Format): string {
  return `${format.count(count)} batch${count === 1 ? '' : 'es'}`;
}
