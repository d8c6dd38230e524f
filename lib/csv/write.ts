import Papa from 'papaparse';

import { FORMULA_START } from '@/lib/csv/cell-text';
import { joinBytes } from '@/lib/join-bytes';
import type { OutgoingFile } from '@/lib/services/files';
import type { DecimalMark } from '@/lib/units/number-text';

export type Cell = string | number | null | undefined;

// Without this mark, Excel takes UTF-8 for the system's own code page.
const BYTE_ORDER_MARK = '\ufeff';

/** Builds a CSV file a few rows at a time, as spreadsheets expect it in the keeper's region. */
export class CsvWriter {
  rowCount = 0;
  private readonly encoder = new TextEncoder();
  private readonly parts = [this.encoder.encode(BYTE_ORDER_MARK)];

  constructor(
    headings: readonly string[],
    private readonly mark: DecimalMark,
  ) {
    this.append([headings]);
  }

  add(rows: readonly (readonly Cell[])[]): void {
    this.rowCount += rows.length;
    if (rows.length > 0) this.append(rows);
  }

  toFile(name: string): OutgoingFile {
    return { name, mimeType: 'text/csv', bytes: joinBytes(this.parts) };
  }

  // Papa Parse's own guard would also turn a loss written with a decimal comma into text.
  private written(cell: Cell): string {
    if (typeof cell === 'number') return String(cell).replace('.', this.mark);
    return cell && FORMULA_START.test(cell) ? `'${cell}` : (cell ?? '');
  }

  private append(rows: readonly (readonly Cell[])[]): void {
    const lines = Papa.unparse(
      rows.map((row) => row.map((cell) => this.written(cell))),
      {
        delimiter: this.mark === ',' ? ';' : ',',
        // Some spreadsheets split at every kind of separator, and some take a quoted number for text.
        quotes: (cell: string) => /[,;\t]/.test(cell) && !/^-?\d+,\d+$/.test(cell),
      },
    );
    this.parts.push(this.encoder.encode(`${lines}\r\n`));
  }
}
