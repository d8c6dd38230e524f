import { type ReactElement, useState } from 'react';

import { PickerButton } from '@/components/ui/picker-button';
import { useServices } from '@/context/services-context';
import { dateOf, timeOf, toMoment } from '@/lib/dates/calendar';
import { longDate } from '@/lib/dates/format';
import type { DateRequest } from '@/lib/services/date-picker';

const modes = {
  date: { icon: 'calendar', placeholder: 'Choose a date', partOf: dateOf },
  time: { icon: 'clock', placeholder: 'Choose a time', partOf: timeOf },
} as const;

interface DateInputProps extends Pick<DateRequest, 'mode' | 'value' | 'min' | 'max'> {
  label: string;
  onChange: (value: string) => void;
  invalid?: boolean;
  className?: string;
}

/** Shows a date or a time, and opens the phone's picker to change it. */
export function DateInput({
  mode,
  label,
  value,
  min,
  max,
  onChange,
  invalid,
  className,
}: DateInputProps): ReactElement {
  const { DatePicker, now } = useServices();
  const [openOn, setOpenOn] = useState<string | null>(null);
  const { icon, placeholder, partOf } = modes[mode];

  return (
    <>
      <PickerButton
        label={label}
        text={value && mode === 'date' ? longDate(value) : value}
        placeholder={placeholder}
        icon={icon}
        invalid={invalid}
        onPress={() => setOpenOn(value || partOf(toMoment(now())))}
        className={className}
      />
      {openOn !== null && (
        <DatePicker
          mode={mode}
          title={label}
          value={openOn}
          min={min}
          max={max}
          onPick={(picked) => {
            setOpenOn(null);
            onChange(picked);
          }}
          onCancel={() => setOpenOn(null)}
        />
      )}
    </>
  );
}
