import { lazy, type ReactElement, Suspense, useState } from 'react';
import { View } from 'react-native';

import { CandlingCard } from '@/components/candlings/candling-card';
import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useToday } from '@/context/today-context';
import { candlingsToDo } from '@/lib/candlings/candling-days';
import { relativeDay, weekdayDate } from '@/lib/dates/format';
import { inDayOrder } from '@/lib/hatch/counts';
import type { Batch, Candling } from '@/lib/records/batch';

const CandlingSheet = lazy(() => import('@/components/candlings/candling-sheet'));

interface CandlingTabProps {
  batch: Batch;
}

export function CandlingTab({ batch }: CandlingTabProps): ReactElement {
  const today = useToday();
  const [edited, setEdited] = useState<Candling | null>(null);
  const toDo = candlingsToDo(batch);
  return (
    <View className="gap-4">
      {batch.candlings.length === 0 && (
        <EmptyState
          compact
          icon="sun"
          tone="info"
          title="No candlings yet"
          body={
            batch.bird.candlingDays.length > 0
              ? 'In a dark room, shine a light through each egg to see which are developing. Then record the counts here.'
              : 'This bird has no candling days. Follow its eggs by weighing them in the Log.'
          }
        />
      )}
      {inDayOrder(batch.candlings).map((candling) => (
        <CandlingCard
          key={candling.id}
          batch={batch}
          candling={candling}
          onEdit={() => setEdited(candling)}
        />
      ))}
      {toDo.length > 0 && (
        <RowGroup title="Still to candle">
          {toDo.map(({ day, date }) => (
            <ListRow
              key={day}
              icon="calendar"
              tone="info"
              title={`Day ${day}`}
              hint={`${weekdayDate(date)}, ${relativeDay(date, today)}`}
              trailing={date <= today && <Badge label="Due" tone="warning" />}
            />
          ))}
        </RowGroup>
      )}
      <Suspense>
        {edited && (
          <CandlingSheet batch={batch} candling={edited} onClose={() => setEdited(null)} />
        )}
      </Suspense>
    </View>
  );
}
