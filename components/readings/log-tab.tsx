import { FlashList } from '@shopify/flash-list';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { View } from 'react-native';

import { AwaitedLogs } from '@/components/batch/awaited-logs';
import { LogOverview } from '@/components/readings/log-overview';
import { ReadingRow } from '@/components/readings/reading-row';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';
import { useFarmStore } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { useLog } from '@/hooks/use-logs';
import { flagReadings } from '@/lib/readings/flagged';
import { logLines } from '@/lib/readings/log-lines';
import type { Batch } from '@/lib/records/batch';
import type { Reading } from '@/lib/records/reading';
import type { Weighing } from '@/lib/records/weighing';
import { planOf } from '@/lib/schedule/plan';

const ReadingSheet = lazy(() => import('@/components/readings/reading-sheet'));
const WeighingSheet = lazy(() => import('@/components/weighings/weighing-sheet'));

type OpenSheet =
  | { kind: 'reading'; reading: Reading }
  | { kind: 'weighing'; weighing?: Weighing }
  | { kind: 'removeLogger' };

interface LogTabProps {
  batch: Batch;
}

export default function LogTab({ batch }: LogTabProps): ReactElement {
  const { unit } = useFormat();
  const store = useFarmStore();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const readings = useLog('readings', batch.id);
  const weighings = useLog('weighings', batch.id);
  const intervals = useLog('intervals', batch.id);
  if (!readings.data || !weighings.data || !intervals.data) {
    return <AwaitedLogs logs={[readings, weighings, intervals]} />;
  }
  const plan = planOf(batch);
  const flagged = flagReadings(readings.data, plan, unit);
  const close = (): void => setSheet(null);
  return (
    <>
      <FlashList
        data={logLines(flagged, batch.setDate)}
        keyExtractor={(line) => (typeof line === 'string' ? line : line.id)}
        getItemType={(line) => typeof line}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <LogOverview
            batch={batch}
            conditions={{ plan, readings: flagged, intervals: intervals.data }}
            weighings={weighings.data}
            onWeigh={(weighing) => setSheet({ kind: 'weighing', weighing })}
            onRemoveLogger={() => setSheet({ kind: 'removeLogger' })}
          />
        }
        ListFooterComponent={<View className="h-8" />}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text role="heading" aria-level={2} variant="overline" className="px-5 pt-4">
              {item}
            </Text>
          ) : (
            <ReadingRow
              reading={item}
              onPress={() => setSheet({ kind: 'reading', reading: item })}
            />
          )
        }
      />
      <Suspense>
        {sheet?.kind === 'reading' && (
          <ReadingSheet batches={[batch]} reading={sheet.reading} onClose={close} />
        )}
        {sheet?.kind === 'weighing' && (
          <WeighingSheet batch={batch} weighing={sheet.weighing} onClose={close} />
        )}
      </Suspense>
      {sheet?.kind === 'removeLogger' && (
        <ConfirmSheet
          icon="trash-2"
          title="Remove logger data?"
          body="All that was imported from logger files goes from this batch. The readings that you typed stay."
          confirmLabel="Remove"
          onConfirm={() => store.changeLogs('intervals', [batch.id], () => [])}
          onClose={close}
        />
      )}
    </>
  );
}
