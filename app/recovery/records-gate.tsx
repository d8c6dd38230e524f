import { lazy, type ReactNode, Suspense, useEffect, useState } from 'react';

import { Loader } from '@/components/ui/loader';
import { useFarmState } from '@/context/farm-context';
import { useServices } from '@/context/services-context';
import { useSnapshots } from '@/hooks/use-snapshots';
import { useSweep } from '@/hooks/use-sweep';

const RecoveryScreen = lazy(() => import('@/app/recovery/recovery-screen'));

/** A wiped store looks like a new one, except that it has left a snapshot behind. */
function useRecordsCondition(): 'loading' | 'ready' | 'unreadable' | 'wiped' {
  const { snapshot } = useServices().files;
  const phase = useFarmState((state) => state.phase);
  const blank = useFarmState((state) => state.phase === 'ready' && !state.everSaved);
  const [whenBlank, setWhenBlank] = useState<'loading' | 'ready' | 'wiped'>('loading');

  useEffect(() => {
    if (!blank) return;
    snapshot.read().then(
      (bytes) => setWhenBlank(bytes ? 'wiped' : 'ready'),
      () => setWhenBlank('wiped'),
    );
  }, [blank, snapshot]);

  return blank ? whenBlank : phase;
}

/** Shows the app only once the keeper's records have been read whole. */
export function RecordsGate({ children }: { children: ReactNode }): ReactNode {
  const condition = useRecordsCondition();
  useSnapshots(condition === 'ready');
  useSweep(condition === 'ready');
  if (condition === 'ready') return children;
  if (condition === 'loading') return <Loader />;
  return (
    <Suspense fallback={<Loader />}>
      <RecoveryScreen />
    </Suspense>
  );
}
