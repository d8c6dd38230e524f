import { createStore, type StoreApi } from 'zustand/vanilla';

import { KeeperError } from '@/lib/errors';
import { isStillAwaited, MAX_NOTICES, noticeWindow } from '@/lib/reminders/notice-window';
import type { Reminder } from '@/lib/reminders/reminder';
import type { Notice, NoticePermission, Notifier } from '@/lib/services/notifier';

/** iOS rejects a time that has passed by when the request reaches it. */
const LEAD_MS = 2000;
export const TEST_DELAY_SECONDS = 10;

interface Reminders {
  /** Resolves to the id that cancels it, or to "denied". */
  schedule(reminder: Reminder): Promise<string>;
  cancel(notificationId: string): Promise<void>;
  cancelForBatch(batchId: string): Promise<void>;
}

export interface ReminderState {
  /** Soonest first. */
  rows: Reminder[];
  permission: NoticePermission;
  /** The phone refused part of the last hand-over. */
  failed: boolean;
}

/** Keeps every reminder as a row, and gives the phone as many as it can hold. */
export class ReminderService implements Reminders {
  readonly state: StoreApi<ReminderState> = createStore<ReminderState>(() => ({
    rows: [],
    permission: 'undetermined',
    failed: false,
  }));
  private readonly rowsById = new Map<string, Reminder>();
  /** What the phone has taken, by id, so that an edit sends only the notices that it changed. */
  private readonly armed = new Map<string, string>();
  private testNotices: Notice[] = [];
  private running: Promise<void> = Promise.resolve();
  private waiting: Promise<void> | null = null;

  constructor(
    private readonly notifier: Notifier,
    private readonly now: () => Date,
  ) {}

  rows(): Reminder[] {
    return [...this.rowsById.values()];
  }

  async schedule(reminder: Reminder): Promise<string> {
    this.rowsById.set(reminder.id, reminder);
    await this.handOver();
    return this.state.getState().permission === 'denied' ? 'denied' : reminder.id;
  }

  cancel(notificationId: string): Promise<void> {
    this.rowsById.delete(notificationId);
    return this.handOver();
  }

  cancelForBatch(batchId: string): Promise<void> {
    for (const { id, target } of this.rows())
      if (target.batchId === batchId) this.rowsById.delete(id);
    return this.handOver();
  }

  /** Sends everything again: Android still lists alarms that a force stop has cancelled. */
  rearm(): Promise<void> {
    this.armed.clear();
    return this.handOver();
  }

  /** The system shows its prompt only while it is still allowed to. */
  async askPermission(): Promise<void> {
    // Whatever becomes of the prompt, the hand-over reads the permission afresh.
    await Promise.allSettled([this.notifier.askPermission()]);
    await this.rearm();
  }

  async sendTest(): Promise<void> {
    await this.askPermission();
    if (this.state.getState().permission !== 'granted') {
      throw new KeeperError('Notifications are off. Allow them in your phone’s settings first.');
    }
    this.testNotices = [
      {
        id: 'test',
        fireAt: new Date(+this.now() + TEST_DELAY_SECONDS * 1000),
        title: 'Reminders are working',
        body: 'This is how Pipday will tell you when something is due.',
        target: {},
      },
    ];
    await this.handOver();
    if (this.state.getState().failed) {
      throw new KeeperError('Your phone did not take the reminder. Please try again.');
    }
  }

  /** One at a time. Every change made while one waits its turn is carried by that one. */
  private handOver(): Promise<void> {
    this.waiting ??= this.running.then(() => {
      this.waiting = null;
      return this.updatePhone().catch(() => this.state.setState({ failed: true }));
    });
    this.running = this.waiting;
    return this.waiting;
  }

  private async updatePhone(): Promise<void> {
    const permission = await this.notifier.permission();
    const pendingIds = new Set(await this.notifier.pendingIds());
    const now = this.now();
    const isAhead = ({ fireAt }: Notice | Reminder): boolean => fireAt > now;
    const rows = this.rows()
      .filter(isAhead)
      .sort((a, b) => +a.fireAt - +b.fireAt);
    const tests = this.testNotices.filter(isAhead);
    const awaited = [...pendingIds].filter((id) => isStillAwaited(id, now));
    const notices = [...tests, ...noticeWindow(rows, MAX_NOTICES - tests.length - awaited.length)];
    const wanted = new Set([...awaited, ...notices.map(({ id }) => id)]);
    const strays = [...pendingIds].filter((id) => !wanted.has(id));
    const changed = notices.filter(
      (notice) =>
        !pendingIds.has(notice.id) || this.armed.get(notice.id) !== JSON.stringify(notice),
    );

    // Strays go first to make room. Notices are sent even while denied, since the keeper may
    // allow them in the phone's settings and not come back.
    const results = [
      ...(await Promise.allSettled(strays.map((id) => this.notifier.cancel(id)))),
      ...(await Promise.allSettled(changed.map((notice) => this.arm(notice)))),
    ];
    const failed = permission === 'granted' && results.some(({ status }) => status === 'rejected');
    this.state.setState({ rows, permission, failed });
  }

  private async arm(notice: Notice): Promise<void> {
    if (+notice.fireAt - +this.now() < LEAD_MS) return;
    await this.notifier.schedule(notice);
    this.armed.set(notice.id, JSON.stringify(notice));
  }
}
