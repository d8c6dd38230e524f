import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EndedFigures } from '@/components/batches/ended-figures';
import { RunningFigures } from '@/components/batches/running-figures';
import { ShelfCard } from '@/components/batches/shelf-card';
import { useFarm } from '@/context/farm-context';
import { useToday } from '@/context/today-context';
import { longDate } from '@/lib/dates/format';
import { batchTitle, birdAndBreed, machineNameOn } from '@/lib/farm/names';
import type { Batch } from '@/lib/records/batch';
import { planOf } from '@/lib/schedule/plan';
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
  const facts = [batch.name && birdAndBreed(batch), machineNameOn(incubators, batch, today)];

  return (
    <ShelfCard
      bird={batch.bird}
      title={batchTitle(batch)}
      facts={facts.filter(Boolean).join(' · ')}
      standing={running ? dayCounter(planOf(batch), today) : `Set ${longDate(batch.setDate)}`}
      status={statusOf(batch, today, NONE_BROODING)}
      onPress={() => navigation.navigate('Batch', { batchId: batch.id })}
    >
      {running ? <RunningFigures batch={batch} /> : <EndedFigures batch={batch} />}
    </ShelfCard>
  );
}
