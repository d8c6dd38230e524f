import Papa from 'papaparse';

import { KeeperError } from '@/lib/errors';

export type Row = readonly string[];

const SLICE_LENGTH = 32_768;
const LONGEST_ROW = 1_000_000;

interface Slice {
  rows: Row[];
  /** Where the next slice starts. */
  end: number;
}

/** Just past the first line end at or after `from`, or the end of the text. */
export function nextLineStart(text: string, from: number): number {
  const lineEnd = /\r\n?|\n/g;
  lineEnd.lastIndex = from;
  return lineEnd.test(text) ? lineEnd.lastIndex : text.length;
}

export function parseLines(lines: string, separator: string): Papa.ParseResult<string[]> {
  // Papa Parse takes one kind of line end, and sees a quotation mark only straight after a separator.
  const tidy = lines
    .replace(/\r\n?/g, '\n')
    .replace(new RegExp(`[${separator}] +(?="[^"])`, 'g'), separator);
  const whole = tidy.endsWith('\n') ? tidy.slice(0, -1) : tidy;
  return Papa.parse<string[]>(whole, { delimiter: separator, newline: '\n' });
}

/**
 * The whole rows of a short stretch of text. Papa Parse's own chunking copies the rest of the text
 * for each chunk, which on Hermes makes the time grow with the square of the file.
 */
export function sliceAt(text: string, start: number, separator: string, rowsBefore: number): Slice {
  for (let length = SLICE_LENGTH; ; length = Math.ceil(length * 1.1)) {
    const end = nextLineStart(text, start + length);
    const tooLong = end - start > LONGEST_ROW;
    const { data, errors } = parseLines(
      text.slice(start, Math.min(end, start + LONGEST_ROW)),
      separator,
    );
    // A stray quotation mark does harm only where it swallows the rows after it.
    const fault = errors.find(
      ({ code, row = 0 }) =>
        code === 'MissingQuotes' || data[row]?.some((cell) => cell.includes('\n')),
    );
    if (!fault && !tooLong) return { rows: data, end };
    if (tooLong || end === text.length || fault?.code === 'InvalidQuotes') {
      const row = rowsBefore + (fault?.row ?? data.length - 1) + 1;
      const cause = fault ? 'opens a quotation mark that is not closed' : 'is too long to read';
      throw new KeeperError(`Row ${row} ${cause}. Mend that row and choose the file again.`);
    }
  }
}
