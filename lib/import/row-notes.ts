import { sumOf } from '@/lib/units/rounding';

/** A skipped row needs nothing done. A refused one has a fault. A partial one was still taken. */
export type Verdict = 'skipped' | 'refused' | 'partial';

export interface RowNote {
  verdict: Verdict;
  reason: string;
  count: number;
  /** The first few unbroken runs of row numbers. */
  spans: [first: number, last: number][];
  /** An example, or the dates concerned. */
  detail?: string;
}

export const ASIDE_REASON = 'A heading, note or total.';
export const SPLIT_REASON =
  'More cells than there are columns. A comma may have split a number or a name.';

const SPANS_NAMED = 20;

/** Gathers the rows that were not taken as they stood, by reason. */
export class RowNotes {
  private readonly byReason = new Map<string, RowNote>();

  /** `count` differs from the length of the run where other rows lie between these. */
  add(verdict: Verdict, reason: string, first: number, last = first, count = 1): RowNote {
    let note = this.byReason.get(reason);
    if (!note) {
      note = { verdict, reason, count: 0, spans: [] };
      this.byReason.set(reason, note);
    }
    note.count += count;
    const end = last - first + 1 === count ? last : first;
    const latest = note.spans.at(-1);
    if (latest?.[1] === first - 1) latest[1] = end;
    else if (note.spans.length < SPANS_NAMED) note.spans.push([first, end]);
    return note;
  }

  list(): RowNote[] {
    return [...this.byReason.values()];
  }
}

export function rowsWith(verdict: Verdict, notes: readonly RowNote[]): number {
  return sumOf(notes, (note) => (note.verdict === verdict ? note.count : 0));
}

/** "Row 4", "Rows 2–5, 9" or "Rows 2, 4, 6 and 287 more". */
export function rowNumbers(
  { spans, count }: RowNote,
  countText: (count: number) => string,
): string {
  const named = spans.map(([first, last]) => (first === last ? first : `${first}–${last}`));
  const unnamed = count - sumOf(spans, ([first, last]) => last - first + 1);
  const more = unnamed > 0 ? ` and ${countText(unnamed)} more` : '';
  return `${count === 1 ? 'Row' : 'Rows'} ${named.join(', ')}${more}`;
}
