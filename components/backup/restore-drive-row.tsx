import { type ReactElement, useState } from 'react';

import { DriveListSheet } from '@/components/backup/drive-list-sheet';
import { ListRow } from '@/components/ui/list-row';
import type { OpenDrive } from '@/lib/services/drive';

interface RestoreDriveRowProps {
  openDrive: OpenDrive;
}

export function RestoreDriveRow({ openDrive }: RestoreDriveRowProps): ReactElement {
  const [listing, setListing] = useState(false);
  return (
    <>
      <ListRow
        icon="download-cloud"
        tone="info"
        title="Restore from Google Drive"
        hint="Choose a backup by its date"
        onPress={() => setListing(true)}
      />
      {listing && <DriveListSheet openDrive={openDrive} onClose={() => setListing(false)} />}
    </>
  );
}
