import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowTally } from '@/components/transfer/row-tally';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Screen } from '@/components/ui/screen';
import { notify } from '@/components/ui/toast';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTask } from '@/hooks/use-task';
import type { Preview, Undo } from '@/lib/import/importer';

interface ImportDoneStepProps {
  fileName: string;
  preview: Preview;
  undo: Undo;
  onUndone: () => void;
  onDone: () => void;
}

export function ImportDoneStep({
  fileName,
  preview,
  undo,
  onUndone,
  onDone,
}: ImportDoneStepProps): ReactElement {
  const { run, busy, error } = useTask();
  const title = `${preview.summary} imported`;
  useAnnouncement(title);

  async function takeBack(): Promise<void> {
    if (!(await run(undo))) return;
    notify.success('Import undone');
    onUndone();
  }

  return (
    <Screen
      title="Import finished"
      subtitle={fileName}
      footer={
        <>
          <FailureBanner message={error} />
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="Undo import"
              icon="rotate-ccw"
              variant="outline"
              busy={busy}
              onPress={() => void takeBack()}
            />
            <Button label="Done" disabled={busy} onPress={onDone} className="grow" />
          </View>
        </>
      }
    >
      <EmptyState
        icon="check-circle"
        tone="primary"
        title={title}
        body="You can undo this until you leave this screen."
        className="grow-0 py-6"
      />
      <RowTally preview={preview} takenLabel="Imported" />
    </Screen>
  );
}
