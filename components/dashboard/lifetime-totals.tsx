import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HighlightCard } from '@/components/ui/highlight-card';
import { MetricPair, MetricTile } from '@/components/ui/metric-tile';
import { useFormat } from '@/context/format-context';
import type { Totals } from '@/lib/dashboard/totals';

interface LifetimeTotalsProps {
  totals: Totals;
  /** How many of the batches have not ended. */
  running: number;
}

export function LifetimeTotals({ totals, running }: LifetimeTotalsProps): ReactElement {
  const format = useFormat();
  const { profit, cost, revenue, roiPercent, eggsSet, batches } = totals;
  const unfinished = running > 0 ? `, ${format.count(running)} still to hatch` : '';
  return (
    <View className="gap-3">
      <HighlightCard
        icon={profit < 0 ? 'trending-down' : 'trending-up'}
        label="Lifetime profit"
        value={format.signedMoney(profit)}
        caption={`From ${format.counted(batches, 'batch', 'batches')}${unfinished}`}
        className="gap-1"
      />
      <MetricPair>
        <MetricTile
          label="Revenue"
          icon="arrow-down-left"
          tone="info"
          value={format.money(revenue)}
        />
        <MetricTile label="Cost" icon="arrow-up-right" tone="warning" value={format.money(cost)} />
      </MetricPair>
      <MetricPair>
        <MetricTile label="Eggs set" icon="egg" value={format.count(eggsSet)} />
        <MetricTile label="ROI" icon="percent" tone="accent" value={format.percent(roiPercent)} />
      </MetricPair>
    </View>
  );
}
