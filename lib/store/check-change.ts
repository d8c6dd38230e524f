import { KeeperError } from '@/lib/errors';
import { emptyLogs } from '@/lib/farm/empty';
import { farmProblem } from '@/lib/farm/integrity';
import { type Farm, farmSchema, logsSchema } from '@/lib/records/farm';
import type { LogChanges } from '@/lib/store/layout';

/** The records that `other` does not hold at the same place. */
function displaced<T>(records: readonly T[], other: readonly T[]): T[] {
  return records === other ? [] : records.filter((record, place) => record !== other[place]);
}

function added<T>(before: readonly T[], after: readonly T[]): T[] {
  const known = new Set(displaced(before, after));
  return displaced(after, before).filter((record) => !known.has(record));
}

/** The farm without the batches and brooders that the change cannot have put at odds. */
function affectedPart(before: Farm, after: Farm): Farm {
  if (before.birds !== after.birds || before.incubators !== after.incubators) return after;
  const touched = <T>(a: T[], b: T[]): T[] => [...displaced(a, b), ...displaced(b, a)];
  const ids = new Set<string | undefined>([
    ...touched(before.batches, after.batches).map(({ id }) => id),
    ...touched(before.brooders, after.brooders).flatMap(({ id, batchId }) => [id, batchId ?? id]),
  ]);
  const brooders = after.brooders.filter(({ id, batchId }) => ids.has(id) || ids.has(batchId));
  return { ...after, brooders, batches: after.batches.filter(({ id }) => ids.has(id)) };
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
  const problem = farmProblem(affectedPart(before, after));
  if (problem) throw new KeeperError(problem);
}
