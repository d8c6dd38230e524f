import { type DecimalMark, parseWithMark } from '@/lib/units/number-text';

const LONGEST = 40;
const PLAIN = /^[+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d{1,2})?$/i;
const CURRENCY = '[A-Z]{0,2}[$£€¥₹₦₱৳₺₽₩]|[A-Z]{3}|R|(?:Rs|kr|Tk|KSh|Ksh|Fr)\\.?|zł|Kč';
const BEFORE = new RegExp(`^([-−]?)(?:${CURRENCY})`);
const AFTER = new RegExp(`(?:${CURRENCY}|eggs?|chicks?)$`);
const MEASURED_IN = / ?(?:% ?(?:rh)?|[°\ufffd]? ?[cf]|°)$/i;

/** The figure alone, without a currency beside it. Accountants' brackets are a minus. */
function bare(cell: string): string {
  if (cell.length > LONGEST) return '';
  const text = cell
    .normalize('NFKC')
    .trim()
    .replace(/^\((.*)\)$/, '-$1');
  return text
    .replace(BEFORE, '$1')
    .replace(AFTER, '')
    .replace(/^[-−]\s*/, '-')
    .trim();
}

function withMark(figure: string, mark: DecimalMark): number | null {
  return /e/i.test(figure) ? readMeasurement(figure) : parseWithMark(figure, mark);
}

/** A temperature or humidity. These never reach thousands, so either mark is the decimal one. */
export function readMeasurement(cell: string): number | null {
  if (PLAIN.test(cell)) return Number(cell.replace(',', '.'));
  const figure = cell
    .slice(0, LONGEST)
    .normalize('NFKC')
    .trim()
    .replace(MEASURED_IN, '')
    .replace('−', '-');
  return PLAIN.test(figure) ? Number(figure.replace(',', '.')) : null;
}

/** A count or an amount. `mark` matters only where the cell can be read both ways. */
export function readNumber(cell: string, mark: DecimalMark): number | null {
  const figure = bare(cell);
  return withMark(figure, mark) ?? withMark(figure, mark === '.' ? ',' : '.');
}

export function isNumber(cell: string): boolean {
  return (readMeasurement(cell) ?? readNumber(cell, '.')) !== null;
}

/** True of "1,250" and "1.250". */
export function readsBothWays(cell: string): boolean {
  return /[.,]/.test(cell) && readNumber(cell, '.') !== readNumber(cell, ',');
}

/** The decimal mark that these cells show. Undefined when none shows it, or they disagree. */
export function markShownBy(cells: readonly string[]): DecimalMark | undefined {
  const shown = new Set<DecimalMark>();
  for (const cell of new Set(cells)) {
    if (!/[.,]/.test(cell)) continue;
    const figure = bare(cell);
    const [point, comma] = [withMark(figure, '.'), withMark(figure, ',')];
    if ((point === null) !== (comma === null)) shown.add(point === null ? ',' : '.');
  }
  return shown.size === 1 ? [...shown][0] : undefined;
}

/** Empty, or one of the ways in which people write "nothing here". */
export function isBlank(cell: string): boolean {
  return /^(?:[$£€]? *[-–—]+ *€?|n\/?a|none|null|unknown|unavailable)?$/i.test(cell.trim());
}
