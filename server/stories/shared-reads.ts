interface Turn<T> {
  started: boolean;
  result: Promise<T>;
}

/**
 * Lets callers who want the same thing at the same moment share one read. Nobody joins a read that
 * has already started, so an answer is never older than its request.
 */
export function createSharedReads<T>(): (key: string, read: () => Promise<T>) => Promise<T> {
  const latest = new Map<string, Turn<T>>();

  return (key, read) => {
    const ahead = latest.get(key);
    if (ahead && !ahead.started) return ahead.result;

    async function take(): Promise<T> {
      await ahead?.result.catch(() => undefined);
      turn.started = true;
      try {
        return await read();
      } finally {
        if (latest.get(key) === turn) latest.delete(key);
      }
    }
    const turn: Turn<T> = { started: false, result: take() };
    latest.set(key, turn);
    return turn.result;
  };
}
