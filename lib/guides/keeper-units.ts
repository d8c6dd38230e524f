import type { Format } from '@/lib/units/format';
import { shownDegrees, shownStep } from '@/lib/units/temperature';

const TEMPERATURE = /\{(step )?([\d.–]+)\}/g;
const DECIMAL_POINT = /(\d)\.(?=\d)/g;
const SPACE_BEFORE_UNIT = / (?=[%°])/g;

function reworded(text: string, format: Format): string {
  return text
    .replace(TEMPERATURE, (_mark, step: string | undefined, figures: string) => {
      const convert = step ? shownStep : shownDegrees;
      // A round figure stays round: "about 20 °C" is not "about 68.0 °F".
      const decimals = figures.includes('.') ? 1 : 0;
      const shown = figures
        .split('–')
        .map((celsius) => format.decimal(convert(Number(celsius), format.unit), decimals));
      return `${shown.join('–')} ${format.unitSign}`;
    })
    .replace(DECIMAL_POINT, `$1${format.decimalMark}`)
    .replace(SPACE_BEFORE_UNIT, '\u00a0');
}

/** A copy of any guide content, with every text in the keeper's unit and decimal mark. */
export function inKeeperUnits<Content>(content: Content, format: Format): Content {
  return JSON.parse(JSON.stringify(content), (_key, value: unknown) =>
    typeof value === 'string' ? reworded(value, format) : value,
  ) as Content;
}
