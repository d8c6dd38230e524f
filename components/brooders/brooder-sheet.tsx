import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { birdOption } from '@/components/birds/bird-option';
import { DateField } from '@/components/ui/date-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { NumberField } from '@/components/ui/number-field';
import { SelectField } from '@/components/ui/select-field';
import { TextField } from '@/components/ui/text-field';
import { useFarm, useFarmStore } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { useServices } from '@/context/services-context';
import { useToday } from '@/context/today-context';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { allBirds } from '@/lib/birds/catalogue';
import { type BrooderDraft, brooderForm } from '@/lib/brooders/brooder-forms';
import { KeeperError } from '@/lib/errors';
import { updateBrooder } from '@/lib/farm/edits';
import { batchTitle } from '@/lib/farm/names';
import type { Batch } from '@/lib/records/batch';
import type { Brooder } from '@/lib/records/brooder';

interface BrooderSheetProps {
  /** The batch that the chicks hatched from. Absent for bought chicks. */
  batch?: Batch;
  /** The brooder to edit. */
  brooder?: Brooder;
  onClose: () => void;
}

export default function BrooderSheet({ batch, brooder, onClose }: BrooderSheetProps): ReactElement {
  const store = useFarmStore();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const { newId } = useServices();
  const birds = allBirds(useFarm((farm) => farm.birds));
  const hatched = batch?.outcome?.hatched;
  const ownBird = (brooder ?? batch)?.bird;
  const form = useSchemaForm(brooderForm(format, { hatched, losses: brooder?.losses ?? [] }), {
    name: brooder?.name ?? 'Brooder',
    birdId: ownBird?.id ?? '',
    startDate: brooder?.startDate ?? today,
    chicks: format.fieldText(brooder?.chicks ?? hatched),
  });
  const { control } = form;

  async function save({ birdId, ...draft }: BrooderDraft): Promise<void> {
    const bird = [ownBird, ...birds].find((candidate) => candidate?.id === birdId);
    if (!bird) throw new KeeperError('That bird has been deleted. Choose another.');
    if (brooder)
      return store.change((farm) => updateBrooder(farm, brooder.id, () => ({ ...draft, bird })));
    const added = { id: newId(), batchId: batch?.id, ...draft, bird, losses: [], checkedOn: [] };
    await store.change((farm) => ({ ...farm, brooders: [...farm.brooders, added] }));
    navigation.navigate('Brooder', { brooderId: added.id });
  }

  const newTitle = batch ? 'Move to brooder' : 'Brood bought chicks';
  return (
    <FormSheet
      form={form}
      icon="lamp"
      tone="warning"
      title={brooder ? 'Edit brooder' : newTitle}
      subtitle={batch ? batchTitle(batch) : 'Weekly heat targets and a daily check'}
      submitLabel={brooder ? 'Save brooder' : 'Start brooding'}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Brooder name" selectTextOnFocus />
      {!batch && (
        <SelectField
          control={control}
          name="birdId"
          label="Bird"
          placeholder="Choose a bird"
          options={birds.map((bird) => ({ ...birdOption(bird), hint: undefined }))}
        />
      )}
      <NumberField control={control} name="chicks" label="Chicks" whole />
      <DateField
        control={control}
        name="startDate"
        label="Start date"
        hint="Week 1 counts from this day. For older chicks, choose the day they hatched."
      />
    </FormSheet>
  );
}
