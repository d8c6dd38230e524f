import type { ReactElement } from 'react';

import { FigureBox } from '@/components/ui/figure-box';
import { TileGrid } from '@/components/ui/tile-grid';
import { useFormat } from '@/context/format-context';
import { hatchRates } from '@/lib/hatch/rates';
import { financesOf } from '@/lib/money/finances';
import type { Batch } from '@/lib/records/batch';

interface EndedFiguresProps {
  batch: Batch;
}

export function EndedFigures({ batch }: EndedFiguresProps): ReactElement {
  const format = useFormat();
  const { outcome, eggsSet, money } = batch;
  const { profit } = financesOf(batch);

  return (
    <TileGrid>
      {outcome ? (
        <FigureBox
          label="Hatched"
          tone="warning"
          value={format.count(outcome.hatched)}
          unit={`of ${format.count(eggsSet)}`}
        />
      ) : (
        <FigureBox label="Eggs" value={format.count(eggsSet)} />
      )}
      <FigureBox
        label="Hatch rate"
        tone={outcome && 'primary'}
        value={format.percent(outcome ? hatchRates(eggsSet, outcome).ofSet.percent : null)}
      />
      {money.length > 0 && (
        <FigureBox
          label={profit < 0 ? 'Loss' : 'Profit'}
          tone={profit < 0 ? 'danger' : 'primary'}
          value={format.signedMoney(profit)}
        />
      )}
    </TileGrid>
  );
}
