import { plainWords } from '@/lib/csv/cell-text';
import type { CalendarDate } from '@/lib/dates/calendar';
import { DAY_MINUTES } from '@/lib/logger/wall-minutes';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A cell taken apart. `date` is left as text, because its order is settled for a whole column. */
export interface DateCell {
  date: string;
  /** Minutes after midnight. */
  time: number | null;
  utc: boolean;
}

const LONGEST = 64;
const DAY_SECONDS = DAY_MINUTES * 60;
const DAY_MS = DAY_SECONDS * 1000;
const YEARS = { min: 1970, max: 2099 };
/** The serial number that spreadsheets give to 1 January 1970. */
const SERIAL_1970 = 25_569;

const AFTER_TIME = String.raw`\s*(?:([ap])\.? ?m\b\.?)?\s*(z\b|(?:utc|gmt)? ?[+-]\d\d?(?::?\d\d)?$|(?:utc|gmt|[a-z]{1,2}[sde]t)\b)?`;
const TIME = new RegExp(
  String.raw`(?:^|[\sT_,-])(\d\d?):(\d\d?)(?::\d\d?(?:[.,]\d+)?)?${AFTER_TIME}`,
  'i',
);
const DOTTED_TIME = new RegExp(String.raw`\s(\d\d?)[.h](\d\d)(?:\.\d\d)?${AFTER_TIME}$`, 'i');

// How each month begins in English, German, Dutch, French, Spanish, Italian and Portuguese.
const MONTHS = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(mar|mrz|mrt|maa)/,
  /^a[pvb]r/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];

export function calendarDateOf(day: number): CalendarDate {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

function fromSeconds(seconds: number, utc: boolean): DateCell {
  const minutes = Math.floor(Math.round(seconds) / 60);
  return {
    date: calendarDateOf(Math.floor(minutes / DAY_MINUTES)),
    time: minutes % DAY_MINUTES,
    utc,
  };
}

/** A spreadsheet's serial number, or Unix time in seconds or milliseconds. */
function fromCounter(text: string): DateCell | null {
  const digits = /^(\d{5}|1\d{9}|1\d{12})(?:[.,]\d+)?$/.exec(text)?.[1]?.length;
  if (!digits) return null;
  const value = Number(text.replace(',', '.'));
  if (digits > 5) return fromSeconds(digits === 10 ? value : value / 1000, true);
  if (value < SERIAL_1970) return null;
  const cell = fromSeconds((value - SERIAL_1970) * DAY_SECONDS, false);
  return text.length === digits ? { ...cell, time: null } : cell;
}

function minutesOfDay([, hours, minutes, half]: RegExpExecArray): number | null {
  const [hour, minute] = [Number(hours), Number(minutes)];
  if (minute > 59 || (half ? hour > 12 : hour * 60 + minute > DAY_MINUTES)) return null;
  return (half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour) * 60 + minute;
}

export function splitDateCell(cell: string): DateCell {
  if (cell.length > LONGEST) return { date: '', time: null, utc: false };
  const text = (/[^ -~]/.test(cell) ? cell.normalize('NFKC') : cell).trim();
  const match = TIME.exec(text) ?? (/\d\S*\s/.test(text) ? DOTTED_TIME.exec(text) : null);
  const time = match && minutesOfDay(match);
  if (!match || time === null) return fromCounter(text) ?? { date: text, time: null, utc: false };
  return {
    date: `${text.slice(0, match.index)} ${text.slice(match.index + match[0].length)}`.trim(),
    time,
    utc: match[4] !== undefined && /^(z|utc|gmt)? ?(\+00?:?0*)?$/i.test(match[4]),
  };
}

/** A spreadsheet that has lost a time's format shows it as the share of the day gone by. */
export function isShareOfDay(cell: string): boolean {
  return /^0([.,]\d+)?$/.test(cell.trim());
}

/** A cell of a column that holds the time of day, where "10.30" and 0.4375 are both 10:30. */
export function splitTimeCell(cell: string, asShareOfDay: boolean): DateCell {
  if (asShareOfDay && isShareOfDay(cell)) {
    return { ...fromSeconds(Number(cell.replace(',', '.')) * DAY_SECONDS, false), date: '' };
  }
  return splitDateCell(cell.replace(/^\s*(\d\d?)[.h](\d\d)(\.\d\d)?(?!\d)/, '$1:$2'));
}

function dayNumber(yearText = '', month: number, day: number): number | null {
  if (yearText.length !== 2 && yearText.length !== 4) return null;
  const written = Number(yearText);
  const year = yearText.length === 4 ? written : written + (written < 70 ? 2000 : 1900);
  const date = new Date(Date.UTC(year, month - 1, day));
  const real = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return real && year >= YEARS.min && year <= YEARS.max ? date.getTime() / DAY_MS : null;
}

function withMonthName(text: string): number | null {
  const words = plainWords(text);
  const [first = '', second, ...more] = words.match(/\d+/g) ?? [];
  // The last name counts, as a weekday comes first and "mardi" begins like March.
  const month = (words.match(/[a-z]{3,}/g) ?? [])
    .map((word) => MONTHS.findIndex((start) => start.test(word)) + 1)
    .filter(Boolean)
    .at(-1);
  if (!month || more.length > 0) return null;
  return first.length === 4
    ? dayNumber(first, month, Number(second))
    : dayNumber(second, month, Number(first));
}

/** Days since 1970, or null. `order` matters only where the text itself leaves it open. */
export function readDay(text: string, order: DateOrder): number | null {
  const [, a, b, c] =
    /^(?:[a-z]+\.?,? )?(\d{1,4})[-/. 年] ?(\d\d?)[-/. 月] ?(\d{1,4})[.,日]?$/i.exec(text) ??
    /^(\d{4})(\d\d)(\d\d)$/.exec(text) ??
    [];
  if (!a) return /\d/.test(text) ? withMonthName(text) : null;
  if (a.length === 4 || order === 'ymd') return dayNumber(a, Number(b), Number(c));
  return order === 'dmy' ? dayNumber(c, Number(b), Number(a)) : dayNumber(c, Number(a), Number(b));
}

/** A bare number is not counted: only its column's name can show that it is a date. */
export function isWrittenDate(cell: string): boolean {
  if (/^\s*-?\d*(?:[.,]\d*)?$/.test(cell.trimEnd())) return false;
  const { date } = splitDateCell(cell);
  return DATE_ORDERS.some((order) => readDay(date, order) !== null);
}
