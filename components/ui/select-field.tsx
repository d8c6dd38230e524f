import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Field } from '@/components/ui/field';
import { Select, type SelectProps } from '@/components/ui/select';
import { type BoundFieldProps, useBoundField } from '@/components/ui/use-bound-field';

interface SelectFieldProps<Values extends FieldValues, Output>
  extends BoundFieldProps<Values, Output>, Pick<SelectProps<string>, 'options' | 'placeholder'> {}

export function SelectField<Values extends FieldValues, Output>({
  options,
  placeholder,
  ...bound
}: SelectFieldProps<Values, Output>): ReactElement {
  const { value, onChange, invalid, frame } = useBoundField(bound);
  return (
    <Field {...frame}>
      <Select
        label={bound.label}
        options={options}
        placeholder={placeholder}
        value={value}
        onChange={onChange}
        invalid={invalid}
      />
    </Field>
  );
}
