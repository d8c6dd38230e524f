import { FlashList } from '@shopify/flash-list';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { View } from 'react-native';

import { AwaitedLogs } from '@/components/batch/awaited-logs';
import { ConditionsCard } from '@/components/readings/conditions-card';
import { LogButtons } from '@/components/readings/log-buttons';
import { ReadingRow } from '@/components/readings/reading-row';
import { Chips } from '@/components/ui/chips';
import type { Option } from '@/components/ui/option';
import { Text } from '@/components/ui/text';
import { WeightsCard } from '@/components/weighings/weights-card';
import { useFormat } from '@/context/format-context';
import { useToday } from '@/context/today-context';
import { useLog } from '@/hooks/use-logs';
import { flagReadings } from '@/lib/readings/flagged';
import { logLines } from '@/lib/readings/log-lines';
import type { Batch } from '@/lib/records/batch';
import type { Reading } from '@/lib/records/reading';
import type { Weighing } from '@/lib/records/weighing';
import { planOf } from '@/lib/schedule/plan';

const ReadingSheet = lazy(() => import('@/components/readings/reading-sheet'));
const WeighingSheet = lazy(() => import('@/components/weighings/weighing-sheet'));

type LogView = 'readings' | 'weights';

const VIEWS: Option<LogView>[] = [
  { value: 'readings', label: 'Readings', icon: 'thermometer' },
  { value: 'weights', label: 'Egg weights', icon: 'scales' },
];

type OpenSheet = { kind: 'reading'; reading: Reading } | { kind: 'weighing'; weighing?: Weighing };

interface LogTabProps {
  batch: Batch;
}

export default function LogTab({ batch }: LogTabProps): ReactElement {
  const { unit } = useFormat();
  const today = useToday();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [picked, setPicked] = useState<LogView>('readings');
  const readings = useLog('readings', batch.id);
  const weighings = useLog('weighings', batch.id);
  const intervals = useLog('intervals', batch.id);
  if (!readings.data || !weighings.data || !intervals.data) {
    return <AwaitedLogs logs={[readings, weighings, intervals]} />;
  }
  const plan = planOf(batch);
  const flagged = flagReadings(readings.data, plan, unit);
  // Those who never weigh see no more of it than one button.
  const weighs =
    weighings.data.length > 0 || (plan.weighingDays.length > 0 && today >= plan.setDate);
  const view = weighs ? picked : 'readings';
  function weigh(weighing?: Weighing): void {
    setPicked('weights');
    setSheet({ kind: 'weighing', weighing });
  }
  const close = (): void => setSheet(null);
  return (
    <>
      <FlashList
        data={view === 'readings' ? logLines(flagged, batch.setDate) : []}
        keyExtractor={(line) => (typeof line === 'string' ? line : line.id)}
        getItemType={(line) => typeof line}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-3 px-4 pt-3">
            {weighs && (
              <Chips wrap label="Show" options={VIEWS} value={view} onChange={setPicked} />
            )}
            {view === 'weights' ? (
              <WeightsCard batch={batch} weighings={weighings.data} onWeigh={weigh} />
            ) : (
              <>
                <ConditionsCard
                  conditions={{ plan, readings: flagged, intervals: intervals.data }}
                />
                {today >= plan.setDate && (
                  <LogButtons
                    batchId={batch.id}
                    hasLoggerData={intervals.data.length > 0}
                    onWeigh={weighs ? undefined : weigh}
                  />
                )}
              </>
            )}
          </View>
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
    </>
  );
}
