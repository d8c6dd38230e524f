import { z } from 'zod';

import { batchSchema } from '@/lib/records/batch';
import { birdSchema } from '@/lib/records/bird';
import { brooderSchema } from '@/lib/records/brooder';
import { incubatorSchema } from '@/lib/records/incubator';
import type { LogKind } from '@/lib/records/kinds';
import { loggerIntervalSchema } from '@/lib/records/logger-interval';
import { readingSchema } from '@/lib/records/reading';
import { settingsSchema } from '@/lib/records/settings';
import { id, moment } from '@/lib/records/values';
import { weighingSchema } from '@/lib/records/weighing';

export const farmSchema = z.strictObject({
  settings: settingsSchema,
  /** Custom birds only. */
  birds: z.array(birdSchema),
  incubators: z.array(incubatorSchema),
  batches: z.array(batchSchema),
  brooders: z.array(brooderSchema),
});

export const logsSchema = z.strictObject({
  readings: z.record(id, z.array(readingSchema)),
  weighings: z.record(id, z.array(weighingSchema)),
  turns: z.record(id, z.array(moment)),
  intervals: z.record(id, z.array(loggerIntervalSchema)),
} satisfies Record<LogKind, z.ZodType>);

export const farmDataSchema = farmSchema.extend({ logs: logsSchema });

/** What the app holds in memory: everything but the batches' logs. */
export type Farm = z.infer<typeof farmSchema>;
/** Every record that a keeper has. */
export type FarmData = z.infer<typeof farmDataSchema>;
export type LogEntry<K extends LogKind> = FarmData['logs'][K][string][number];
/** One kind of log, by batch id. */
export type LogsByBatch<K extends LogKind> = Record<string, LogEntry<K>[]>;
