import type { ReactElement } from 'react';

import { type BeginStep, JobSheet } from '@/components/backup/job-sheet';
import { FileReadySheet } from '@/components/ui/file-ready-sheet';
import { useFarmStore } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { useServices } from '@/context/services-context';
import { type BackupFile, makeBackup, recordBackup } from '@/lib/backup/back-up';
import { sizeText } from '@/lib/backup/wording';
import type { OpenDrive } from '@/lib/services/drive';

interface DriveUploadSheetProps {
  openDrive: OpenDrive;
  onClose: () => void;
}

export function DriveUploadSheet({ openDrive, onClose }: DriveUploadSheetProps): ReactElement {
  const store = useFarmStore();
  const services = useServices();
  const format = useFormat();

  async function backUp(begin: BeginStep): Promise<BackupFile> {
    begin('Signing in to Google');
    const drive = await openDrive();
    await drive.signIn();
    const file = await makeBackup(store, services, begin('Packing your records'));
    begin(`Sending ${sizeText(file.bytes.length, format)}`);
    await drive.upload(file);
    await recordBackup(store, file);
    return file;
  }

  return (
    <JobSheet title="Back up to Google Drive" icon="upload-cloud" job={backUp} onClose={onClose}>
      {(file) => (
        <FileReadySheet
          title="Saved to Google Drive"
          fileName={file.name}
          hint={`In My Drive · ${sizeText(file.bytes.length, format)}`}
          actions={[{ label: 'Done', icon: 'check', onPress: async () => onClose() }]}
          onClose={onClose}
        />
      )}
    </JobSheet>
  );
}
