import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';

interface NumberFieldProps<Values extends FieldValues, Output> extends TextFieldProps<
  Values,
  Output
> {
  /** A keypad without the decimal mark. */
  whole?: boolean;
}

/** Keeps what was typed as text, so that "37." survives on the way to "37.5". */
export function NumberField<Values extends FieldValues, Output>({
  whole = false,
  ...rest
}: NumberFieldProps<Values, Output>): ReactElement {
  return (
    <TextField
      mono
      inputMode={whole ? 'numeric' : 'decimal'}
      autoComplete="off"
      autoCorrect={false}
      {...rest}
    />
  );
}
