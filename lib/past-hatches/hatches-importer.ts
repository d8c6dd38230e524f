import { quoted } from '@/lib/csv/cell-text';
import { openTable } from '@/lib/csv/open-table';
import type { Row } from '@/lib/csv/slices';
import { hasSplitNumbers } from '@/lib/csv/split-numbers';
import { columnsOf, eachRow, isAside, type Table } from '@/lib/csv/table';
import { KeeperError } from '@/lib/errors';
import { chosenOrder } from '@/lib/import/common-questions';
import { type Answers, type Importer, type Preview, valuesOf } from '@/lib/import/importer';
import { ASIDE_REASON, type RowNote, RowNotes, SPLIT_REASON } from '@/lib/import/row-notes';
import { BatchMaker, type Destination } from '@/lib/past-hatches/batch-maker';
import { describeHatches } from '@/lib/past-hatches/describe';
import { countFields } from '@/lib/past-hatches/fields';
import { type HatchLayout, HatchRow } from '@/lib/past-hatches/hatch-row';
import {
  chosenColumns,
  decimalMarks,
  hatchQuestions,
  type HatchSheet,
} from '@/lib/past-hatches/questions';
import { alreadyKept } from '@/lib/past-hatches/repeats';
import { saveHatches } from '@/lib/past-hatches/save-hatches';
import type { Progress } from '@/lib/progress';
import type { Batch } from '@/lib/records/batch';
import type { Format } from '@/lib/units/format';

export const MOST_HATCHES = 10_000;
const ROWS_AT_A_TIME = 100;

interface NumberedSheet extends HatchSheet {
  numbers: number[];
  /** About the rows that are left out of `rows`. */
  notes: RowNote[];
}

async function readSheet(
  table: Table,
  format: Format,
  onProgress: Progress,
): Promise<NumberedSheet> {
  const rows: Row[] = [];
  const numbers: number[] = [];
  const notes = new RowNotes();
  const width = table.headings.length || Infinity;
  await eachRow(
    table,
    (row, number) => {
      if (isAside(row)) {
        notes.add('skipped', ASIDE_REASON, number);
      } else if (hasSplitNumbers(table, row) || row.slice(width).some((cell) => cell.trim())) {
        notes.add('refused', SPLIT_REASON, number);
      } else {
        rows.push(row);
        numbers.push(number);
      }
      if (rows.length > MOST_HATCHES) {
        throw new KeeperError(
          `This file has more than ${format.count(MOST_HATCHES)} hatches. Split it into smaller files.`,
        );
      }
    },
    onProgress,
  );
  return { columns: columnsOf(table), rows, numbers, notes: notes.list() };
}

async function preview(
  sheet: NumberedSheet,
  values: Answers,
  destination: Destination,
  onProgress: Progress,
): Promise<Preview> {
  const columns = chosenColumns(values);
  const layout: HatchLayout = {
    columns,
    order: chosenOrder(values),
    marks: decimalMarks(sheet, columns),
    mark: values.mark === ',' ? ',' : '.',
  };
  const maker = new BatchMaker(values, destination);
  const notes = new RowNotes();
  const numbers = new Map<Batch, number>();

  for (const [index, cells] of sheet.rows.entries()) {
    const row = new HatchRow(cells, layout);
    const number = sheet.numbers[index] ?? 0;
    try {
      const batch = maker.make(row);
      if (batch) numbers.set(batch, number);
      else notes.add('skipped', `You chose to leave out ${quoted(row.cell('bird'))}.`, number);
    } catch (fault) {
      if (!(fault instanceof KeeperError)) throw fault;
      notes.add('refused', fault.message, number);
    }
    if (index % ROWS_AT_A_TIME === 0) await onProgress(index / sheet.rows.length);
  }

  const repeats = alreadyKept([...numbers.keys()], destination.farm.batches);
  const batches: Batch[] = [];
  for (const [batch, number] of numbers) {
    if (repeats.has(batch))
      notes.add(
        'skipped',
        'Already in Pipday, with the same date, bird, breed, incubator and eggs.',
        number,
      );
    else batches.push(batch);
  }
  const incubators = maker.incubatorsFor(batches);
  const unused = sheet.columns.filter(({ index }) => !Object.values(columns).includes(index));
  return {
    ...describeHatches(batches, unused, destination.format),
    notes: [...sheet.notes, ...notes.list()],
    save: (store) => saveHatches(store, { batches, incubators }),
  };
}

export async function openHatchesFile(
  text: string,
  destination: Destination,
  onProgress: Progress,
): Promise<Importer> {
  const sheet = await readSheet(openTable(text, countFields), destination.format, onProgress);
  const questions: Importer['questions'] = (answers) =>
    hatchQuestions(sheet, destination.farm, answers);
  return {
    questions,
    preview: (answers, onPreviewProgress) =>
      preview(sheet, valuesOf(questions(answers)), destination, onPreviewProgress),
  };
}
