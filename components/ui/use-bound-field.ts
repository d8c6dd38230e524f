import { type RefObject, useContext, useEffect, useRef } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import type { TextInput, View } from 'react-native';

import { ScrollAreaContext } from '@/components/ui/scroll-body';

export interface BoundFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Says "Optional" beside the label. */
  optional?: boolean;
  className?: string;
}

interface BoundField<Value> {
  value: Value;
  onChange: (value: unknown) => void;
  onBlur: () => void;
  invalid: boolean;
  /** Scrolls the field into view, with its label and its error. */
  reveal: () => void;
  /** The props for the Field around the control. */
  frame: {
    ref: RefObject<View | null>;
    label: string;
    aside?: string;
    hint?: string;
    error?: string;
    className?: string;
  };
}

/** Ties a control to its form, which brings the first field with an error into view. */
export function useBoundField<Values extends FieldValues, Output>(
  { control, name, label, hint, optional, className }: BoundFieldProps<Values, Output>,
  input?: RefObject<TextInput | null>,
): BoundField<FieldPathValue<Values, FieldPath<Values>>> {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref: register } = field;
  const area = useContext(ScrollAreaContext);
  const ref = useRef<View>(null);

  // After every render, as resetting a form makes it forget its fields.
  useEffect(() => {
    register({
      focus: () => {
        input?.current?.focus();
        area?.reveal(ref);
      },
    });
  });

  return {
    value,
    onChange,
    onBlur,
    invalid: fieldState.invalid,
    reveal: () => area?.reveal(ref),
    frame: {
      ref,
      label,
      aside: optional ? 'Optional' : undefined,
      hint,
      error: fieldState.error?.message,
      className,
    },
  };
}
