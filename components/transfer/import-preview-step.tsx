import { type ReactElement, useState } from 'react';

import { FileContentsCard } from '@/components/transfer/file-contents-card';
import { OpenQuestions, SettledQuestions } from '@/components/transfer/question-cards';
import { RowTally } from '@/components/transfer/row-tally';
import { useImportPreview } from '@/components/transfer/use-import-preview';
import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { useFarmStore } from '@/context/farm-context';
import { useTask } from '@/hooks/use-task';
import type { Answers, Importer, Preview, Undo } from '@/lib/import/importer';

interface ImportPreviewStepProps {
  fileName: string;
  importer: Importer;
  onBack: () => void;
  onImported: (preview: Preview, undo: Undo) => void;
}

export function ImportPreviewStep({
  fileName,
  importer,
  onBack,
  onImported,
}: ImportPreviewStepProps): ReactElement {
  const store = useFarmStore();
  const saving = useTask();
  // A question that was asked stays in view once answered, so `asked` only grows.
  const [{ answers, questions, asked }, setReading] = useState(() => ({
    answers: {} as Answers,
    questions: importer.questions({}),
    asked: [] as string[],
  }));
  const unanswered = questions.filter(({ value }) => value === undefined).map(({ id }) => id);
  const open = new Set([...asked, ...unanswered]);
  const settled = unanswered.length === 0;
  const { preview, shown, share = 0, error } = useImportPreview(importer, answers, settled);
  const reading = settled && !preview && !error;

  function answer(id: string, value: string): void {
    const next = { ...answers, [id]: value };
    setReading({ answers: next, questions: importer.questions(next), asked: [...open] });
  }

  async function save(): Promise<void> {
    if (preview) onImported(preview, await preview.save(store));
  }

  return (
    <Screen
      title="Check the import"
      subtitle={fileName}
      onBack={() => !saving.busy && onBack()}
      footer={
        <>
          <FailureBanner message={saving.error ?? error} />
          {reading && <ProgressBar label="Reading the file" value={share} />}
          {preview?.taken === 0 ? (
            <Button label="Choose another file" variant="outline" onPress={onBack} />
          ) : (
            <Button
              label={preview ? `Import ${preview.summary}` : 'Import'}
              icon="download"
              disabled={!settled || Boolean(error)}
              busy={reading || saving.busy}
              busyLabel={reading ? 'Reading the file…' : 'Importing…'}
              onPress={() => void saving.run(save)}
            />
          )}
        </>
      }
    >
      <OpenQuestions questions={questions.filter(({ id }) => open.has(id))} onAnswer={answer} />
      {shown && <RowTally preview={shown} takenLabel="To import" />}
      {shown && <FileContentsCard preview={shown} />}
      <SettledQuestions questions={questions.filter(({ id }) => !open.has(id))} onAnswer={answer} />
    </Screen>
  );
}
