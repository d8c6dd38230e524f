import type { ReactElement } from 'react';

import { CommunityGate } from '@/components/stories/community-gate';
import { StoryFeed } from '@/components/stories/story-feed';

export default function StoriesScreen(): ReactElement {
  return (
    <CommunityGate title="Stories">
      <StoryFeed />
    </CommunityGate>
  );
}
