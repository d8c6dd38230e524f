import { plainWords } from '@/lib/csv/cell-text';
import { toCalendarDate } from '@/lib/dates/calendar';
import { KeeperError } from '@/lib/errors';
import { eggCountProblem } from '@/lib/hatch/counts';
import type { HatchRow } from '@/lib/past-hatches/hatch-row';
import type { Batch } from '@/lib/records/batch';
import type { Bird } from '@/lib/records/bird';
import type { Incubator } from '@/lib/records/incubator';
import { LIMITS, MONEY_KINDS, type MoneyKind } from '@/lib/records/kinds';
import { planOf } from '@/lib/schedule/plan';
import { sumOf } from '@/lib/units/rounding';

const STILL_RUNNING = /^(planned|incubating|lockdown|hatching)$/;
/** In hundredths: a spreadsheet's total may be rounded apart from its parts. */
const ROUNDING_SLACK = 2;

export interface Stamps {
  now: Date;
  newId: () => string;
}

interface Matches {
  bird: Bird;
  /** The breed of a row that names none. */
  breed: string | undefined;
  incubator: Incubator;
}

function clearCount(row: HatchRow, eggsSet: number): number {
  return (
    row.count('clear') ?? eggsSet - (row.count('fertile', { min: 0, max: eggsSet }) ?? eggsSet)
  );
}

/** Only a row whose status says so comes in as a running batch, which is what raises reminders. */
function ending(
  row: HatchRow,
  { setDate, eggsSet }: Batch,
  now: Date,
): Pick<Batch, 'outcome' | 'abandonedOn'> {
  const status = plainWords(row.cell('status'));
  const hatched = row.count('hatched');
  const abandoned = status === 'abandoned' && { abandonedOn: row.date('abandonedOn') ?? setDate };
  if (hatched === undefined)
    return abandoned || (STILL_RUNNING.test(status) ? {} : row.missing('hatched'));

  if (setDate > toCalendarDate(now)) row.refuse('setDate', 'is in the future');
  const hatchedOn = row.date('hatchedOn');
  if (hatchedOn && hatchedOn < setDate) row.refuse('hatchedOn', 'is before the set date');
  const outcome = {
    hatched,
    pipped: row.count('pipped') ?? 0,
    deadInShell: row.count('deadInShell') ?? 0,
    clear: clearCount(row, eggsSet),
    hatchedOn,
    recordedAt: now.toISOString(),
  };
  const problem = eggCountProblem({ eggsSet, candlings: [], outcome });
  if (problem) throw new KeeperError(problem);
  return { ...abandoned, outcome };
}

/** Whatever a total holds beyond the costs that are itemised is another cost. */
function amounts(row: HatchRow): Map<MoneyKind, number | undefined> {
  const byKind = new Map(MONEY_KINDS.map((kind) => [kind, row.amount(kind)]));
  const itemised = sumOf([...byKind], ([kind, amount = 0]) => (kind === 'sale' ? 0 : amount));
  const rest = (row.amount('totalCost') ?? itemised) - itemised;
  if (rest < -ROUNDING_SLACK) row.refuse('totalCost', 'is less than the costs beside it');
  if (rest > 0) byKind.set('other', (byKind.get('other') ?? 0) + rest);
  return byKind;
}

/** Costs are dated at setting, and sales at the hatch. */
function money(row: HatchRow, batch: Batch, { now, newId }: Stamps): Batch['money'] {
  const hatchDate = batch.outcome?.hatchedOn ?? planOf(batch).hatchDate;
  const today = toCalendarDate(now);
  const soldOn = hatchDate < today ? hatchDate : today;
  return [...amounts(row)].flatMap(([kind, amount]) =>
    amount === undefined
      ? []
      : { id: newId(), kind, amount, date: kind === 'sale' ? soldOn : batch.setDate },
  );
}

/** Throws a KeeperError that says why the row cannot be a batch. */
export function batchFromRow(
  row: HatchRow,
  { bird, breed, incubator }: Matches,
  stamps: Stamps,
): Batch {
  const incubationDays = row.count('incubationDays', LIMITS.incubationDays) ?? bird.incubationDays;
  const started: Batch = {
    id: stamps.newId(),
    setDate: row.date('setDate') ?? row.missing('setDate'),
    eggsSet: row.count('eggsSet', LIMITS.eggs) ?? row.missing('eggsSet'),
    name: row.text('name'),
    breed: row.text('breed') ?? breed,
    eggSource: row.text('eggSource'),
    createdAt: stamps.now.toISOString(),
    bird,
    incubator: { id: incubator.id, type: incubator.type, autoTurn: incubator.autoTurn },
    overrides: incubationDays === bird.incubationDays ? {} : { incubationDays },
    candlings: [],
    money: [],
    ticks: [],
  };
  const batch = { ...started, ...ending(row, started, stamps.now) };
  return { ...batch, money: money(row, batch, stamps) };
}
