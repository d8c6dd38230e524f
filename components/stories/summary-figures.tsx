import type { ReactElement } from 'react';

import { FigureBox } from '@/components/ui/figure-box';
import { TileGrid } from '@/components/ui/tile-grid';
import { useFormat } from '@/context/format-context';
import type { BatchSummary } from '@/lib/stories/contract';

interface SummaryFiguresProps {
  summary: BatchSummary;
}

export function SummaryFigures({
  summary: { eggsSet, hatched, hatchRate, roi },
}: SummaryFiguresProps): ReactElement {
  const format = useFormat();
  const width = roi === null ? undefined : 'basis-[40%]';
  return (
    <TileGrid>
      <FigureBox label="Eggs set" value={format.count(eggsSet)} className={width} />
      <FigureBox label="Hatched" value={format.count(hatched)} tone="warning" className={width} />
      <FigureBox
        label="Hatch rate"
        value={format.percent(hatchRate)}
        tone="primary"
        className={width}
      />
      {roi !== null && (
        <FigureBox label="ROI" value={format.percent(roi)} tone="accent" className={width} />
      )}
    </TileGrid>
  );
}
