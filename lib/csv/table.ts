import { cellText, headingWords } from '@/lib/csv/cell-text';
import { isWrittenDate } from '@/lib/csv/date-cells';
import { isNumber } from '@/lib/csv/number-cells';
import { nextLineStart, parseLines, type Row, sliceAt } from '@/lib/csv/slices';
import { KeeperError } from '@/lib/errors';
import type { Progress } from '@/lib/progress';

/** The comma comes last, as it also turns up in the numbers of files that it does not separate. */
const SEPARATORS = ['\t', ';', '|', ','];
const TOP = { length: 16_384, rows: 120 };
const PROBES = { count: 48, length: 512 };
const MOST_COLUMNS = 200;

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

/** How many different things that the import wants are named by these headings. */
type Recogniser = (headings: readonly string[]) => number;

function filled(row: Row): string[] {
  return row.slice(0, MOST_COLUMNS).filter((cell) => cell.trim() !== '');
}

function isEmpty(row: Row): boolean {
  return row.every((cell) => cell.trim() === '');
}

function isRecord(row: Row): boolean {
  const cells = filled(row);
  const numbers = cells.filter(isNumber).length;
  return numbers > 1 || (numbers === 1 && cells.some(isWrittenDate));
}

/** The first of the items that score highest. */
function highest<T>(items: readonly T[], score: (item: T) => number): T | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

function findSeparator(text: string, recognise: Recogniser): string {
  const top = text.slice(0, TOP.length);
  const best = highest(SEPARATORS, (separator) => {
    const rows = parseLines(top, separator)
      .data.slice(0, TOP.rows)
      .map(filled)
      .filter((row) => row.length > 1);
    const named = rows.some((row) => recognise(row.map(headingWords)) > 1);
    const dated = rows.filter((row) => row.some(isWrittenDate)).length;
    return (dated + Number(named)) * TOP.rows + rows.length;
  });
  return best ?? ',';
}

/** The index of the row that names the columns, or −1. */
function findHeader(rows: readonly Row[], recognise: Recogniser): number {
  const candidates = rows
    .map((row, index) => ({ cells: filled(row), index }))
    .filter(({ cells }) => cells.length > 1 && !isRecord(cells) && !cells.some(isWrittenDate))
    .map((row) => ({ ...row, known: recognise(row.cells.map(headingWords)) }));
  const best = highest(candidates, ({ known, cells }) => known * MOST_COLUMNS + cells.length);
  if (best && best.known > 1) return best.index;
  const first = rows.findIndex(isRecord);
  const above = candidates.filter(({ index }) => index < first).slice(-2);
  const widest = highest(above, ({ cells }) => cells.length);
  return widest && widest.cells.length * 2 > filled(rows[first] ?? []).length ? widest.index : -1;
}

function probe(text: string, from: number, separator: string): Row[] {
  const step = Math.max(PROBES.length, Math.ceil((text.length - from) / PROBES.count));
  const rows: Row[] = [];
  for (let at = from; at < text.length; at += step) {
    const start = nextLineStart(text, at);
    // The last row may be cut short.
    rows.push(...parseLines(text.slice(start, start + PROBES.length), separator).data.slice(0, -1));
  }
  return rows;
}

/** Whether a row is too wide because commas have cut its numbers in two, as in 37,5. */
export function hasSplitNumbers({ separator, headings }: Table, row: Row): boolean {
  if (separator !== ',' || headings.length === 0 || row.length <= headings.length) return false;
  const cells = row.map((cell) => cell.trim());
  return (
    cells.some(
      (cell, index) => /^-?\d+$/.test(cell) && /^\d+(?![\d:/.-])/.test(cells[index + 1] ?? ''),
    ) && !cells.some((cell) => /^-?\d+[.,]\d+$/.test(cell))
  );
}

function refuseSplitNumbers(table: Table): void {
  const { sample } = table;
  if (sample.filter((row) => hasSplitNumbers(table, row)).length * 2 > sample.length) {
    throw new KeeperError(
      'This file uses the comma both between columns and as the decimal mark, so 37,5 cannot be told from 37 and 5. Export it again with semicolons between columns, or with a decimal point.',
    );
  }
}

function withoutPadding(row: Row): string[] {
  return row.slice(0, row.map((cell) => cell.trim() !== '').lastIndexOf(true) + 1);
}

/** A spreadsheet hides split numbers when it saves such a file again, by padding the header. */
export function refusePaddedSplitNumbers(table: Table): void {
  const headings = withoutPadding(table.headings);
  const sample = table.sample.map((row) =>
    withoutPadding(row).map((cell) => cell.replace(/\.0+$/, '')),
  );
  refuseSplitNumbers({ ...table, separator: ',', headings, sample });
}

/** Finds the separator and the header, reading only a little of a long file. */
export function openTable(text: string, recognise: Recogniser): Table {
  if (!/\S/.test(text)) throw new KeeperError('This file is empty. Export it again.');
  const separator = findSeparator(text, recognise);
  const top = parseLines(text.slice(0, TOP.length), separator).data.slice(0, TOP.rows);
  const header = findHeader(top, recognise);
  const start = header >= 0 ? header + 1 : top.findIndex(isRecord);
  if (start < 0) {
    throw new KeeperError(
      'No table was found in this file. Export or save it as CSV (UTF-8), then choose it again.',
    );
  }
  const { rows, end } = sliceAt(text, 0, separator, 0);
  const sample = [...rows.slice(start), ...probe(text, end, separator)].filter(
    (row) => !isEmpty(row),
  );
  if (sample.length === 0)
    throw new KeeperError('This file has column names but no rows under them.');
  const headings = (rows[header] ?? []).map(cellText);
  const table = { text, separator, headings, preamble: rows.slice(0, start), sample };
  refuseSplitNumbers(table);
  return table;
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
