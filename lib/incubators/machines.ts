import { KeeperError } from '@/lib/errors';
import { withoutRecord, withRecord } from '@/lib/farm/edits';
import type { Batch } from '@/lib/records/batch';
import type { Farm } from '@/lib/records/farm';
import type { Incubator } from '@/lib/records/incubator';
import { isRunning } from '@/lib/schedule/status';

type Overrides = Batch['overrides'];

/** As its incubator or as its hatcher. */
export function usesMachine({ incubator, hatcher }: Batch, machineId: string): boolean {
  return incubator.id === machineId || hatcher?.id === machineId;
}

export function runningIn(batches: readonly Batch[], machineId: string): Batch[] {
  return batches.filter((batch) => isRunning(batch) && usesMachine(batch, machineId));
}

/** Whether the keeper has set a temperature or humidity of their own. */
export function hasOwnClimate({ tempC, humidity, lockdownHumidity }: Overrides): boolean {
  return (tempC ?? humidity ?? lockdownHumidity) !== undefined;
}

/** What outlasts a change of type. The days belong to the eggs, and dropping them would move lockdown. */
export function withoutOwnClimate({ incubationDays }: Overrides): Overrides {
  return incubationDays === undefined ? {} : { incubationDays };
}

function following(batch: Batch, { id, type, autoTurn }: Incubator, keepTargets: boolean): Batch {
  if (!isRunning(batch)) return batch;
  if (batch.hatcher?.id === id && batch.hatcher.type !== type) {
    return { ...batch, hatcher: { id, type } };
  }
  const old = batch.incubator;
  if (old.id !== id || (old.type === type && old.autoTurn === autoTurn)) return batch;
  const kept = keepTargets || old.type === type;
  return {
    ...batch,
    incubator: { id, type, autoTurn },
    overrides: kept ? batch.overrides : withoutOwnClimate(batch.overrides),
  };
}

/** Adds or replaces an incubator. Its unfinished batches follow its type and turner. */
export function saveIncubator(farm: Farm, incubator: Incubator, keepTargets = false): Farm {
  return {
    ...farm,
    incubators: withRecord(farm.incubators, incubator),
    batches: farm.batches.map((batch) => following(batch, incubator, keepTargets)),
  };
}

/** For a batch that was not running while its incubator or hatcher changed. */
export function caughtUp(batch: Batch, incubators: readonly Incubator[]): Batch {
  return incubators.reduce((latest, machine) => following(latest, machine, false), batch);
}

export function removeIncubator(farm: Farm, machineId: string): Farm {
  if (farm.batches.some((batch) => usesMachine(batch, machineId))) {
    throw new KeeperError('This incubator has batches, so it can only be archived.');
  }
  return { ...farm, incubators: withoutRecord(farm.incubators, machineId) };
}

/** The incubator of the latest batch, or else the first one. Never an archived one. */
export function lastUsedIncubator({ incubators, batches }: Farm): Incubator | undefined {
  const inService = new Map(incubators.filter((one) => !one.archived).map((one) => [one.id, one]));
  let latest: Batch | undefined;
  for (const batch of batches) {
    const later = !latest || batch.createdAt >= latest.createdAt;
    if (later && inService.has(batch.incubator.id)) latest = batch;
  }
  return latest ? inService.get(latest.incubator.id) : [...inService.values()][0];
}
