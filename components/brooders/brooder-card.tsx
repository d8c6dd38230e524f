import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ShelfCard } from '@/components/batches/shelf-card';
import { BrooderFigures } from '@/components/brooders/brooder-figures';
import { FigureBox } from '@/components/ui/figure-box';
import { ProgressBar } from '@/components/ui/progress-bar';
import { TileGrid } from '@/components/ui/tile-grid';
import { useFormat } from '@/context/format-context';
import { useToday } from '@/context/today-context';
import { useBatch } from '@/hooks/use-batch';
import { heatOn, weekCounter, weekOn } from '@/lib/brooders/heat-plan';
import { batchTitle } from '@/lib/farm/names';
import type { Brooder } from '@/lib/records/brooder';
import { BROODING_WEEKS } from '@/lib/schedule/chores';

interface BrooderCardProps {
  brooder: Brooder;
}

export function BrooderCard({ brooder }: BrooderCardProps): ReactElement {
  const { navigate } = useNavigation();
  const format = useFormat();
  const today = useToday();
  const batch = useBatch(brooder.batchId);
  return (
    <ShelfCard
      bird={brooder.bird}
      title={batch ? batchTitle(batch) : brooder.name}
      facts={`${brooder.bird.name} · ${batch ? brooder.name : 'Bought chicks'}`}
      standing={weekCounter(brooder, today)}
      status={brooder.endedOn ? 'finished' : 'brooding'}
      onPress={() => navigate('Brooder', { brooderId: brooder.id })}
    >
      {!brooder.endedOn && (
        <ProgressBar
          label={weekCounter(brooder, today)}
          value={weekOn(brooder, today) / BROODING_WEEKS}
          className="mb-1"
        />
      )}
      <TileGrid>
        <BrooderFigures brooder={brooder} />
        {!brooder.endedOn && (
          <FigureBox
            label="Target"
            tone="warning"
            value={format.degrees(heatOn(brooder, today))}
            unit={format.unitSign}
          />
        )}
      </TileGrid>
    </ShelfCard>
  );
}
