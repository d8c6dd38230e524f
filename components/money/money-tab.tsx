import { lazy, type ReactElement, Suspense, useState } from 'react';
import { View } from 'react-native';

import { BreakEvenNote } from '@/components/money/break-even-note';
import { EntryRow } from '@/components/money/entry-row';
import type { MoneySubject } from '@/components/money/money-sheet';
import { ProfitSteps } from '@/components/money/profit-steps';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FigureBox } from '@/components/ui/figure-box';
import { RowGroup } from '@/components/ui/row-group';
import { TileGrid } from '@/components/ui/tile-grid';
import { useFormat } from '@/context/format-context';
import { financesOf } from '@/lib/money/finances';
import { newestFirst } from '@/lib/money/workings';
import type { Batch } from '@/lib/records/batch';

const MoneySheet = lazy(() => import('@/components/money/money-sheet'));

interface MoneyTabProps {
  batch: Batch;
}

export default function MoneyTab({ batch }: MoneyTabProps): ReactElement {
  const { money, signedMoney, percent } = useFormat();
  const [subject, setSubject] = useState<MoneySubject | null>(null);
  const { cost, revenue, profit, costPerChick, roiPercent } = financesOf(batch);
  return (
    <View className="gap-4">
      <View className="gap-2">
        <TileGrid>
          <FigureBox label="Costs" tone="warning" value={money(cost)} />
          <FigureBox label="Revenue" tone="info" value={money(revenue)} />
          <FigureBox
            label="Profit"
            tone={profit < 0 ? 'danger' : 'primary'}
            value={signedMoney(profit)}
          />
        </TileGrid>
        <TileGrid>
          <FigureBox label="Cost per chick" value={money(costPerChick)} />
          <FigureBox label="ROI" value={percent(roiPercent)} />
        </TileGrid>
      </View>
      <View className="flex-row gap-2">
        <Button
          label="Add cost"
          icon="minus"
          variant="outline"
          className="flex-1"
          onPress={() => setSubject({ side: 'cost' })}
        />
        <Button
          label="Add sale"
          icon="plus"
          variant="soft"
          className="flex-1"
          onPress={() => setSubject({ side: 'sale' })}
        />
      </View>
      {batch.money.length === 0 ? (
        <EmptyState
          compact
          icon="credit-card"
          title="No costs or sales yet"
          body="Add what the eggs, power and feed cost, and what you sell, to see what this hatch earned."
        />
      ) : (
        <>
          <BreakEvenNote batch={batch} />
          <RowGroup title="Entries" icon="list">
            {newestFirst(batch.money).map((entry) => (
              <EntryRow
                key={entry.id}
                entry={entry}
                onPress={() => setSubject({ side: entry.kind === 'sale' ? 'sale' : 'cost', entry })}
              />
            ))}
          </RowGroup>
          <ProfitSteps batch={batch} />
        </>
      )}
      <Suspense>
        {subject && <MoneySheet batch={batch} {...subject} onClose={() => setSubject(null)} />}
      </Suspense>
    </View>
  );
}
