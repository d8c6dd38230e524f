/** "hatch-report-chicken-2027-03-01", without the signs that a path or an address would misread. */
export function fileStem(...words: string[]): string {
  return words
    .join(' ')
    .toLowerCase()
    .split(/[^a-z0-9\u00c0-\ud7ff]+/)
    .filter(Boolean)
    .join('-');
}

export function pdfFileName(...words: string[]): string {
  return `${fileStem(...words)}.pdf`;
}
