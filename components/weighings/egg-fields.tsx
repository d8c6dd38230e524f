import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { NumberField } from '@/components/ui/number-field';
import { Text } from '@/components/ui/text';
import type { WeightFieldsProps } from '@/components/weighings/tray-fields';
import { eggGramsBefore, MOST_NUMBERED_EGGS } from '@/lib/weighings/weighing-form';

export function EggFields({ control, setting }: WeightFieldsProps): ReactElement {
  const { fields, append } = useFieldArray({ control, name: 'eggs' });
  const before = eggGramsBefore(setting, useWatch({ control, name: 'date' }));
  const { format, batch } = setting;
  return (
    <>
      <Text variant="muted">
        Mark each egg with its number. Leave blank any that you have taken out.
      </Text>
      <View className="flex-row flex-wrap justify-between gap-y-3">
        {fields.map(({ id }, index) => (
          <NumberField
            key={id}
            control={control}
            name={`eggs.${index}.grams`}
            label={`Egg ${index + 1}`}
            unit="g"
            hint={
              before.has(index + 1)
                ? `${format.fieldText(before.get(index + 1))} g last time`
                : undefined
            }
            className="w-[48%]"
          />
        ))}
      </View>
      {fields.length < Math.min(batch.eggsSet, MOST_NUMBERED_EGGS) && (
        <Button
          label="Add an egg"
          icon="plus"
          variant="outline"
          size="sm"
          onPress={() => append({ grams: '' })}
        />
      )}
    </>
  );
}
