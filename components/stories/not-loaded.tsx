import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Loader } from '@/components/ui/loader';
import { useOnline } from '@/context/community-context';
import { failureMessage } from '@/lib/errors';
import { failedAs } from '@/lib/stories/failures';

interface NotLoadedProps {
  query: { error: Error | null; isFetching: boolean; refetch: () => unknown };
  /** "Stories" or "The story". */
  what: string;
}

/** Stands in for what has not come from the server, and says why. */
export function NotLoaded({ query, what }: NotLoadedProps): ReactElement {
  if (!useOnline()) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title="You are offline"
        body={`${what} will load when you are connected again.`}
      />
    );
  }
  if (!query.error || query.isFetching) return <Loader />;
  return (
    <ErrorState
      title={failedAs('unreachable', query.error) ? 'Stories is offline' : `${what} did not load`}
      body={failureMessage(query.error)}
      onRetry={() => void query.refetch()}
    />
  );
}
