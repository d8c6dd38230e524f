import { openTable } from '@/lib/csv/open-table';
import { refusePaddedSplitNumbers } from '@/lib/csv/split-numbers';
import { eachRow, type Table } from '@/lib/csv/table';
import { type CalendarDate, momentAt } from '@/lib/dates/calendar';
import { longDate } from '@/lib/dates/format';
import { KeeperError } from '@/lib/errors';
import { chosenOrder } from '@/lib/import/common-questions';
import {
  type Answers,
  type Importer,
  NO_COLUMN,
  type Preview,
  type Undo,
  valuesOf,
} from '@/lib/import/importer';
import { RowNotes } from '@/lib/import/row-notes';
import { type Channel, channelsOf } from '@/lib/logger/channels';
import { Extent } from '@/lib/logger/extent';
import { addsTo, IntervalGatherer, mergeIntervals } from '@/lib/logger/intervals';
import { countMeanings } from '@/lib/logger/meanings';
import { loggerQuestions } from '@/lib/logger/questions';
import { type LoggerLayout, SampleReader } from '@/lib/logger/samples';
import { minutesOf } from '@/lib/logger/wall-minutes';
import type { Progress } from '@/lib/progress';
import type { Batch } from '@/lib/records/batch';
import type { LoggerInterval } from '@/lib/records/logger-interval';
import { planOf } from '@/lib/schedule/plan';
import type { FarmStore } from '@/lib/store/farm-store';
import type { Format } from '@/lib/units/format';

interface Destination {
  batch: Batch;
  /** What the batch's Log already holds. */
  log: readonly LoggerInterval[];
  today: CalendarDate;
  format: Format;
}

function layoutFrom(values: Answers, channels: readonly Channel[]): LoggerLayout {
  const temperature = channels.find(({ id }) => id === values.temperature);
  if (!temperature || values.temperature === values.humidity) {
    throw new KeeperError('Choose one column for the temperature and another for the humidity.');
  }
  return {
    date: Number(values.date),
    time: values.time === NO_COLUMN ? undefined : Number(values.time),
    temperature,
    humidity: channels.find(({ id }) => id === values.humidity),
    unit: values.unit === 'F' ? 'F' : 'C',
    order: chosenOrder(values),
  };
}

/** The last day with eggs in the incubator. */
function lastDate({ batch, today }: Destination): CalendarDate {
  const { dueDate } = planOf(batch);
  if (batch.abandonedOn) return batch.abandonedOn;
  if (batch.outcome) return batch.outcome.hatchedOn ?? dueDate;
  return today > dueDate ? today : dueDate;
}

async function save(
  store: FarmStore,
  batchId: string,
  intervals: readonly LoggerInterval[],
): Promise<Undo> {
  let before: LoggerInterval[] = [];
  await store.changeLogs('intervals', [batchId], (log) => {
    before = log;
    return mergeIntervals(log, intervals);
  });
  return () => store.changeLogs('intervals', [batchId], () => before);
}

async function preview(
  table: Table,
  layout: LoggerLayout,
  destination: Destination,
  onProgress: Progress,
): Promise<Preview> {
  const { batch, log, format } = destination;
  const endDate = lastDate(destination);
  const start = minutesOf(momentAt(batch.setDate, '00:00'));
  const end = minutesOf(momentAt(endDate, '23:59'));
  const early = {
    extent: new Extent(),
    reason: `Before the eggs were set on ${longDate(batch.setDate)}.`,
  };
  const late = {
    extent: new Extent(),
    reason: `After the batch’s last day, ${longDate(endDate)}.`,
  };
  const whole = new Extent();
  const notes = new RowNotes();
  const gatherer = new IntervalGatherer();
  const reader = new SampleReader(table, layout, notes);

  await eachRow(
    table,
    (row, number) => {
      const sample = reader.read(row, number);
      if (!sample) return;
      whole.add(sample);
      if (sample.minutes >= start && sample.minutes <= end) return gatherer.add(sample, number);
      const outside = sample.minutes < start ? early : late;
      outside.extent.add(sample);
      notes.add('skipped', outside.reason, number);
    },
    onProgress,
  );

  const kept = new Map(log.map((interval) => [interval[0], interval]));
  const fresh: LoggerInterval[] = [];
  let taken = 0;
  for (const { interval, firstRow, lastRow, rows } of gatherer.list()) {
    if (interval && addsTo(kept.get(interval[0]), interval)) {
      fresh.push(interval);
      taken += rows;
    } else {
      const reason = interval
        ? 'The Log already has these times, as fully or more so.'
        : 'A humidity with no temperature in the same ten minutes.';
      notes.add('skipped', reason, firstRow, lastRow, rows);
    }
  }

  const periods = new Map([early, late].map(({ reason, extent }) => [reason, extent.period()]));
  return {
    facts: whole.facts(format),
    examples: [],
    taken,
    notes: notes.list().map((note) => ({ detail: periods.get(note.reason), ...note })),
    summary: format.counted(taken, 'reading'),
    save: (store) => save(store, batch.id, fresh),
  };
}

export function openLoggerFile(text: string, destination: Destination): Importer {
  const table = openTable(text, countMeanings);
  refusePaddedSplitNumbers(table);
  const channels = channelsOf(table);
  if (channels.length === 0) throw new KeeperError('No temperature column was found in this file.');
  const questions: Importer['questions'] = (answers) => loggerQuestions(table, channels, answers);
  return {
    questions,
    preview: async (answers, onProgress) =>
      preview(table, layoutFrom(valuesOf(questions(answers)), channels), destination, onProgress),
  };
}
