import { type CalendarDate, daysBetween } from '@/lib/dates/calendar';
import { dateRange, relativeDay } from '@/lib/dates/format';
import type { Batch } from '@/lib/records/batch';
import type { Brooder } from '@/lib/records/brooder';
import { dayOfDate, type Plan, planOf } from '@/lib/schedule/plan';
import { counted } from '@/lib/text';

export type BatchStatus =
  'planned' | 'incubating' | 'lockdown' | 'hatching' | 'brooding' | 'finished' | 'abandoned';

export const STATUS_NAMES: Record<BatchStatus, string> = {
  planned: 'Planned',
  incubating: 'Incubating',
  lockdown: 'Lockdown',
  hatching: 'Hatching',
  brooding: 'Brooding',
  finished: 'Finished',
  abandoned: 'Abandoned',
};

/** Planned, or with eggs still in an incubator. */
export function isRunning(batch: Batch): boolean {
  return !batch.outcome && !batch.abandonedOn;
}

export function broodingBatchIds(brooders: readonly Brooder[]): Set<string> {
  return new Set(brooders.flatMap(({ batchId, endedOn }) => (batchId && !endedOn ? batchId : [])));
}

/** `brooding` comes from `broodingBatchIds`, so that a long list works it out once. */
export function statusOf(
  batch: Batch,
  today: CalendarDate,
  brooding: ReadonlySet<string>,
): BatchStatus {
  if (batch.abandonedOn) return 'abandoned';
  if (batch.outcome) return brooding.has(batch.id) ? 'brooding' : 'finished';
  if (today < batch.setDate) return 'planned';
  const plan = planOf(batch);
  if (today >= plan.hatchDate) return 'hatching';
  return today >= plan.lockdownDate ? 'lockdown' : 'incubating';
}

/** For a running batch: "Starts tomorrow", "Day 5 of 21", "Due today", "1 day past due". */
export function dayCounter(plan: Plan, today: CalendarDate): string {
  if (today < plan.setDate) return `Starts ${relativeDay(plan.setDate, today)}`;
  if (today === plan.dueDate) return 'Due today';
  if (today > plan.dueDate) return `${counted(daysBetween(plan.dueDate, today), 'day')} past due`;
  return `Day ${dayOfDate(plan.setDate, today)} of ${plan.incubationDays}`;
}

/** "21–22 Mar". */
export function hatchWindow(plan: Plan): string {
  return dateRange(plan.hatchDate, plan.dueDate);
}
