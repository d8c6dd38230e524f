import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import type { IconName } from '@/components/ui/icon';
import { Loader } from '@/components/ui/loader';
import { Overlay } from '@/components/ui/overlay';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { BackupRefusal } from '@/lib/backup/format';
import { failureMessage } from '@/lib/errors';
import { paced, type Progress } from '@/lib/progress';

/** Names the step that a job has reached, and gives it somewhere to report progress. */
export type BeginStep = (label: string) => Progress;

type JobState<T> = { label: string; share?: number } | { error: unknown } | { result: T };

interface JobSheetProps<T> {
  title: string;
  icon: IconName;
  /** Starts when the sheet opens. Closing the sheet stops it at its next step or report. */
  job: (begin: BeginStep) => Promise<T>;
  onClose: () => void;
  /** The sheet that takes over once the job is done. */
  children: (result: T, runAgain: () => void) => ReactNode;
}

export function JobSheet<T>({
  title,
  icon,
  job,
  onClose,
  children,
}: JobSheetProps<T>): ReactElement {
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<JobState<T>>({ label: 'Starting' });

  const start = useEffectEvent((signal: AbortSignal) => {
    job((label) => {
      if (signal.aborted) throw new Error('The sheet was closed');
      setState({ label });
      return paced((share) => setState({ label, share }), signal);
    }).then(
      (result) => setState({ result }),
      (error: unknown) => setState({ error }),
    );
  });

  useEffect(() => {
    const closing = new AbortController();
    start(closing.signal);
    return () => closing.abort();
  }, [attempt]);

  const runAgain = (): void => setAttempt(attempt + 1);

  // One overlay around them all, so that the phone keeps one window from start to finish.
  return (
    <Overlay label={title} onClose={onClose}>
      {'label' in state && (
        <Sheet title={title} icon={icon} onClose={onClose} className="min-h-40 justify-center">
          {state.share === undefined ? (
            <Loader label={state.label} />
          ) : (
            <>
              <ProgressBar label={state.label} value={state.share} />
              <Text variant="overline" className="text-center">
                {state.label}
              </Text>
            </>
          )}
        </Sheet>
      )}
      {'error' in state && (
        <FailureSheet title={title} error={state.error} onRetry={runAgain} onClose={onClose} />
      )}
      {'result' in state && children(state.result, runAgain)}
    </Overlay>
  );
}

interface FailureSheetProps {
  title: string;
  error: unknown;
  onRetry: () => void;
  onClose: () => void;
}

function FailureSheet({ title, error, onRetry, onClose }: FailureSheetProps): ReactElement {
  const refused = error instanceof BackupRefusal;
  return (
    <Sheet
      title={refused ? 'Backup file not recognised' : title}
      icon="alert-triangle"
      tone="danger"
      onClose={onClose}
      footer={
        refused ? (
          <Button label="OK" variant="outline" onPress={onClose} />
        ) : (
          <Button label="Try again" icon="refresh-cw" onPress={onRetry} />
        )
      }
    >
      <FailureBanner message={failureMessage(error)} />
      <Text variant="muted">Nothing on this phone has changed.</Text>
    </Sheet>
  );
}
