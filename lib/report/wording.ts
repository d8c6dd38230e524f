import type { Rate } from '@/lib/hatch/rates';
import type { Format } from '@/lib/units/format';

/** "29 of 42". */
export function fractionText({ part, whole }: Rate, format: Format): string {
  return `${format.count(part)} of ${format.count(whole)}`;
}
