import type { ReactElement } from 'react';

import { JobSheet } from '@/components/backup/job-sheet';
import { FileReadySheet } from '@/components/ui/file-ready-sheet';
import { Text } from '@/components/ui/text';
import { notify } from '@/components/ui/toast';
import { useFarmStore } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { useServices } from '@/context/services-context';
import { type BackupFile, makeBackup, recordBackup, saveAndVerify } from '@/lib/backup/back-up';
import { sizeText } from '@/lib/backup/wording';

interface BackupFileSheetProps {
  onClose: () => void;
}

export function BackupFileSheet({ onClose }: BackupFileSheetProps): ReactElement {
  const store = useFarmStore();
  const services = useServices();
  const format = useFormat();

  async function save(file: BackupFile): Promise<void> {
    if (!(await saveAndVerify(services.files, file))) return;
    await recordBackup(store, file);
    onClose();
    notify.success('Backup saved and checked');
  }

  return (
    <JobSheet
      title="Making a backup"
      icon="archive"
      job={(begin) => makeBackup(store, services, begin('Packing your records'))}
      onClose={onClose}
    >
      {(file) => (
        <FileReadySheet
          title="Your backup is ready"
          fileName={file.name}
          hint={`All your records · ${sizeText(file.bytes.length, format)}`}
          actions={[
            { label: 'Save to a folder', icon: 'download', onPress: () => save(file) },
            { label: 'Share', icon: 'share-2', onPress: () => services.files.share(file) },
          ]}
          onClose={onClose}
        >
          <Text variant="muted">
            Keep a copy away from this phone. Pipday cannot tell whether a shared file arrived, so
            only saving counts as your last backup.
          </Text>
        </FileReadySheet>
      )}
    </JobSheet>
  );
}
