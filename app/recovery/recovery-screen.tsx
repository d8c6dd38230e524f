import { type ReactElement, useEffect, useState } from 'react';

import { RestoreDriveRow } from '@/components/backup/restore-drive-row';
import { RestoreFileRow } from '@/components/backup/restore-file-row';
import { RestoreSheet } from '@/components/backup/restore-sheet';
import { StartAfreshSheet } from '@/components/backup/start-afresh-sheet';
import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { useFarmState, useFarmStore } from '@/context/farm-context';
import { useServices } from '@/context/services-context';

const WIPED = 'This phone has cleared the storage where Pipday keeps them.';

export default function RecoveryScreen(): ReactElement {
  const store = useFarmStore();
  const { files, drive } = useServices();
  const problem = useFarmState((state) => state.problem);
  const [tries, setTries] = useState(0);
  const [snapshot, setSnapshot] = useState<Uint8Array | null>(null);
  const [sheet, setSheet] = useState<'snapshot' | 'afresh' | null>(null);
  const close = (): void => setSheet(null);

  useEffect(() => {
    files.snapshot.read().then(setSnapshot, () => setSnapshot(null));
  }, [files, tries]);

  return (
    <Screen title="Recover your records">
      <ErrorState
        title={tries === 0 ? 'Your records did not open' : 'Your records still did not open'}
        body={`${problem ?? WIPED} Nothing will be replaced unless you ask.`}
        onRetry={() => void store.open().then(() => setTries(tries + 1))}
        className="grow-0 py-4"
      />
      <RowGroup title="Bring them back" icon="life-buoy">
        {snapshot && (
          <ListRow
            icon="shield"
            title="Restore the automatic copy"
            hint="Pipday keeps a recent one on this phone"
            onPress={() => setSheet('snapshot')}
          />
        )}
        <RestoreFileRow />
        {drive && <RestoreDriveRow openDrive={drive} />}
      </RowGroup>
      <Button label="Start with no records" variant="outline" onPress={() => setSheet('afresh')} />

      {sheet === 'snapshot' && (
        <RestoreSheet source={{ kind: 'snapshot', file: files.snapshot }} onClose={close} />
      )}
      {sheet === 'afresh' && <StartAfreshSheet snapshot={snapshot} onClose={close} />}
    </Screen>
  );
}
