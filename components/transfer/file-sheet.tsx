import type { ReactElement } from 'react';

import { FileReadySheet } from '@/components/ui/file-ready-sheet';
import { notify } from '@/components/ui/toast';
import { useServices } from '@/context/services-context';
import type { ExportedFile } from '@/lib/exports/export-job';

interface FileSheetProps extends ExportedFile {
  onClose: () => void;
}

export function FileSheet({ file, contents, onClose }: FileSheetProps): ReactElement {
  const { files } = useServices();

  async function save(): Promise<void> {
    if (await files.save(file)) notify.success('File saved');
  }

  return (
    <FileReadySheet
      fileName={file.name}
      hint={contents}
      onClose={onClose}
      actions={[
        { label: 'Save to a folder', icon: 'download', onPress: save },
        { label: 'Share', icon: 'share-2', onPress: () => files.share(file) },
      ]}
    />
  );
}
