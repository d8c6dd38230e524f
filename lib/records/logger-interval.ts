import { z } from 'zod';

import { moment } from '@/lib/records/values';

/** Lowest, mean, highest and the number of samples. */
const spreadSchema = z.tuple([z.number(), z.number(), z.number(), z.int().min(1)]);

/** Ten minutes of a logger's export: its start, temperature in °C, and humidity if it had any. */
export const loggerIntervalSchema = z.tuple([moment, spreadSchema, spreadSchema.nullable()]);

export type LoggerInterval = z.infer<typeof loggerIntervalSchema>;
export type Spread = z.infer<typeof spreadSchema>;
