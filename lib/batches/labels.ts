import type { Batch } from '@/lib/records/batch';
import { nameKey } from '@/lib/text';

/** The breeds or egg sources typed before, latest first, each in one spelling. */
export function earlierLabels(batches: readonly Batch[], field: 'breed' | 'eggSource'): string[] {
  const spellings = new Map<string, string>();
  for (const label of new Set(batches.map((batch) => batch[field]).reverse())) {
    if (label && !spellings.has(nameKey(label))) spellings.set(nameKey(label), label);
  }
  return [...spellings.values()];
}

/** "sussex" becomes the "Sussex" already in use, so that one breed is never counted as two. */
export function usualSpelling(typed: string, earlier: readonly string[]): string | undefined {
  return earlier.find((label) => nameKey(label) === nameKey(typed)) ?? (typed.trim() || undefined);
}
