import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { KeyDatesCard } from '@/components/batches/key-dates-card';
import { birdOption } from '@/components/birds/bird-option';
import { CautionList } from '@/components/birds/caution-list';
import { DiscardSheet } from '@/components/ui/discard-sheet';
import { SaveButton } from '@/components/ui/save-button';
import { Screen } from '@/components/ui/screen';
import { SelectField } from '@/components/ui/select-field';
import { EggFields } from '@/components/wizard/egg-fields';
import { MachineFields } from '@/components/wizard/machine-fields';
import { TargetsCard } from '@/components/wizard/targets-card';
import { useBatchEditor } from '@/components/wizard/use-batch-editor';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { BatchEntry } from '@/lib/batches/batch-form';
import { editValues } from '@/lib/batches/draft';
import { allBirds } from '@/lib/birds/catalogue';
import { birdCautions } from '@/lib/birds/cautions';
import { batchTitle } from '@/lib/farm/names';
import { sharingWarnings } from '@/lib/incubators/warnings';
import type { Batch } from '@/lib/records/batch';

interface EditBatchFormProps {
  batch: Batch;
}

export function EditBatchForm({ batch }: EditBatchFormProps): ReactElement {
  const navigation = useNavigation();
  const editor = useBatchEditor((context) => editValues(batch, context), batch);
  const { form, draft, changed } = editor;
  const { farm, today } = editor.context;
  const guard = useDiscardGuard(changed.length > 0);

  async function save(entry: BatchEntry): Promise<void> {
    await editor.save(entry);
    guard.release();
    navigation.goBack();
  }

  return (
    <Screen
      title="Edit batch"
      subtitle={batchTitle(batch)}
      footer={<SaveButton label="Save changes" onSave={form.handleSubmit(save)} />}
    >
      <SelectField
        control={form.control}
        name="birdId"
        label="Bird"
        options={allBirds(farm.birds).map(birdOption)}
      />
      {draft && (
        <>
          {changed.includes('birdId') && <CautionList cautions={birdCautions(draft.bird)} />}
          <EggFields editor={editor} draft={draft} />
          <MachineFields editor={editor} draft={draft} />
          <CautionList cautions={sharingWarnings(farm, draft, today)} />
          <TargetsCard editor={editor} draft={draft} />
          <KeyDatesCard title="Schedule" source={draft} />
        </>
      )}
      {guard.question && <DiscardSheet {...guard.question} />}
    </Screen>
  );
}
