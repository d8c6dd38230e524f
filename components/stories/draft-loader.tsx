import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useId } from 'react';

import { StoryEditor } from '@/components/stories/story-editor';
import { ErrorState } from '@/components/ui/error-state';
import { Loader } from '@/components/ui/loader';
import { Screen } from '@/components/ui/screen';
import { useCommunity } from '@/context/community-context';
import type { Batch } from '@/lib/records/batch';
import type { Story } from '@/lib/stories/contract';
import { batchAttachment, blankDraft, draftOfStory } from '@/lib/stories/draft';

interface DraftLoaderProps {
  title: string;
  /** The story to edit. */
  story?: Story;
  /** The batch to attach. */
  batch?: Batch;
}

/** Opens the editor on the draft that is waiting, if there is one. A failed read never starts a blank one over it. */
export function DraftLoader({ title, story, batch }: DraftLoaderProps): ReactElement {
  const { drafts } = useCommunity();
  const { data, isError, refetch } = useQuery({
    queryKey: ['draft', useId()],
    async queryFn() {
      const found = await drafts.find(story?.id ?? null);
      const draft = found ?? (story ? draftOfStory(story) : blankDraft());
      return {
        draft: { ...draft, ...(batch && batchAttachment(batch)) },
        restored: found !== null,
      };
    },
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });

  if (data) return <StoryEditor {...data} />;
  return (
    <Screen title={title}>
      {isError ? (
        <ErrorState
          title="Your draft did not open"
          body="Nothing has been lost."
          onRetry={() => void refetch()}
        />
      ) : (
        <Loader />
      )}
    </Screen>
  );
}
