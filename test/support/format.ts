import type { Region } from '@/lib/services/region';
import { createFormat } from '@/lib/units/format';

export const formatFor = (region: Partial<Region> = {}) =>
  createFormat({ locale: 'en-GB', decimalMark: '.', currency: 'GBP', unit: 'C', ...region });
