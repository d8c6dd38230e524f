import type { DecimalMark } from '@/lib/units/number-text';
import type { TemperatureUnit } from '@/lib/units/temperature';

/** What the phone's region settings say. */
export interface Region {
  /** BCP 47, such as "en-GB". */
  locale: string;
  decimalMark: DecimalMark;
  /** ISO 4217, such as "EUR". */
  currency: string;
  unit: TemperatureUnit;
}
