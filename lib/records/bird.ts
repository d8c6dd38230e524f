import { z } from 'zod';

import { BIRD_GROUPS, LIMITS } from '@/lib/records/kinds';
import { dayNumber, humidity, id, name, targetTempC, wholeWithin } from '@/lib/records/values';

export const birdSchema = z.strictObject({
  id,
  name,
  isCustom: z.boolean(),
  group: z.enum(BIRD_GROUPS),
  chick: z.enum(['precocial', 'altricial']),
  incubationDays: wholeWithin(LIMITS.incubationDays),
  lockdownDaysBefore: wholeWithin(LIMITS.lockdownDaysBefore),
  turnStartDay: dayNumber,
  candlingDays: z.array(dayNumber),
  /** Cabinet and automatic incubators have fans, so they take the forced-air figure. */
  tempByType: z.strictObject({ stillAir: targetTempC, forcedAir: targetTempC }),
  humidityIncubation: humidity,
  humidityLockdown: humidity,
  /** Share of its set weight that an egg should lose over the full term. */
  weightLossPercent: z.number().min(LIMITS.weightLossPercent.min).max(LIMITS.weightLossPercent.max),
  brooderStartTempC: z.number(),
  brooderDropC: z.number().min(0),
  brooderFloorC: z.number(),
});

export type Bird = z.infer<typeof birdSchema>;
