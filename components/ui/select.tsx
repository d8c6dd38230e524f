import { type ReactElement, useState } from 'react';

import type { PickerProps } from '@/components/ui/option';
import { PickerButton } from '@/components/ui/picker-button';
import { SelectSheet } from '@/components/ui/select-sheet';

export interface SelectProps<Value extends string> extends PickerProps<Value> {
  placeholder?: string;
  invalid?: boolean;
}

/** One of many options, picked in a sheet. */
export function Select<Value extends string>({
  placeholder = 'Choose',
  invalid,
  className,
  ...picker
}: SelectProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = picker.options.find((option) => option.value === picker.value);
  return (
    <>
      <PickerButton
        label={picker.label}
        text={chosen?.label}
        leading={chosen?.leading}
        placeholder={placeholder}
        icon="chevron-down"
        invalid={invalid}
        onPress={() => setOpen(true)}
        className={className}
      />
      {open && <SelectSheet {...picker} onClose={() => setOpen(false)} />}
    </>
  );
}
