import { batchTitle } from '@/lib/farm/names';
import { hasOwnClimate, caughtUp, runningIn, saveIncubator } from '@/lib/incubators/machines';
import type { Batch } from '@/lib/records/batch';
import type { Farm } from '@/lib/records/farm';
import type { Incubator } from '@/lib/records/incubator';
import { INCUBATOR_TYPE_NAMES } from '@/lib/records/kinds';
import { planOf } from '@/lib/schedule/plan';
import type { Format } from '@/lib/units/format';

/** "Automatic", "Cabinet with turner" or "Still air, turned by hand". */
export function setupText({ type, autoTurn }: Pick<Incubator, 'type' | 'autoTurn'>): string {
  const name = INCUBATOR_TYPE_NAMES[type];
  if (type === 'automatic') return name;
  return autoTurn ? `${name} with turner` : `${name}, turned by hand`;
}

/** "24 free", "Full" or "6 over". */
export function placesText(capacity: number, eggs: number, format: Format): string {
  if (eggs === capacity) return 'Full';
  return `${format.count(Math.abs(capacity - eggs))} ${eggs < capacity ? 'free' : 'over'}`;
}

function changesTo(before: Batch, after: Batch, machineId: string, format: Format): string[] {
  const stage = before.incubator.id === machineId ? 'incubation' : 'lockdown';
  const [from, to] = [before, after].map((batch) => format.temperature(planOf(batch)[stage].tempC));
  const { autoTurn } = after.incubator;
  return [
    from !== to && `${from} becomes ${to}`,
    hasOwnClimate(before.overrides) && !hasOwnClimate(after.overrides) && 'your own targets go',
    before.incubator.autoTurn !== autoTurn && `turning reminders ${autoTurn ? 'stop' : 'start'}`,
  ].filter((change) => change !== false);
}

/** A sentence to add when a batch runs again in machines that have changed since it ended. */
export function catchUpNote(
  batch: Batch,
  incubators: readonly Incubator[],
  format: Format,
): string {
  const after = caughtUp({ ...batch, outcome: undefined, abandonedOn: undefined }, incubators);
  const changes = new Set(
    [batch.incubator, batch.hatcher].flatMap((machine) =>
      machine ? changesTo(batch, after, machine.id, format) : [],
    ),
  );
  return changes.size > 0 ? ` Its incubator has changed, so ${[...changes].join('; ')}.` : '';
}

/** What saving this incubator would do: a line for each unfinished batch whose plan changes. */
export function consequencesOf(
  farm: Farm,
  incubator: Incubator,
  keepTargets: boolean,
  format: Format,
): string[] {
  const batches = runningIn(farm.batches, incubator.id);
  const after = saveIncubator({ ...farm, batches }, incubator, keepTargets).batches;
  return batches.flatMap((batch, index) => {
    const changes = changesTo(batch, after[index] ?? batch, incubator.id, format);
    return changes.length > 0 ? `${batchTitle(batch)}: ${changes.join('; ')}.` : [];
  });
}
