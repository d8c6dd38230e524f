import { quoted } from '@/lib/csv/cell-text';
import { type DateOrder, readDay, splitDateCell, splitTimeCell } from '@/lib/csv/date-cells';
import { isBlank, readMeasurement } from '@/lib/csv/number-cells';
import type { Row } from '@/lib/csv/slices';
import { hasSplitNumbers } from '@/lib/csv/split-numbers';
import { isAside, type Table } from '@/lib/csv/table';
import { ASIDE_REASON, type RowNotes, SPLIT_REASON, type Verdict } from '@/lib/import/row-notes';
import { cellOf, type Channel } from '@/lib/logger/channels';
import { hasTimes, holdsSharesOfDay } from '@/lib/logger/questions';
import { DAY_MINUTES } from '@/lib/logger/wall-minutes';
import { LIMITS } from '@/lib/records/kinds';
import { type TemperatureUnit, toCelsius } from '@/lib/units/temperature';

export interface LoggerLayout {
  date: number;
  time: number | undefined;
  temperature: Channel;
  humidity: Channel | undefined;
  unit: TemperatureUnit;
  order: DateOrder;
}

/** One row of a log. It has a temperature, a humidity or both. */
export interface Sample {
  minutes: number;
  tempC: number | null;
  humidity: number | null;
}

function toWallClock(utcMinutes: number): number {
  return utcMinutes - new Date(utcMinutes * 60_000).getTimezoneOffset();
}

function within(value: number | null, { min, max }: { min: number; max: number }): number | null {
  return value !== null && value >= min && value <= max ? value : null;
}

/** Turns a log's rows into samples, and notes each row that gives none. */
export class SampleReader {
  private readonly utcColumn: boolean;
  /** Some programs leave the time out when it is exactly midnight. */
  private readonly missingTime: number | null;
  private readonly sharesOfDay: boolean;
  /** A spreadsheet may hold 51 % as 0.51. */
  private readonly humidityScale: number;
  // Thousands of rows in a run share their date, so it is read once.
  private lastDate: { text: string; day: number | null } = { text: '', day: null };

  constructor(
    private readonly table: Table,
    private readonly layout: LoggerLayout,
    private readonly notes: RowNotes,
  ) {
    const heading = table.headings[layout.time ?? layout.date] ?? '';
    this.utcColumn = /(^|[^a-z])(utc|gmt)(?![a-z]| ?[+−-]\d)/i.test(heading);
    this.sharesOfDay = holdsSharesOfDay(table, layout.time);
    const humidities = layout.humidity?.cells.flatMap((cell) => readMeasurement(cell) ?? []) ?? [];
    const fractions = humidities.filter((value) => value > 0 && value <= 1);
    this.humidityScale = fractions.length * 2 > humidities.length ? 100 : 1;
    this.missingTime = layout.time === undefined && hasTimes(table, layout.date) ? 0 : null;
  }

  read(row: Row, number: number): Sample | null {
    const { temperature, humidity } = this.layout;
    const warmth = cellOf(temperature, row);
    const damp = humidity && cellOf(humidity, row);
    if (warmth === undefined && damp === undefined)
      return this.note('skipped', 'From another sensor.', number);
    const minutes = this.minutes(row, number);
    if (minutes === null) return null;
    if (hasSplitNumbers(this.table, row)) return this.note('refused', SPLIT_REASON, number);

    const sample: Sample = {
      minutes,
      tempC: null,
      humidity: damp ? this.percent(damp) : null,
    };
    if (warmth === undefined || isBlank(warmth)) {
      if (sample.humidity === null)
        return this.note('skipped', 'No temperature in the row.', number);
      if (warmth !== undefined) this.note('partial', 'A humidity, but no temperature.', number);
      return sample;
    }
    sample.tempC = this.celsius(warmth, number);
    if (sample.tempC === null) return null;
    if (damp && sample.humidity === null && !isBlank(damp)) {
      this.note(
        'partial',
        'The humidity is not a figure from 0 to 100, so only the temperature counts.',
        number,
        damp,
      );
    }
    return sample;
  }

  private minutes(row: Row, number: number): number | null {
    const { date, time, order } = this.layout;
    const cell = splitDateCell(row[date] ?? '');
    if (cell.date !== this.lastDate.text)
      this.lastDate = { text: cell.date, day: readDay(cell.date, order) };
    const { day } = this.lastDate;
    if (day === null) {
      return isAside(row)
        ? this.note('skipped', ASIDE_REASON, number)
        : this.note('refused', 'The date or time cannot be read.', number, row[date]);
    }
    const clock = time === undefined ? cell : splitTimeCell(row[time] ?? '', this.sharesOfDay);
    const minute = clock.time ?? this.missingTime;
    if (minute === null)
      return this.note('refused', 'No time of day can be read.', number, row[time ?? date]);
    const minutes = day * DAY_MINUTES + minute;
    return clock.utc || this.utcColumn ? toWallClock(minutes) : minutes;
  }

  private celsius(cell: string, number: number): number | null {
    const degrees = readMeasurement(cell);
    if (degrees === null)
      return this.note('refused', 'The temperature is not a number.', number, cell);
    const ownUnit = /[CF℃℉]/i.test(cell) && (/[F℉]/i.test(cell) ? 'F' : 'C');
    return (
      within(toCelsius(degrees, ownUnit || this.layout.unit), LIMITS.readingTempC) ??
      this.note(
        'refused',
        'The temperature is impossible: a sensor fault, or the wrong unit.',
        number,
        cell,
      )
    );
  }

  private percent(cell: string): number | null {
    return within((readMeasurement(cell) ?? NaN) * this.humidityScale, LIMITS.humidity);
  }

  private note(verdict: Verdict, reason: string, number: number, cell?: string): null {
    const note = this.notes.add(verdict, reason, number);
    if (cell?.trim()) note.detail ??= `Row ${number} has ${quoted(cell)}.`;
    return null;
  }
}
