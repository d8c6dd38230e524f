import type { z } from 'zod';

/** Shows the problem, if there is one, beside the field being checked or the one at `path`. */
export function refuse(
  context: z.RefinementCtx,
  problem: string | null,
  ...path: PropertyKey[]
): void {
  if (problem) context.addIssue({ code: 'custom', message: problem, path });
}
