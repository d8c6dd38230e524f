import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, Platform, ScrollView, View } from 'react-native';

import { AwaitedLogs } from '@/components/batch/awaited-logs';
import { DayHeadings, DayRow } from '@/components/batch/day-row';
import { StageGuideLink } from '@/components/guides/stage-guide-link';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import { useToday } from '@/context/today-context';
import { useLog } from '@/hooks/use-logs';
import { HUMIDITY_BAND, TEMP_BAND_C } from '@/lib/readings/bands';
import { dayTable } from '@/lib/readings/day-table';
import type { Batch } from '@/lib/records/batch';
import { isRunning } from '@/lib/schedule/status';

interface TableTabProps {
  batch: Batch;
}

export function TableTab({ batch }: TableTabProps): ReactElement {
  const format = useFormat();
  const today = useToday();
  const scroller = useRef<ScrollView>(null);
  const readings = useLog('readings', batch.id);
  const turns = useLog('turns', batch.id);
  const intervals = useLog('intervals', batch.id);
  if (!readings.data || !turns.data || !intervals.data) {
    return <AwaitedLogs logs={[readings, turns, intervals]} />;
  }
  const logs = { readings: readings.data, turns: turns.data, intervals: intervals.data };

  function bringIntoView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scroller.current?.scrollTo({ y: layout.y, animated: false });
  }

  return (
    <>
      <DayHeadings />
      <ScrollView ref={scroller} tabIndex={Platform.select({ web: 0 as const })}>
        <View role="list" aria-label="Days">
          {dayTable(batch, logs, today, format.unit).map((row) =>
            row.date === today && isRunning(batch) ? (
              // Its own key, so that it is laid out afresh, and so shown, when the day rolls over.
              <DayRow key={`today ${row.day}`} row={row} isToday onLayout={bringIntoView}>
                <StageGuideLink batch={batch} />
              </DayRow>
            ) : (
              <DayRow key={row.day} row={row} isToday={false} />
            ),
          )}
        </View>
        <Text variant="caption" className="p-4">
          The day the eggs were set is Day 1. A reading is in range within{' '}
          {format.temperatureStep(TEMP_BAND_C)} and {HUMIDITY_BAND} points of humidity of its day’s
          targets.
        </Text>
      </ScrollView>
    </>
  );
}
