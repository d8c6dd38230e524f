import { type CalendarDate, daysBetween, toCalendarDate } from '@/lib/dates/calendar';
import type { Farm } from '@/lib/records/farm';
import type { FarmState } from '@/lib/store/farm-store';

const NUDGE_AFTER_DAYS = 30;

type Standing = Pick<FarmState, 'farm' | 'history'>;

export function hasRecords(farm: Farm): boolean {
  return Object.values(farm).some((part) => Array.isArray(part) && part.length > 0);
}

export function changedSinceBackup({ farm, history }: Standing): boolean {
  return (history.lastChangedAt ?? '') > (farm.settings.lastBackupAt ?? '');
}

/** Counts from the last backup, or the first change if there is none, and again from a dismissal. */
export function isNudgeDue(standing: Standing, today: CalendarDate): boolean {
  if (!hasRecords(standing.farm) || !changedSinceBackup(standing)) return false;
  const { lastBackupAt, backupNudgeClosedAt } = standing.farm.settings;
  return [lastBackupAt ?? standing.history.firstChangedAt, backupNudgeClosedAt].every(
    (at) => !at || daysBetween(toCalendarDate(new Date(at)), today) >= NUDGE_AFTER_DAYS,
  );
}
