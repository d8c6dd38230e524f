import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { SetupField } from '@/components/incubators/setup-field';
import { NumberField } from '@/components/ui/number-field';
import { TextField } from '@/components/ui/text-field';
import type { IncubatorEntry, IncubatorValues } from '@/lib/incubators/incubator-form';
import type { Incubator } from '@/lib/records/incubator';

interface IncubatorFieldsProps {
  control: Control<IncubatorValues, unknown, IncubatorEntry>;
  incubator?: Incubator;
}

export function IncubatorFields({ control, incubator }: IncubatorFieldsProps): ReactElement {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Incubator name"
        selectTextOnFocus={!incubator}
      />
      <SetupField control={control} name="setup" label="Type" incubator={incubator} />
      <View className="flex-row gap-3">
        <NumberField
          whole
          control={control}
          name="capacity"
          label="Capacity"
          unit="eggs"
          hint="How many it holds."
          className="flex-1"
        />
        <NumberField
          whole
          optional
          control={control}
          name="watts"
          label="Power"
          unit="W"
          hint="For electricity costs."
          className="flex-1"
        />
      </View>
    </>
  );
}
