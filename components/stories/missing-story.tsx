import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { NotLoaded } from '@/components/stories/not-loaded';
import { EmptyState } from '@/components/ui/empty-state';
import type { Story } from '@/lib/stories/contract';

interface MissingStoryProps {
  query: UseQueryResult<Story | null>;
}

export function MissingStory({ query }: MissingStoryProps): ReactElement {
  if (query.data !== null) return <NotLoaded query={query} what="The story" />;
  return (
    <EmptyState
      icon="eye-off"
      title="This story is no longer available"
      body="It has been deleted or hidden. Go back for other stories."
    />
  );
}
