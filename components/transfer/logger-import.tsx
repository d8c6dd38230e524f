import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { MissingBatch } from '@/components/batch/missing-batch';
import { ImportFlow } from '@/components/transfer/import-flow';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useFarmStore } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { useToday } from '@/context/today-context';
import { useBatch } from '@/hooks/use-batch';
import { useLog } from '@/hooks/use-logs';
import { dateOf } from '@/lib/dates/calendar';
import { shortDate } from '@/lib/dates/format';
import { batchTitle } from '@/lib/farm/names';
import type { Importer } from '@/lib/import/importer';
import { LARGEST_FILE_MB } from '@/lib/import/limits';
import { openLoggerFile } from '@/lib/logger/logger-importer';

interface LoggerImportProps {
  batchId: string;
}

export function LoggerImport({ batchId }: LoggerImportProps): ReactElement {
  const navigation = useNavigation();
  const store = useFarmStore();
  const format = useFormat();
  const today = useToday();
  const batch = useBatch(batchId);
  const { data: kept = [] } = useLog('intervals', batchId);
  const [removing, setRemoving] = useState(false);
  if (!batch) return <MissingBatch />;

  const open = async (text: string): Promise<Importer> => {
    const logs = await store.readLogs('intervals', [batchId]);
    return openLoggerFile(text, { batch, log: logs[batchId] ?? [], today, format });
  };
  const ends = [...kept.slice(0, 1), ...kept.slice(-1)].map(([at]) => shortDate(dateOf(at)));

  return (
    <ImportFlow
      title="Import a logger file"
      subtitle={batchTitle(batch)}
      open={open}
      onDone={() => navigation.goBack()}
    >
      <EmptyState
        icon="activity"
        tone="info"
        title="See what happened between your checks"
        body="In your logger’s own app, export its history as a CSV file. Then choose that file here."
        className="grow-0 py-4"
      />
      <RowGroup
        hint={`A file may be up to ${LARGEST_FILE_MB} MB, which is more than 500,000 rows.`}
      >
        <ListRow
          icon="columns"
          tone="info"
          title="Any make of logger"
          hint="It needs dates, times and temperatures."
        />
        <ListRow
          icon="zap"
          tone="warning"
          title="No spike is lost"
          hint="Every ten minutes keep their lowest, mean and highest."
        />
        <ListRow icon="repeat" title="Import as often as you like" hint="Nothing is added twice." />
      </RowGroup>
      {kept.length > 0 && (
        <RowGroup title="Already in the Log">
          <ListRow
            danger
            icon="trash-2"
            title="Remove logger readings"
            hint={[...new Set(ends)].join(' to ')}
            onPress={() => setRemoving(true)}
          />
        </RowGroup>
      )}
      {removing && (
        <ConfirmSheet
          title="Remove logger readings?"
          body="All that was imported from loggers leaves this batch. Readings that you logged by hand stay."
          confirmLabel="Remove"
          onConfirm={() => store.changeLogs('intervals', [batchId], () => [])}
          onClose={() => setRemoving(false)}
        />
      )}
    </ImportFlow>
  );
}
