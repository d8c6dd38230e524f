import { z } from 'zod';

import { LIMITS, MONEY_KINDS } from '@/lib/records/kinds';
import { calendarDate, hundredths, id, note, tariff, wholeWithin } from '@/lib/records/values';

export const moneyEntrySchema = z.strictObject({
  id,
  kind: z.enum(MONEY_KINDS),
  amount: hundredths,
  date: calendarDate,
  note: note.optional(),
  /** Present when the amount was worked out as quantity × price. */
  lot: z.strictObject({ quantity: z.int().min(1), price: hundredths }).optional(),
  /** Present when the amount was worked out from the incubator's power. */
  power: z
    .strictObject({
      watts: wholeWithin(LIMITS.watts),
      heatingPercent: z.number().min(0).max(100),
      days: z.int().min(1),
      tariff,
    })
    .optional(),
});

export type MoneyEntry = z.infer<typeof moneyEntrySchema>;
