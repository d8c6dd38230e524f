import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useSettingsChange } from '@/components/settings/use-settings-change';
import { Button } from '@/components/ui/button';
import { DateInput } from '@/components/ui/date-input';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { RowGroup } from '@/components/ui/row-group';
import { useFarm } from '@/context/farm-context';
import { useServices } from '@/context/services-context';
import { LIMITS } from '@/lib/records/kinds';
import {
  withoutTurningTime,
  withReminderTime,
  withTurningTime,
} from '@/lib/reminders/turning-times';

export function TimesGroup(): ReactElement {
  const { DatePicker } = useServices();
  const { reminderTime, turningTimes } = useFarm(({ settings }) => settings);
  const change = useSettingsChange();
  const [adding, setAdding] = useState(false);

  return (
    <RowGroup title="Times" icon="clock">
      <Field label="Reminder time" hint="For turning, candling and brooder checks." className="p-4">
        <DateInput
          mode="time"
          label="Reminder time"
          value={reminderTime}
          onChange={(time) => change((times) => withReminderTime(times, time))}
        />
      </Field>
      <Field
        label="More turning times"
        hint="Eggs turned by hand need at least three turns a day."
        className="p-4"
      >
        {turningTimes.map((time) => (
          <View key={time} className="flex-row items-center gap-2">
            <DateInput
              mode="time"
              label="Turning time"
              value={time}
              className="flex-1"
              onChange={(next) =>
                change((times) => withTurningTime(withoutTurningTime(times, time), next))
              }
            />
            <IconButton
              icon="trash-2"
              label={`Remove ${time}`}
              onPress={() => change((times) => withoutTurningTime(times, time))}
            />
          </View>
        ))}
        {turningTimes.length < LIMITS.turningTimes && (
          <Button
            variant="soft"
            icon="plus"
            label="Add a turning time"
            onPress={() => setAdding(true)}
          />
        )}
        {adding && (
          <DatePicker
            mode="time"
            title="Turning time"
            value={turningTimes.length === 0 ? '14:00' : '20:00'}
            onCancel={() => setAdding(false)}
            onPick={(time) => {
              setAdding(false);
              change((times) => withTurningTime(times, time));
            }}
          />
        )}
      </Field>
    </RowGroup>
  );
}
