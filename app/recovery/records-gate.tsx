import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { Loader } from '@/components/ui/loader';
import { useFarmState, useFarmStore } from '@/context/farm-context';

/** Shows the app only once the keeper's records have been read whole. */
export function RecordsGate({ children }: { children: ReactNode }): ReactNode {
  const store = useFarmStore();
  const phase = useFarmState((state) => state.phase);
  const problem = useFarmState((state) => state.problem);
  if (phase === 'loading') return <Loader />;
  if (phase === 'ready') return children;
  return (
    <ErrorState
      title="Your records did not open"
      body={problem ?? ''}
      onRetry={() => void store.open()}
    />
  );
}
