import { longDate, weekdayDate } from '@/lib/dates/format';
import { batchTitle, birdAndBreed, machineNames } from '@/lib/farm/names';
import { pdfFileName } from '@/lib/print/file-name';
import { html, type Html } from '@/lib/print/html';
import { printedPage, printedTable } from '@/lib/print/page';
import { type DayMarker, type PlannedDay, plannedDays } from '@/lib/readings/day-table';
import type { Batch } from '@/lib/records/batch';
import type { Farm } from '@/lib/records/farm';
import { turnsADay } from '@/lib/reminders/turning-times';
import { planOf } from '@/lib/schedule/plan';
import { hatchWindow } from '@/lib/schedule/status';
import type { PrintedDocument } from '@/lib/services/printer';
import { counted } from '@/lib/text';
import type { Format } from '@/lib/units/format';

const BOX = html`<i class="box"></i>`;
const JOBS: Partial<Record<DayMarker, string>> = {
  candle: 'Candle',
  weigh: 'Weigh',
  lockdown: 'Lockdown',
  hatch: 'Hatch',
};

const STYLE = html`<style>
  .box {
    display: inline-block;
    width: 15px;
    height: 15px;
    margin: 0 2px;
    border: 1.5px solid;
    border-radius: 3px;
    vertical-align: -3px;
  }
  .ruled th,
  .ruled td {
    padding: 6px;
  }
  .ruled td {
    white-space: nowrap;
  }
  .ruled th:last-child {
    width: 24%;
  }
</style>`;

export function incubatorSheet(
  batch: Batch,
  { incubators, settings }: Farm,
  format: Format,
): PrintedDocument {
  const turns = Array.from({ length: turnsADay(settings) }, () => BOX);
  const turning = { hand: html`${turns}`, auto: html`${BOX} Turner on`, off: 'Do not turn' };
  const row = (planned: PlannedDay): (Html | string)[] => [
    html`<b>${planned.day}</b>`,
    weekdayDate(planned.date),
    `${format.temperature(planned.targets.tempC)} · ${planned.targets.humidity} %`,
    turning[planned.turning],
    html`${planned.markers.map((marker) => html`<div>${BOX} <b>${JOBS[marker]}</b></div>`)}`,
    '',
    '',
    '',
  ];
  const headings = [
    'Day',
    'Date',
    'Target',
    'Turning',
    'To do',
    `Temp. ${format.unitSign}`,
    'Humidity',
    'Notes',
  ];
  const details = [
    ...(batch.name ? [birdAndBreed(batch)] : []),
    `${counted(batch.eggsSet, 'egg')} set ${longDate(batch.setDate)}`,
    machineNames(incubators, batch),
    `Hatch expected ${hatchWindow(planOf(batch))}`,
  ];
  return {
    fileName: pdfFileName('incubator sheet', batchTitle(batch), batch.setDate),
    html: printedPage({
      title: 'Incubator sheet',
      subject: batchTitle(batch),
      details: details.join(' · '),
      body: html`${STYLE}${printedTable(headings, plannedDays(batch).map(row), 'ruled')}`,
      footer: 'The set date is Day 1. From lockdown, keep the lid shut. Made with Pipday.',
    }),
  };
}
