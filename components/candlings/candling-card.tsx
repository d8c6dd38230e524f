import type { ReactElement } from 'react';

import { FigureBox } from '@/components/ui/figure-box';
import { IconButton } from '@/components/ui/icon-button';
import { SectionCard } from '@/components/ui/section-card';
import { TileGrid } from '@/components/ui/tile-grid';
import { useFormat } from '@/context/format-context';
import { eggsBefore } from '@/lib/candlings/candling-days';
import { weekdayDate } from '@/lib/dates/format';
import type { Batch, Candling } from '@/lib/records/batch';
import { dateOfDay } from '@/lib/schedule/plan';

interface CandlingCardProps {
  batch: Batch;
  candling: Candling;
  onEdit: () => void;
}

export function CandlingCard({ batch, candling, onEdit }: CandlingCardProps): ReactElement {
  const format = useFormat();
  const { day, fertile, clear, earlyDead } = candling;
  const left = eggsBefore(batch, candling) - clear - earlyDead;
  return (
    <SectionCard
      icon="sun"
      tone="info"
      title={`Day ${day} candling`}
      subtitle={`${weekdayDate(dateOfDay(batch.setDate, day))} · ${format.counted(left, 'egg')} left`}
      trailing={
        <IconButton
          icon="edit-2"
          label={`Edit day ${day} candling`}
          onPress={onEdit}
          className="-mr-2"
        />
      }
    >
      <TileGrid>
        <FigureBox label="Fertile" tone="primary" value={format.count(fertile)} />
        <FigureBox label="Clear" value={format.count(clear)} />
        <FigureBox
          label="Early dead"
          tone={earlyDead > 0 ? 'danger' : 'neutral'}
          value={format.count(earlyDead)}
        />
      </TileGrid>
    </SectionCard>
  );
}
