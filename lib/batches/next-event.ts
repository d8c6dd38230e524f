import type { CalendarDate } from '@/lib/dates/calendar';
import { relativeDay, weekdayDate } from '@/lib/dates/format';
import type { Batch } from '@/lib/records/batch';
import { nextMilestone } from '@/lib/schedule/chores';

export type EventKind = 'set' | 'candle' | 'weigh' | 'lockdown' | 'hatch';

/** What a running batch needs next: "Candle in 2 days", "Lockdown today". */
export function nextEvent(batch: Batch, today: CalendarDate): { kind: EventKind; text: string } {
  if (today < batch.setDate) return { kind: 'set', text: `Set on ${weekdayDate(batch.setDate)}` };
  const next = nextMilestone(batch, today);
  if (!next || next.date < today) return { kind: 'hatch', text: 'Record the hatch' };
  const when = relativeDay(next.date, today);
  if (next.kind === 'candle') return { kind: 'candle', text: `Candle ${when}` };
  if (next.kind === 'weigh') return { kind: 'weigh', text: `Weigh ${when}` };
  if (next.kind === 'lockdown') return { kind: 'lockdown', text: `Lockdown ${when}` };
  return { kind: 'hatch', text: `Hatch ${when}` };
}
