import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { StatusBadge } from '@/components/batches/status-badge';
import { BirdMark } from '@/components/birds/bird-mark';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Bird } from '@/lib/records/bird';
import type { BatchStatus } from '@/lib/schedule/status';

interface ShelfCardProps {
  bird: Bird;
  title: string;
  facts: string;
  /** How far along it is, such as "Day 6 of 21". */
  standing: string;
  status: BatchStatus;
  onPress: () => void;
  children: ReactNode;
}

/** The frame that a batch and a brooder share in the Batches list. */
export function ShelfCard({
  bird,
  title,
  facts,
  standing,
  status,
  onPress,
  children,
}: ShelfCardProps): ReactElement {
  const ended = status === 'finished' || status === 'abandoned';
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <BirdMark group={bird.group} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {facts}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant={ended ? 'label' : 'heading'} className="max-w-full">
          {standing}
        </Text>
        <StatusBadge status={status} />
      </View>
      {children}
    </Card>
  );
}
