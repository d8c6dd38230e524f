import { z } from 'zod';

import { LIMITS } from '@/lib/records/kinds';

export function wholeWithin({ min, max }: { min: number; max: number }): z.ZodInt {
  return z.int().min(min).max(max);
}

export const id = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
export const name = z.string().min(1).max(LIMITS.nameLength);
export const note = z.string().min(1).max(LIMITS.noteLength);
export const calendarDate = z.iso.date();
export const clockTime = z.iso.time({ precision: -1 });
export const moment = z.iso.datetime({ local: true, precision: -1 }).length(16);
export const instant = z.iso.datetime();
export const count = wholeWithin(LIMITS.eggCount);
export const dayNumber = z.int().min(1);
export const humidity = wholeWithin(LIMITS.humidity);
export const targetTempC = z.number().min(LIMITS.targetTempC.min).max(LIMITS.targetTempC.max);
export const hundredths = wholeWithin(LIMITS.amount);
/** The price of a kilowatt-hour, in ten-thousandths. */
export const tariff = z.int().min(0);
