import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Accordion } from '@/components/ui/accordion';
import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Text } from '@/components/ui/text';
import { notify } from '@/components/ui/toast';
import { useReminderService } from '@/context/reminders-context';
import { useServices } from '@/context/services-context';
import { useTask } from '@/hooks/use-task';
import { TEST_DELAY_SECONDS } from '@/lib/reminders/reminder-service';

const IOS_TIPS = [
  {
    title: 'Deliver them at once',
    body: 'In Pipday’s notification settings, choose Immediate Delivery rather than the Scheduled Summary.',
  },
  {
    title: 'Let them through a Focus',
    body: 'If you use Sleep, Work or Do Not Disturb, add Pipday to the apps that it allows.',
  },
];

const ANDROID_TIPS = [
  {
    title: 'Allow alarms and reminders',
    body: 'Android can hold a reminder back for an hour or more. In the phone’s settings for Pipday, switch on “Alarms & reminders”.',
  },
  {
    title: 'Lift the battery limit',
    body: 'On the same page, set Battery to Unrestricted. If your phone has a list of sleeping apps, take Pipday off it.',
  },
  {
    title: 'Open Pipday after a force stop',
    body: 'A force stop cancels reminders. Opening the app sets them again.',
  },
];

export function DeliveryHelp(): ReactElement {
  const { notifier } = useServices();
  const service = useReminderService();
  const task = useTask();

  async function sendTest(): Promise<void> {
    if (await task.run(() => service.sendTest())) {
      notify.success(`A test reminder is due in ${TEST_DELAY_SECONDS} seconds`);
    }
  }

  return (
    <View className="gap-3">
      <FailureBanner message={task.error} />
      <Button
        variant="outline"
        icon="send"
        label="Send a test reminder"
        busy={task.busy}
        onPress={sendTest}
      />
      <Accordion
        title="Reminders late or missing?"
        icon="help-circle"
        tone="info"
        bodyClassName="gap-4"
      >
        {(Platform.OS === 'ios' ? IOS_TIPS : ANDROID_TIPS).map(({ title, body }) => (
          <View key={title} className="gap-1">
            <Text variant="label">{title}</Text>
            <Text variant="muted">{body}</Text>
          </View>
        ))}
        <Button
          variant="soft"
          icon="external-link"
          label="Open the phone’s settings"
          onPress={() => void notifier.openSystemSettings()}
        />
      </Accordion>
    </View>
  );
}
