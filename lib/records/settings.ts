import { z } from 'zod';

import { LIMITS, REMINDER_KINDS } from '@/lib/records/kinds';
import { clockTime, instant, tariff } from '@/lib/records/values';

export const settingsSchema = z.strictObject({
  unit: z.enum(['C', 'F']),
  currency: z.string().regex(/^[A-Z]{3}$/),
  theme: z.enum(['light', 'dark', 'system']),
  reminderTime: clockTime,
  /** Turning reminders besides the one at the reminder time. */
  turningTimes: z.array(clockTime).max(LIMITS.turningTimes),
  enabledKinds: z.array(z.enum(REMINDER_KINDS)),
  /** The last tariff that the keeper typed. */
  tariff: tariff.optional(),
  lastBackupAt: instant.optional(),
  backupNudgeClosedAt: instant.optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
