import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FailureBanner } from '@/components/ui/failure-banner';
import type { IconName } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { TitleRow } from '@/components/ui/title-row';
import { useTask } from '@/hooks/use-task';

interface FileAction {
  label: string;
  icon: IconName;
  onPress: () => Promise<unknown>;
}

interface FileReadySheetProps {
  title?: string;
  fileName: string;
  /** Under the name: the size, or what is inside. */
  hint?: string;
  /** The first is the main one. The sheet stays open, so a file can be both saved and shared. */
  actions: readonly FileAction[];
  onClose: () => void;
  children?: ReactNode;
}

export function FileReadySheet({
  title = 'Your file is ready',
  fileName,
  hint,
  actions,
  onClose,
  children,
}: FileReadySheetProps): ReactElement {
  const { run, busy, error } = useTask();
  const [pressed, setPressed] = useState<string>();

  return (
    <Sheet
      title={title}
      icon="check-circle"
      onClose={onClose}
      footer={
        <>
          <FailureBanner message={error} />
          {actions.map(({ label, icon, onPress }, index) => (
            <Button
              key={label}
              label={label}
              icon={icon}
              variant={index === 0 ? 'primary' : 'outline'}
              busy={busy && pressed === label}
              disabled={busy && pressed !== label}
              onPress={() => {
                setPressed(label);
                void run(onPress);
              }}
            />
          ))}
        </>
      }
    >
      <Card className="flex-row items-center p-3">
        <TitleRow icon="file-text" tone="info" title={fileName} hint={hint} />
      </Card>
      {children}
    </Sheet>
  );
}
