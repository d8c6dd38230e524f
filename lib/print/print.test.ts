import fc from 'fast-check';

import { pdfFileName } from '@/lib/print/file-name';
import { html } from '@/lib/print/html';

it('keeps text as text and nested markup as markup', () => {
  const items = [`<b>&"'`, 0, false as const].map((text) => html`<i>${text}</i>`);
  expect(html`<p>${items}</p>`.source).toBe(
    '<p><i>&lt;b&gt;&amp;&quot;&#39;</i><i>0</i><i></i></p>',
  );
});

it('lets no text open a tag or close an attribute', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(html`${[text]}`.source).not.toMatch(/[<>"']/);
    }),
  );
});

it('names a file in the keeper’s own letters, without path signs', () => {
  expect(pdfFileName('../Żółte: <b>&"', '2027-03-01')).toBe('żółte-b-2027-03-01.pdf');
});
