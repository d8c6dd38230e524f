import { KeeperError } from '@/lib/errors';
import { emptyLogs } from '@/lib/farm/empty';
import { farmProblem } from '@/lib/farm/integrity';
import { type Farm, farmSchema, logsSchema } from '@/lib/records/farm';
import type { LogChanges } from '@/lib/store/layout';

function added<T>(before: readonly T[], after: readonly T[]): T[] {
  if (before === after) return [];
  const known = new Set(before);
  return after.filter((record) => !known.has(record));
}

/** Holds a change to the checks that a restore makes, so whatever is saved can be restored. */
export function checkChange(before: Farm, after: Farm, logs: LogChanges): void {
  logsSchema.parse({ ...emptyLogs(), ...logs });
  if (before === after) return;
  farmSchema.parse({
    ...after,
    batches: added(before.batches, after.batches),
    brooders: added(before.brooders, after.brooders),
  });
  const problem = farmProblem(after);
  if (problem) throw new KeeperError(problem);
}
