import { useNavigation } from '@react-navigation/native';
import { lazy, type ReactElement, Suspense, useState } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useFarm } from '@/context/farm-context';
import type { Batch } from '@/lib/records/batch';

const BrooderSheet = lazy(() => import('@/components/brooders/brooder-sheet'));
const OutcomeSheet = lazy(() => import('@/components/outcomes/outcome-sheet'));

interface HatchRowsProps {
  batch: Batch;
}

export function HatchRows({ batch }: HatchRowsProps): ReactElement {
  const navigation = useNavigation();
  const brooder = useFarm(({ brooders }) => brooders.find(({ batchId }) => batchId === batch.id));
  const [sheet, setSheet] = useState<'outcome' | 'outcomeFirst' | 'brooder' | null>(null);
  const close = (): void => setSheet(null);
  const { outcome } = batch;
  return (
    <>
      <RowGroup title="Hatch" icon="chick">
        {outcome && (
          <ListRow
            icon="file-text"
            title="View report"
            hint="Hatch rates, losses and profit"
            onPress={() => navigation.navigate('Report', { batchId: batch.id })}
          />
        )}
        <ListRow
          icon="chick"
          tone="warning"
          title={outcome ? 'Edit outcome' : 'Mark hatched'}
          hint={outcome ? 'Change or delete the counts' : 'Count the chicks and the eggs left'}
          onPress={() => setSheet('outcome')}
        />
        {brooder && (
          <ListRow
            icon="lamp"
            tone="warning"
            title="Open brooder"
            hint={brooder.name}
            onPress={() => navigation.navigate('Brooder', { brooderId: brooder.id })}
          />
        )}
        {!brooder && outcome?.hatched !== 0 && (
          <ListRow
            icon="lamp"
            tone="warning"
            title="Move to brooder"
            hint={outcome ? 'Weekly heat and a daily check' : 'Asks for the outcome first'}
            onPress={() => setSheet(outcome ? 'brooder' : 'outcomeFirst')}
          />
        )}
      </RowGroup>
      <Suspense>
        {sheet === 'outcome' && <OutcomeSheet batch={batch} onClose={close} />}
        {sheet === 'outcomeFirst' && <OutcomeSheet batch={batch} toBrooder onClose={close} />}
        {sheet === 'brooder' && <BrooderSheet batch={batch} onClose={close} />}
      </Suspense>
    </>
  );
}
