import { type ReactElement, useState } from 'react';

import { type BeginStep, JobSheet } from '@/components/backup/job-sheet';
import { RestoreSheet } from '@/components/backup/restore-sheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FailureBanner } from '@/components/ui/failure-banner';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { useFormat } from '@/context/format-context';
import { useTask } from '@/hooks/use-task';
import { dateAndTime, sizeText } from '@/lib/backup/wording';
import type { Drive, DriveBackup, DrivePage, OpenDrive } from '@/lib/services/drive';

const TITLE = 'Backups in Google Drive';

interface Listing {
  drive: Drive;
  firstPage: DrivePage;
}

interface BackupListProps extends Listing {
  onSignedOut: () => void;
  onClose: () => void;
}

function BackupList({ drive, firstPage, onSignedOut, onClose }: BackupListProps): ReactElement {
  const format = useFormat();
  const { run, busy, error } = useTask();
  const [{ backups, nextPageToken }, setListed] = useState(firstPage);
  const [chosen, setChosen] = useState<DriveBackup | null>(null);

  async function showOlder(): Promise<void> {
    const page = await drive.list(nextPageToken);
    setListed({ ...page, backups: [...backups, ...page.backups] });
  }

  function changeAccount(): void {
    drive.signOut();
    onSignedOut();
  }

  return (
    <Sheet
      title={TITLE}
      icon="download-cloud"
      onClose={onClose}
      footer={<Button label="Use another account" variant="ghost" onPress={changeAccount} />}
    >
      {backups.length === 0 ? (
        <EmptyState
          compact
          icon="cloud"
          title="No backups in this account"
          body="Only backups that Pipday sent are listed. For a file that you put in Drive yourself, use Restore from a file."
        />
      ) : (
        <RowGroup>
          {backups.map((backup) => (
            <ListRow
              key={backup.id}
              icon="archive"
              tone="info"
              title={dateAndTime(backup.modifiedTime)}
              hint={sizeText(backup.size, format)}
              onPress={() => setChosen(backup)}
            />
          ))}
        </RowGroup>
      )}
      <FailureBanner message={error} />
      {nextPageToken ? (
        <Button
          label="Show older backups"
          variant="outline"
          busy={busy}
          onPress={() => void run(showOlder)}
        />
      ) : null}
      {chosen && (
        <RestoreSheet
          source={{
            kind: 'backup',
            file: { size: chosen.size, bytes: () => drive.download(chosen) },
          }}
          onRestored={onClose}
          onClose={() => setChosen(null)}
        />
      )}
    </Sheet>
  );
}

interface DriveListSheetProps {
  openDrive: OpenDrive;
  onClose: () => void;
}

export function DriveListSheet({ openDrive, onClose }: DriveListSheetProps): ReactElement {
  async function fetchFirstPage(begin: BeginStep): Promise<Listing> {
    begin('Signing in to Google');
    const drive = await openDrive();
    await drive.signIn();
    begin('Looking for backups');
    return { drive, firstPage: await drive.list() };
  }

  return (
    <JobSheet title={TITLE} icon="download-cloud" job={fetchFirstPage} onClose={onClose}>
      {(listing, runAgain) => <BackupList {...listing} onSignedOut={runAgain} onClose={onClose} />}
    </JobSheet>
  );
}
