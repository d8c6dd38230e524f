import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { NumberField } from '@/components/ui/number-field';
import type { Weighing } from '@/lib/records/weighing';
import { counted } from '@/lib/text';
import {
  eggsTakenOff,
  trayBefore,
  type WeighingSetting,
  type WeighingValues,
} from '@/lib/weighings/weighing-form';

export interface WeightFieldsProps {
  control: Control<WeighingValues, unknown, Weighing>;
  setting: WeighingSetting;
}

export function TrayFields({ control, setting }: WeightFieldsProps): ReactElement {
  const [date, eggCount] = useWatch({ control, name: ['date', 'eggCount'] });
  const before = trayBefore(setting, date);
  const takenOff = eggsTakenOff(setting, { date, eggCount });
  return (
    <>
      <NumberField
        control={control}
        name="grossGrams"
        label="Tray with eggs"
        unit="g"
        hint="Weigh the same tray each time, at about the same hour."
      />
      <View className="flex-row gap-3">
        <NumberField
          control={control}
          name="tareGrams"
          label="Empty tray"
          unit="g"
          placeholder="0"
          className="flex-1"
        />
        <NumberField
          control={control}
          name="eggCount"
          label="Eggs on it"
          hint={before && `${before.eggCount} last time`}
          selectTextOnFocus
          whole
          className="flex-1"
        />
      </View>
      {takenOff > 0 && (
        <NumberField
          control={control}
          name="takenOutGrams"
          label={`The ${counted(takenOff, 'egg')} taken out`}
          unit="g"
          hint="If they came out today, weigh them too. Otherwise the loss is measured afresh from this weighing."
          optional
        />
      )}
    </>
  );
}
