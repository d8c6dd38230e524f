import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FailureBanner } from '@/components/ui/failure-banner';
import { notify } from '@/components/ui/toast';
import { useFarmStore } from '@/context/farm-context';
import { useServices } from '@/context/services-context';
import { useTask } from '@/hooks/use-task';
import { archiveFile, saveAndVerify } from '@/lib/backup/back-up';
import { emptyFarm, emptyLogs } from '@/lib/farm/empty';

interface StartAfreshSheetProps {
  snapshot: Uint8Array | null;
  onClose: () => void;
}

export function StartAfreshSheet({ snapshot, onClose }: StartAfreshSheetProps): ReactElement {
  const store = useFarmStore();
  const { files, region } = useServices();
  const { run, busy, error } = useTask();

  async function keep(bytes: Uint8Array): Promise<void> {
    if (await saveAndVerify(files, archiveFile('automatic', bytes))) notify.success('Copy saved');
  }

  return (
    <ConfirmSheet
      title="Start with no records?"
      body="Pipday will open empty, and its automatic copy will be replaced once you add something. You can still restore a backup later, from Settings."
      confirmLabel="Start afresh"
      onConfirm={() => store.replaceAll({ ...emptyFarm(region), logs: emptyLogs() })}
      onClose={onClose}
    >
      {snapshot && (
        <Button
          label="Save the automatic copy first"
          icon="download"
          variant="soft"
          busy={busy}
          onPress={() => void run(() => keep(snapshot))}
        />
      )}
      <FailureBanner message={error} />
    </ConfirmSheet>
  );
}
