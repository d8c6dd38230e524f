import { cellText, quoted } from '@/lib/csv/cell-text';
import { calendarDateOf, DATE_ORDERS, type DateOrder, readDay } from '@/lib/csv/date-cells';
import type { OrderFinding } from '@/lib/csv/date-order';
import { longDate } from '@/lib/dates/format';
import { type Answers, NO_COLUMN, type Question } from '@/lib/import/importer';

type Option = Question['options'][number];

const ORDER_NAMES: Record<DateOrder, string> = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
};

export const NO_COLUMN_OPTION: Option = { value: NO_COLUMN, label: 'None' };

/** A column with its first few values, by which one without a name can be told apart. */
export function columnOption(value: string, label: string, cells: readonly string[]): Option {
  const hint = cells
    .slice(0, 3)
    .map((cell) => cellText(cell.slice(0, 30)))
    .join(' · ');
  return { value, label: label.slice(0, 80), hint: hint || 'Empty' };
}

/** There is nothing to choose when every date spells itself out, as 2027-03-01 and 1 Mar 2027 do. */
export function dateOrderQuestion({ order, example }: OrderFinding): Question {
  const ask = `The file does not settle how to read dates like ${quoted(example ?? '')}.`;
  const question = {
    id: 'order',
    topic: 'spelling',
    label: 'Date order',
    value: order,
    ask,
  } as const;
  if (example === undefined)
    return { ...question, options: [{ value: 'ymd', label: 'Clear as written' }] };
  const options = DATE_ORDERS.flatMap((value) => {
    const day = readDay(example, value);
    if (day === null && value === 'ymd') return [];
    const meaning = day === null ? 'not a date' : longDate(calendarDateOf(day));
    return { value, label: ORDER_NAMES[value], hint: `${example} is ${meaning}` };
  });
  return { ...question, options };
}

export function chosenOrder(values: Answers): DateOrder {
  return DATE_ORDERS.find((order) => order === values.order) ?? 'ymd';
}
