import { useEffect, useState } from 'react';

import { failureMessage } from '@/lib/errors';
import type { Answers, Importer, Preview } from '@/lib/import/importer';
import { paced } from '@/lib/progress';

interface PreviewState {
  share?: number;
  preview?: Preview;
  error?: string;
}

/**
 * Reads the file afresh whenever the answers change, and drops a reading that they outdate. `shown`
 * is the last preview to finish, which holds the screen still until the next is ready.
 */
export function useImportPreview(
  importer: Importer,
  answers: Answers,
  settled: boolean,
): PreviewState & { shown?: Preview } {
  const [latest, setLatest] = useState<PreviewState & { answers: Answers }>();
  const [finished, setFinished] = useState<Preview>();

  useEffect(() => {
    if (!settled) return;
    const job = new AbortController();
    const show = (state: PreviewState): void => {
      if (job.signal.aborted) return;
      setLatest({ ...state, answers });
      if (state.share === undefined) setFinished(state.preview);
    };
    const onProgress = paced((share) => show({ share }), job.signal);
    importer.preview(answers, onProgress).then(
      (preview) => show({ preview }),
      (failure: unknown) => show({ error: failureMessage(failure) }),
    );
    return () => job.abort();
  }, [importer, answers, settled]);

  if (!settled) return {};
  return { ...(latest?.answers === answers && latest), shown: finished };
}
