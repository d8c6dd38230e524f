import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AuthorMark } from '@/components/stories/author-mark';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useToday } from '@/context/today-context';
import type { Story } from '@/lib/stories/contract';
import { postedWhen } from '@/lib/stories/feed';

interface BylineProps {
  story: Story;
}

export function Byline({ story }: BylineProps): ReactElement {
  const when = postedWhen(story.createdAt, useToday());
  return (
    <View className="flex-row items-center gap-3">
      <AuthorMark name={story.authorDisplayName} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={1}>
          {story.authorDisplayName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Badge variant="tag" tone="warning" label={story.birdName} />
          <Text variant="caption">{when}</Text>
        </View>
      </View>
    </View>
  );
}
