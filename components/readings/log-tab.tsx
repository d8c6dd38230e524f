import { FlashList } from '@shopify/flash-list';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { View } from 'react-native';

import { AwaitedLogs } from '@/components/batch/awaited-logs';
import { ReadingRow } from '@/components/readings/reading-row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import { useLog } from '@/hooks/use-logs';
import { flagReadings } from '@/lib/readings/flagged';
import { logLines } from '@/lib/readings/log-lines';
import type { Batch } from '@/lib/records/batch';
import type { Reading } from '@/lib/records/reading';
import { planOf } from '@/lib/schedule/plan';

const ReadingSheet = lazy(() => import('@/components/readings/reading-sheet'));

interface LogTabProps {
  batch: Batch;
}

export default function LogTab({ batch }: LogTabProps): ReactElement {
  const { unit } = useFormat();
  const [edited, setEdited] = useState<Reading | null>(null);
  const readings = useLog('readings', batch.id);
  if (!readings.data) return <AwaitedLogs logs={[readings]} />;
  const flagged = flagReadings(readings.data, planOf(batch), unit);
  return (
    <>
      <FlashList
        data={logLines(flagged, batch.setDate)}
        keyExtractor={(line) => (typeof line === 'string' ? line : line.id)}
        getItemType={(line) => typeof line}
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={<View className="h-8" />}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text role="heading" aria-level={2} variant="overline" className="px-5 pt-4">
              {item}
            </Text>
          ) : (
            <ReadingRow reading={item} onPress={() => setEdited(item)} />
          )
        }
      />
      <Suspense>
        {edited && (
          <ReadingSheet batches={[batch]} reading={edited} onClose={() => setEdited(null)} />
        )}
      </Suspense>
    </>
  );
}
