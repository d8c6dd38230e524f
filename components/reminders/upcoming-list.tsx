import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CHORE_LOOKS } from '@/components/today/chore-looks';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useReminders } from '@/context/reminders-context';
import { timeOf, toCalendarDate, toMoment } from '@/lib/dates/calendar';
import { weekdayDate } from '@/lib/dates/format';
import { REMINDER_HEADINGS } from '@/lib/reminders/reminder';

const SHOWN = 5;

export function UpcomingList(): ReactElement {
  const rows = useReminders((state) => state.rows);
  const later = rows.length - SHOWN;

  return (
    <RowGroup
      title="Coming up"
      icon="calendar"
      hint={later > 0 ? `And ${later} more after these.` : undefined}
    >
      {rows.length === 0 && (
        <ListRow
          title="Nothing is coming up"
          hint="Reminders for running batches and brooders show here."
        />
      )}
      {rows.slice(0, SHOWN).map(({ id, kind, subject, fireAt }) => (
        <ListRow
          key={id}
          title={REMINDER_HEADINGS[kind]}
          hint={subject}
          {...CHORE_LOOKS[kind]}
          trailing={
            <View className="items-end">
              <Text variant="label">{timeOf(toMoment(fireAt))}</Text>
              <Text variant="caption">{weekdayDate(toCalendarDate(fireAt))}</Text>
            </View>
          }
        />
      ))}
    </RowGroup>
  );
}
