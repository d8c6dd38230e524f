import { type Cell, CsvWriter } from '@/lib/csv/write';
import { batchSheet } from '@/lib/exports/batch-rows';
import type { ExportedFile, ExportJob } from '@/lib/exports/export-job';
import { moneySheet, readingSheet } from '@/lib/exports/entry-rows';
import type { Batch } from '@/lib/records/batch';
import { slicesOf } from '@/lib/slices-of';

const BATCHES_AT_A_TIME = 20;

export interface Spreadsheet {
  headings: string[];
  rowsOf(batches: readonly Batch[]): Cell[][] | Promise<Cell[][]>;
}

const SHEETS = { batches: batchSheet, readings: readingSheet, money: moneySheet };

export async function spreadsheetFile(
  kind: keyof typeof SHEETS,
  name: string,
  job: ExportJob,
): Promise<ExportedFile> {
  const { batches, format, onProgress } = job;
  const sheet = SHEETS[kind](job);
  const writer = new CsvWriter(sheet.headings, format.decimalMark);
  const slices = slicesOf(batches, BATCHES_AT_A_TIME);
  for (const [index, slice] of slices.entries()) {
    await onProgress(index / slices.length);
    writer.add(await sheet.rowsOf(slice));
  }
  return { file: writer.toFile(name), contents: format.counted(writer.rowCount, 'row') };
}
