import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { Loader } from '@/components/ui/loader';
import { ScrollBody } from '@/components/ui/scroll-body';
import type { Loaded } from '@/hooks/use-logs';

interface AwaitedLogsProps {
  logs: Loaded<unknown>[];
}

/** Fills a tab until its logs are read, so that a failed read never looks like an empty log. */
export function AwaitedLogs({ logs }: AwaitedLogsProps): ReactElement {
  const error = logs.find((log) => log.error)?.error;
  if (!error) return <Loader />;
  return (
    <ScrollBody className="grow">
      <ErrorState
        title="The log could not be opened"
        body={error}
        onRetry={() => logs.forEach(({ retry }) => retry())}
      />
    </ScrollBody>
  );
}
