import { type ReactElement, useState } from 'react';

import { CountsTable } from '@/components/backup/counts-table';
import { JobSheet } from '@/components/backup/job-sheet';
import { Callout } from '@/components/ui/callout';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ProgressBar } from '@/components/ui/progress-bar';
import { notify } from '@/components/ui/toast';
import { useFarmState, useFarmStore } from '@/context/farm-context';
import { useServices } from '@/context/services-context';
import { compareCounts } from '@/lib/backup/record-counts';
import { planRestore, restore, type RestorePlan, type RestoreSource } from '@/lib/backup/restore';
import { dateAndTime } from '@/lib/backup/wording';
import { paced } from '@/lib/progress';

const WORDING = {
  backup: { title: 'Restore this backup?', dated: 'Made' },
  snapshot: { title: 'Restore the automatic copy?', dated: 'Made' },
  replaced: { title: 'Go back to your earlier records?', dated: 'Replaced' },
};

interface RestorePreviewProps {
  plan: RestorePlan;
  onRestored?: () => void;
  onClose: () => void;
}

function RestorePreview({ plan, onRestored, onClose }: RestorePreviewProps): ReactElement {
  const store = useFarmStore();
  const { lastChangedAt = '', replacedAt } = useFarmState(({ history }) => history);
  const [share, setShare] = useState<number | null>(null);
  const rows = compareCounts(plan.incoming, plan.current);
  const { title, dated } = WORDING[plan.kind];

  async function confirm(): Promise<void> {
    await restore(store, plan, paced(setShare)).finally(() => setShare(null));
    onRestored?.();
    notify.success('Your records are restored');
  }

  return (
    <ConfirmSheet
      title={title}
      subtitle={`${dated} ${dateAndTime(plan.createdAt)}`}
      icon="rotate-ccw"
      tone="warning"
      body={
        rows.some(({ current }) => current)
          ? 'This replaces all the records on this phone. Pipday keeps the ones it replaces, so you can go back to them.'
          : 'These become the records on this phone, and their reminders are set again.'
      }
      confirmLabel="Restore"
      busyLabel="Restoring…"
      onConfirm={confirm}
      onClose={onClose}
    >
      {share !== null && <ProgressBar label="Restoring" value={share} />}
      {lastChangedAt > plan.createdAt && plan.kind !== 'replaced' && (
        <Callout
          tone="warning"
          body={`This phone has newer changes, the last on ${dateAndTime(lastChangedAt)}.`}
        />
      )}
      {replacedAt && plan.kind !== 'replaced' ? (
        <Callout
          tone="warning"
          body={`You will no longer be able to go back to the records replaced on ${dateAndTime(replacedAt)}.`}
        />
      ) : null}
      <CountsTable rows={rows} />
    </ConfirmSheet>
  );
}

interface RestoreSheetProps extends Omit<RestorePreviewProps, 'plan'> {
  source: RestoreSource;
}

/** Checks the source, shows what would change, and restores once the keeper confirms. */
export function RestoreSheet({ source, ...handlers }: RestoreSheetProps): ReactElement {
  const store = useFarmStore();
  const { checksum } = useServices();
  return (
    <JobSheet
      title="Preparing to restore"
      icon="rotate-ccw"
      job={(begin) => planRestore(store, source, checksum, begin('Reading and checking'))}
      onClose={handlers.onClose}
    >
      {(plan) => <RestorePreview plan={plan} {...handlers} />}
    </JobSheet>
  );
}
