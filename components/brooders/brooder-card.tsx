import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StatusBadge } from '@/components/batches/status-badge';
import { BirdMark } from '@/components/birds/bird-mark';
import { BrooderFigures } from '@/components/brooders/brooder-figures';
import { Card } from '@/components/ui/card';
import { FigureBox } from '@/components/ui/figure-box';
import { Text } from '@/components/ui/text';
import { TileGrid } from '@/components/ui/tile-grid';
import { useFormat } from '@/context/format-context';
import { useToday } from '@/context/today-context';
import { useBatch } from '@/hooks/use-batch';
import { heatOn, weekCounter } from '@/lib/brooders/heat-plan';
import { batchTitle } from '@/lib/farm/names';
import type { Brooder } from '@/lib/records/brooder';

interface BrooderCardProps {
  brooder: Brooder;
}

export function BrooderCard({ brooder }: BrooderCardProps): ReactElement {
  const { navigate } = useNavigation();
  const format = useFormat();
  const today = useToday();
  const batch = useBatch(brooder.batchId);
  return (
    <Card onPress={() => navigate('Brooder', { brooderId: brooder.id })}>
      <View className="flex-row items-center gap-3">
        <BirdMark group={brooder.bird.group} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {batch ? batchTitle(batch) : brooder.name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {batch ? brooder.name : `${brooder.bird.name} · Bought chicks`}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading">{weekCounter(brooder, today)}</Text>
        <StatusBadge status={brooder.endedOn ? 'finished' : 'brooding'} />
      </View>
      <TileGrid>
        <BrooderFigures brooder={brooder} />
        {!brooder.endedOn && (
          <FigureBox
            label="Heat"
            tone="warning"
            value={format.degrees(heatOn(brooder, today))}
            unit={format.unitSign}
          />
        )}
      </TileGrid>
    </Card>
  );
}
