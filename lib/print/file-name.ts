/** "hatch-report-chicken-2027-03-01.pdf", without the signs that a path or address would misread. */
export function pdfFileName(...words: string[]): string {
  return `${words
    .join(' ')
    .toLowerCase()
    .replace(/[^a-z0-9\u00c0-\ud7ff]+/g, '-')}.pdf`;
}
