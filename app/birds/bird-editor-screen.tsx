import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { KeyDatesCard } from '@/components/batches/key-dates-card';
import { BirdFields } from '@/components/birds/bird-fields';
import { birdOption } from '@/components/birds/bird-option';
import { DeleteBirdButton } from '@/components/birds/delete-bird-button';
import { SaveButton } from '@/components/ui/save-button';
import { DiscardSheet } from '@/components/ui/discard-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { Screen } from '@/components/ui/screen';
import { Select } from '@/components/ui/select';
import { TextField } from '@/components/ui/text-field';
import { useFarm, useFarmStore } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { useServices } from '@/context/services-context';
import { useToday } from '@/context/today-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { birdForm, type BirdValues, birdValues, previewBird } from '@/lib/birds/bird-form';
import { presetOrChicken } from '@/lib/birds/catalogue';
import { PRESET_BIRDS } from '@/lib/birds/presets';
import { withoutRecord, withRecord } from '@/lib/farm/edits';
import type { Bird } from '@/lib/records/bird';
import type { RouteProps } from '@/lib/routes';

// The preview shows only dates, which are the same in every incubator.
const ANY_INCUBATOR = { id: 'any', type: 'forcedAir', autoTurn: false } as const;

export default function BirdEditorScreen({
  route,
}: Partial<RouteProps<'BirdEditor'>>): ReactElement {
  const navigation = useNavigation();
  const store = useFarmStore();
  const format = useFormat();
  const today = useToday();
  const { newId } = useServices();
  const birds = useFarm((farm) => farm.birds);
  const original = birds.find((bird) => bird.id === route?.params?.birdId);
  const [id] = useState(() => original?.id ?? newId());
  const form = useSchemaForm(
    birdForm(format, id, withoutRecord(birds, id)),
    birdValues(original ?? presetOrChicken(route?.params?.copyOf), format),
  );
  const { control } = form;
  const values = useWatch({ control }) as BirdValues;
  const { dirtyFields } = useFormState({ control });
  const guard = useDiscardGuard(Object.keys(dirtyFields).length > 0);
  const preview = previewBird(values, format);

  function leave(): void {
    guard.release();
    navigation.goBack();
  }

  async function save(bird: Bird): Promise<void> {
    await store.change((farm) => ({ ...farm, birds: withRecord(farm.birds, bird) }));
    leave();
  }

  return (
    <Screen
      title={original ? 'Edit bird' : 'New bird'}
      subtitle={original && 'Batches already started keep their plans'}
      footer={<SaveButton label="Save bird" onSave={form.handleSubmit(save)} />}
    >
      <TextField control={control} name="name" label="Bird name" />
      {!original && (
        <Field label="Most like" hint="It fills in every figure that you have not changed.">
          <Select
            label="Most like"
            options={PRESET_BIRDS.map(birdOption)}
            value={values.basis.id}
            onChange={(presetId) =>
              form.reset(birdValues(presetOrChicken(presetId), format), { keepDirtyValues: true })
            }
          />
        </Field>
      )}
      <BirdFields
        control={control}
        preview={
          preview ? (
            <KeyDatesCard
              title="If set today"
              source={{ bird: preview, setDate: today, incubator: ANY_INCUBATOR, overrides: {} }}
            />
          ) : (
            <EmptyState
              compact
              icon="calendar"
              title="No dates to show yet"
              body="One of the figures is missing or does not fit."
              action={{
                label: 'Show which',
                onPress: () => void form.trigger(undefined, { shouldFocus: true }),
              }}
            />
          )
        }
      />
      {original && <DeleteBirdButton bird={original} onDeleted={leave} />}
      {guard.question && <DiscardSheet {...guard.question} />}
    </Screen>
  );
}
