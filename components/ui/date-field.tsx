import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DateInput } from '@/components/ui/date-input';
import { Field } from '@/components/ui/field';
import { type BoundFieldProps, useBoundField } from '@/components/ui/use-bound-field';
import type { DateRequest } from '@/lib/services/date-picker';

interface DateFieldProps<Values extends FieldValues, Output>
  extends BoundFieldProps<Values, Output>, Partial<Pick<DateRequest, 'mode' | 'min' | 'max'>> {}

/** Holds "YYYY-MM-DD". */
export function DateField<Values extends FieldValues, Output>({
  mode = 'date',
  min,
  max,
  ...bound
}: DateFieldProps<Values, Output>): ReactElement {
  const { value, onChange, invalid, frame } = useBoundField(bound);
  return (
    <Field {...frame}>
      <DateInput
        mode={mode}
        label={bound.label}
        value={value}
        min={min}
        max={max}
        onChange={onChange}
        invalid={invalid}
      />
    </Field>
  );
}

/** Holds "HH:mm". */
export function TimeField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output>,
): ReactElement {
  return <DateField mode="time" {...props} />;
}
