import { type CalendarDate, shiftDate } from '@/lib/dates/calendar';
import { dateRange, shortDate } from '@/lib/dates/format';
import { eggsLeft } from '@/lib/hatch/counts';
import type { Batch } from '@/lib/records/batch';
import { type Plan, planOf } from '@/lib/schedule/plan';
import { runningIn } from '@/lib/incubators/machines';
import { compareText } from '@/lib/text';
import { sumOf } from '@/lib/units/rounding';

/** Both ends are included. */
export interface Span {
  from: CalendarDate;
  to: CalendarDate;
}

/** The days that one batch spends in one machine. */
export interface Stay extends Span {
  batch: Batch;
  plan: Plan;
  eggs: number;
}

/** A run of days with the same number of eggs inside. The last has no end. */
export interface Load {
  from: CalendarDate;
  to?: CalendarDate;
  eggs: number;
}

export function sharedDays(a: Span, b: Span): Span | undefined {
  const from = a.from > b.from ? a.from : b.from;
  const to = a.to < b.to ? a.to : b.to;
  return from <= to ? { from, to } : undefined;
}

/** "19 Mar" or "19–22 Mar". */
export function spanText({ from, to }: Span): string {
  return from === to ? shortDate(from) : dateRange(from, to);
}

/** Present and coming stays, earliest first. Late eggs keep their places until the outcome. */
export function staysIn(batches: readonly Batch[], machineId: string, today: CalendarDate): Stay[] {
  return runningIn(batches, machineId)
    .map((batch) => {
      const plan = planOf(batch);
      const startsHere = batch.incubator.id === machineId;
      const hatchesHere = (batch.hatcher ?? batch.incubator).id === machineId;
      const lastDay = plan.dueDate > today ? plan.dueDate : today;
      return {
        batch,
        plan,
        eggs: eggsLeft(batch),
        from: startsHere ? plan.setDate : plan.lockdownDate,
        to: hatchesHere ? lastDay : shiftDate(plan.lockdownDate, -1),
      };
    })
    .filter(({ to }) => to >= today)
    .sort((a, b) => compareText(a.from, b.from));
}

export function eggsOn(stays: readonly Stay[], date: CalendarDate): number {
  return sumOf(stays, ({ from, to, eggs }) => (from <= date && date <= to ? eggs : 0));
}

/** How full the machine is from `start` on. */
export function loadsFrom(stays: readonly Stay[], start: CalendarDate): Load[] {
  const changes = stays.flatMap(({ from, to }) => [from, shiftDate(to, 1)]);
  const steps = [start, ...changes.filter((date) => date > start).sort()]
    .map((from) => ({ from, eggs: eggsOn(stays, from) }))
    .filter(({ eggs }, index, all) => eggs !== all[index - 1]?.eggs);
  return steps.map((step, index) => {
    const next = steps[index + 1];
    return { ...step, to: next && shiftDate(next.from, -1) };
  });
}

/** The first of the fullest loads within a span. */
export function peakLoad(stays: readonly Stay[], { from, to }: Span): Load {
  return loadsFrom(stays, from)
    .filter((load) => load.from <= to)
    .reduce((peak, load) => (load.eggs > peak.eggs ? load : peak));
}

/** From today until the last of these stays ends. */
export function daysAhead(stays: readonly Stay[], today: CalendarDate): Span {
  return { from: today, to: stays.reduce((last, { to }) => (to > last ? to : last), today) };
}
