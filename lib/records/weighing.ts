import { z } from 'zod';

import { LIMITS } from '@/lib/records/kinds';
import { id, moment, wholeWithin } from '@/lib/records/values';

const grams = z.number().positive();

export const weighingSchema = z.discriminatedUnion('method', [
  z.strictObject({
    id,
    at: moment,
    method: z.literal('tray'),
    grossGrams: grams,
    tareGrams: z.number().min(0),
    eggCount: wholeWithin(LIMITS.eggs),
    /** What the eggs taken off since the tray's last weighing weigh now. */
    takenOutGrams: grams.optional(),
  }),
  z.strictObject({
    id,
    at: moment,
    method: z.literal('eggs'),
    eggs: z.array(z.strictObject({ number: wholeWithin(LIMITS.eggs), grams })).min(1),
  }),
]);

export type Weighing = z.infer<typeof weighingSchema>;
export type TrayWeighing = Extract<Weighing, { method: 'tray' }>;
