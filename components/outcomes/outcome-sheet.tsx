import { useNavigation } from '@react-navigation/native';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { EggTally } from '@/components/batch/egg-tally';
import { DateField } from '@/components/ui/date-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { NumberField } from '@/components/ui/number-field';
import { useFarm, useFarmStore } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { useServices } from '@/context/services-context';
import { useToday } from '@/context/today-context';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { batchTitle } from '@/lib/farm/names';
import { eggCountProblem } from '@/lib/hatch/counts';
import { catchUpNote } from '@/lib/incubators/wording';
import { outcomeProgress, withOutcome, withoutOutcome } from '@/lib/outcomes/endings';
import {
  outcomeCountsForm,
  type OutcomeDraft,
  outcomeForm,
  outcomeValues,
} from '@/lib/outcomes/outcome-form';
import type { Batch } from '@/lib/records/batch';

const BrooderSheet = lazy(() => import('@/components/brooders/brooder-sheet'));

const COUNTS = [
  { name: 'hatched', label: 'Hatched', hint: 'Out of the shell' },
  { name: 'pipped', label: 'Pipped', hint: 'Pipped, not hatched' },
  { name: 'deadInShell', label: 'Dead in shell', hint: 'Grown, never pipped' },
  { name: 'clear', label: 'Clear', hint: 'Also those candled out' },
] as const;

interface OutcomeSheetProps {
  batch: Batch;
  /** Goes on to the brooder in place of the report, if any chicks hatched. */
  toBrooder?: boolean;
  onClose: () => void;
}

export default function OutcomeSheet({
  batch,
  toBrooder,
  onClose,
}: OutcomeSheetProps): ReactElement {
  const store = useFarmStore();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const { now } = useServices();
  const incubators = useFarm((farm) => farm.incubators);
  const brooded = useFarm(({ brooders }) => brooders.some(({ batchId }) => batchId === batch.id));
  const form = useSchemaForm(
    outcomeForm(format, batch, today),
    outcomeValues(format, batch, today),
  );
  const [movingChicks, setMovingChicks] = useState(false);
  const { control } = form;
  const { submitCount } = useFormState({ control });
  const typed = outcomeCountsForm(format).safeParse(useWatch({ control })).data;

  async function save(draft: OutcomeDraft): Promise<boolean> {
    await store.change((farm) => withOutcome(farm, batch.id, draft, now()));
    const moving = Boolean(toBrooder) && draft.hatched > 0;
    setMovingChicks(moving);
    if (!moving) navigation.navigate('Report', { batchId: batch.id });
    return !moving;
  }

  return (
    <FormSheet
      form={form}
      icon="chick"
      tone="warning"
      title="Hatch outcome"
      subtitle={batchTitle(batch)}
      submitLabel="Save outcome"
      onSubmit={save}
      onDelete={batch.outcome && (() => store.change((farm) => withoutOutcome(farm, batch.id)))}
      deleteLabel="Delete outcome"
      deleteBody={`The batch goes back to Active until you record its hatch again.${brooded ? ' Its brooder and any losses are deleted too.' : ''}${catchUpNote(batch, incubators, format)}`}
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        {COUNTS.map((count) => (
          <NumberField
            key={count.name}
            {...count}
            control={control}
            placeholder={count.name === 'hatched' ? undefined : '0'}
            autoFocus={count.name === 'hatched' && !batch.outcome}
            selectTextOnFocus
            whole
            className="grow basis-2/5"
          />
        ))}
      </View>
      <EggTally
        progress={outcomeProgress(batch, typed)}
        problem={eggCountProblem({ ...batch, outcome: typed })}
        submitCount={submitCount}
      />
      <DateField
        control={control}
        name="hatchedOn"
        label="Hatch date"
        hint="The day that most chicks hatched."
        min={batch.setDate}
        max={today}
      />
      {/* Inside this sheet, because iOS cannot open one Modal while it is closing another. */}
      <Suspense>{movingChicks && <BrooderSheet batch={batch} onClose={onClose} />}</Suspense>
    </FormSheet>
  );
}
