import type { Cell } from '@/lib/csv/write';
import { type CalendarDate, dateOf, type Moment, timeOf } from '@/lib/dates/calendar';
import type { ExportJob } from '@/lib/exports/export-job';
import type { Spreadsheet } from '@/lib/exports/spreadsheets';
import { batchTitle } from '@/lib/farm/names';
import type { Batch } from '@/lib/records/batch';
import { MONEY_KIND_NAMES } from '@/lib/records/kinds';
import type { LoggerInterval } from '@/lib/records/logger-interval';
import type { Reading } from '@/lib/records/reading';
import { dayOfDate } from '@/lib/schedule/plan';
import { compareText } from '@/lib/text';
import { shownDegrees } from '@/lib/units/temperature';

type Timed = [at: Moment, ...cells: Cell[]];

function datedRows(batch: Batch, entries: Timed[]): Cell[][] {
  const title = batchTitle(batch);
  const days = new Map<CalendarDate, number>();
  return entries
    .sort((a, b) => compareText(a[0], b[0]))
    .map(([at, ...cells]) => {
      const date = dateOf(at);
      if (!days.has(date)) days.set(date, dayOfDate(batch.setDate, date));
      return [date, timeOf(at), title, batch.setDate, days.get(date), ...cells];
    });
}

/** Readings by hand and a logger's ten-minute intervals, together in time order. */
export function readingSheet({ store, format }: ExportJob): Spreadsheet {
  const degrees = (celsius: number): number => shownDegrees(celsius, format.unit);
  const byHand = ({ at, tempC, humidity, note }: Reading): Timed => [
    at,
    'By hand',
    degrees(tempC),
    humidity,
    note,
    null,
    null,
    null,
    null,
    null,
  ];
  const logged = ([at, [lowest, mean, highest, count], humidity]: LoggerInterval): Timed => [
    at,
    'Logger',
    degrees(mean),
    humidity?.[1],
    null,
    degrees(lowest),
    degrees(highest),
    humidity?.[0],
    humidity?.[2],
    count,
  ];
  const unit = `(${format.unitSign})`;
  return {
    headings: [
      ...['Date', 'Time', 'Batch', 'Set date', 'Day', 'Source'],
      ...[`Temperature ${unit}`, 'Humidity (%)', 'Note'],
      ...[`Lowest ${unit}`, `Highest ${unit}`, 'Lowest humidity (%)', 'Highest humidity (%)'],
      'Samples',
    ],
    async rowsOf(batches) {
      const ids = batches.map(({ id }) => id);
      const readings = await store.readLogs('readings', ids);
      const intervals = await store.readLogs('intervals', ids);
      return batches.flatMap((batch) =>
        datedRows(batch, [
          ...(readings[batch.id] ?? []).map(byHand),
          ...(intervals[batch.id] ?? []).map(logged),
        ]),
      );
    },
  };
}

export function moneySheet({ format }: ExportJob): Spreadsheet {
  return {
    headings: [
      'Date',
      'Batch',
      'Set date',
      'Kind',
      'Cost',
      'Revenue',
      'Currency',
      'Quantity',
      'Price each',
      'Note',
    ],
    rowsOf: (batches) =>
      batches.flatMap((batch) =>
        [...batch.money]
          .sort((a, b) => compareText(a.date, b.date))
          .map(({ date, kind, amount, lot, note }) => [
            date,
            batchTitle(batch),
            batch.setDate,
            MONEY_KIND_NAMES[kind],
            kind === 'sale' ? null : amount / 100,
            kind === 'sale' ? amount / 100 : null,
            format.currency,
            lot?.quantity,
            lot && lot.price / 100,
            note,
          ]),
      ),
  };
}
