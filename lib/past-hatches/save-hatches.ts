import { removeBatches } from '@/lib/farm/edits';
import type { Undo } from '@/lib/import/importer';
import type { Farm } from '@/lib/records/farm';
import type { FarmStore } from '@/lib/store/farm-store';

type Additions = Pick<Farm, 'batches' | 'incubators'>;

/** An added incubator stays if another batch has been put in it since. */
function without(farm: Farm, added: Additions): Farm {
  const rest = removeBatches(
    farm,
    added.batches.map(({ id }) => id),
  );
  const used = new Set(
    rest.batches.flatMap(({ incubator, hatcher }) => [incubator.id, hatcher?.id]),
  );
  const gone = new Set(added.incubators.map(({ id }) => id).filter((id) => !used.has(id)));
  return { ...rest, incubators: rest.incubators.filter(({ id }) => !gone.has(id)) };
}

export async function saveHatches(store: FarmStore, added: Additions): Promise<Undo> {
  await store.change((farm) => ({
    ...farm,
    incubators: [...farm.incubators, ...added.incubators],
    batches: [...farm.batches, ...added.batches],
  }));
  return () => store.change((farm) => without(farm, added));
}
