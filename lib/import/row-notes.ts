import { sumOf } from '@/lib/units/rounding';

/** A skipped row needs nothing done. A refused one has a fault. A partial one was still taken. */
export type Verdict = 'skipped' | 'refused' | 'partial';

export interface RowNote {
  verdict: Verdict;
  reason: string;
  count: number;
  /** The numbers of the first few rows. */
  rows: number[];
  /** An example, or the dates concerned. */
  detail?: string;
}

export const ASIDE_REASON = 'A heading, note or total.';
export const SPLIT_REASON =
  'More cells than there are columns. A comma may have split a number or a name.';

const ROWS_NAMED = 12;

/** Gathers the rows that were not taken as they stood, by reason. */
export class RowNotes {
  private readonly byReason = new Map<string, RowNote>();

  add(verdict: Verdict, reason: string, row: number, count = 1): RowNote {
    let note = this.byReason.get(reason);
    if (!note) {
      note = { verdict, reason, count: 0, rows: [] };
      this.byReason.set(reason, note);
    }
    // Once a row has gone unnamed, naming later ones would suggest that it was taken.
    if (note.rows.length === note.count && note.count < ROWS_NAMED) note.rows.push(row);
    note.count += count;
    return note;
  }

  list(): RowNote[] {
    return [...this.byReason.values()];
  }
}

export function rowsWith(verdict: Verdict, notes: readonly RowNote[]): number {
  return sumOf(notes, (note) => (note.verdict === verdict ? note.count : 0));
}

/** "Row 4", "Rows 2–5, 9" or "Rows 2–13 and 287 more". */
export function rowNumbers({ rows, count }: RowNote, countText: (count: number) => string): string {
  const spans = rows.flatMap((row, index) => {
    if (rows[index - 1] === row - 1) return [];
    const last = rows.find((other, at) => at >= index && rows[at + 1] !== other + 1);
    return last === row ? `${row}` : `${row}–${last}`;
  });
  const more = count > rows.length ? ` and ${countText(count - rows.length)} more` : '';
  return `${count === 1 ? 'Row' : 'Rows'} ${spans.join(', ')}${more}`;
}
