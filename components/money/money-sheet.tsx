import type { ReactElement } from 'react';

import { AmountFields } from '@/components/money/amount-fields';
import { ChoiceField } from '@/components/ui/choice-field';
import { DateField } from '@/components/ui/date-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { notify } from '@/components/ui/toast';
import { useFarm, useFarmStore } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { useServices } from '@/context/services-context';
import { useToday } from '@/context/today-context';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { batchTitle } from '@/lib/farm/names';
import { addEntry, removeEntry, saveEntry } from '@/lib/money/entries';
import { type EntryDraft, entryForm, entryValues } from '@/lib/money/entry-form';
import type { Batch } from '@/lib/records/batch';
import { COST_KINDS, MONEY_KIND_NAMES } from '@/lib/records/kinds';
import type { MoneyEntry } from '@/lib/records/money-entry';
import { planOf } from '@/lib/schedule/plan';

const COSTS = COST_KINDS.map((value) => ({ value, label: MONEY_KIND_NAMES[value] }));
const USUAL_HEATING_PERCENT = 50;

export interface MoneySubject {
  side: 'cost' | 'sale';
  entry?: MoneyEntry;
}

interface MoneySheetProps extends MoneySubject {
  batch: Batch;
  onClose: () => void;
}

export default function MoneySheet({ batch, side, entry, onClose }: MoneySheetProps): ReactElement {
  const store = useFarmStore();
  const format = useFormat();
  const today = useToday();
  const { newId } = useServices();
  const tariff = useFarm(({ settings }) => settings.tariff);
  const watts = useFarm(
    ({ incubators }) => incubators.find(({ id }) => id === batch.incubator.id)?.watts,
  );
  const days = planOf(batch).incubationDays;
  const form = useSchemaForm(
    entryForm(format),
    entryValues(
      {
        kind: side === 'sale' ? 'sale' : 'eggs',
        date: today,
        ...entry,
        way: entry?.lot || entry?.power ? 'worked' : 'total',
        power: entry?.power ?? { watts, tariff, days, heatingPercent: USUAL_HEATING_PERCENT },
      },
      format,
    ),
  );

  async function save(draft: EntryDraft): Promise<void> {
    const saved = { id: entry?.id ?? newId(), ...draft };
    await store.change((farm) => (entry ? saveEntry : addEntry)(farm, batch.id, saved));
    notify.success(side === 'sale' ? 'Sale saved' : 'Cost saved');
  }

  return (
    <FormSheet
      form={form}
      title={`${entry ? 'Edit' : 'Add'} ${side}`}
      subtitle={batchTitle(batch)}
      icon={side === 'sale' ? 'arrow-down-left' : 'arrow-up-right'}
      tone={side === 'sale' ? 'info' : 'warning'}
      submitLabel={`Save ${side}`}
      onSubmit={save}
      onClose={onClose}
      onDelete={entry && (() => store.change((farm) => removeEntry(farm, batch.id, entry.id)))}
      deleteLabel={`Delete ${side}`}
    >
      {side === 'cost' && (
        <ChoiceField control={form.control} name="kind" label="Spent on" options={COSTS} />
      )}
      <AmountFields control={form.control} />
      <DateField control={form.control} name="date" label="Date" />
      <TextField control={form.control} name="note" label="Note" optional />
    </FormSheet>
  );
}
