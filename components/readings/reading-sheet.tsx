import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { DateField, TimeField } from '@/components/ui/date-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { NumberField } from '@/components/ui/number-field';
import { TextField } from '@/components/ui/text-field';
import { notify } from '@/components/ui/toast';
import { useFarmStore } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { useServices } from '@/context/services-context';
import { useToday } from '@/context/today-context';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { dateOf, momentAt, timeOf, toMoment } from '@/lib/dates/calendar';
import { withoutRecord, withRecord } from '@/lib/farm/edits';
import { listOfTitles } from '@/lib/farm/names';
import { usualEntryDate } from '@/lib/forms/entry-fields';
import { inTimeOrder, savedReadingMessage } from '@/lib/readings/flagged';
import { type ReadingDraft, readingForm, readingValues } from '@/lib/readings/reading-form';
import { targetHints } from '@/lib/readings/targets';
import type { Batch } from '@/lib/records/batch';
import type { Reading } from '@/lib/records/reading';

interface ReadingSheetProps {
  /** One batch, or all those in an incubator: each gets its own copy of the reading. */
  batches: Batch[];
  /** The reading to edit. */
  reading?: Reading;
  onClose: () => void;
}

export default function ReadingSheet({
  batches,
  reading,
  onClose,
}: ReadingSheetProps): ReactElement {
  const store = useFarmStore();
  const format = useFormat();
  const today = useToday();
  const { newId, now } = useServices();
  const firstSet = batches.map(({ setDate }) => setDate).sort()[0] ?? today;
  const usualDate = batches[0] ? usualEntryDate(batches[0], today) : today;
  const form = useSchemaForm(
    readingForm(format, firstSet, today),
    readingValues(format, reading ?? { at: momentAt(usualDate, timeOf(toMoment(now()))) }),
  );
  const { control } = form;
  const hints = targetHints(batches, useWatch({ control, name: 'date' }), format);

  async function save(draft: ReadingDraft): Promise<void> {
    const alreadySet = batches.filter(({ setDate }) => setDate <= dateOf(draft.at));
    await store.changeLogs(
      'readings',
      alreadySet.map(({ id }) => id),
      (entries) => inTimeOrder(withRecord(entries, { id: reading?.id ?? newId(), ...draft })),
    );
    notify.success(savedReadingMessage(draft, alreadySet, format.unit));
  }

  function remove({ id }: Reading): Promise<void> {
    const batchIds = batches.map((batch) => batch.id);
    return store.changeLogs('readings', batchIds, (entries) => withoutRecord(entries, id));
  }

  return (
    <FormSheet
      form={form}
      icon="thermometer"
      title={reading ? 'Edit reading' : 'Log reading'}
      subtitle={listOfTitles(batches)}
      submitLabel="Save reading"
      onSubmit={save}
      onDelete={reading && (() => remove(reading))}
      deleteLabel="Delete reading"
      onClose={onClose}
    >
      <View className="flex-row gap-3">
        <NumberField
          control={control}
          name="temperature"
          label="Temperature"
          unit={format.unitSign}
          hint={hints.temperature}
          autoFocus={!reading}
          className="flex-1"
        />
        <NumberField
          control={control}
          name="humidity"
          label="Humidity"
          unit="%"
          hint={hints.humidity}
          optional
          className="flex-1"
        />
      </View>
      <View className="flex-row gap-3">
        <DateField
          control={control}
          name="date"
          label="Date"
          min={firstSet}
          max={today}
          className="flex-[3]"
        />
        <TimeField control={control} name="time" label="Time" className="flex-[2]" />
      </View>
      <TextField control={control} name="note" label="Note" optional />
    </FormSheet>
  );
}
