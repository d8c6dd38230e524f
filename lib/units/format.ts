import type { Region } from '@/lib/services/region';
import { nounFor } from '@/lib/text';
import { roundTo } from '@/lib/units/rounding';
import { shownDegrees, shownStep } from '@/lib/units/temperature';

const NOTHING = '—';

/** Writes figures in the keeper's unit, currency and decimal mark. Null shows as a dash. */
export interface Format extends Region {
  /** "°C" or "°F". */
  unitSign: string;
  /** "1,250". */
  count(value: number): string;
  /** "1 egg" or "12,400 eggs". */
  counted(value: number, singular: string, plural?: string): string;
  /** "37.5", with exactly this many decimals. */
  decimal(value: number, decimals: number): string;
  /** "80.0 %". */
  percent(value: number | null): string;
  /** "37.5", in the keeper's unit. */
  degrees(celsius: number): string;
  /** "37.5 °C". */
  temperature(celsius: number): string;
  /** A difference: "0.5 °C" or "0.9 °F". */
  temperatureStep(celsius: number): string;
  /** "$40", "$2.50" or "−$5". */
  money(hundredths: number | null): string;
  /** "+$40" or "−$5". */
  signedMoney(hundredths: number): string;
  /** A number as the text of a field: no grouping, and blank when there is none. */
  fieldText(value: number | undefined): string;
}

export function createFormat(region: Region): Format {
  const { locale, currency, decimalMark, unit } = region;
  const unitSign = `°${unit}`;
  // Intl formatters are slow to make, so each waits for its first use.
  const formatters = new Map<string, Intl.NumberFormat>();

  function localised(value: number, name: string, options?: Intl.NumberFormatOptions): string {
    const formatter = formatters.get(name) ?? new Intl.NumberFormat(locale, options);
    formatters.set(name, formatter);
    return formatter.format(value);
  }

  function count(value: number): string {
    return value < 1000 ? String(value) : localised(value, 'count');
  }

  function decimal(value: number, decimals: number): string {
    return roundTo(value, decimals).toFixed(decimals).replace('.', decimalMark).replace('-', '−');
  }

  function money(hundredths: number | null): string {
    if (hundredths === null) return NOTHING;
    const digits = hundredths % 100 === 0 ? 0 : 2;
    const amount = localised(Math.abs(hundredths) / 100, `money${digits}`, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    return hundredths < 0 ? `−${amount}` : amount;
  }

  function degrees(celsius: number): string {
    return decimal(shownDegrees(celsius, unit), 1);
  }

  return {
    ...region,
    unitSign,
    decimal,
    degrees,
    money,
    count,
    counted: (value, singular, plural) => `${count(value)} ${nounFor(value, singular, plural)}`,
    percent: (value) => (value === null ? NOTHING : `${decimal(value, 1)} %`),
    temperature: (celsius) => `${degrees(celsius)} ${unitSign}`,
    temperatureStep: (celsius) => `${decimal(shownStep(celsius, unit), 1)} ${unitSign}`,
    signedMoney: (hundredths) => `${hundredths > 0 ? '+' : ''}${money(hundredths)}`,
    fieldText: (value) => (value === undefined ? '' : String(value).replace('.', decimalMark)),
  };
}
