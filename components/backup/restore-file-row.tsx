import { type ReactElement, useState } from 'react';

import { RestoreSheet } from '@/components/backup/restore-sheet';
import { ListRow } from '@/components/ui/list-row';
import { notify } from '@/components/ui/toast';
import { useServices } from '@/context/services-context';
import type { ReadableFile } from '@/lib/services/files';

export function RestoreFileRow(): ReactElement {
  const { files } = useServices();
  const [file, setFile] = useState<ReadableFile | null>(null);

  function choose(): void {
    files.pick().then(setFile, () => notify.error('That file could not be opened.'));
  }

  return (
    <>
      <ListRow
        icon="folder"
        tone="info"
        title="Restore from a file"
        hint="See what is in it first"
        onPress={choose}
      />
      {file && <RestoreSheet source={{ kind: 'backup', file }} onClose={() => setFile(null)} />}
    </>
  );
}
