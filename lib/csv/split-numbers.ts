import type { Row } from '@/lib/csv/slices';
import type { Table } from '@/lib/csv/table';
import { KeeperError } from '@/lib/errors';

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

export function refuseSplitNumbers(table: Table): void {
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
