import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { GUIDE_TITLES, type GuideId } from '@/constants/guides/titles';

interface GuideLinkProps {
  guideId: GuideId;
}

export function GuideLink({ guideId }: GuideLinkProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      aria-label={`Guide: ${GUIDE_TITLES[guideId]}`}
      onPress={() => navigation.navigate('Guide', { guideId })}
      className="min-h-11 flex-row items-center gap-2 rounded-xl px-3 py-2"
    >
      <Icon name="book-open" size={16} tone="primary" />
      <Text variant="label" tone="primary" className="flex-1">
        {GUIDE_TITLES[guideId]}
      </Text>
      <Icon name="chevron-right" size={16} tone="muted-foreground" />
    </Card>
  );
}
