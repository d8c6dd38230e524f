import type { Progress } from '@/lib/store/documents';

/** Reports one stage of a job as its stretch of the whole. */
export function stage(onProgress: Progress | undefined, from: number, to: number): Progress {
  return (share) => onProgress?.(from + share * (to - from));
}
