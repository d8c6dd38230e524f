import type { ReactElement } from 'react';

import { Byline } from '@/components/stories/byline';
import { PhotoFrame } from '@/components/stories/photo-frame';
import { SummaryFigures } from '@/components/stories/summary-figures';
import { Callout } from '@/components/ui/callout';
import { Text } from '@/components/ui/text';
import { type Story, thumbnailUrl } from '@/lib/stories/contract';

interface StoryArticleProps {
  story: Story;
}

export function StoryArticle({ story }: StoryArticleProps): ReactElement {
  return (
    <>
      {story.hidden && (
        <Callout
          tone="warning"
          icon="eye-off"
          title="This story is hidden"
          body="Only its author and the moderators can see it, until a moderator restores it."
        />
      )}
      <Byline story={story} />
      <Text role="heading" aria-level={2} variant="figure">
        {story.title}
      </Text>
      <Text selectable className="leading-7">
        {story.body}
      </Text>
      {story.batchSummary && <SummaryFigures summary={story.batchSummary} />}
      {story.photoUrls.map((url, index) => (
        <PhotoFrame
          key={url}
          whole
          uri={url}
          previewUri={thumbnailUrl(url)}
          restricted={story.hidden}
          label={`Photo ${index + 1} of ${story.photoUrls.length}`}
          className="rounded-2xl"
        />
      ))}
    </>
  );
}
