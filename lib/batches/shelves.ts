import type { CalendarDate } from '@/lib/dates/calendar';
import type { Batch } from '@/lib/records/batch';
import type { Brooder } from '@/lib/records/brooder';
import type { Farm } from '@/lib/records/farm';
import { planOf } from '@/lib/schedule/plan';
import { broodingBatchIds, isRunning } from '@/lib/schedule/status';
import { compareText, matchesSearch } from '@/lib/text';

export const SHELVES = ['active', 'brooding', 'finished'] as const;
export type Shelf = (typeof SHELVES)[number];

export const SHELF_NAMES: Record<Shelf, string> = {
  active: 'Active',
  brooding: 'Brooding',
  finished: 'Finished',
};

export type ShelfItem = Batch | Brooder;

export interface Shelves {
  active: Batch[];
  brooding: Brooder[];
  finished: ShelfItem[];
}

export function isBatch(item: ShelfItem): item is Batch {
  return 'eggsSet' in item;
}

/** Parts the records that match the search, in one pass with no date arithmetic or sorting. */
export function shelvesOf(
  { batches, brooders, incubators }: Pick<Farm, 'batches' | 'brooders' | 'incubators'>,
  query: string,
): Shelves {
  const machines = new Map(incubators.map(({ id, name }) => [id, name]));
  const matches = ({ name, bird, breed, eggSource, incubator }: Batch): boolean =>
    matchesSearch(query, [name, bird.name, breed, eggSource, machines.get(incubator.id)]);
  const brooding = broodingBatchIds(brooders);
  const foundBrooding = new Set<string | undefined>();
  const shelves: Shelves = { active: [], brooding: [], finished: [] };

  for (const batch of query ? batches.filter(matches) : batches) {
    if (isRunning(batch)) shelves.active.push(batch);
    else if (brooding.has(batch.id) && !batch.abandonedOn) foundBrooding.add(batch.id);
    else shelves.finished.push(batch);
  }
  for (const brooder of brooders) {
    const { batchId, endedOn, name, bird } = brooder;
    // Once it has ended, a batch's brooder is reached through the batch.
    if (endedOn && batchId) continue;
    if (foundBrooding.has(batchId) || matchesSearch(query, [name, bird.name])) {
      shelves[endedOn ? 'finished' : 'brooding'].push(brooder);
    }
  }
  return shelves;
}

function startOf(item: ShelfItem): CalendarDate {
  return isBatch(item) ? item.setDate : item.startDate;
}

/** Active batches by the nearest hatch, with planned ones last. The rest go newest first. */
export function inListOrder(shelves: Shelves, shelf: Shelf, today: CalendarDate): ShelfItem[] {
  if (shelf !== 'active') {
    return [...shelves[shelf]].reverse().sort((a, b) => compareText(startOf(b), startOf(a)));
  }
  return shelves.active
    .map((batch) => ({ batch, planned: batch.setDate > today, hatch: planOf(batch).hatchDate }))
    .sort((a, b) => Number(a.planned) - Number(b.planned) || compareText(a.hatch, b.hatch))
    .map(({ batch }) => batch);
}
