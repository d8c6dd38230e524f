import type { Notice } from '@/lib/services/notifier';
import type { PrintedDocument } from '@/lib/services/printer';
import type { KeyValueStorage } from '@/lib/services/storage';

/** The system's side of the stand-ins, for tests and the browser's console. */
interface PreviewControls {
  storage: KeyValueStorage;
  pendingNotices(): Notice[];
  tapNotice(noticeId: string): void;
  printed: PrintedDocument[];
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}
