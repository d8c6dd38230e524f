import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { NumberField } from '@/components/ui/number-field';
import { TextField } from '@/components/ui/text-field';
import type { DraftProps } from '@/components/wizard/use-batch-editor';
import { earlierLabels } from '@/lib/batches/labels';
import { weekdayDate } from '@/lib/dates/format';
import { birdAndBreed } from '@/lib/farm/names';
import { planOf } from '@/lib/schedule/plan';
import { hatchWindow } from '@/lib/schedule/status';

/** How many eggs, when, and what the keeper calls them. */
export function EggFields({ editor, draft }: DraftProps): ReactElement {
  const { control } = editor.form;
  const { farm, original, today } = editor.context;
  const plan = planOf(draft);
  const fromHatch = editor.values.dateIs === 'hatch';
  const stillToSet = !original || original.setDate > today;
  const sameBird = farm.batches.filter(({ bird }) => bird.id === draft.bird.id);

  return (
    <>
      <NumberField
        whole
        control={control}
        name="eggsSet"
        label="Eggs set"
        // This step would make no room for a keyboard that stayed up from the last one.
        autoFocus={draft.eggsSet === 0 && !Keyboard.isVisible()}
      />
      <View>
        <DateField
          control={control}
          name="date"
          label={fromHatch ? 'Wanted hatch day' : 'Set date'}
          hint={
            fromHatch
              ? `Set the eggs on ${weekdayDate(plan.setDate)} to hatch ${hatchWindow(plan)}.`
              : `Hatch expected ${hatchWindow(plan)}.`
          }
        />
        {stillToSet && (
          <Button
            label={fromHatch ? 'Choose when to set instead' : 'Work back from a hatch date'}
            icon="repeat"
            variant="ghost"
            size="sm"
            onPress={() =>
              editor.update(
                fromHatch
                  ? { dateIs: 'set', date: plan.setDate }
                  : { dateIs: 'hatch', date: plan.hatchDate },
              )
            }
            className="-mb-2 -ml-3 self-start"
          />
        )}
      </View>
      <TextField
        optional
        control={control}
        name="breed"
        label="Breed"
        autoCapitalize="words"
        suggestions={earlierLabels(sameBird, 'breed')}
      />
      <TextField
        optional
        control={control}
        name="eggSource"
        label="Egg source"
        placeholder="Own flock, or a seller"
        suggestions={earlierLabels(farm.batches, 'eggSource')}
      />
      <TextField
        optional
        control={control}
        name="name"
        label="Batch name"
        placeholder={birdAndBreed(draft)}
      />
    </>
  );
}
