import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BestAndWorstCard } from '@/components/dashboard/best-and-worst-card';
import { HatchHistoryCard } from '@/components/dashboard/hatch-history-card';
import { LifetimeTotals } from '@/components/dashboard/lifetime-totals';
import { ProfitHistoryCard } from '@/components/dashboard/profit-history-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useShownFarm } from '@/hooks/use-shown-farm';
import { oldestFirst } from '@/lib/dashboard/oldest-first';
import { rankByProfit } from '@/lib/dashboard/ranking';
import { totalsOf } from '@/lib/dashboard/totals';
import { isRunning } from '@/lib/schedule/status';

const NO_RESULTS = {
  icon: 'bar-chart-2',
  tone: 'primary',
  title: 'Finish a batch to see results',
  body: 'Record a hatch, and your hatch rates, profit and best batches will gather here.',
} as const;

export default function DashboardScreen(): ReactElement {
  const navigation = useNavigation();
  const { batches, brooders } = useShownFarm();

  if (batches.length === 0) {
    return (
      <Screen title="Dashboard">
        <EmptyState
          {...NO_RESULTS}
          action={{
            label: 'Start batch',
            icon: 'plus',
            onPress: () => navigation.navigate('NewBatch'),
          }}
        />
      </Screen>
    );
  }

  const totals = totalsOf(batches);
  const ended = oldestFirst(batches.filter((batch) => !isRunning(batch)));
  const hatched = ended.filter(({ outcome }) => outcome);
  const withMoney = ended.filter(({ money }) => money.length > 0);
  const compare = (
    <Button
      label="Compare"
      icon="sliders"
      variant="soft"
      size="sm"
      onPress={() => navigation.navigate('Compare')}
    />
  );

  return (
    <Screen title="Dashboard" right={ended.length > 0 && compare}>
      <LifetimeTotals totals={totals} running={batches.length - ended.length} />
      {ended.length === 0 ? (
        <EmptyState compact {...NO_RESULTS} />
      ) : (
        <BestAndWorstCard ranking={rankByProfit(ended, brooders)} />
      )}
      {hatched.length > 0 && <HatchHistoryCard batches={hatched} overall={totals.hatchRate} />}
      {withMoney.length > 0 && <ProfitHistoryCard batches={withMoney} />}
    </Screen>
  );
}
