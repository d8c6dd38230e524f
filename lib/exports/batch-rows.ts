import type { Cell } from '@/lib/csv/write';
import { toCalendarDate } from '@/lib/dates/calendar';
import type { ExportJob } from '@/lib/exports/export-job';
import type { Spreadsheet } from '@/lib/exports/spreadsheets';
import { incubatorName } from '@/lib/farm/names';
import { takenOut } from '@/lib/hatch/counts';
import { type HatchRates, hatchRates } from '@/lib/hatch/rates';
import { type Finances, financesOf } from '@/lib/money/finances';
import { FIELD_NAMES } from '@/lib/past-hatches/fields';
import type { Batch } from '@/lib/records/batch';
import { INCUBATOR_TYPE_NAMES, type MoneyKind } from '@/lib/records/kinds';
import { planOf } from '@/lib/schedule/plan';
import { broodingBatchIds, STATUS_NAMES, statusOf } from '@/lib/schedule/status';
import { sumOf } from '@/lib/units/rounding';

type CellOf = (batch: Batch) => Cell;

function amountOf(kind: MoneyKind): CellOf {
  return ({ money }) => {
    const entries = money.filter((entry) => entry.kind === kind);
    return entries.length > 0 ? sumOf(entries, ({ amount }) => amount) / 100 : null;
  };
}

function totalOf(figure: Exclude<keyof Finances, 'roiPercent'>): CellOf {
  return (batch) => {
    const hundredths = financesOf(batch)[figure];
    return hundredths === null || batch.money.length === 0 ? null : hundredths / 100;
  };
}

function percentOf(rate: keyof HatchRates): CellOf {
  return ({ eggsSet, outcome }) => outcome && hatchRates(eggsSet, outcome)[rate].percent;
}

/** One row a batch, under the headings that the import of past hatches knows. */
export function batchSheet({ store, now }: ExportJob): Spreadsheet {
  const { incubators, brooders, settings } = store.state.getState().farm;
  const brooding = broodingBatchIds(brooders);
  const today = toCalendarDate(now);
  const columns: [string, CellOf][] = [
    [FIELD_NAMES.setDate, ({ setDate }) => setDate],
    [FIELD_NAMES.name, ({ name }) => name],
    [FIELD_NAMES.bird, ({ bird }) => bird.name],
    [FIELD_NAMES.breed, ({ breed }) => breed],
    [FIELD_NAMES.eggSource, ({ eggSource }) => eggSource],
    [FIELD_NAMES.incubator, ({ incubator }) => incubatorName(incubators, incubator.id)],
    [FIELD_NAMES.incubatorType, ({ incubator }) => INCUBATOR_TYPE_NAMES[incubator.type]],
    [FIELD_NAMES.incubationDays, (batch) => planOf(batch).incubationDays],
    [FIELD_NAMES.status, (batch) => STATUS_NAMES[statusOf(batch, today, brooding)]],
    [FIELD_NAMES.eggsSet, ({ eggsSet }) => eggsSet],
    [FIELD_NAMES.hatched, ({ outcome }) => outcome?.hatched],
    [FIELD_NAMES.pipped, ({ outcome }) => outcome?.pipped],
    [FIELD_NAMES.deadInShell, ({ outcome }) => outcome?.deadInShell],
    [FIELD_NAMES.clear, ({ outcome }) => outcome?.clear],
    [
      'Early dead',
      ({ candlings }) => (candlings.length > 0 ? takenOut(candlings).earlyDead : null),
    ],
    [FIELD_NAMES.hatchedOn, ({ outcome }) => outcome?.hatchedOn],
    [FIELD_NAMES.abandonedOn, ({ abandonedOn }) => abandonedOn],
    ['Fertility (%)', percentOf('fertility')],
    ['Hatch rate of set (%)', percentOf('ofSet')],
    ['Hatch rate of fertile (%)', percentOf('ofFertile')],
    [FIELD_NAMES.eggs, amountOf('eggs')],
    [FIELD_NAMES.electricity, amountOf('electricity')],
    [FIELD_NAMES.feed, amountOf('feed')],
    [FIELD_NAMES.other, amountOf('other')],
    [FIELD_NAMES.totalCost, totalOf('cost')],
    [FIELD_NAMES.sale, amountOf('sale')],
    ['Profit', totalOf('profit')],
    ['Cost per chick', totalOf('costPerChick')],
    ['ROI (%)', (batch) => financesOf(batch).roiPercent],
    ['Currency', () => settings.currency],
  ];
  return {
    headings: columns.map(([heading]) => heading),
    rowsOf: (batches) => batches.map((batch) => columns.map(([, cellOf]) => cellOf(batch))),
  };
}
