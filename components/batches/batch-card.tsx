import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EndedFigures } from '@/components/batches/ended-figures';
import { RunningFigures } from '@/components/batches/running-figures';
import { StatusBadge } from '@/components/batches/status-badge';
import { BirdMark } from '@/components/birds/bird-mark';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFarm } from '@/context/farm-context';
import { useToday } from '@/context/today-context';
import { longDate, shortDate } from '@/lib/dates/format';
import { batchTitle, birdAndBreed, incubatorName } from '@/lib/farm/names';
import type { Batch } from '@/lib/records/batch';
import { machineIdOn, planOf } from '@/lib/schedule/plan';
import { dayCounter, isRunning, statusOf } from '@/lib/schedule/status';

// A brooding batch is listed as its brooder, never as this card.
const NONE_BROODING = new Set<string>();

interface BatchCardProps {
  batch: Batch;
}

export function BatchCard({ batch }: BatchCardProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const incubators = useFarm((farm) => farm.incubators);
  const running = isRunning(batch);
  const facts = [
    batch.name && birdAndBreed(batch),
    incubatorName(incubators, running ? machineIdOn(batch, today) : batch.incubator.id),
    running && `Set ${shortDate(batch.setDate)}`,
  ];

  return (
    <Card onPress={() => navigation.navigate('Batch', { batchId: batch.id })}>
      <View className="flex-row items-center gap-3">
        <BirdMark group={batch.bird.group} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {batchTitle(batch)}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant={running ? 'heading' : 'label'}>
          {running ? dayCounter(planOf(batch), today) : `Set ${longDate(batch.setDate)}`}
        </Text>
        <StatusBadge status={statusOf(batch, today, NONE_BROODING)} />
      </View>
      {running ? <RunningFigures batch={batch} /> : <EndedFigures batch={batch} />}
    </Card>
  );
}
