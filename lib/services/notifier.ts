export type NoticePermission = 'granted' | 'denied' | 'undetermined';

/** What a tapped notice opens. With neither id, it opens Batches. */
export interface NoticeTarget {
  batchId?: string;
  brooderId?: string;
}

/** One local notification. Scheduling an id again replaces the earlier one. */
export interface Notice {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  target: NoticeTarget;
}

export interface Notifier {
  permission(): Promise<NoticePermission>;
  askPermission(): Promise<NoticePermission>;
  openSystemSettings(): Promise<void>;
  schedule(notice: Notice): Promise<void>;
  cancel(noticeId: string): Promise<void>;
  pendingIds(): Promise<string[]>;
  /** Also reports the tap that launched the app, once. Returns the way to stop listening. */
  onTap(listener: (target: NoticeTarget) => void): () => void;
}
