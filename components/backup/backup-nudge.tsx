import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/callout';
import { notify } from '@/components/ui/toast';
import { useFarmState, useFarmStore } from '@/context/farm-context';
import { useServices } from '@/context/services-context';
import { useToday } from '@/context/today-context';
import { isNudgeDue } from '@/lib/backup/standing';
import { failureMessage } from '@/lib/errors';
import { updateSettings } from '@/lib/farm/edits';

export function BackupNudge(): ReactElement | null {
  const navigation = useNavigation();
  const store = useFarmStore();
  const { now } = useServices();
  const today = useToday();
  const due = useFarmState((state) => isNudgeDue(state, today));
  if (!due) return null;

  function dismiss(): void {
    store
      .change((farm) => updateSettings(farm, { backupNudgeClosedAt: now().toISOString() }))
      .catch((error: unknown) => notify.error(failureMessage(error)));
  }

  return (
    <Callout
      icon="shield"
      title="Time for a backup"
      body="It has been a month or more, and your latest records are only on this phone."
      action={{ label: 'Back up now', onPress: () => navigation.navigate('Backup') }}
      onDismiss={dismiss}
    />
  );
}
