import { type ReactElement, useState } from 'react';

import { BackupFileSheet } from '@/components/backup/backup-file-sheet';
import { DriveUploadSheet } from '@/components/backup/drive-upload-sheet';
import { LastBackupCard } from '@/components/backup/last-backup-card';
import { RestoreDriveRow } from '@/components/backup/restore-drive-row';
import { RestoreFileRow } from '@/components/backup/restore-file-row';
import { RestoreSheet } from '@/components/backup/restore-sheet';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { useFarmState } from '@/context/farm-context';
import { useServices } from '@/context/services-context';
import { dateAndTime } from '@/lib/backup/wording';

export default function BackupScreen(): ReactElement {
  const { drive, files } = useServices();
  const replacedAt = useFarmState(({ history }) => history.replacedAt);
  const [sheet, setSheet] = useState<'file' | 'upload' | 'goBack' | 'snapshot' | null>(null);
  const close = (): void => setSheet(null);

  return (
    <Screen title="Backup and restore" className="gap-6">
      <LastBackupCard />
      <RowGroup title="Backup file" icon="file">
        <ListRow
          icon="archive"
          title="Make a backup file"
          hint="Save it to a folder, or share it"
          onPress={() => setSheet('file')}
        />
        <RestoreFileRow />
      </RowGroup>
      {drive ? (
        <RowGroup
          title="Google Drive"
          icon="cloud"
          hint="Pipday sees only the backups that it makes, never your other files."
        >
          <ListRow
            icon="upload-cloud"
            title="Back up to Google Drive"
            hint="Earlier backups are kept"
            onPress={() => setSheet('upload')}
          />
          <RestoreDriveRow openDrive={drive} />
        </RowGroup>
      ) : (
        <RowGroup title="Google Drive" icon="cloud">
          <ListRow
            icon="cloud-off"
            tone="neutral"
            title="Google Drive is not available"
            hint="This version of Pipday cannot sign in to Google. You can still make a backup file and share it to Drive."
          />
        </RowGroup>
      )}
      <RowGroup title="Kept on this phone" icon="smartphone">
        {replacedAt ? (
          <ListRow
            icon="rotate-ccw"
            tone="warning"
            title="Go back to earlier records"
            hint={`Replaced ${dateAndTime(replacedAt)}`}
            onPress={() => setSheet('goBack')}
          />
        ) : null}
        <ListRow
          icon="shield"
          tone="neutral"
          title="Restore the automatic copy"
          hint="For when some records will not open"
          onPress={() => setSheet('snapshot')}
        />
      </RowGroup>

      {sheet === 'snapshot' && (
        <RestoreSheet source={{ kind: 'snapshot', file: files.snapshot }} onClose={close} />
      )}
      {sheet === 'file' && <BackupFileSheet onClose={close} />}
      {sheet === 'upload' && drive && <DriveUploadSheet openDrive={drive} onClose={close} />}
      {sheet === 'goBack' && replacedAt ? (
        <RestoreSheet source={{ kind: 'replaced', replacedAt }} onClose={close} />
      ) : null}
    </Screen>
  );
}
