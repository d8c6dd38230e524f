import type { Notice, NoticePermission, Notifier } from '@/lib/services/notifier';

/** Records each call and has a clock to advance. Every call takes a turn, so that races show. */
export class RecordingNotifier implements Notifier {
  readonly calls: string[] = [];
  readonly pending = new Map<string, Notice>();
  mostPending = 0;
  status: NoticePermission = 'undetermined';
  answer: NoticePermission = 'granted';
  refuses = (_call: string) => false;

  constructor(private time: Date) {}

  now = () => this.time;

  /** Returns the notices that fire on the way. */
  advanceTo(time: Date) {
    this.time = time;
    const fired = [...this.pending.values()].filter(({ fireAt }) => fireAt <= time);
    for (const { id } of fired) this.pending.delete(id);
    return fired.sort((a, b) => +a.fireAt - +b.fireAt);
  }

  async permission() {
    await this.record('permission');
    return this.status;
  }

  async askPermission() {
    await this.record('ask');
    return (this.status = this.answer);
  }

  openSystemSettings = () => this.record('settings');

  async schedule(notice: Notice) {
    await this.record(`schedule ${notice.title}`);
    if (notice.fireAt <= this.time) throw new Error('The date has passed');
    this.pending.set(notice.id, notice);
    this.mostPending = Math.max(this.mostPending, this.pending.size);
  }

  async cancel(id: string) {
    await this.record(`cancel ${id}`);
    this.pending.delete(id);
  }

  async pendingIds() {
    await this.record('list');
    return [...this.pending.keys()];
  }

  onTap = () => () => undefined;

  private async record(call: string) {
    this.calls.push(call);
    await new Promise(setImmediate);
    if (this.refuses(call)) throw new Error('Refused');
  }
}
