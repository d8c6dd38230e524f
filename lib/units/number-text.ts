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

/** Reads a typed number with either decimal mark. The region settles "1,250" and "1.250". */
export function parseNumber(text: string, regionMark: DecimalMark): number | null {
  return parseWithMark(text, regionMark) ?? parseWithMark(text, regionMark === '.' ? ',' : '.');
}
