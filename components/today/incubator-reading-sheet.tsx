import { type ReactElement, useState } from 'react';

import ReadingSheet from '@/components/readings/reading-sheet';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { useToday } from '@/context/today-context';
import { useRunningFarm } from '@/hooks/use-agenda';
import { incubatorName, listOfTitles } from '@/lib/farm/names';
import { groupBy } from '@/lib/group-by';
import { machineIdOn } from '@/lib/schedule/plan';

interface IncubatorReadingSheetProps {
  onClose: () => void;
}

/** One reading for every batch in an incubator. It asks which only when several hold eggs. */
export default function IncubatorReadingSheet({
  onClose,
}: IncubatorReadingSheetProps): ReactElement {
  const today = useToday();
  const { batches, incubators } = useRunningFarm();
  const started = batches.filter(({ setDate }) => setDate <= today);
  const machines = groupBy(started, (batch) => machineIdOn(batch, today));
  const [chosen, setChosen] = useState('');
  const inChosen = machines.get(chosen);
  if (machines.size === 1) return <ReadingSheet batches={started} onClose={onClose} />;
  return (
    <Sheet title="Log reading" subtitle="Choose an incubator" icon="thermometer" onClose={onClose}>
      <RowGroup>
        {[...machines].map(([id, inside]) => (
          <ListRow
            key={id}
            title={incubatorName(incubators, id)}
            hint={listOfTitles(inside)}
            onPress={() => setChosen(id)}
          />
        ))}
      </RowGroup>
      {inChosen && <ReadingSheet batches={inChosen} onClose={() => setChosen('')} />}
    </Sheet>
  );
}
