import { notify } from '@/components/ui/toast';

/** Reports how a one-tap save went, and offers to take it back. */
export function saveWithUndo(
  message: string,
  saving: Promise<void>,
  undo: () => Promise<void>,
): void {
  saving.then(() => notify.success(message, { undo }), notify.failure);
}
