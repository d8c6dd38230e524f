import { type ReactElement, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { EggTally } from '@/components/batch/egg-tally';
import { CandlingPictures } from '@/components/guides/candling-pictures';
import { DateField } from '@/components/ui/date-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { NumberField } from '@/components/ui/number-field';
import { useFarmStore } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { useServices } from '@/context/services-context';
import { useToday } from '@/context/today-context';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { eggsBefore } from '@/lib/candlings/candling-days';
import {
  candlingCountProblem,
  candlingFields,
  candlingForm,
  candlingValues,
} from '@/lib/candlings/candling-form';
import { updateBatch, withoutRecord, withRecord } from '@/lib/farm/edits';
import { batchTitle } from '@/lib/farm/names';
import { eggsCandled } from '@/lib/hatch/counts';
import type { Batch, Candling } from '@/lib/records/batch';
import { counted } from '@/lib/text';

const COUNTS = [
  { name: 'fertile', label: 'Fertile', hint: 'Developing' },
  { name: 'clear', label: 'Clear', hint: 'Taken out now' },
  { name: 'earlyDead', label: 'Early dead', hint: 'Taken out now' },
] as const;

interface CandlingSheetProps {
  batch: Batch;
  /** The candling to edit. */
  candling?: Candling;
  onClose: () => void;
}

export default function CandlingSheet({
  batch,
  candling,
  onClose,
}: CandlingSheetProps): ReactElement {
  const store = useFarmStore();
  const { newId } = useServices();
  const [id] = useState(() => candling?.id ?? newId());
  const setting = { format: useFormat(), today: useToday(), batch, id };
  const form = useSchemaForm(candlingForm(setting), candlingValues(setting));
  const { control } = form;
  const { submitCount } = useFormState({ control });
  const typed = candlingFields(setting).safeParse(useWatch({ control })).data;

  function change(edit: (candlings: Candling[]) => Candling[]): Promise<void> {
    return store.change((farm) =>
      updateBatch(farm, batch.id, ({ candlings }) => ({ candlings: edit(candlings) })),
    );
  }

  return (
    <FormSheet
      form={form}
      icon="sun"
      tone="info"
      title={candling ? 'Edit candling' : 'Record candling'}
      subtitle={batchTitle(batch)}
      submitLabel="Save candling"
      onSubmit={(saved) => change((candlings) => withRecord(candlings, saved))}
      onDelete={candling && (() => change((candlings) => withoutRecord(candlings, id)))}
      deleteLabel="Delete candling"
      onClose={onClose}
    >
      <CandlingPictures />
      <View className="flex-row gap-2">
        {COUNTS.map((count) => (
          <NumberField
            key={count.name}
            {...count}
            control={control}
            placeholder="0"
            selectTextOnFocus
            whole
            className="flex-1"
          />
        ))}
      </View>
      {typed && (
        <EggTally
          progress={`${eggsCandled(typed)} of the ${counted(eggsBefore(batch, typed), 'egg')} in the incubator counted. Count any that you are unsure of as fertile.`}
          problem={candlingCountProblem(batch, typed)}
          submitCount={submitCount}
        />
      )}
      <DateField
        control={control}
        name="date"
        label="Date"
        hint={typed && `Day ${typed.day}`}
        min={batch.setDate}
        max={setting.today}
      />
    </FormSheet>
  );
}
