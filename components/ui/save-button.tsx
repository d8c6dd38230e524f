import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { useTask } from '@/hooks/use-task';

interface SaveButtonProps {
  label: string;
  onSave: () => unknown;
}

/** The footer of a full-screen form: its main button, with the reason above it if saving fails. */
export function SaveButton({ label, onSave }: SaveButtonProps): ReactElement {
  const { run, busy, error } = useTask();
  return (
    <>
      <FailureBanner message={error} />
      <Button
        label={label}
        size="lg"
        busy={busy}
        busyLabel="Saving…"
        onPress={() => void run(onSave)}
      />
    </>
  );
}
