import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { DateInput } from '@/components/ui/date-input';
import { Field } from '@/components/ui/field';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import type { BatchEditor } from '@/components/wizard/use-batch-editor';
import { allTurningTimes, furtherTurningTimes } from '@/lib/reminders/turning-times';

interface TurningCardProps {
  editor: BatchEditor;
}

/** Offers further turning reminders for a hand-turned batch, until Settings has some. */
export function TurningCard({ editor }: TurningCardProps): ReactElement {
  const { settings } = editor.context.farm;
  const { reminderTime } = settings;
  const times = editor.values.turningTimes;

  if (settings.turningTimes.length > 0) {
    return (
      <Card className="p-0">
        <ListRow
          icon="refresh-cw"
          title={`Turn at ${allTurningTimes(settings).join(', ')}`}
          hint="You can change these times in Settings."
        />
      </Card>
    );
  }
  return (
    <Card className="gap-0 overflow-hidden p-0">
      <SwitchRow
        title="Remind me at every turn"
        hint={`Eggs need at least three turns a day. Add two reminders to the one at ${reminderTime}.`}
        value={times.length > 0}
        onChange={(on) =>
          editor.update({ turningTimes: on ? furtherTurningTimes(reminderTime) : [] })
        }
      />
      {times.length > 0 && (
        <Field hint="Kept in Settings, for every hand-turned batch." className="px-4 pb-4">
          <View className="flex-row gap-3">
            {times.map((time, index) => (
              <DateInput
                key={index}
                mode="time"
                label={`Further turn ${index + 1}`}
                value={time}
                onChange={(picked) =>
                  editor.update({
                    turningTimes: times.map((old, at) => (at === index ? picked : old)),
                  })
                }
                className="flex-1"
              />
            ))}
          </View>
        </Field>
      )}
    </Card>
  );
}
