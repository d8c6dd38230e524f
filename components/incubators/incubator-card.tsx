import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TYPE_LOOKS } from '@/components/incubators/type-looks';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { FigureBox } from '@/components/ui/figure-box';
import { TileGrid } from '@/components/ui/tile-grid';
import { TitleRow } from '@/components/ui/title-row';
import { useFarm } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { useToday } from '@/context/today-context';
import { eggsOn, staysIn } from '@/lib/incubators/occupancy';
import { setupText } from '@/lib/incubators/wording';
import type { Incubator } from '@/lib/records/incubator';

interface IncubatorCardProps {
  incubator: Incubator;
  onPress?: () => void;
}

export function IncubatorCard({ incubator, onPress }: IncubatorCardProps): ReactElement {
  const { id, name, type, capacity, watts, archived } = incubator;
  const today = useToday();
  const format = useFormat();
  const batches = useFarm((farm) => farm.batches);
  const eggs = eggsOn(staysIn(batches, id, today), today);
  const over = eggs > capacity;

  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <TitleRow
          icon={TYPE_LOOKS[type].icon}
          tone={archived ? 'neutral' : 'primary'}
          title={name}
          hint={setupText(incubator) + (watts ? ` · ${format.count(watts)}\u00a0W` : '')}
        />
        {archived && <Badge label="Archived" />}
      </View>
      {(!archived || eggs > 0) && (
        <TileGrid>
          <FigureBox label="Holds" value={format.count(capacity)} />
          <FigureBox label="In now" tone="warning" value={format.count(eggs)} />
          <FigureBox
            label={over ? 'Over' : 'Free'}
            tone={over ? 'danger' : 'primary'}
            value={format.count(Math.abs(capacity - eggs))}
          />
        </TileGrid>
      )}
    </Card>
  );
}
