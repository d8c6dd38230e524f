import type { ChoreKind } from '@/lib/schedule/chores';
import type { NoticeTarget } from '@/lib/services/notifier';

/** One chore at one time of day. Those due at the same minute reach the phone as one notice. */
export interface Reminder {
  id: string;
  kind: ChoreKind;
  fireAt: Date;
  target: NoticeTarget;
  /** The name of the batch or brooder. */
  subject: string;
  advice: string;
}

/** Most pressing first. */
export const REMINDER_HEADINGS: Record<ChoreKind, string> = {
  lockdown: 'Lockdown',
  hatch: 'Hatch day',
  candle: 'Candle the eggs',
  weigh: 'Weigh the eggs',
  turn: 'Turn the eggs',
  brooderCheck: 'Check the brooder',
};

/** The two that a keeper must never miss. */
export function isCritical({ kind }: Pick<Reminder, 'kind'>): boolean {
  return kind === 'lockdown' || kind === 'hatch';
}
