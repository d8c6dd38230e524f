import { useFarm, useFarmStore } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { useServices } from '@/context/services-context';
import { type SchemaForm, useSchemaForm } from '@/hooks/use-schema-form';
import {
  type IncubatorEntry,
  incubatorForm,
  type IncubatorValues,
  incubatorValues,
} from '@/lib/incubators/incubator-form';
import { saveIncubator } from '@/lib/incubators/machines';
import type { Incubator } from '@/lib/records/incubator';

export interface IncubatorEditor {
  form: SchemaForm<IncubatorValues, IncubatorEntry>;
  save: (entry: IncubatorEntry) => Promise<Incubator>;
}

/** Edits this incubator, or adds one. */
export function useIncubatorForm(original?: Incubator): IncubatorEditor {
  const store = useFarmStore();
  const format = useFormat();
  const { newId } = useServices();
  const incubators = useFarm((farm) => farm.incubators);
  const others = incubators.filter(({ id }) => id !== original?.id);
  const form = useSchemaForm(incubatorForm(format, others), {
    ...incubatorValues(format, original),
    ...(incubators.length === 0 && { name: 'My incubator' }),
  });

  async function save({ setup, ...figures }: IncubatorEntry): Promise<Incubator> {
    const incubator = {
      ...figures,
      id: original?.id ?? newId(),
      type: setup.type,
      autoTurn: setup.autoTurn,
      archived: original?.archived ?? false,
    };
    await store.change((farm) => saveIncubator(farm, incubator, setup.keepTargets));
    return incubator;
  }

  return { form, save };
}
