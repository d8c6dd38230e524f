import { z } from 'zod';

import { humidity, id, moment, note } from '@/lib/records/values';

export const readingSchema = z.strictObject({
  id,
  at: moment,
  tempC: z.number(),
  humidity: humidity.optional(),
  note: note.optional(),
});

export type Reading = z.infer<typeof readingSchema>;
