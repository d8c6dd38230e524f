import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Sheet, type SheetHeading } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useTask } from '@/hooks/use-task';

interface ConfirmSheetProps extends SheetHeading {
  /** The consequence, in words. */
  body: string;
  confirmLabel: string;
  busyLabel?: string;
  cancelLabel?: string;
  /** The sheet closes once this resolves, and shows the failure if it throws. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  body,
  confirmLabel,
  busyLabel,
  cancelLabel = 'Cancel',
  icon = 'alert-triangle',
  tone = 'danger',
  onConfirm,
  onClose,
  children,
  ...heading
}: ConfirmSheetProps): ReactElement {
  const { run, busy, error } = useTask();

  async function confirm(): Promise<void> {
    if (await run(onConfirm)) onClose();
  }

  function cancel(): void {
    if (!busy) onClose();
  }

  return (
    <Sheet
      {...heading}
      icon={icon}
      tone={tone}
      onClose={cancel}
      footer={
        <>
          <FailureBanner message={error} />
          <View className="flex-row flex-wrap gap-2">
            <Button
              label={cancelLabel}
              variant="outline"
              disabled={busy}
              onPress={cancel}
              className="grow"
            />
            <Button
              label={confirmLabel}
              variant={tone === 'danger' ? 'danger' : 'primary'}
              busy={busy}
              busyLabel={busyLabel}
              onPress={() => void confirm()}
              className="max-w-full grow"
            />
          </View>
        </>
      }
    >
      <Text>{body}</Text>
      {children}
    </Sheet>
  );
}
