import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/callout';
import { useOnline } from '@/context/community-context';
import type { StoryPages } from '@/hooks/use-stories';
import { failureMessage } from '@/lib/errors';
import { failedAs } from '@/lib/stories/failures';

const SAVED = 'These stories are from your last visit.';

/** Says why the stories below may be out of date, and nothing when they are not. */
export function FeedNote({ query, refresh }: StoryPages): ReactElement | null {
  if (!useOnline()) {
    return (
      <Callout
        role="alert"
        tone="warning"
        icon="wifi-off"
        title="You are offline"
        body={`${SAVED} Writing needs a connection.`}
      />
    );
  }
  if (!query.error || query.isFetchNextPageError) return null;

  const unreachable = failedAs('unreachable', query.error);
  return (
    <Callout
      role="alert"
      tone="warning"
      icon={unreachable ? 'cloud-off' : undefined}
      title={unreachable ? 'Stories is offline' : 'New stories did not load'}
      body={unreachable ? SAVED : failureMessage(query.error)}
      action={{ label: 'Try again', icon: 'refresh-cw', onPress: () => void refresh() }}
    />
  );
}
