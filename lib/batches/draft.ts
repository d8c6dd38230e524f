import { earlierLabels, usualSpelling } from '@/lib/batches/labels';
import { allBirds } from '@/lib/birds/catalogue';
import { type CalendarDate, type ClockTime, shiftDate } from '@/lib/dates/calendar';
import { withoutRecord } from '@/lib/farm/edits';
import { hasTurner, type SetupChoice, setupOf } from '@/lib/incubators/incubator-form';
import { lastUsedIncubator, withoutOwnClimate } from '@/lib/incubators/machines';
import type { Batch } from '@/lib/records/batch';
import type { Bird } from '@/lib/records/bird';
import type { Farm } from '@/lib/records/farm';
import { isRunning } from '@/lib/schedule/status';
import type { Format } from '@/lib/units/format';
import { parseNumber } from '@/lib/units/number-text';

export const NO_HATCHER = '*';

/** What the wizard and Edit batch hold until they save. */
export interface BatchValues {
  birdId: string;
  incubatorId: string;
  setup: SetupChoice;
  hatcherId: string;
  /** Whether `date` is the set date, or the wanted hatch day to work back from. */
  dateIs: 'set' | 'hatch';
  date: CalendarDate;
  eggsSet: string;
  name: string;
  breed: string;
  eggSource: string;
  /** The keeper's own targets, with the bird and type that they were chosen for. */
  own: { overrides: Batch['overrides']; birdId: string; type: SetupChoice['type'] };
  /** Further turning times to keep in Settings. */
  turningTimes: ClockTime[];
}

export interface DraftContext {
  farm: Farm;
  format: Format;
  today: CalendarDate;
  /** The id for a new batch. */
  freshId: string;
  /** The batch being edited. */
  original?: Batch;
}

export function blankValues({ farm, today }: DraftContext): BatchValues {
  const incubator = lastUsedIncubator(farm);
  return {
    birdId: '',
    incubatorId: incubator?.id ?? '',
    setup: setupOf(incubator),
    hatcherId: NO_HATCHER,
    dateIs: 'set',
    date: today,
    eggsSet: '',
    name: '',
    breed: '',
    eggSource: '',
    own: { overrides: {}, birdId: '', type: '' },
    turningTimes: [],
  };
}

function copiedValues(batch: Batch, context: DraftContext): BatchValues {
  return {
    ...blankValues(context),
    birdId: batch.bird.id,
    eggsSet: String(batch.eggsSet),
    breed: batch.breed ?? '',
    eggSource: batch.eggSource ?? '',
    own: { overrides: batch.overrides, birdId: batch.bird.id, type: batch.incubator.type },
  };
}

/** The same eggs again from today, in the same machines where those are still in service. */
export function repeatValues(batch: Batch, context: DraftContext): BatchValues {
  const inService = context.farm.incubators.filter(({ archived }) => !archived);
  const incubator = inService.find(({ id }) => id === batch.incubator.id);
  return {
    ...copiedValues(batch, context),
    ...(incubator && { incubatorId: incubator.id, setup: setupOf(incubator) }),
    hatcherId: inService.find(({ id }) => id === batch.hatcher?.id)?.id ?? NO_HATCHER,
  };
}

export function editValues(batch: Batch, context: DraftContext): BatchValues {
  const machine = context.farm.incubators.find(({ id }) => id === batch.incubator.id);
  return {
    ...copiedValues(batch, context),
    incubatorId: batch.incubator.id,
    // A finished batch remembers the machine as it was then.
    setup: setupOf(isRunning(batch) ? machine : batch.incubator),
    hatcherId: batch.hatcher?.id ?? NO_HATCHER,
    date: batch.setDate,
    name: batch.name ?? '',
  };
}

/** An edited batch keeps its own copy of the bird, unless another bird is chosen. */
export function chosenBird(birdId: string, { farm, original }: DraftContext): Bird | undefined {
  if (original?.bird.id === birdId) return original.bird;
  return allBirds(farm.birds).find(({ id }) => id === birdId);
}

function chosenHatcher(values: BatchValues, { farm, original }: DraftContext): Batch['hatcher'] {
  const { hatcherId, incubatorId } = values;
  if (hatcherId === incubatorId) return undefined;
  if (original?.hatcher?.id === hatcherId && !isRunning(original)) return original.hatcher;
  const machine = farm.incubators.find(({ id }) => id === hatcherId);
  return machine && { id: machine.id, type: machine.type };
}

function standingOverrides({ own, birdId, setup }: BatchValues): Batch['overrides'] {
  if (own.birdId !== birdId) return {};
  return own.type === setup.type ? own.overrides : withoutOwnClimate(own.overrides);
}

/** Whether a change of bird or type has set aside any of the keeper's own targets. */
export function dropsOverrides(values: BatchValues): boolean {
  return Object.keys(standingOverrides(values)).length < Object.keys(values.own.overrides).length;
}

/** The batch that these values describe, once they name a bird and a type. It has not been checked. */
export function draftOf(values: BatchValues, context: DraftContext): Batch | undefined {
  const { farm, format, original } = context;
  const { setup, date } = values;
  const bird = chosenBird(values.birdId, context);
  if (!bird || setup.type === '') return undefined;
  const overrides = standingOverrides(values);
  const days = overrides.incubationDays ?? bird.incubationDays;
  const others = original ? withoutRecord(farm.batches, original.id) : farm.batches;
  return {
    ...(original ?? { id: context.freshId, createdAt: '', candlings: [], money: [], ticks: [] }),
    name: values.name.trim() || undefined,
    breed: usualSpelling(values.breed, earlierLabels(others, 'breed')),
    eggSource: usualSpelling(values.eggSource, earlierLabels(others, 'eggSource')),
    setDate: values.dateIs === 'set' ? date : shiftDate(date, 1 - days),
    eggsSet: parseNumber(values.eggsSet, format.decimalMark) ?? 0,
    bird,
    incubator: { id: values.incubatorId, type: setup.type, autoTurn: hasTurner(setup) },
    hatcher: chosenHatcher(values, context),
    overrides,
  };
}
