import { type CalendarDate, dateOf, shiftDate } from '@/lib/dates/calendar';
import { incubatorName } from '@/lib/farm/names';
import type { Batch } from '@/lib/records/batch';
import type { Brooder } from '@/lib/records/brooder';
import type { Farm, LogsByBatch } from '@/lib/records/farm';
import { batchChores, brooderChores, type Chore, type ChoreKind } from '@/lib/schedule/chores';
import { machineIdOn } from '@/lib/schedule/plan';
import { compareText } from '@/lib/text';

export const DAYS_AHEAD = 7;

interface TaskBase extends Chore {
  key: string;
  /** The incubator that the keeper must go to, or the brooders. */
  place: { id: string; name: string };
}

/** One turn serves all the hand-turned eggs in an incubator. */
export type TurnTask = TaskBase & { kind: 'turn'; batches: Batch[] };
export type BatchTask = TaskBase & {
  kind: 'candle' | 'weigh' | 'lockdown' | 'hatch';
  batch: Batch;
};
export type BrooderTask = TaskBase & { kind: 'brooderCheck'; brooder: Brooder };
export type Task = TurnTask | BatchTask | BrooderTask;

type Running = Pick<Farm, 'batches' | 'brooders' | 'incubators'>;

/** What a missed chore costs, most first. */
const URGENCY: readonly ChoreKind[] = [
  'lockdown',
  'hatch',
  'turn',
  'candle',
  'weigh',
  'brooderCheck',
];

function byUrgency(a: Task, b: Task): number {
  return URGENCY.indexOf(a.kind) - URGENCY.indexOf(b.kind);
}

function tasksOf(
  { batches, brooders, incubators }: Running,
  ofBatch: (batch: Batch) => Chore[],
  ofBrooder: (brooder: Brooder) => Chore[],
): Task[] {
  const tasks = new Map<string, Task>();
  for (const batch of batches) {
    for (const { kind, ...chore } of ofBatch(batch)) {
      const id = kind === 'hatch' ? machineIdOn(batch, chore.date) : batch.incubator.id;
      const key = `${kind}:${kind === 'turn' ? id : batch.id}:${chore.date}`;
      const task = { ...chore, key, place: { id, name: incubatorName(incubators, id) } };
      const shared = tasks.get(key);
      if (shared?.kind === 'turn') shared.batches.push(batch);
      else if (kind === 'turn') tasks.set(key, { ...task, kind, batches: [batch] });
      else if (kind !== 'brooderCheck') tasks.set(key, { ...task, kind, batch });
    }
  }
  const place = { id: 'brooders', name: 'Brooders' };
  const checks = brooders.flatMap((brooder) =>
    ofBrooder(brooder).map((chore): Task => ({
      ...chore,
      kind: 'brooderCheck',
      key: `${brooder.id}:${chore.date}`,
      place,
      brooder,
    })),
  );
  return [...tasks.values(), ...checks].sort(byUrgency);
}

/** Of each kind, only the latest counts: the day 14 candling makes up for a missed day 7. */
function dueChores(batch: Batch, today: CalendarDate, weighedOn: readonly CalendarDate[]): Chore[] {
  const reached = batchChores(batch).filter(({ date }) => date <= today);
  const latest = new Map(reached.map((chore) => [chore.kind, chore]));
  const lockdown = latest.get('lockdown');
  const lidStaysShut = lockdown && (lockdown.done || lockdown.date < today);
  return [...latest.values()]
    .map((chore) =>
      chore.kind === 'weigh' && weighedOn.some((date) => date >= chore.date)
        ? { ...chore, done: true }
        : chore,
    )
    .filter(({ kind, date, done }) => {
      if (date === today) return true;
      if (done || kind === 'turn') return false;
      return kind === 'lockdown' || kind === 'hatch' || !lidStaysShut;
    });
}

/** Today's chores, done or not, and those that are overdue. */
export function tasksDue(
  farm: Running,
  weighings: LogsByBatch<'weighings'>,
  today: CalendarDate,
): Task[] {
  return tasksOf(
    farm,
    (batch) =>
      dueChores(
        batch,
        today,
        (weighings[batch.id] ?? []).map(({ at }) => dateOf(at)),
      ),
    (brooder) => brooderChores(brooder).filter(({ date }) => date === today),
  );
}

export function tasksAhead(farm: Running, today: CalendarDate): Task[] {
  const last = shiftDate(today, DAYS_AHEAD);
  const coming = ({ date, done }: Chore): boolean => date > today && date <= last && !done;
  return tasksOf(
    farm,
    (batch) => batchChores(batch).filter(coming),
    (brooder) => brooderChores(brooder).filter(coming),
  ).sort((a, b) => compareText(a.date, b.date) || byUrgency(a, b));
}

/** The few tasks that matter most, in their given order. Those still to do come before those done. */
export function mostPressing(tasks: readonly Task[], most: number): Task[] {
  const ranked = [...tasks].sort((a, b) => Number(a.done) - Number(b.done) || byUrgency(a, b));
  const kept = new Set(ranked.slice(0, most));
  return tasks.filter((task) => kept.has(task));
}
