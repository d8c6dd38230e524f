import type { CalendarDate } from '@/lib/dates/calendar';
import { shortDate } from '@/lib/dates/format';
import type { Batch } from '@/lib/records/batch';
import type { Incubator } from '@/lib/records/incubator';
import { machineIdOn } from '@/lib/schedule/plan';
import { isRunning } from '@/lib/schedule/status';
import { nameKey } from '@/lib/text';

/** "Chicken", or "Chicken · Sussex". */
export function birdAndBreed({ bird, breed }: Pick<Batch, 'bird' | 'breed'>): string {
  return breed && nameKey(breed) !== nameKey(bird.name) ? `${bird.name} · ${breed}` : bird.name;
}

/** The keeper's own name for a batch, or else its bird and breed. */
export function batchTitle(batch: Pick<Batch, 'name' | 'bird' | 'breed'>): string {
  return batch.name ?? birdAndBreed(batch);
}

/** "Chicken (set 1 Mar)". */
export function datedTitle(batch: Batch, title = batchTitle(batch)): string {
  return `${title} (set ${shortDate(batch.setDate)})`;
}

/** Weekly sets share a title, and the keeper must know which tray is meant. */
export function distinctTitle(
  batch: Batch,
  among: readonly Batch[],
  titleOf: (batch: Batch) => string = batchTitle,
): string {
  const title = titleOf(batch);
  const shared = among.some((other) => other.id !== batch.id && titleOf(other) === title);
  return shared ? datedTitle(batch, title) : title;
}

export function listOfTitles(batches: readonly Batch[]): string {
  return batches.map((batch) => distinctTitle(batch, batches)).join(', ');
}

export function incubatorName(incubators: readonly Incubator[], id: string): string {
  return incubators.find((incubator) => incubator.id === id)?.name ?? '';
}

/** Where a running batch's eggs are today, or where an ended one's were set. */
export function machineNameOn(
  incubators: readonly Incubator[],
  batch: Batch,
  today: CalendarDate,
): string {
  const id = isRunning(batch) ? machineIdOn(batch, today) : batch.incubator.id;
  return incubatorName(incubators, id);
}

/** "Barn", or "Barn, then Hatcher". */
export function machineNames(incubators: readonly Incubator[], batch: Batch): string {
  return [batch.incubator, batch.hatcher]
    .flatMap((machine) => (machine ? incubatorName(incubators, machine.id) : []))
    .join(', then ');
}
