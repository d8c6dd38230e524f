import type { Batch } from '@/lib/records/batch';
import type { Incubator } from '@/lib/records/incubator';
import { nameKey } from '@/lib/text';

/** "Chicken", or "Chicken · Sussex". */
export function birdAndBreed({ bird, breed }: Pick<Batch, 'bird' | 'breed'>): string {
  return breed && nameKey(breed) !== nameKey(bird.name) ? `${bird.name} · ${breed}` : bird.name;
}

/** The keeper's own name for a batch, or else its bird and breed. */
export function batchTitle(batch: Pick<Batch, 'name' | 'bird' | 'breed'>): string {
  return batch.name ?? birdAndBreed(batch);
}

export function incubatorName(incubators: readonly Incubator[], id: string): string {
  return incubators.find((incubator) => incubator.id === id)?.name ?? '';
}
