import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DiscardSheet } from '@/components/ui/discard-sheet';
import { FailureBanner } from '@/components/ui/failure-banner';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet, type SheetHeading } from '@/components/ui/sheet';
import type { SchemaForm } from '@/hooks/use-schema-form';
import { useTask } from '@/hooks/use-task';

interface FormSheetProps<Values extends FieldValues, Output> extends SheetHeading {
  form: SchemaForm<Values, Output>;
  submitLabel: string;
  /** The sheet closes once this resolves, unless to `false` (as after `form.setError`). */
  onSubmit: (values: Output) => unknown;
  onClose: () => void;
  /** Adds a delete button, which asks first. */
  onDelete?: () => unknown;
  /** Such as "Delete reading". */
  deleteLabel?: string;
  /** What deleting will do. */
  deleteBody?: string;
  children: ReactNode;
}

export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  onClose,
  onDelete,
  deleteLabel = 'Delete entry',
  deleteBody = 'This cannot be undone.',
  children,
  ...heading
}: FormSheetProps<Values, Output>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  const { run, busy, error } = useTask();
  const [question, setQuestion] = useState<'discard' | 'delete' | null>(null);

  async function save(values: Output): Promise<void> {
    if ((await onSubmit(values)) !== false) onClose();
  }

  async function remove(): Promise<void> {
    await onDelete?.();
    onClose();
  }

  function leave(): void {
    if (busy) return;
    if (isDirty) setQuestion('discard');
    else onClose();
  }

  return (
    <Sheet
      {...heading}
      onClose={leave}
      footer={
        <>
          <FailureBanner message={error} />
          <View className="flex-row gap-2">
            {onDelete && (
              <IconButton
                icon="trash-2"
                tone="danger"
                label={deleteLabel}
                disabled={busy}
                onPress={() => setQuestion('delete')}
                className="h-14 w-14 rounded-2xl"
              />
            )}
            <Button
              label={submitLabel}
              size="lg"
              busy={busy}
              busyLabel="Saving…"
              onPress={() => void run(form.handleSubmit(save))}
              className="flex-1"
            />
          </View>
        </>
      }
    >
      {children}
      {question === 'discard' && (
        <DiscardSheet onDiscard={onClose} onClose={() => setQuestion(null)} />
      )}
      {question === 'delete' && (
        <ConfirmSheet
          icon="trash-2"
          title={`${deleteLabel}?`}
          body={deleteBody}
          confirmLabel="Delete"
          busyLabel="Deleting…"
          onConfirm={remove}
          onClose={() => setQuestion(null)}
        />
      )}
    </Sheet>
  );
}
