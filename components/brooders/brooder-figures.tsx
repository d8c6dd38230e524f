import type { ReactElement } from 'react';

import { FigureBox } from '@/components/ui/figure-box';
import { useFormat } from '@/context/format-context';
import { survivalOf } from '@/lib/brooders/heat-plan';
import type { Brooder } from '@/lib/records/brooder';

interface BrooderFiguresProps {
  brooder: Brooder;
}

/** Two figure boxes, for a TileGrid. */
export function BrooderFigures({ brooder }: BrooderFiguresProps): ReactElement {
  const { count, percent } = useFormat();
  const survival = survivalOf(brooder);
  return (
    <>
      <FigureBox
        label="Chicks"
        tone="primary"
        value={count(survival.part)}
        unit={`of ${count(survival.whole)}`}
      />
      <FigureBox label="Survival" tone="info" value={percent(survival.percent)} />
    </>
  );
}
