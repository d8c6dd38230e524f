import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BatchProgress } from '@/components/batches/batch-progress';
import { StatusBadge } from '@/components/batches/status-badge';
import { BirdMark } from '@/components/birds/bird-mark';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import { useToday } from '@/context/today-context';
import { useBatchStatus } from '@/hooks/use-batch';
import { standingOf } from '@/lib/outcomes/standing';
import { isStillAirOn } from '@/lib/readings/targets';
import type { Batch } from '@/lib/records/batch';
import { planOf, targetsOn } from '@/lib/schedule/plan';
import { isRunning } from '@/lib/schedule/status';

/** Below this height, counted in normal-sized text, the tab underneath needs the room. */
const ROOMY_HEIGHT = 560;

interface BatchSummaryProps {
  batch: Batch;
}

function TargetsLine({ batch }: BatchSummaryProps): ReactElement {
  const today = useToday();
  const { temperature } = useFormat();
  const { tempC, humidity } = targetsOn(planOf(batch), today);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text variant="caption">Target</Text>
      <View className="flex-row items-center gap-1">
        <Icon name="thermometer" size={14} tone="warning" />
        <Text variant="label">{temperature(tempC)}</Text>
        {isStillAirOn(batch, today) && <Text variant="caption">at the top of the eggs</Text>}
      </View>
      <View className="flex-row items-center gap-1">
        <Icon name="droplet" size={14} tone="info" />
        <Text variant="label">{humidity} %</Text>
      </View>
    </View>
  );
}

export function BatchSummary({ batch }: BatchSummaryProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const status = useBatchStatus(batch);
  const { headline, detail } = standingOf(batch, useToday(), useFormat());
  return (
    <View role="group" aria-label="Batch summary" className="gap-2">
      <View className="flex-row items-center gap-3">
        <BirdMark group={batch.bird.group} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="heading" className="font-black">
              {headline}
            </Text>
            <StatusBadge status={status} />
          </View>
          <Text variant="muted">{detail}</Text>
        </View>
      </View>
      {isRunning(batch) && height / fontScale >= ROOMY_HEIGHT && (
        <>
          <BatchProgress batch={batch} />
          <TargetsLine batch={batch} />
        </>
      )}
    </View>
  );
}
