import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Byline } from '@/components/stories/byline';
import { PhotoFrame } from '@/components/stories/photo-frame';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import { type Story, thumbnailUrl } from '@/lib/stories/contract';

interface StoryCardProps {
  story: Story;
}

function Mosaic({ story }: StoryCardProps): ReactElement | null {
  const [first, ...others] = story.photoUrls.map(thumbnailUrl);
  if (!first) return null;
  return (
    <View aria-hidden className="aspect-video flex-row gap-1">
      <PhotoFrame uri={first} restricted={story.hidden} className="flex-[2]" />
      {others.length > 0 && (
        <View className="flex-1 gap-1">
          {others.map((uri) => (
            <PhotoFrame key={uri} uri={uri} restricted={story.hidden} className="flex-1" />
          ))}
        </View>
      )}
    </View>
  );
}

export function StoryCard({ story }: StoryCardProps): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const summary = story.batchSummary;
  return (
    <Card onPress={() => navigation.navigate('Story', { storyId: story.id })}>
      <Byline story={story} />
      <View className="gap-1">
        <Text variant="heading">{story.title}</Text>
        <Text variant="muted" numberOfLines={3}>
          {story.body.replace(/\s+/g, ' ').slice(0, 400)}
        </Text>
      </View>
      <Mosaic story={story} />
      {summary && (
        <View className="flex-row flex-wrap gap-2">
          <Badge
            tone="primary"
            icon="chick"
            label={`${format.count(summary.hatched)} of ${format.count(summary.eggsSet)} hatched`}
          />
          {summary.roi !== null && (
            <Badge tone="accent" label={`ROI ${format.percent(summary.roi)}`} />
          )}
        </View>
      )}
    </Card>
  );
}
