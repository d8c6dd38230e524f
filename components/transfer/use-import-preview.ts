import { useEffect, useState } from 'react';

import { failureMessage } from '@/lib/errors';
import type { Answers, Importer, Preview } from '@/lib/import/importer';
import { paced } from '@/lib/pace';

interface PreviewState {
  share?: number;
  preview?: Preview;
  error?: string;
}

/** Reads the file afresh whenever the answers change, and drops a reading that they outdate. */
export function useImportPreview(
  importer: Importer,
  answers: Answers,
  settled: boolean,
): PreviewState {
  const [latest, setLatest] = useState<PreviewState & { answers: Answers }>();

  useEffect(() => {
    if (!settled) return;
    const job = new AbortController();
    const show = (state: PreviewState): void => {
      if (!job.signal.aborted) setLatest({ ...state, answers });
    };
    importer
      .preview(
        answers,
        paced((share) => show({ share }), job.signal),
      )
      .then(
        (preview) => show({ preview }),
        (failure: unknown) => show({ error: failureMessage(failure) }),
      );
    return () => job.abort();
  }, [importer, answers, settled]);

  return latest?.answers === answers ? latest : {};
}
