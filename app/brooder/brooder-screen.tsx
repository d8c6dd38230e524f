import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BrooderActions } from '@/components/brooders/brooder-actions';
import { BrooderFigures } from '@/components/brooders/brooder-figures';
import { HeatTimeline } from '@/components/brooders/heat-timeline';
import { LossesCard } from '@/components/brooders/losses-card';
import { Callout } from '@/components/ui/callout';
import { EmptyState } from '@/components/ui/empty-state';
import { HighlightCard } from '@/components/ui/highlight-card';
import { Screen } from '@/components/ui/screen';
import { TileGrid } from '@/components/ui/tile-grid';
import { useFarm } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { useToday } from '@/context/today-context';
import { useBatch } from '@/hooks/use-batch';
import { heatOn, weekCounter } from '@/lib/brooders/heat-plan';
import { batchTitle } from '@/lib/farm/names';
import type { RouteProps } from '@/lib/routes';

export default function BrooderScreen({ route }: RouteProps<'Brooder'>): ReactElement {
  const brooder = useFarm(({ brooders }) =>
    brooders.find(({ id }) => id === route.params.brooderId),
  );
  const batch = useBatch(brooder?.batchId);
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  if (!brooder) {
    return (
      <Screen title="Brooder">
        <EmptyState icon="lamp" title="This brooder has been deleted" />
      </Screen>
    );
  }
  return (
    <Screen
      title={brooder.name}
      subtitle={`${weekCounter(brooder, today)} · ${batchTitle(batch ?? { bird: brooder.bird })}`}
    >
      {!brooder.endedOn && (
        <HighlightCard
          icon="thermometer"
          label="Target this week"
          value={format.degrees(heatOn(brooder, today))}
          unit={format.unitSign}
          caption="Measure at chick height. Huddling means too cold; panting means too hot."
        />
      )}
      <TileGrid>
        <BrooderFigures brooder={brooder} />
      </TileGrid>
      {brooder.bird.chick === 'altricial' && (
        <Callout
          tone="warning"
          title="These chicks cannot feed themselves"
          body="They need feeding by their parents, by foster parents or by hand, from the first day."
        />
      )}
      <HeatTimeline
        brooder={brooder}
        onGuide={() => navigation.navigate('Guide', { guideId: 'brooder-setup' })}
      />
      <LossesCard brooder={brooder} />
      <BrooderActions brooder={brooder} batch={batch} />
    </Screen>
  );
}
