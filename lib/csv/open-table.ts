import { cellText, headingWords } from '@/lib/csv/cell-text';
import { isWrittenDate } from '@/lib/csv/date-cells';
import { isNumber } from '@/lib/csv/number-cells';
import { nextLineStart, parseLines, type Row, sliceAt } from '@/lib/csv/slices';
import { refuseSplitNumbers } from '@/lib/csv/split-numbers';
import { filled, isEmpty, MOST_COLUMNS, type Table } from '@/lib/csv/table';
import { KeeperError } from '@/lib/errors';

/** The comma comes last, as it also turns up in the numbers of files that it does not separate. */
const SEPARATORS = ['\t', ';', '|', ','];
const TOP = { length: 16_384, rows: 120 };
const PROBES = { count: 48, length: 512 };

function isRecord(row: Row): boolean {
  const cells = filled(row);
  const numbers = cells.filter(isNumber).length;
  return numbers > 1 || (numbers === 1 && cells.some(isWrittenDate));
}

/** How many different things that the import wants are named by these headings. */
type Recogniser = (headings: readonly string[]) => number;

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
