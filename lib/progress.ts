/** Told the share of a long job that is done, from 0 to 1. */
export type Progress = (share: number) => void | Promise<void>;

const LONGEST_HOLD_MS = 50;

/**
 * A progress report that lets the screen draw and take taps during a long job. It waits on a timer,
 * since a promise alone would keep the thread, and rejects once the signal is aborted.
 */
export function paced(show?: (share: number) => void, signal?: AbortSignal): Progress {
  let heldSince = performance.now();
  return async (share) => {
    if (performance.now() - heldSince >= LONGEST_HOLD_MS) {
      show?.(share);
      await new Promise((resolve) => setTimeout(resolve, 0));
      heldSince = performance.now();
    }
    if (signal?.aborted) throw new Error('The job is no longer wanted');
  };
}

/** Reports one stage of a job as its stretch of the whole. */
export function stage(onProgress: Progress | undefined, from: number, to: number): Progress {
  return (share) => onProgress?.(from + share * (to - from));
}
