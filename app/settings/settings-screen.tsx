import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { DisplaySettings } from '@/components/settings/display-settings';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useFarm } from '@/context/farm-context';
import { useToday } from '@/context/today-context';
import { PRESET_BIRDS } from '@/lib/birds/presets';
import { toCalendarDate } from '@/lib/dates/calendar';
import { relativeDay } from '@/lib/dates/format';
import { counted } from '@/lib/text';

export default function SettingsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const today = useToday();
  const { reminderTime, enabledKinds, lastBackupAt } = useFarm(({ settings }) => settings);
  const machines = useFarm(
    ({ incubators }) => incubators.filter(({ archived }) => !archived).length,
  );
  const ownBirds = useFarm(({ birds }) => birds.length);
  const lastBackup = lastBackupAt && relativeDay(toCalendarDate(new Date(lastBackupAt)), today);

  return (
    <Screen title="Settings" className="gap-6">
      <RowGroup title="Hatching" icon="egg">
        <ListRow
          icon="bell"
          tone="accent"
          title="Reminders"
          hint={enabledKinds.length > 0 ? `Daily at ${reminderTime}` : 'All switched off'}
          onPress={() => navigate('Reminders')}
        />
        <ListRow
          icon="box"
          title="Incubators"
          hint={machines > 0 ? counted(machines, 'incubator') : 'None added yet'}
          onPress={() => navigate('Incubators')}
        />
        <ListRow
          icon="feather"
          tone="warning"
          title="Birds"
          hint={`${PRESET_BIRDS.length} built in, ${ownBirds > 0 ? `${ownBirds} of` : 'or add'} your own`}
          onPress={() => navigate('Birds')}
        />
      </RowGroup>
      <DisplaySettings />
      <RowGroup
        title="Your records"
        icon="archive"
        hint="Your records are kept only on this phone, so back them up now and then."
      >
        <ListRow
          icon="shield"
          title="Backup and restore"
          hint={lastBackup ? `Last backup ${lastBackup}` : 'No backup yet'}
          onPress={() => navigate('Backup')}
        />
        <ListRow
          icon="download"
          tone="info"
          title="Import past hatches"
          hint="From a spreadsheet"
          onPress={() => navigate('Import', { kind: 'hatches' })}
        />
        <ListRow
          icon="upload"
          tone="info"
          title="Export"
          hint="To a spreadsheet or calendar"
          onPress={() => navigate('Export')}
        />
      </RowGroup>
      <RowGroup title="Community" icon="message-circle">
        <ListRow
          icon="user"
          tone="neutral"
          title="Account"
          hint="Only needed to write stories"
          onPress={() => navigate('Account')}
        />
      </RowGroup>
      <Text variant="caption" className="text-center">
        Pipday {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
