import { html, type Html } from '@/lib/print/html';
import { PAGE_STYLE } from '@/lib/print/page-style';

interface PageParts {
  /** The kind of document. It prints in capitals, so the keeper's own words go in `subject`. */
  title: string;
  subject: string;
  /** A line of facts under the subject. */
  details: string;
  body: Html;
  footer: string;
}

export interface PrintedFigure {
  label: string;
  value: string;
  caption?: string;
}

export function printedPage({ title, subject, details, body, footer }: PageParts): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}: ${subject}</title>
        ${PAGE_STYLE}
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          <strong>${subject}</strong>
          <p class="quiet">${details}</p>
        </header>
        ${body}
        <footer>${footer}</footer>
      </body>
    </html>`.source;
}

export function printedFigures(figures: readonly PrintedFigure[]): Html {
  const boxes = figures.map(
    ({ label, value, caption }) =>
      html`<div class="figure">
        <span>${label}</span><b>${value}</b>
        <div class="quiet">${caption}</div>
      </div>`,
  );
  return html`<div class="figures">${boxes}</div>`;
}

/** A `ruled` table has every cell boxed, for filling in by hand. */
export function printedTable(
  headings: readonly string[],
  rows: readonly (readonly (Html | string | number)[])[],
  look: 'plain' | 'ruled' = 'plain',
): Html {
  return html`<table class="${look}">
    <thead>
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map((cell) => html`<td>${cell}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}
