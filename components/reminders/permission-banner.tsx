import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/callout';
import { useReminders, useReminderService } from '@/context/reminders-context';
import { useServices } from '@/context/services-context';

/** Says so whenever reminders that are due will not reach the keeper. */
export function PermissionBanner(): ReactElement | null {
  const { notifier } = useServices();
  const service = useReminderService();
  const denied = useReminders(({ permission, rows }) => permission === 'denied' && rows.length > 0);
  const failed = useReminders((state) => state.failed);

  if (denied) {
    return (
      <Callout
        tone="warning"
        icon="bell-off"
        title="Notifications are off"
        body="Pipday cannot remind you about turning, lockdown or hatch day until you allow them."
        action={{ label: 'Open settings', onPress: () => void notifier.openSystemSettings() }}
      />
    );
  }
  if (!failed) return null;
  return (
    <Callout
      tone="warning"
      title="Some reminders were not set"
      body="Your phone did not take them all. What is due still shows in the app."
      action={{ label: 'Try again', onPress: () => void service.rearm() }}
    />
  );
}
