export type DecimalMark = '.' | ',';

// Thousands come in threes (or India's twos and a three), all with the same separator.
const SPELLINGS: Record<DecimalMark, RegExp> = {
  '.': /^([+−-]?)(\d*|[1-9]\d{0,2}([,\s'’])(?:(?:\d{3}\3)*|(?:\d{2}\3)+)\d{3})(?:\.(\d*))?$/,
  ',': /^([+−-]?)(\d*|[1-9]\d{0,2}([.\s'’])(?:\d{3}\3)*\d{3})(?:,(\d*))?$/,
};

/** Reads a number whose decimal mark is known. Null when the text is not such a number. */
export function parseWithMark(text: string, mark: DecimalMark): number | null {
  const [, sign, whole = '', , fraction = ''] = SPELLINGS[mark].exec(text.trim()) ?? [];
  if (whole === '' && fraction === '') return null;
  const size = Number(`${whole.replace(/\D/g, '')}.${fraction}`);
  return size !== 0 && (sign === '-' || sign === '−') ? -size : size;
}

// Arabic, Persian and Urdu, Devanagari, Bengali and Burmese.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];
const ARABIC_DECIMAL_MARK = '\u066b';

/** An iPhone's number pad can offer only its region's own digits and decimal mark. */
function inLatinDigits(text: string): string {
  return text.replace(ARABIC_DECIMAL_MARK, '.').replace(/[^ -~]/g, (sign) => {
    const digits = ZEROS.map((zero) => sign.charCodeAt(0) - zero);
    return String(digits.find((digit) => digit >= 0 && digit <= 9) ?? sign);
  });
}

/** Reads a typed number with either decimal mark. The region settles "1,250" and "1.250". */
export function parseNumber(typed: string, regionMark: DecimalMark): number | null {
  const text = inLatinDigits(typed);
  return parseWithMark(text, regionMark) ?? parseWithMark(text, regionMark === '.' ? ',' : '.');
}
