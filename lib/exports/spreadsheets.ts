import { type Cell, CsvWriter } from '@/lib/csv/write';
import { batchSheet } from '@/lib/exports/batch-rows';
import type { ExportedFile, ExportJob } from '@/lib/exports/export-job';
import { moneySheet, readingSheet } from '@/lib/exports/entry-rows';
import type { Batch } from '@/lib/records/batch';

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
  for (let start = 0; start < batches.length; start += BATCHES_AT_A_TIME) {
    await onProgress(start / batches.length);
    writer.add(await sheet.rowsOf(batches.slice(start, start + BATCHES_AT_A_TIME)));
  }
  return { file: writer.toFile(name), contents: format.counted(writer.rowCount, 'row') };
}
