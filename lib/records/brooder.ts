import { z } from 'zod';

import { birdSchema } from '@/lib/records/bird';
import { LIMITS } from '@/lib/records/kinds';
import { calendarDate, id, name, note, wholeWithin } from '@/lib/records/values';

const lossSchema = z.strictObject({
  id,
  date: calendarDate,
  count: wholeWithin(LIMITS.eggs),
  note: note.optional(),
});

export const brooderSchema = z.strictObject({
  id,
  /** Absent for bought chicks. */
  batchId: id.optional(),
  name,
  bird: birdSchema,
  startDate: calendarDate,
  chicks: wholeWithin(LIMITS.eggs),
  losses: z.array(lossSchema),
  checkedOn: z.array(calendarDate),
  endedOn: calendarDate.optional(),
});

export type Brooder = z.infer<typeof brooderSchema>;
export type Loss = z.infer<typeof lossSchema>;
