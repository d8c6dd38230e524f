import { broodedCountProblem, eggCountProblem, lossCountProblem } from '@/lib/hatch/counts';
import type { Farm, FarmData } from '@/lib/records/farm';

function idsOf(records: readonly { id: string }[]): Set<string> {
  return new Set(records.map(({ id }) => id));
}

function repeatsAnId(records: readonly { id: string }[]): boolean {
  return idsOf(records).size < records.length;
}

function linkProblem({ birds, incubators, batches, brooders }: Farm): string | null {
  if ([birds, incubators, batches, brooders].some(repeatsAnId)) return 'Two records share an id.';
  const birdIds = idsOf(birds);
  const machineIds = idsOf(incubators);
  if ([...batches, ...brooders].some(({ bird }) => bird.isCustom && !birdIds.has(bird.id))) {
    return 'A batch or brooder uses a custom bird that is missing.';
  }
  const lacksMachine = batches.some(
    ({ incubator, hatcher }) =>
      !machineIds.has(incubator.id) || (hatcher && !machineIds.has(hatcher.id)),
  );
  return lacksMachine ? 'A batch uses an incubator that is missing.' : null;
}

function countProblem({ batches, brooders }: Farm): string | null {
  const brooded = new Map<string, number>();
  for (const brooder of brooders) {
    const problem = lossCountProblem(brooder);
    if (problem) return problem;
    const { batchId, chicks } = brooder;
    if (batchId) brooded.set(batchId, (brooded.get(batchId) ?? 0) + chicks);
  }
  for (const batch of batches) {
    const problem =
      eggCountProblem(batch) ??
      broodedCountProblem(batch.outcome?.hatched ?? 0, brooded.get(batch.id) ?? 0);
    if (problem) return problem;
    brooded.delete(batch.id);
  }
  return brooded.size > 0 ? 'A brooder belongs to a batch that is missing.' : null;
}

/** Why these records contradict each other, or null when they agree. */
export function farmProblem(farm: Farm): string | null {
  return linkProblem(farm) ?? countProblem(farm);
}

/** The same, with the batches' logs. */
export function farmDataProblem(data: FarmData): string | null {
  const batchIds = idsOf(data.batches);
  const stray = Object.values(data.logs).some((byBatch) =>
    Object.keys(byBatch).some((id) => !batchIds.has(id)),
  );
  return stray ? 'A log belongs to a batch that is missing.' : farmProblem(data);
}
