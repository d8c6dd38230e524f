import { type ReactElement, type ReactNode, useState } from 'react';

import { ImportDoneStep } from '@/components/transfer/import-done-step';
import { ImportPreviewStep } from '@/components/transfer/import-preview-step';
import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Screen } from '@/components/ui/screen';
import { useServices } from '@/context/services-context';
import { useTask } from '@/hooks/use-task';
import type { Importer, Preview, Undo } from '@/lib/import/importer';
import { importableText } from '@/lib/import/limits';

interface ImportFlowProps {
  title: string;
  subtitle?: string;
  open: (text: string) => Promise<Importer>;
  onDone: () => void;
  /** What the first step says about this kind of file. */
  children: ReactNode;
}

/** Choose a file, check how it is read, import it, and perhaps undo that. */
export function ImportFlow({
  title,
  subtitle,
  open,
  onDone,
  children,
}: ImportFlowProps): ReactElement {
  const { files } = useServices();
  const { run, busy, error } = useTask();
  const [opened, setOpened] = useState<{ fileName: string; importer: Importer }>();
  const [imported, setImported] = useState<{ preview: Preview; undo: Undo }>();

  async function choose(): Promise<void> {
    const file = await files.pick();
    if (file) setOpened({ fileName: file.name, importer: await open(await importableText(file)) });
  }

  function restart(): void {
    setOpened(undefined);
    setImported(undefined);
  }

  if (opened && imported) {
    return (
      <ImportDoneStep {...imported} fileName={opened.fileName} onUndone={restart} onDone={onDone} />
    );
  }
  if (opened) {
    return (
      <ImportPreviewStep
        {...opened}
        onBack={restart}
        onImported={(preview, undo) => setImported({ preview, undo })}
      />
    );
  }
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <>
          <FailureBanner message={error} />
          <Button
            label="Choose a file"
            icon="folder"
            busy={busy}
            busyLabel="Opening…"
            onPress={() => void run(choose)}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
