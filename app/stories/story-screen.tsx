import type { ReactElement } from 'react';

import { CommunityGate } from '@/components/stories/community-gate';
import { DecisionBar } from '@/components/stories/decision-bar';
import { MissingStory } from '@/components/stories/missing-story';
import { StoryActions } from '@/components/stories/story-actions';
import { StoryArticle } from '@/components/stories/story-article';
import { Screen } from '@/components/ui/screen';
import { useSignedIn } from '@/context/community-context';
import { useStory } from '@/hooks/use-stories';
import type { RouteProps, Routes } from '@/lib/routes';

function StoryView({ storyId }: Routes['Story']): ReactElement {
  const { account } = useSignedIn();
  const query = useStory(storyId);
  const story = query.data;
  return (
    <Screen title="Story" footer={story && <StoryActions story={story} />}>
      {story ? <StoryArticle story={story} /> : <MissingStory query={query} />}
      {story && account?.moderator && <DecisionBar story={story} offerHide={!story.hidden} />}
    </Screen>
  );
}

export default function StoryScreen({ route }: RouteProps<'Story'>): ReactElement {
  return (
    <CommunityGate title="Story">
      <StoryView storyId={route.params.storyId} />
    </CommunityGate>
  );
}
