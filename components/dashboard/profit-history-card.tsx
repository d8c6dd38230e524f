import { lazy, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ChartSlot } from '@/components/charts/chart-slot';
import { BatchResultRow } from '@/components/dashboard/batch-result-row';
import { IconButton } from '@/components/ui/icon-button';
import { SectionCard } from '@/components/ui/section-card';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import { historyOf, periodsOf, setDateSpan } from '@/lib/dashboard/history';
import type { Batch } from '@/lib/records/batch';

const ProfitChart = lazy(() => import('@/components/charts/profit-chart'));

const PAGE_SIZE = 8;

const VIEWS = [
  { value: 'batches', label: 'Each batch' },
  { value: 'all', label: 'All time' },
] as const;

interface ProfitHistoryCardProps {
  /** Those that have ended and have a money entry, oldest first. */
  batches: readonly Batch[];
}

export function ProfitHistoryCard({ batches }: ProfitHistoryCardProps): ReactElement {
  const format = useFormat();
  const [view, setView] = useState<'batches' | 'all'>('batches');
  const [pagesBack, setPagesBack] = useState(0);

  const history = historyOf(batches);
  const canPool = history.grain !== 'batch';
  const pooled = canPool && view === 'all';
  const lastPage = Math.ceil(batches.length / PAGE_SIZE) - 1;
  const page = Math.min(pagesBack, lastPage);
  const end = batches.length - page * PAGE_SIZE;
  const shown = batches.slice(Math.max(0, end - PAGE_SIZE), end);

  return (
    <SectionCard
      title={`Profit by ${pooled ? history.grain : 'batch'}`}
      subtitle={`${format.counted(batches.length, 'batch', 'batches')} with costs or sales`}
      icon="bar-chart-2"
      className="overflow-hidden"
    >
      {canPool && <Segments label="Profit chart" options={VIEWS} value={view} onChange={setView} />}
      <ChartSlot>
        <ProfitChart periods={pooled ? history.periods : periodsOf(shown, 'batch')} />
      </ChartSlot>
      {!pooled && lastPage > 0 && (
        <View className="flex-row items-center gap-2">
          <IconButton
            icon="chevron-left"
            label="Earlier batches"
            tone="neutral"
            disabled={page === lastPage}
            onPress={() => setPagesBack(page + 1)}
          />
          <Text variant="caption" aria-live="polite" className="flex-1 text-center font-bold">
            {setDateSpan(shown)}
          </Text>
          <IconButton
            icon="chevron-right"
            label="Later batches"
            tone="neutral"
            disabled={page === 0}
            onPress={() => setPagesBack(page - 1)}
          />
        </View>
      )}
      {!pooled && (
        <View className="-mx-4 -mb-4">
          {[...shown].reverse().map((batch) => (
            <BatchResultRow key={batch.id} batch={batch} className="border-t border-border px-4" />
          ))}
        </View>
      )}
    </SectionCard>
  );
}
