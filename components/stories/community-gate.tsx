import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Loader } from '@/components/ui/loader';
import { Screen } from '@/components/ui/screen';
import { type Community, CommunityContext, openCommunity } from '@/context/community-context';
import { useServices } from '@/context/services-context';

interface CommunityGateProps {
  /** Of the screen that stands in until Stories is ready. */
  title: string;
  children: ReactNode;
}

/** Goes round every screen that uses Stories. */
export function CommunityGate({ title, children }: CommunityGateProps): ReactElement {
  const services = useServices();
  const [state, setState] = useState<Community | 'opening' | 'unavailable' | 'failed'>('opening');

  useEffect(() => {
    if (state !== 'opening') return;
    openCommunity(services).then(
      (community) => setState(community ?? 'unavailable'),
      () => setState('failed'),
    );
  }, [services, state]);

  if (typeof state === 'object') {
    return (
      <CommunityContext value={state}>
        <QueryClientProvider client={state.queryClient}>{children}</QueryClientProvider>
      </CommunityContext>
    );
  }
  return (
    <Screen title={title}>
      {state === 'opening' && <Loader />}
      {state === 'unavailable' && (
        <EmptyState
          icon="message-circle"
          title="Stories is not available"
          body="This copy of Pipday is not connected to a community. Everything else works without one."
        />
      )}
      {state === 'failed' && (
        <ErrorState
          title="Stories did not open"
          body="Your batches and records are not affected."
          onRetry={() => setState('opening')}
        />
      )}
    </Screen>
  );
}
