import { z } from 'zod';

import { birdSchema } from '@/lib/records/bird';
import { INCUBATOR_TYPES, LIMITS } from '@/lib/records/kinds';
import { moneyEntrySchema } from '@/lib/records/money-entry';
import {
  calendarDate,
  count,
  dayNumber,
  humidity,
  id,
  instant,
  name,
  targetTempC,
  wholeWithin,
} from '@/lib/records/values';

/** `fertile` is the eggs still developing; the other two are those newly taken out. */
const candlingSchema = z.strictObject({
  id,
  day: dayNumber,
  fertile: count,
  clear: count,
  earlyDead: count,
});

/** `clear` includes the clears found at candling. */
const outcomeSchema = z.strictObject({
  hatched: count,
  pipped: count,
  deadInShell: count,
  clear: count,
  /** The day most chicks hatched. Absent when it is not known. */
  hatchedOn: calendarDate.optional(),
  recordedAt: instant,
});

const overridesSchema = z.strictObject({
  incubationDays: wholeWithin(LIMITS.incubationDays).optional(),
  tempC: targetTempC.optional(),
  humidity: humidity.optional(),
  lockdownHumidity: humidity.optional(),
});

export const batchSchema = z.strictObject({
  id,
  name: name.optional(),
  breed: name.optional(),
  eggSource: name.optional(),
  setDate: calendarDate,
  eggsSet: wholeWithin(LIMITS.eggs),
  createdAt: instant,
  // The batch's own copy of all that its plan follows from, so later edits elsewhere leave it be.
  bird: birdSchema,
  incubator: z.strictObject({ id, type: z.enum(INCUBATOR_TYPES), autoTurn: z.boolean() }),
  hatcher: z.strictObject({ id, type: z.enum(INCUBATOR_TYPES) }).optional(),
  overrides: overridesSchema,
  candlings: z.array(candlingSchema),
  money: z.array(moneyEntrySchema),
  /** Chores ticked off by hand. A tick names its date, so moving the plan brings the chore back. */
  ticks: z.array(
    z.strictObject({ kind: z.enum(['candle', 'weigh', 'lockdown']), date: calendarDate }),
  ),
  outcome: outcomeSchema.optional(),
  abandonedOn: calendarDate.optional(),
});

export type Batch = z.infer<typeof batchSchema>;
export type Candling = z.infer<typeof candlingSchema>;
export type Outcome = z.infer<typeof outcomeSchema>;
