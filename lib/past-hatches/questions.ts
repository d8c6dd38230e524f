import { allBirds } from '@/lib/birds/catalogue';
import { cellText, quoted } from '@/lib/csv/cell-text';
import { isWrittenDate } from '@/lib/csv/date-cells';
import { findDateOrder } from '@/lib/csv/date-order';
import { isNumber, markShownBy, readNumber, readsBothWays } from '@/lib/csv/number-cells';
import type { Row } from '@/lib/csv/slices';
import { cellsAt, type Column } from '@/lib/csv/table';
import { columnOption, dateOrderQuestion, NO_COLUMN_OPTION } from '@/lib/import/common-questions';
import { answered, type Answers, NO_COLUMN, type Question, valuesOf } from '@/lib/import/importer';
import {
  COUNT_FIELDS,
  type Field,
  FIELD_NAMES,
  type FieldColumns,
  FIELDS,
  MONEY_FIELDS,
  recogniseFields,
} from '@/lib/past-hatches/fields';
import { birdQuestion, incubatorQuestion, matchId } from '@/lib/past-hatches/matching';
import type { Farm } from '@/lib/records/farm';
import type { DecimalMark } from '@/lib/units/number-text';

const REQUIRED: readonly Field[] = ['setDate', 'eggsSet', 'hatched'];
const MOST_NAMES = 300;
const ROWS_TRIED = 50;

/** A spreadsheet's rows of data, without its headings and totals. */
export interface HatchSheet {
  columns: readonly Column[];
  rows: readonly Row[];
}

export function chosenColumns(values: Answers): FieldColumns {
  const chosen = FIELDS.filter(
    (field) => values[field] !== undefined && values[field] !== NO_COLUMN,
  );
  return Object.fromEntries(chosen.map((field) => [field, Number(values[field])]));
}

/** The mark that a field's own column shows, or else the file's other figures. */
export function decimalMarks(
  { rows }: HatchSheet,
  columns: FieldColumns,
): Partial<Record<Field, DecimalMark>> {
  const cells = new Map(
    [...COUNT_FIELDS, ...MONEY_FIELDS].map((field) => [field, cellsAt(rows, columns[field])]),
  );
  const ofFile = markShownBy([...cells.values()].flat());
  return Object.fromEntries([...cells].map(([field, own]) => [field, markShownBy(own) ?? ofFile]));
}

function columnQuestions({ columns, rows }: HatchSheet): Question[] {
  const top = rows.slice(0, ROWS_TRIED);
  const found = recogniseFields(columns, ({ index }) => {
    const cells = cellsAt(top, index);
    return cells.filter(isWrittenDate).length > cells.filter(isNumber).length;
  });
  const options = columns.map(({ index, name }) =>
    columnOption(String(index), name, cellsAt(top, index)),
  );
  return FIELDS.map((field) => {
    const required = REQUIRED.includes(field);
    return {
      id: field,
      topic: 'columns',
      label: FIELD_NAMES[field],
      options: required ? options : [NO_COLUMN_OPTION, ...options],
      value: found[field]?.toString() ?? (required ? undefined : NO_COLUMN),
      ask: `No column was recognised as “${FIELD_NAMES[field]}”. Choose it.`,
    };
  });
}

function markQuestions(sheet: HatchSheet, columns: FieldColumns): Question[] {
  const marks = decimalMarks(sheet, columns);
  const example = MONEY_FIELDS.filter((field) => !marks[field])
    .flatMap((field) => cellsAt(sheet.rows, columns[field]))
    .find(readsBothWays);
  if (example === undefined) return [];
  const options = (['.', ','] as const).map((mark) => ({
    value: mark,
    label: mark === '.' ? 'Point' : 'Comma',
    hint: `${example} is ${readNumber(example, mark)}`,
  }));
  const ask = `The file does not settle how to read amounts like ${quoted(example)}.`;
  return [{ id: 'mark', topic: 'spelling', label: 'Decimal mark', options, value: undefined, ask }];
}

/** The first row to bear each different name. */
function namesIn(
  { rows }: HatchSheet,
  subject: 'bird' | 'incubator',
  columns: FieldColumns,
): [string, Row][] {
  const firsts = new Map<string, [string, Row]>();
  for (const row of rows) {
    const cell = row[columns[subject] ?? -1] ?? '';
    const id = matchId(subject, cell);
    if (!firsts.has(id)) firsts.set(id, [cellText(cell), row]);
  }
  return [...firsts.values()];
}

export function hatchQuestions(sheet: HatchSheet, farm: Farm, answers: Answers): Question[] {
  const asked = columnQuestions(sheet).map((question) => answered(question, answers));
  const columns = chosenColumns(valuesOf(asked));
  const names = {
    bird: namesIn(sheet, 'bird', columns),
    incubator: namesIn(sheet, 'incubator', columns),
  };
  const crowded = (['bird', 'incubator'] as const).find(
    (field) => names[field].length > MOST_NAMES,
  );
  if (crowded) {
    const ask = `That column holds more than ${MOST_NAMES} different names. Choose another.`;
    return asked.map((question) =>
      question.id === crowded ? { ...question, value: undefined, ask } : question,
    );
  }

  const dates = [columns.setDate, columns.hatchedOn].flatMap((index) => cellsAt(sheet.rows, index));
  const birds = allBirds(farm.birds);
  const rest = [
    dateOrderQuestion(findDateOrder(dates, false)),
    ...markQuestions(sheet, columns),
    ...names.bird.map(([name]) => birdQuestion(name, birds)),
    ...names.incubator.map(([name, row]) =>
      incubatorQuestion(name, row[columns.incubatorType ?? -1] ?? '', farm.incubators),
    ),
  ];
  return [...asked, ...rest.map((question) => answered(question, answers))];
}
