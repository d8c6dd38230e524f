import { z } from 'zod';

import { BackupRefusal } from '@/lib/backup/format';
import { SLICE_LENGTH } from '@/lib/backup/pieces';
import { farmDataProblem } from '@/lib/farm/integrity';
import type { Progress } from '@/lib/progress';
import { type FarmData, farmDataSchema } from '@/lib/records/farm';
import { LOG_KINDS } from '@/lib/records/kinds';
import { id } from '@/lib/records/values';
import { slicesOf } from '@/lib/slices-of';

const unchecked = z.array(z.unknown());

/** Everything but the long lists, which are checked a slice at a time. */
const outlineSchema = farmDataSchema.extend({
  batches: unchecked,
  brooders: unchecked,
  logs: z.record(z.enum(LOG_KINDS), z.record(id, unchecked)),
});

function check<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new BackupRefusal('Some of its records are incomplete or hold impossible values.', {
    cause: result.error,
  });
}

/** Holds unknown data to the same rules as the records that the app saves. */
export async function checkRecords(data: unknown, onProgress: Progress): Promise<FarmData> {
  const { shape } = farmDataSchema;
  const { batches, brooders, logs } = check(outlineSchema, data);
  const lists: { schema: z.ZodType; items: unknown[] }[] = [
    { schema: shape.batches, items: batches },
    { schema: shape.brooders, items: brooders },
    ...LOG_KINDS.flatMap((kind) =>
      Object.values(logs[kind]).map((items) => ({
        schema: shape.logs.shape[kind].valueType,
        items,
      })),
    ),
  ];
  for (const [index, { schema, items }] of lists.entries()) {
    for (const slice of slicesOf(items, SLICE_LENGTH)) {
      check(schema, slice);
      await onProgress((index + 1) / lists.length);
    }
  }
  const problem = farmDataProblem(data as FarmData);
  if (problem) throw new BackupRefusal(`Its records do not fit together. ${problem}`);
  return data as FarmData;
}
