import { groupBy } from '@/lib/group-by';
import { isCritical, type Reminder, REMINDER_HEADINGS } from '@/lib/reminders/reminder';
import type { Notice } from '@/lib/services/notifier';

/** iOS keeps 64 pending notices and silently drops any more. */
export const MAX_NOTICES = 60;

const CRITICAL_ID = 'critical-';
const LONGEST_DELAY_MS = 3_600_000;
const HEADING_ORDER = Object.values(REMINDER_HEADINGS);

/** The reminders of one minute, most pressing first. */
type Group = [Reminder, ...Reminder[]];

function headingOf({ kind }: Reminder): string {
  return REMINDER_HEADINGS[kind];
}

function titleOf(reminder: Reminder): string {
  return `${headingOf(reminder)}: ${reminder.subject}`;
}

function groupByMinute(reminders: readonly Reminder[]): Group[] {
  const rank = (reminder: Reminder): number => HEADING_ORDER.indexOf(headingOf(reminder));
  const ordered = [...reminders].sort((a, b) => +a.fireAt - +b.fireAt || rank(a) - rank(b));
  return [...groupBy(ordered, ({ fireAt }) => String(+fireAt)).values()];
}

/** Each lockdown and hatch in full, then one line for each other kind of chore. */
function listOf(group: Group): string {
  const routine = group.filter((reminder) => !isCritical(reminder));
  const subjectsOf = (heading: string): string =>
    routine
      .flatMap((reminder) => (headingOf(reminder) === heading ? reminder.subject : []))
      .join(', ');
  return [
    ...group.filter(isCritical).map((reminder) => `${titleOf(reminder)}. ${reminder.advice}`),
    ...[...new Set(routine.map(headingOf))].map((heading) => `${heading}: ${subjectsOf(heading)}`),
  ].join('\n');
}

function noticeOf(group: Group): Notice {
  const [first, ...others] = group;
  const { fireAt, target } = first;
  const id = `${isCritical(first) ? CRITICAL_ID : 'routine-'}${fireAt.toISOString()}`;
  if (others.length === 0) return { id, fireAt, target, title: titleOf(first), body: first.advice };

  const oneTarget = others.every(
    (other) =>
      other.target.batchId === target.batchId && other.target.brooderId === target.brooderId,
  );
  const oneAdvice = !isCritical(first) && others.every(({ advice }) => advice === first.advice);
  return {
    id,
    fireAt,
    target: oneTarget ? target : {},
    title: `${titleOf(first)}, and ${others.length} more`,
    body: oneAdvice ? `${listOf(group)}\n${first.advice}` : listOf(group),
  };
}

/** What the phone is given, soonest first. Lockdowns and hatches take their places before the rest. */
export function noticeWindow(reminders: readonly Reminder[], room = MAX_NOTICES): Notice[] {
  const groups = groupByMinute(reminders);
  if (groups.length <= room) return groups.map(noticeOf);

  const byPriority = new Set([...groups.filter((group) => group.some(isCritical)), ...groups]);
  const fitting = new Set([...byPriority].slice(0, room - 1));
  const firstLeftOut = groups.find((group) => !fitting.has(group));
  return groups.flatMap((group) => {
    if (group !== firstLeftOut) return fitting.has(group) ? noticeOf(group) : [];
    return {
      ...noticeOf(group),
      title: 'Open Pipday to keep reminders coming',
      body: listOf(group),
    };
  });
}

/** Android may hold a notice back for an hour. One for a lockdown or hatch is left to arrive. */
export function isStillAwaited(noticeId: string, now: Date): boolean {
  if (!noticeId.startsWith(CRITICAL_ID)) return false;
  const delay = +now - Date.parse(noticeId.slice(CRITICAL_ID.length));
  return delay >= 0 && delay < LONGEST_DELAY_MS;
}
