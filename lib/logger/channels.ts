import { headingWords, plainWords } from '@/lib/csv/cell-text';
import { readMeasurement } from '@/lib/csv/number-cells';
import type { Row } from '@/lib/csv/slices';
import { cellsAt, type Column, columnsOf, isAside, type Table } from '@/lib/csv/table';
import { type Meaning, meaningOf } from '@/lib/logger/meanings';

const MOST_SENSORS = 40;

/** One series of figures: a column or, where sensors share the rows, one sensor's part of it. */
export interface Channel extends Column {
  id: string;
  meaning: Meaning | undefined;
  sensor?: { index: number; name: string };
  /** Its cells in the table's sample. */
  cells: string[];
}

/** Undefined when the row belongs to another sensor. */
export function cellOf(
  { index, sensor }: Pick<Channel, 'index' | 'sensor'>,
  row: Row,
): string | undefined {
  return sensor && row[sensor.index]?.trim() !== sensor.name ? undefined : (row[index] ?? '');
}

function sensorsIn(columns: readonly Column[], rows: readonly Row[]): Channel['sensor'][] {
  const lists = columns
    .filter(({ words }) => meaningOf(words) === 'sensor')
    .map(({ index }) => [...new Set(cellsAt(rows, index))].map((name) => ({ index, name })))
    .filter(({ length }) => length > 0 && length <= MOST_SENSORS);
  return lists.sort((a, b) => b.length - a.length)[0] ?? [undefined];
}

export function channelsOf(table: Table): Channel[] {
  const [first = []] = table.sample;
  const units = isAside(first) ? first : [];
  const rows = table.sample.slice(units.length > 0 ? 1 : 0);
  const columns = columnsOf(table);
  const sensors = sensorsIn(columns, rows);

  return columns.flatMap((column) => {
    const { index } = column;
    const named = meaningOf(column.words);
    if (named === 'sensor' || named === 'when') return [];
    const parts = named === 'value' || sensors.length > 1 ? sensors : [undefined];
    return parts.flatMap((sensor): Channel[] => {
      const cells = rows.map((row) => cellOf({ index, sensor }, row)?.trim() ?? '').filter(Boolean);
      const figure = cells.find((cell) => readMeasurement(cell) !== null);
      if (figure === undefined && (!named || sensor)) return [];
      const name = sensor ? `${sensor.name}: ${column.name}` : column.name;
      const words = headingWords(`${name} ${units[index] ?? ''}`);
      const unitInCells = plainWords(figure ?? '').replace(/[\d ]+/, '');
      const meaning =
        named && named !== 'value' ? named : meaningOf(`${words} ${unitInCells}`.trim());
      return [{ id: `${index}:${sensor?.name ?? ''}`, index, name, words, meaning, sensor, cells }];
    });
  });
}
