import type { Notice, NoticePermission, NoticeTarget, Notifier } from '@/lib/services/notifier';

import { showNoticePopup } from './notice-popup';

const IOS_PENDING_LIMIT = 64;

interface BrowserNotifier extends Notifier {
  /** Soonest first. */
  pending(): Notice[];
  tap(noticeId: string): void;
}

/** Those that fell due while the page was closed are gone. */
function loadPending(key: string): Map<string, Notice> {
  const saved: Notice[] = JSON.parse(localStorage.getItem(key) ?? '[]', (field, value) =>
    field === 'fireAt' ? new Date(value) : value,
  );
  const ahead = saved.filter((notice) => notice.fireAt > new Date());
  return new Map(ahead.map((notice) => [notice.id, notice]));
}

/** Plays the phone's notification centre, with the stricter of the two systems' limits. */
export function createBrowserNotifier(farmName: string, startsDenied: boolean): BrowserNotifier {
  const pendingKey = `preview/${farmName}/notices`;
  const grantedKey = `preview/${farmName}/notices-granted`;
  const notices = loadPending(pendingKey);
  const listeners = new Set<(target: NoticeTarget) => void>();
  let denied = startsDenied;

  const pending = (): Notice[] => [...notices.values()].sort((a, b) => +a.fireAt - +b.fireAt);
  const keep = (): void => localStorage.setItem(pendingKey, JSON.stringify([...notices.values()]));
  const open = (notice: Notice): void => listeners.forEach((listener) => listener(notice.target));

  function permission(): NoticePermission {
    if (denied) return 'denied';
    return localStorage.getItem(grantedKey) ? 'granted' : 'undetermined';
  }

  window.addEventListener('pagehide', keep);
  setInterval(() => {
    for (const notice of notices.values()) {
      if (notice.fireAt > new Date()) continue;
      notices.delete(notice.id);
      if (permission() === 'granted') showNoticePopup(notice, () => open(notice));
    }
  }, 1000);

  return {
    pending,
    tap(noticeId) {
      const notice = notices.get(noticeId);
      if (!notice) throw new Error(`No pending notice has the id ${noticeId}`);
      open(notice);
    },
    permission: async () => permission(),
    async askPermission() {
      if (!denied) localStorage.setItem(grantedKey, 'yes');
      return permission();
    },
    async openSystemSettings() {
      if (!window.confirm('Allow notifications from Pipday?')) return;
      denied = false;
      localStorage.setItem(grantedKey, 'yes');
      // Coming back from a phone's settings brings the app to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    async schedule(notice) {
      if (notice.fireAt <= new Date()) throw new Error(`${notice.id} is in the past`);
      if (!notices.has(notice.id) && notices.size >= IOS_PENDING_LIMIT) {
        throw new Error(`A phone holds only ${IOS_PENDING_LIMIT} pending notices`);
      }
      notices.set(notice.id, notice);
    },
    async cancel(noticeId) {
      notices.delete(noticeId);
    },
    pendingIds: async () => [...notices.keys()],
    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
