import type { Notice } from '@/lib/services/notifier';

const SHOWN_MS = 8000;
const STYLE = `position:fixed;z-index:10000;top:8px;left:8px;right:8px;max-width:374px;width:calc(100% - 16px);
  margin:auto;padding:12px 16px;border:0;border-radius:20px;background:#3a3a3c;color:#fff;text-align:left;
  font:14px/1.35 system-ui,sans-serif;white-space:pre-line;box-shadow:0 8px 24px #0005;cursor:pointer`;

/** Drops a notice over the page as a phone would, outside the app's own tree. */
export function showNoticePopup(notice: Notice, onTap: () => void): void {
  const title = document.createElement('strong');
  title.textContent = notice.title;
  const popup = document.createElement('button');
  popup.style.cssText = STYLE;
  popup.append(title, '\n', notice.body);
  popup.addEventListener('click', () => {
    popup.remove();
    onTap();
  });
  document.body.append(popup);
  setTimeout(() => popup.remove(), SHOWN_MS);
}
