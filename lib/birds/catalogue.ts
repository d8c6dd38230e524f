import { RELATED_NAMES, SYNONYMS } from '@/lib/birds/other-names';
import { PRESET_BIRDS } from '@/lib/birds/presets';
import { KeeperError } from '@/lib/errors';
import { withoutRecord } from '@/lib/farm/edits';
import type { Bird } from '@/lib/records/bird';
import type { Farm } from '@/lib/records/farm';
import { matchesSearch } from '@/lib/text';

/** The keeper's own birds, then the presets. */
export function allBirds(custom: readonly Bird[]): Bird[] {
  return [...custom, ...PRESET_BIRDS];
}

export function searchBirds(birds: readonly Bird[], query: string): Bird[] {
  return birds.filter(({ id, name, group }) =>
    matchesSearch(query, [name, group, SYNONYMS[id]?.join(' '), RELATED_NAMES[id]]),
  );
}

export function isBirdUsed({ batches, brooders }: Farm, birdId: string): boolean {
  return [...batches, ...brooders].some(({ bird }) => bird.id === birdId);
}

export function removeBird(farm: Farm, birdId: string): Farm {
  if (isBirdUsed(farm, birdId)) {
    throw new KeeperError('A batch or brooder uses this bird, so it cannot be deleted.');
  }
  return { ...farm, birds: withoutRecord(farm.birds, birdId) };
}

export function presetOrChicken(presetId: string | undefined): Bird {
  return PRESET_BIRDS.reduce((found, bird) => (bird.id === presetId ? bird : found));
}
