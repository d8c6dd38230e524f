import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { useFarm, useFarmStore } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { useServices } from '@/context/services-context';
import { useToday } from '@/context/today-context';
import { type SchemaForm, useSchemaForm } from '@/hooks/use-schema-form';
import { type BatchEntry, batchForm } from '@/lib/batches/batch-form';
import { type BatchValues, type DraftContext, draftOf } from '@/lib/batches/draft';
import { saveBatch } from '@/lib/batches/save-batch';
import { setupOf } from '@/lib/incubators/incubator-form';
import type { Batch } from '@/lib/records/batch';
import type { Incubator } from '@/lib/records/incubator';

export interface BatchEditor {
  form: SchemaForm<BatchValues, BatchEntry>;
  values: BatchValues;
  context: DraftContext;
  /** The batch as it stands, once it has a bird and an incubator. */
  draft: Batch | undefined;
  /** The fields that differ from how they began. */
  changed: string[];
  update: (changes: Partial<BatchValues>) => void;
  chooseIncubator: (incubator: Incubator) => void;
  /** Resolves to the batch's id. */
  save: (entry: BatchEntry) => Promise<string>;
}

/** The props of each part that the wizard and Edit batch share. */
export interface DraftProps {
  editor: BatchEditor;
  draft: Batch;
}

export function useBatchEditor(
  firstValues: (context: DraftContext) => BatchValues,
  original?: Batch,
): BatchEditor {
  const store = useFarmStore();
  const { newId, now } = useServices();
  const [freshId] = useState(newId);
  const context = {
    farm: useFarm((farm) => farm),
    format: useFormat(),
    today: useToday(),
    freshId,
    original,
  };
  const [defaults] = useState(() => firstValues(context));
  const form = useSchemaForm(batchForm(context), defaults);
  // Every field has a default, so none is ever missing.
  const values = useWatch({ control: form.control }) as BatchValues;
  const state = useFormState({ control: form.control });

  function update(changes: Partial<BatchValues>): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof BatchValues, value);
    }
    if (state.isSubmitted) void form.trigger();
  }

  async function save(entry: BatchEntry): Promise<string> {
    const batch = { ...entry.batch, createdAt: original?.createdAt ?? now().toISOString() };
    await store.change((farm) => saveBatch(farm, { ...entry, batch }));
    return batch.id;
  }

  return {
    form,
    values,
    context,
    draft: draftOf(values, context),
    changed: (Object.keys(defaults) as (keyof BatchValues)[]).filter(
      (name) => JSON.stringify(values[name]) !== JSON.stringify(defaults[name]),
    ),
    update,
    chooseIncubator: (incubator) =>
      update({ incubatorId: incubator.id, setup: setupOf(incubator) }),
    save,
  };
}
