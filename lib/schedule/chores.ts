import type { CalendarDate } from '@/lib/dates/calendar';
import { oncePer } from '@/lib/once-per';
import type { Batch } from '@/lib/records/batch';
import type { Brooder } from '@/lib/records/brooder';
import type { ReminderKind } from '@/lib/records/kinds';
import { dateOfDay, dayNumbers, planOf } from '@/lib/schedule/plan';
import { isRunning } from '@/lib/schedule/status';

export const BROODING_WEEKS = 6;

export type ChoreKind = ReminderKind | 'weigh';

/** One thing to do on one day. Reminders, Today and the calendar file all come from these. */
export interface Chore {
  kind: ChoreKind;
  day: number;
  date: CalendarDate;
  /** Never true of turning, which is counted rather than finished. */
  done: boolean;
}

function isDone(batch: Batch, { kind, day, date }: Omit<Chore, 'done'>): boolean {
  if (kind === 'candle' && batch.candlings.some((candling) => candling.day >= day)) return true;
  return batch.ticks.some((tick) => tick.kind === kind && tick.date === date);
}

/** Every chore of a running batch, past ones too, in date order. */
export const batchChores = oncePer((batch: Batch): Chore[] => {
  if (!isRunning(batch)) return [];
  const plan = planOf(batch);
  const daysByKind: [ChoreKind, number[]][] = [
    ['turn', batch.incubator.autoTurn ? [] : dayNumbers(plan.turnStartDay, plan.lockdownDay - 1)],
    ['candle', plan.candlingDays],
    ['weigh', plan.weighingDays],
    ['lockdown', [plan.lockdownDay]],
    ['hatch', [plan.incubationDays]],
  ];
  return daysByKind
    .flatMap(([kind, days]) =>
      days.map((day) => ({ kind, day, date: dateOfDay(plan.setDate, day) })),
    )
    .map((chore) => ({ ...chore, done: isDone(batch, chore) }))
    .sort((a, b) => a.day - b.day);
});

export const brooderChores = oncePer((brooder: Brooder): Chore[] => {
  if (brooder.endedOn) return [];
  return dayNumbers(1, BROODING_WEEKS * 7).map((day) => {
    const date = dateOfDay(brooder.startDate, day);
    return { kind: 'brooderCheck', day, date, done: brooder.checkedOn.includes(date) };
  });
});

/** The next milestone. The hatch stays next, however late, until its outcome is saved. */
export function nextMilestone(batch: Batch, today: CalendarDate): Chore | undefined {
  return batchChores(batch).find(
    ({ kind, date, done }) => kind === 'hatch' || (kind !== 'turn' && !done && date >= today),
  );
}
