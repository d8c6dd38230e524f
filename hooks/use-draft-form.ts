import { useEffect, useState } from 'react';

import { useCommunity } from '@/context/community-context';
import { type SchemaForm, useSchemaForm } from '@/hooks/use-schema-form';
import { type Draft, finishedDraftSchema } from '@/lib/stories/draft';

export type DraftForm = SchemaForm<Draft, Draft>;

type Keeping = 'untouched' | 'kept' | 'failed';

/** A form that writes its draft to the phone at every change. */
export function useDraftForm(
  draft: Draft,
  restored: boolean,
): { form: DraftForm; keeping: Keeping } {
  const { drafts } = useCommunity();
  const form = useSchemaForm(finishedDraftSchema, draft);
  const [keeping, setKeeping] = useState<Keeping>(restored ? 'kept' : 'untouched');
  const { subscribe } = form;

  useEffect(() => {
    let kept = JSON.stringify(draft);
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        // The form also calls on blur and submit, which must not bring a posted draft back.
        const latest = JSON.stringify(values);
        if (latest === kept) return;
        kept = latest;
        drafts.save(values).then(
          () => setKeeping('kept'),
          () => setKeeping('failed'),
        );
      },
    });
  }, [draft, drafts, subscribe]);

  return { form, keeping };
}
