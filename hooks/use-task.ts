import { useRef, useState } from 'react';

import { failureMessage } from '@/lib/errors';

interface Task {
  /** Resolves to whether the action succeeded. While one is running, another is not started. */
  run: (action: () => unknown) => Promise<boolean>;
  busy: boolean;
  /** Why the last action failed, in words for the keeper. */
  error: string | null;
}

export function useTask(): Task {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  // State alone would let a second tap through before the next render.
  const running = useRef(false);

  async function run(action: () => unknown): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    setError(null);
    let succeeded = true;
    try {
      await action();
    } catch (failure) {
      succeeded = false;
      setError(failureMessage(failure));
    }
    running.current = false;
    setBusy(false);
    return succeeded;
  }

  return { run, busy, error };
}
