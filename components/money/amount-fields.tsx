import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ChoiceField } from '@/components/ui/choice-field';
import { FigureBox } from '@/components/ui/figure-box';
import { NumberField } from '@/components/ui/number-field';
import { useFormat } from '@/context/format-context';
import {
  type EntryDraft,
  entryForm,
  type EntryValues,
  methodOf,
  WORKINGS,
} from '@/lib/money/entry-form';
import { kilowattHours } from '@/lib/money/workings';

const WORKING_NAMES = { lot: 'Quantity × price', power: 'From watts' };

interface AmountFieldsProps {
  control: Control<EntryValues, unknown, EntryDraft>;
}

function WorkedTotal({ control }: AmountFieldsProps): ReactElement {
  const format = useFormat();
  const schema = entryForm(format);
  const { data } = schema.safeParse(useWatch({ control }));
  return (
    <FigureBox
      label="Comes to"
      tone="primary"
      value={format.money(data?.amount ?? null)}
      caption={data?.power && `${format.decimal(kilowattHours(data.power), 1)} kWh`}
    />
  );
}

export function AmountFields({ control }: AmountFieldsProps): ReactElement {
  const { currency } = useFormat();
  const [kind, way] = useWatch({ control, name: ['kind', 'way'] });
  const working = WORKINGS[kind];
  const method = methodOf({ kind, way });
  const half = { control, className: 'flex-1' };
  return (
    <>
      {working && (
        <ChoiceField
          control={control}
          name="way"
          label="Enter as"
          variant="segments"
          options={[
            { value: 'total', label: 'Total' },
            { value: 'worked', label: WORKING_NAMES[working] },
          ]}
        />
      )}
      {method === 'total' && (
        <NumberField control={control} name="amount" label="Amount" unit={currency} />
      )}
      {method === 'lot' && (
        <View className="flex-row gap-3">
          <NumberField {...half} name="quantity" label="Quantity" whole />
          <NumberField {...half} name="price" label="Price each" unit={currency} />
        </View>
      )}
      {method === 'power' && (
        <>
          <View className="flex-row gap-3">
            <NumberField {...half} name="watts" label="Power" unit="W" whole />
            <NumberField {...half} name="days" label="Days running" whole />
          </View>
          <NumberField
            control={control}
            name="heatingPercent"
            label="Share of time heating"
            hint="Watch the heater light for a few minutes. In a warm room it is on for about half the time."
            unit="%"
            whole
          />
          <NumberField control={control} name="tariff" label="Price per kWh" unit={currency} />
        </>
      )}
      {method !== 'total' && <WorkedTotal control={control} />}
    </>
  );
}
