import { GUIDE_TITLES } from '@/constants/guides/titles';
import { type ColourToken, palettes } from '@/constants/palette';
import type { CalendarDate } from '@/lib/dates/calendar';
import { longDate } from '@/lib/dates/format';
import { batchTitle } from '@/lib/farm/names';
import { rate } from '@/lib/hatch/rates';
import { financesOf, totalOfKind } from '@/lib/money/finances';
import { pdfFileName } from '@/lib/print/file-name';
import { html, type Html } from '@/lib/print/html';
import { printedFigures, printedPage, printedTable } from '@/lib/print/page';
import { COST_KINDS, MONEY_KIND_NAMES } from '@/lib/records/kinds';
import type { BatchReport } from '@/lib/report/batch-report';
import { bandText, lossShareText, STANDING_NAMES } from '@/lib/report/stages';
import { fractionText } from '@/lib/report/wording';
import type { PrintedDocument } from '@/lib/services/printer';
import type { Format } from '@/lib/units/format';

/** Plain boxes, which both phones' print engines draw. */
function bar(percent: number | null, colour: ColourToken): Html {
  const { border, [colour]: fill } = palettes.light;
  return html`<div style="width: 260px; margin-left: auto; background: ${border}">
    <div style="width: ${percent ?? 0}%; height: 12px; background: ${fill}"></div>
  </div>`;
}

function section(title: string, ...content: Html[]): Html {
  return html`<section class="together">
    <h2>${title}</h2>
    ${content}
  </section>`;
}

function eggsSection({ fates }: BatchReport, format: Format): Html {
  const rows = fates.map(({ name, eggs, percentOfSet, colour }) => [
    name,
    format.count(eggs),
    format.percent(percentOfSet),
    bar(percentOfSet, colour),
  ]);
  return section('Where every egg went', printedTable(['Outcome', 'Eggs', 'Of set', ''], rows));
}

function moneySection({ batch }: BatchReport, format: Format): Html {
  if (batch.money.length === 0) return html``;
  const { cost, revenue, profit, costPerChick, roiPercent } = financesOf(batch);
  const costs = COST_KINDS.map(
    (kind) => `${MONEY_KIND_NAMES[kind]} ${format.money(totalOfKind(batch.money, kind))}`,
  );
  const figures = printedFigures([
    { label: 'Cost', value: format.money(cost) },
    { label: 'Revenue', value: format.money(revenue) },
    { label: 'Profit', value: format.signedMoney(profit) },
    { label: 'Cost per chick', value: format.money(costPerChick) },
    { label: 'ROI', value: format.percent(roiPercent) },
  ]);
  return section('Money', figures, html`<p class="quiet">Costs: ${costs.join(' · ')}</p>`);
}

function conditionsSection({ conditions }: BatchReport): Html {
  if (conditions.length === 0) return html``;
  const lines = conditions.map(
    ({ label, value, hint }) => html`<p><b>${label}: ${value}.</b> ${hint}.</p>`,
  );
  return section('How conditions held', ...lines);
}

function diagnosisSection({ diagnosis }: BatchReport, format: Format): Html {
  const { heading, verdict, stages, bandsNote, findings, changes, limits } = diagnosis;
  const rows = stages.map((stage) => [
    stage.name,
    format.count(stage.lost.part),
    lossShareText(stage, format),
    bandText(stage.usual),
    STANDING_NAMES[stage.standing],
  ]);
  const losses = html`${printedTable(['Stage', 'Lost', 'Share', 'Usual', 'Verdict'], rows)}
    <p class="quiet">${[bandsNote, ...limits].join(' ')}</p>`;
  const summary = section(
    heading,
    html`<p><b>${verdict.title}.</b> ${verdict.body}</p>
      ${rows.length > 0 && losses}`,
  );
  const found = findings.map(
    ({ title, causes, evidence }) =>
      html`<div class="together">
        <h3>${title}</h3>
        <p>${causes}</p>
        <ul>
          ${evidence.map((line) => html`<li>${line}</li>`)}
        </ul>
      </div>`,
  );
  const steps = changes.map(
    ({ title, body, guideId }) =>
      html`<li>
        <b>${title}.</b> ${body}
        <div class="quiet">In Pipday’s guides: ${GUIDE_TITLES[guideId]}</div>
      </li>`,
  );
  return html`<div class="together">${summary}${found}</div>
    ${
      steps.length > 0 &&
      section(
        'Next time',
        html`<ol>
          ${steps}
        </ol>`,
      )
    }`;
}

function trendSection({ batch, trend }: BatchReport, format: Format): Html {
  if (trend.hatches.length < 2) return html``;
  const rows = trend.hatches.map(({ id, setDate, eggsSet, outcome }) => {
    const hatched = rate(outcome.hatched, eggsSet);
    return [
      id === batch.id ? html`<b>${longDate(setDate)} (this batch)</b>` : longDate(setDate),
      fractionText(hatched, format),
      format.percent(hatched.percent),
      bar(hatched.percent, id === batch.id ? 'primary-tint' : 'neutral-tint'),
    ];
  });
  return section(
    'Trend for this bird and breed',
    html`<p>${trend.summary}</p>`,
    printedTable(['Set', 'Hatched', 'Rate', ''], rows),
  );
}

export function reportDocument(
  report: BatchReport,
  format: Format,
  today: CalendarDate,
): PrintedDocument {
  const { batch, details, rates } = report;
  const sections = [eggsSection, moneySection, conditionsSection, diagnosisSection, trendSection];
  return {
    fileName: pdfFileName('hatch report', batchTitle(batch), batch.setDate),
    html: printedPage({
      title: 'Hatch report',
      subject: batchTitle(batch),
      details,
      body: html`${printedFigures(rates)}${sections.map((write) => write(report, format))}`,
      footer: `Hatch rate is chicks ÷ eggs set. Fertile eggs are those set, less the clears. ROI is profit ÷ cost. Made with Pipday on ${longDate(today)}.`,
    }),
  };
}
