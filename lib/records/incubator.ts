import { z } from 'zod';

import { INCUBATOR_TYPES, LIMITS } from '@/lib/records/kinds';
import { id, name, wholeWithin } from '@/lib/records/values';

export const incubatorSchema = z
  .strictObject({
    id,
    name,
    type: z.enum(INCUBATOR_TYPES),
    capacity: wholeWithin(LIMITS.capacity),
    autoTurn: z.boolean(),
    archived: z.boolean(),
    watts: wholeWithin(LIMITS.watts).optional(),
  })
  .refine(({ type, autoTurn }) => autoTurn || type !== 'automatic', { path: ['autoTurn'] });

export type Incubator = z.infer<typeof incubatorSchema>;
