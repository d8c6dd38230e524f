import { getLocales } from 'expo-localization';

import type { Region } from '@/lib/services/region';

export function readRegion(): Region {
  const [locale] = getLocales();
  return {
    locale: locale.languageTag,
    decimalMark: locale.decimalSeparator === ',' ? ',' : '.',
    currency: locale.currencyCode ?? 'USD',
    unit: locale.temperatureUnit === 'fahrenheit' ? 'F' : 'C',
  };
}
