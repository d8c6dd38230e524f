import { DATE_ORDERS, type DateOrder, readDay, splitDateCell } from '@/lib/csv/date-cells';

export interface OrderFinding {
  /** Undefined when the dates cannot settle it. */
  order: DateOrder | undefined;
  /** A date whose meaning hangs on the order. Undefined when none does. */
  example: string | undefined;
}

function nextDaySteps(days: readonly (number | null)[]): number {
  return days.filter((day, index) => Math.abs((day ?? NaN) - (days[index - 1] ?? NaN)) === 1)
    .length;
}

/** A `continuous` column is a log, in which one day follows another: that settles it too. */
export function findDateOrder(cells: readonly string[], continuous: boolean): OrderFinding {
  const open = [...new Set(cells.map((cell) => splitDateCell(cell).date))].filter(
    (date) => new Set(DATE_ORDERS.map((order) => readDay(date, order))).size > 1,
  );
  const [example] = open;
  if (example === undefined) return { order: 'ymd', example };

  const readings = DATE_ORDERS.map((order) => {
    const days = open.map((date) => readDay(date, order));
    return { order, days, steps: continuous ? nextDaySteps(days) : 0 };
  });
  // A date that no order can read is a slip, and says nothing about the rest.
  const readable = open.map((_, index) => readings.some(({ days }) => days[index] !== null));
  const whole = readings.filter(({ days }) =>
    days.every((day, at) => day !== null || !readable[at]),
  );
  const mostSteps = Math.max(...whole.map(({ steps }) => steps));
  const best = whole.filter(({ steps }) => steps === mostSteps);
  // Loggers may put a two-digit year first, but people do not.
  const likely = continuous ? best : best.filter(({ order }) => order !== 'ymd');
  const agree = new Set(likely.map(({ days }) => days.join())).size === 1;
  return { order: agree ? likely[0]?.order : undefined, example };
}
