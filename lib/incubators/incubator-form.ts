import { z } from 'zod';

import { nameField, optionalField, wholeField } from '@/lib/forms/fields';
import { refuse } from '@/lib/forms/refuse';
import type { Incubator } from '@/lib/records/incubator';
import { type IncubatorType, LIMITS } from '@/lib/records/kinds';
import { nameKey } from '@/lib/text';
import type { Format } from '@/lib/units/format';

/** How an incubator heats and turns. The type starts blank: a guess would set the wrong temperature. */
export interface SetupChoice {
  type: IncubatorType | '';
  autoTurn: boolean;
  /** Whether its batches keep their own targets through a change of type. */
  keepTargets: boolean;
}

interface Setup extends SetupChoice {
  type: IncubatorType;
}

export interface IncubatorValues {
  name: string;
  setup: SetupChoice;
  capacity: string;
  watts: string;
}

export interface IncubatorEntry extends Pick<Incubator, 'name' | 'capacity' | 'watts'> {
  setup: Setup;
}

export function setupOf(incubator?: Pick<Incubator, 'type' | 'autoTurn'>): SetupChoice {
  return {
    type: incubator?.type ?? '',
    // An automatic one's turner is not carried over to another type, where it would silence reminders.
    autoTurn: incubator?.type !== 'automatic' && incubator?.autoTurn === true,
    keepTargets: false,
  };
}

export function hasTurner({ type, autoTurn }: SetupChoice): boolean {
  return autoTurn || type === 'automatic';
}

const setupField = z.custom<SetupChoice>().transform((setup, context): Setup => {
  if (setup.type !== '') return { ...setup, type: setup.type, autoTurn: hasTurner(setup) };
  refuse(context, 'Choose a type. It decides the temperature.');
  return z.NEVER;
});

export function incubatorValues(format: Format, incubator?: Incubator): IncubatorValues {
  return {
    name: incubator?.name ?? '',
    setup: setupOf(incubator),
    capacity: format.fieldText(incubator?.capacity),
    watts: format.fieldText(incubator?.watts),
  };
}

export function incubatorForm(
  format: Format,
  others: readonly Incubator[],
): z.ZodType<IncubatorEntry, IncubatorValues> {
  return z.object({
    name: nameField.refine(
      (name) => others.every((other) => nameKey(other.name) !== nameKey(name)),
      'Another incubator has this name.',
    ),
    setup: setupField,
    capacity: wholeField(format, LIMITS.capacity),
    watts: optionalField(wholeField(format, LIMITS.watts)),
  });
}
