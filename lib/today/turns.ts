import { type CalendarDate, dateOf, type Moment, timeOf } from '@/lib/dates/calendar';
import { relativeDay } from '@/lib/dates/format';
import type { LogsByBatch } from '@/lib/records/farm';
import type { Settings } from '@/lib/records/settings';
import { turnsADay } from '@/lib/reminders/turning-times';
import type { TurnTask } from '@/lib/today/agenda';

export interface TurnTally {
  count: number;
  goal: number;
  last: Moment | undefined;
}

export function turnTally(
  { batches, date }: TurnTask,
  turns: LogsByBatch<'turns'>,
  settings: Settings,
): TurnTally {
  const logs = batches.map(({ id }) => turns[id] ?? []);
  return {
    count: Math.max(...logs.map((log) => log.filter((at) => dateOf(at) === date).length)),
    goal: turnsADay(settings),
    last: logs.flat().sort().at(-1),
  };
}

/** "2 of 3 turns · last at 14:05". */
export function tallyText({ count, goal, last }: TurnTally, today: CalendarDate): string {
  const turns = count > goal ? `${count} turns` : `${count} of ${goal} turns`;
  if (!last) return turns;
  const day = dateOf(last) === today ? '' : `${relativeDay(dateOf(last), today)} `;
  return `${turns} · last ${day}at ${timeOf(last)}`;
}

/** Two turns can share a minute, and undoing one leaves the other. */
export function withoutTurn(turns: readonly Moment[], at: Moment): Moment[] {
  const index = turns.lastIndexOf(at);
  return turns.filter((_, position) => position !== index);
}
