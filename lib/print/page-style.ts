import { palettes } from '@/constants/palette';
import type { Html } from '@/lib/print/html';

const ink = palettes.light;

/** Paper is always light, and uses the phone's own fonts so that printing needs no network. */
export const PAGE_STYLE: Html = {
  source: `<style>
@page { margin: 40px; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${ink.foreground}; background: ${ink.background}; overflow-wrap: break-word;
  font: 13px/1.45 -apple-system, Roboto, system-ui, sans-serif; }
header { margin-bottom: 16px; padding-bottom: 12px; text-align: center; border-bottom: 3px solid ${ink.primary}; }
h1 { margin: 0; color: ${ink.primary}; font-size: 30px; font-weight: 900; line-height: 1.2; text-transform: uppercase; }
header strong { display: block; font-size: 18px; }
h2 { margin: 16px 0 8px; padding: 6px; border-radius: 6px; background: ${ink.muted}; font-size: 13px;
  font-weight: 900; letter-spacing: 0.05em; text-align: center; text-transform: uppercase; break-after: avoid; }
h3 { margin: 10px 0 2px; font-size: 13px; break-after: avoid; }
p, ul, ol { margin: 4px 0; }
ul, ol { padding-left: 20px; }
table { width: 100%; margin: 8px 0; border: 1px solid ${ink.border}; border-collapse: collapse; font-size: 12px; }
th, td { padding: 5px 8px; text-align: right; }
th:first-child, td:first-child { text-align: left; }
th { background: ${ink.primary}; color: ${ink['on-tone']}; text-transform: uppercase; }
td { border-top: 1px solid ${ink.border}; }
tbody tr:nth-child(even) { background: ${ink.muted}; }
tr, li, .together { break-inside: avoid; }
.ruled th, .ruled td { border: 1px solid ${ink.input}; text-align: center; }
.figures { display: flex; flex-wrap: wrap; gap: 10px; margin: 8px 0; break-inside: avoid; }
.figure { flex: 1; padding: 8px; border: 1px solid ${ink.border}; border-radius: 12px; text-align: center; }
.figure b { display: block; font-size: 19px; font-weight: 900; }
.figure span { display: block; color: ${ink.primary}; font-size: 12px; font-weight: 800; text-transform: uppercase; }
.quiet, footer { color: ${ink['muted-foreground']}; font-size: 12px; }
footer { margin-top: 16px; padding-top: 8px; border-top: 1px solid ${ink.border}; text-align: center; break-before: avoid; }
</style>`,
};
