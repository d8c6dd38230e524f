import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FormSheet } from '@/components/ui/form-sheet';
import { NumberField } from '@/components/ui/number-field';
import { useFormat } from '@/context/format-context';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { targetsForm, targetValues } from '@/lib/batches/targets-form';
import type { Batch } from '@/lib/records/batch';

interface TargetsSheetProps {
  draft: Batch;
  onChange: (overrides: Batch['overrides']) => void;
  onClose: () => void;
}

export function TargetsSheet({ draft, onChange, onClose }: TargetsSheetProps): ReactElement {
  const format = useFormat();
  const form = useSchemaForm(targetsForm(draft, format), targetValues(draft, format));
  const usual = targetValues({ ...draft, overrides: {} }, format);
  const fields = [
    ['tempC', 'Temperature', format.unitSign],
    ['incubationDays', 'Incubation days', 'days'],
    ['humidity', 'Humidity', '%'],
    ['lockdownHumidity', 'Lockdown humidity', '%'],
  ] as const;

  return (
    <FormSheet
      title="Adjust targets"
      subtitle="For this batch only"
      icon="sliders"
      form={form}
      submitLabel="Use these targets"
      onSubmit={onChange}
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        {fields.map(([name, label, unit]) => (
          <NumberField
            key={name}
            control={form.control}
            name={name}
            label={label}
            unit={unit}
            whole={name !== 'tempC'}
            hint={`Usually ${usual[name]} ${unit}`}
            selectTextOnFocus
            className="grow basis-36"
          />
        ))}
      </View>
      <Button
        label="Reset to the usual figures"
        icon="rotate-ccw"
        variant="ghost"
        size="sm"
        onPress={() => form.reset(usual, { keepDefaultValues: true })}
      />
    </FormSheet>
  );
}
