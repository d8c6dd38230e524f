import type { EventKind } from '@/lib/batches/next-event';
import { shortDate, weekdayDate } from '@/lib/dates/format';
import { dateOfDay, type Plan } from '@/lib/schedule/plan';
import { hatchWindow } from '@/lib/schedule/status';

interface KeyDate {
  kind: EventKind;
  title: string;
  day: number;
  when: string;
}

/** A plan's milestones in words, in order. */
export function keyDates(plan: Plan, hatcherName?: string): KeyDate[] {
  const on = (kind: EventKind, title: string, day: number): KeyDate => ({
    kind,
    title,
    day,
    when: weekdayDate(dateOfDay(plan.setDate, day)),
  });
  const weighing = { ...on('weigh', 'Weigh weekly', 1), when: `From ${shortDate(plan.setDate)}` };
  return [
    on('set', 'Set the eggs', 1),
    ...(plan.weighingDays.length > 0 ? [weighing] : []),
    ...plan.candlingDays.map((day) => on('candle', 'Candle', day)),
    on('lockdown', hatcherName ? `Lockdown, in ${hatcherName}` : 'Lockdown', plan.lockdownDay),
    { ...on('hatch', 'Hatch', plan.incubationDays), when: hatchWindow(plan) },
  ];
}
