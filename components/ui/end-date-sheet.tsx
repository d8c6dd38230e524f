import { type ComponentProps, type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DateInput } from '@/components/ui/date-input';
import { Field } from '@/components/ui/field';
import { useToday } from '@/context/today-context';
import type { CalendarDate } from '@/lib/dates/calendar';

const LABEL = 'Ended on';

interface EndDateSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'children'
> {
  startDate: CalendarDate;
  onConfirm: (endedOn: CalendarDate) => unknown;
}

/** Confirms an ending, which may be back-dated as far as its start. */
export function EndDateSheet({
  startDate,
  onConfirm,
  ...question
}: EndDateSheetProps): ReactElement {
  const today = useToday();
  const [endedOn, setEndedOn] = useState(today);
  return (
    <ConfirmSheet {...question} onConfirm={() => onConfirm(endedOn)}>
      {startDate < today && (
        <Field label={LABEL}>
          <DateInput
            mode="date"
            label={LABEL}
            value={endedOn}
            min={startDate}
            max={today}
            onChange={setEndedOn}
          />
        </Field>
      )}
    </ConfirmSheet>
  );
}
