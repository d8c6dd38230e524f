import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSettingsChange } from '@/components/settings/use-settings-change';
import { Callout } from '@/components/ui/callout';
import { useFarmState } from '@/context/farm-context';
import { useServices } from '@/context/services-context';
import { useToday } from '@/context/today-context';
import { isNudgeDue } from '@/lib/backup/standing';

export function BackupNudge(): ReactElement | null {
  const navigation = useNavigation();
  const change = useSettingsChange();
  const { now } = useServices();
  const today = useToday();
  const due = useFarmState((state) => isNudgeDue(state, today));
  if (!due) return null;

  return (
    <Callout
      icon="shield"
      title="Time for a backup"
      body="It has been a month or more, and your latest records are only on this phone."
      action={{ label: 'Back up now', onPress: () => navigation.navigate('Backup') }}
      onDismiss={() => change(() => ({ backupNudgeClosedAt: now().toISOString() }))}
    />
  );
}
