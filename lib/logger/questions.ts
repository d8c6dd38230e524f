import { plainWords } from '@/lib/csv/cell-text';
import {
  isShareOfDay,
  isWrittenDate,
  readDay,
  splitDateCell,
  splitTimeCell,
} from '@/lib/csv/date-cells';
import { findDateOrder } from '@/lib/csv/date-order';
import { readMeasurement } from '@/lib/csv/number-cells';
import { cellsAt, type Column, columnsOf, type Table } from '@/lib/csv/table';
import { columnOption, dateOrderQuestion, NO_COLUMN_OPTION } from '@/lib/import/common-questions';
import { answered, type Answers, NO_COLUMN, type Question } from '@/lib/import/importer';
import { cellOf, type Channel } from '@/lib/logger/channels';
import { likeliest, meaningOf, unitNamedIn } from '@/lib/logger/meanings';
import type { Measure } from '@/lib/logger/runs';
import { LIMITS } from '@/lib/records/kinds';
import { type TemperatureUnit, toCelsius } from '@/lib/units/temperature';

const CELLS_TRIED = 20;
const UNITS: readonly TemperatureUnit[] = ['C', 'F'];

function mostly(
  table: Table,
  { index }: Pick<Column, 'index'>,
  test: (cell: string) => boolean,
): boolean {
  const cells = cellsAt(table.sample.slice(0, CELLS_TRIED), index);
  return cells.length > 0 && cells.filter(test).length * 2 >= cells.length;
}

export function hasTimes(table: Table, index: number): boolean {
  return mostly(table, { index }, (cell) => splitDateCell(cell).time !== null);
}

export function holdsSharesOfDay({ sample }: Table, index: number | undefined): boolean {
  const figures = cellsAt(sample, index).filter((cell) => /^\d/.test(cell));
  return figures.every(isShareOfDay) && figures.some((cell) => cell.length > '0.30'.length);
}

function whenQuestions(table: Table, answers: Answers): [date: Question, time: Question] {
  const columns = columnsOf(table);
  const options = columns.map(({ index, name }) =>
    columnOption(String(index), name, cellsAt(table.sample.slice(0, CELLS_TRIED), index)),
  );
  const named = columns.filter(({ words }) => meaningOf(words) === 'when');
  const dates =
    [...named, ...columns].find((column) => mostly(table, column, isWrittenDate)) ??
    named.find((column) =>
      mostly(table, column, (cell) => readDay(splitDateCell(cell).date, 'ymd') !== null),
    );
  const times =
    named.find((column) => {
      const shares = holdsSharesOfDay(table, column.index);
      return (
        column !== dates &&
        mostly(table, column, (cell) => splitTimeCell(cell, shares).time !== null)
      );
    }) ?? columns.find((column) => mostly(table, column, (cell) => /^\d\d?:\d\d/.test(cell)));

  const date = answered(
    {
      id: 'date',
      topic: 'columns',
      label: 'Date',
      options,
      value: dates && String(dates.index),
      ask: 'No column of dates was found. Choose it, or export the log again with dates and times.',
    },
    answers,
  );
  const timed = cellsAt(table.sample, Number(date.value)).some((cell) => splitDateCell(cell).time);
  const time = answered(
    {
      id: 'time',
      topic: 'columns',
      label: 'Time',
      options: [{ value: NO_COLUMN, label: 'With the date' }, ...options],
      value: times && !timed ? String(times.index) : NO_COLUMN,
      ask: 'Choose the column that holds the time of day.',
    },
    answers,
  );
  return [date, time];
}

function measureQuestion(table: Table, channels: readonly Channel[], measure: Measure): Question {
  const candidates = channels.filter(({ meaning }) => meaning === measure);
  const options = channels.map(({ id, name, cells }) => columnOption(id, name, cells));
  const optional = measure === 'humidity';
  const unnamed = table.headings.length === 0;
  // Where the names did not give away the temperature, they may be hiding the humidity too.
  const telling = channels.length < 2 || channels.some(({ meaning }) => meaning === 'temperature');
  const unplugged = candidates.every(({ cells }) => !cells.some(readMeasurement));
  const absent = optional && unplugged && telling;
  const cause = unnamed ? 'This file has no column names.' : `No ${measure} column was found.`;
  return {
    id: measure,
    topic: 'columns',
    label: optional ? 'Humidity' : 'Temperature',
    options: optional ? [NO_COLUMN_OPTION, ...options] : options,
    value: absent ? NO_COLUMN : likeliest(candidates)?.id,
    ask:
      candidates.length > 1
        ? `This file has more than one ${measure}. Choose the one measured beside the eggs.`
        : `${cause} If a column holds the ${measure}, choose it.`,
  };
}

/** The unit in the column's name, beside its figures, in a column of its own or in the titles. */
function statedUnit(table: Table, channel: Channel): TemperatureUnit | undefined {
  const row = table.sample.find((cells) => readMeasurement(cellOf(channel, cells) ?? '') !== null);
  const unitColumn = columnsOf(table).find(({ words }) => /\bunits?\b/.test(words));
  const places = [
    row?.[channel.index],
    row?.[unitColumn?.index ?? channel.index + 1]?.replace(/.*\d.*/, ''),
    table.preamble
      .slice(0, table.headings.length > 0 ? -1 : undefined)
      .flat()
      .join(' '),
  ];
  return [channel.words, ...places.map((text) => plainWords(text ?? ''))]
    .map(unitNamedIn)
    .find(Boolean);
}

/** The unit in which the usual figure is a temperature that eggs are kept at. */
function plausibleUnit({ cells }: Channel): TemperatureUnit | undefined {
  const figures = cells.flatMap((cell) => readMeasurement(cell) ?? []).sort((a, b) => a - b);
  const median = figures[Math.floor(figures.length / 2)] ?? NaN;
  const { min, max } = LIMITS.targetTempC;
  return UNITS.find((unit) => toCelsius(median, unit) >= min && toCelsius(median, unit) <= max);
}

function unitQuestion(table: Table, channel: Channel): Question {
  const stated = statedUnit(table, channel);
  return {
    id: 'unit',
    topic: 'spelling',
    label: 'Unit in the file',
    options: UNITS.map((unit) => ({ value: unit, label: `°${unit}` })),
    value: stated ?? plausibleUnit(channel),
    ask: 'The file does not say whether its temperatures are in °C or °F.',
    hint: stated
      ? undefined
      : 'The file names no unit. Its figures suit an incubator only in this one.',
  };
}

export function loggerQuestions(
  table: Table,
  channels: readonly Channel[],
  answers: Answers,
): Question[] {
  const [date, time] = whenQuestions(table, answers);
  const temperature = answered(measureQuestion(table, channels, 'temperature'), answers);
  const channel = channels.find(({ id }) => id === temperature.value);
  const rest = [
    measureQuestion(table, channels, 'humidity'),
    ...(channel ? [unitQuestion(table, channel)] : []),
    dateOrderQuestion(findDateOrder(cellsAt(table.sample, Number(date.value)), true)),
  ];
  return [date, time, temperature, ...rest.map((question) => answered(question, answers))];
}
