import { cellText, quoted } from '@/lib/csv/cell-text';
import { calendarDateOf, type DateOrder, readDay, splitDateCell } from '@/lib/csv/date-cells';
import { isBlank, readNumber } from '@/lib/csv/number-cells';
import type { Row } from '@/lib/csv/slices';
import type { CalendarDate } from '@/lib/dates/calendar';
import { KeeperError } from '@/lib/errors';
import { type Field, FIELD_NAMES, type FieldColumns } from '@/lib/past-hatches/fields';
import { LIMITS } from '@/lib/records/kinds';
import type { DecimalMark } from '@/lib/units/number-text';
import { roundTo } from '@/lib/units/rounding';

export interface HatchLayout {
  columns: FieldColumns;
  order: DateOrder;
  /** Those that the file shows. */
  marks: Partial<Record<Field, DecimalMark>>;
  /** The keeper's answer, for amounts that the file leaves open. */
  mark: DecimalMark;
}

/** One row's cells as values. A blank cell is undefined, and a faulty one throws its reason. */
export class HatchRow {
  constructor(
    private readonly cells: Row,
    private readonly layout: HatchLayout,
  ) {}

  cell(field: Field): string {
    return this.cells[this.layout.columns[field] ?? -1] ?? '';
  }

  text(field: Field): string | undefined {
    const text = cellText(this.cell(field));
    if (text.length > LIMITS.nameLength)
      this.refuse(field, `is longer than ${LIMITS.nameLength} characters`);
    return text || undefined;
  }

  date(field: Field): CalendarDate | undefined {
    if (isBlank(this.cell(field))) return undefined;
    const day = readDay(splitDateCell(this.cell(field)).date, this.layout.order);
    return calendarDateOf(day ?? this.refuse(field, 'is not a date with a day, month and year'));
  }

  count(
    field: Field,
    { min, max }: { min: number; max: number } = LIMITS.eggCount,
  ): number | undefined {
    // Eggs are whole, so where the file shows no decimal mark "1,200" and "1.200" are both 1200.
    const value = this.number(field, this.cell(field).includes(',') ? '.' : ',');
    if (value === undefined || (Number.isInteger(value) && value >= min && value <= max))
      return value;
    return this.refuse(field, `is not a whole number from ${min} to ${max}`);
  }

  /** In hundredths. */
  amount(field: Field): number | undefined {
    const value = this.number(field, this.layout.mark);
    if (value === undefined) return undefined;
    if (value < 0) this.refuse(field, 'is negative');
    return value * 100 > LIMITS.amount.max
      ? this.refuse(field, 'is too large')
      : roundTo(value * 100);
  }

  missing(field: Field): never {
    throw new KeeperError(`“${FIELD_NAMES[field]}” is empty.`);
  }

  refuse(field: Field, fault: string): never {
    throw new KeeperError(`${FIELD_NAMES[field]} ${quoted(this.cell(field))} ${fault}.`);
  }

  private number(field: Field, otherwise: DecimalMark): number | undefined {
    if (isBlank(this.cell(field))) return undefined;
    return (
      readNumber(this.cell(field), this.layout.marks[field] ?? otherwise) ??
      this.refuse(field, 'is not a number')
    );
  }
}
