import { useNavigation } from '@react-navigation/native';
import { lazy, type ReactElement, Suspense, useState } from 'react';

import { Button } from '@/components/ui/button';
import { useFarm } from '@/context/farm-context';
import { useToday } from '@/context/today-context';
import { daysBetween } from '@/lib/dates/calendar';
import type { HatchedBatch } from '@/lib/report/egg-fates';
import { BROODING_WEEKS } from '@/lib/schedule/chores';
import { planOf } from '@/lib/schedule/plan';

const BrooderSheet = lazy(() => import('@/components/brooders/brooder-sheet'));

interface BrooderButtonProps {
  batch: HatchedBatch;
}

export function BrooderButton({ batch }: BrooderButtonProps): ReactElement | null {
  const navigation = useNavigation();
  const [moving, setMoving] = useState(false);
  const brooderId = useFarm(
    ({ brooders }) => brooders.find(({ batchId }) => batchId === batch.id)?.id,
  );
  const grownUp = daysBetween(planOf(batch).dueDate, useToday()) > BROODING_WEEKS * 7;
  if (!brooderId && (batch.outcome.hatched === 0 || batch.abandonedOn)) return null;
  return (
    <>
      {brooderId ? (
        <Button
          label="Open brooder"
          icon="lamp"
          variant="soft"
          onPress={() => navigation.navigate('Brooder', { brooderId })}
        />
      ) : (
        <Button
          label="Move to brooder"
          icon="lamp"
          variant={grownUp ? 'outline' : 'primary'}
          onPress={() => setMoving(true)}
        />
      )}
      <Suspense>
        {moving && <BrooderSheet batch={batch} onClose={() => setMoving(false)} />}
      </Suspense>
    </>
  );
}
