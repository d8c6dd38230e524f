import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Choice, type ChoiceProps } from '@/components/ui/choice';
import { Field } from '@/components/ui/field';
import { type BoundFieldProps, useBoundField } from '@/components/ui/use-bound-field';

interface ChoiceFieldProps<Values extends FieldValues, Output>
  extends BoundFieldProps<Values, Output>, Pick<ChoiceProps<string>, 'options' | 'variant'> {}

export function ChoiceField<Values extends FieldValues, Output>({
  options,
  variant,
  ...bound
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const { value, onChange, frame } = useBoundField(bound);
  return (
    <Field {...frame}>
      <Choice
        label={bound.label}
        options={options}
        variant={variant}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
