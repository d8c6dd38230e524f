import { notify } from '@/components/ui/toast';
import { failureMessage } from '@/lib/errors';

function showFailure(error: unknown): void {
  notify.error(failureMessage(error));
}

/** Reports how a one-tap save went, and offers to take it back. */
export function saveWithUndo(
  message: string,
  saving: Promise<void>,
  undo: () => Promise<void>,
): void {
  saving.then(
    () => notify.success(message, { undo: () => void undo().catch(showFailure) }),
    showFailure,
  );
}
