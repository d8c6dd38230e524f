/** What a spreadsheet would take for a formula, with any apostrophes that already guard it. */
export const FORMULA_START = /^'*[=+\-@\t\r]/;

/** A cell as one line of plain text, without the apostrophe that kept it from being a formula. */
export function cellText(cell: string): string {
  const text = cell
    .normalize('NFC')
    .replace(/[\s\u0000-\u001f]+/g, ' ')
    .trim();
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}

/** Lower-case words without accents or punctuation: "Umidità_relativa(%)" is "umidita relativa %". */
export function plainWords(cell: string): string {
  return cell
    .replace(/º/g, '°')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[$£€¥₹]/g, ' $$ ')
    .replace(/[%°]/g, ' $& ')
    .replace(/[^a-z0-9%°$\u00c0-\u1fff\u2e80-\ud7ff]+/g, ' ')
    .trim();
}

/** The same for a column's name, which may run its words together: "DewPt" is "dew pt". */
export function headingWords(heading: string): string {
  return plainWords(heading.replace(/([a-z]{2})([A-Z])/g, '$1 $2'));
}

/** A cell in quotation marks for a message, cut short if it is long. */
export function quoted(cell: string): string {
  const text = cellText(cell.slice(0, 200));
  return `“${text.length > 40 ? `${text.slice(0, 39)}…` : text}”`;
}
