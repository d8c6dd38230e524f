/** What the phone's region settings say. */
export interface Region {
  /** BCP 47, such as "en-GB". */
  locale: string;
  decimalMark: '.' | ',';
  /** ISO 4217, such as "EUR". */
  currency: string;
  unit: 'C' | 'F';
}
