import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Field } from '@/components/ui/field';
import { SwitchRow } from '@/components/ui/switch-row';
import { type BoundFieldProps, useBoundField } from '@/components/ui/use-bound-field';

export function SwitchField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output>,
): ReactElement {
  const { value, onChange, frame } = useBoundField(props);
  const { label, hint, ...rest } = frame;
  return (
    <Field {...rest}>
      <SwitchRow
        title={label}
        hint={hint}
        value={value}
        onChange={onChange}
        className="min-h-11 p-0"
      />
    </Field>
  );
}
