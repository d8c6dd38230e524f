import { headingWords } from '@/lib/csv/cell-text';
import { isWrittenDate } from '@/lib/csv/date-cells';
import { isNumber } from '@/lib/csv/number-cells';
import { type Row, sliceAt } from '@/lib/csv/slices';
import type { Progress } from '@/lib/progress';

export const MOST_COLUMNS = 200;

export interface Table {
  text: string;
  separator: string;
  /** Empty when the file has no header. */
  headings: string[];
  /** The titles above the data, and the header itself. */
  preamble: Row[];
  /** The opening rows of the data, and some from all through the file. */
  sample: Row[];
}

export function filled(row: Row): string[] {
  return row.slice(0, MOST_COLUMNS).filter((cell) => cell.trim() !== '');
}

export function isEmpty(row: Row): boolean {
  return row.every((cell) => cell.trim() === '');
}

export interface Column {
  index: number;
  /** Its heading, or else "Column 3". */
  name: string;
  words: string;
}

/** The columns that have a name or a value. */
export function columnsOf({ headings, sample }: Table): Column[] {
  const width = sample.reduce((widest, row) => Math.max(widest, row.length), headings.length);
  return Array.from({ length: Math.min(width, MOST_COLUMNS) }, (_, index) => index)
    .filter((index) => headings[index] || sample.some((row) => row[index]?.trim()))
    .map((index) => {
      const heading = headings[index] ?? '';
      return { index, name: heading || `Column ${index + 1}`, words: headingWords(heading) };
    });
}

/** One column's cells, without the empty ones. */
export function cellsAt(rows: readonly Row[], index: number | undefined): string[] {
  return index === undefined ? [] : rows.map((row) => row[index]?.trim() ?? '').filter(Boolean);
}

/** Visits each row of data that is not empty, with its number as a spreadsheet would show it. */
export async function eachRow(
  { text, separator, preamble }: Table,
  visit: (row: Row, number: number) => void,
  onProgress: Progress,
): Promise<void> {
  let number = 0;
  for (let start = 0; start < text.length;) {
    const { rows, end } = sliceAt(text, start, separator, number);
    for (const row of rows) {
      number += 1;
      if (number > preamble.length && !isEmpty(row)) visit(row, number);
    }
    start = end;
    await onProgress(end / text.length);
  }
}

/** Whether a row with no readable date is a heading, a note or a total, and not a faulty record. */
export function isAside(row: Row): boolean {
  const cells = filled(row);
  if (cells.some(isWrittenDate)) return false;
  const total =
    /^(\d{4} |grand |sub ?)?(total[es]?|sum(me)?|gesamt|average|avg|mean|min(imum)?|max(imum)?)\b/;
  return (
    cells.length === 1 ||
    !cells.some(isNumber) ||
    cells.some((cell) => total.test(headingWords(cell)))
  );
}
