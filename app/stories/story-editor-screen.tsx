import { type ReactElement, useState } from 'react';

import { CommunityGate } from '@/components/stories/community-gate';
import { DraftLoader } from '@/components/stories/draft-loader';
import { MissingStory } from '@/components/stories/missing-story';
import { Screen } from '@/components/ui/screen';
import { useFarm } from '@/context/farm-context';
import { useStory } from '@/hooks/use-stories';
import type { RouteProps, Routes } from '@/lib/routes';

function PostedStoryEditor({ storyId }: Routes['Story']): ReactElement {
  const query = useStory(storyId);
  // Once open, the editor stays open, whatever becomes of the story or the sign-in.
  const [story, setStory] = useState(query.data);
  if (!story && query.data) setStory(query.data);

  if (story) return <DraftLoader title="Edit story" story={story} />;
  return (
    <Screen title="Edit story">
      <MissingStory query={query} />
    </Screen>
  );
}

export default function StoryEditorScreen({ route }: RouteProps<'StoryEditor'>): ReactElement {
  const { storyId, batchId } = route.params ?? {};
  const batch = useFarm(({ batches }) => batches.find(({ id }) => id === batchId));
  const title = storyId ? 'Edit story' : 'New story';
  return (
    <CommunityGate title={title}>
      {storyId ? (
        <PostedStoryEditor storyId={storyId} />
      ) : (
        <DraftLoader title={title} batch={batch} />
      )}
    </CommunityGate>
  );
}
