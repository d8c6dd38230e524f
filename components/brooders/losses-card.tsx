import { type ReactElement, useState } from 'react';

import { LossSheet } from '@/components/brooders/loss-sheet';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { weekdayDate } from '@/lib/dates/format';
import type { Brooder, Loss } from '@/lib/records/brooder';
import { compareText, counted } from '@/lib/text';

interface LossesCardProps {
  brooder: Brooder;
}

export function LossesCard({ brooder }: LossesCardProps): ReactElement {
  const [open, setOpen] = useState<{ loss?: Loss } | null>(null);
  const losses = [...brooder.losses].sort((a, b) => compareText(b.date, a.date));
  return (
    <>
      <RowGroup title="Losses" icon="heart">
        <ListRow
          icon="plus"
          tone="neutral"
          title="Record a loss"
          hint={losses.length === 0 ? 'None so far' : undefined}
          onPress={() => setOpen({})}
        />
        {losses.map((loss) => (
          <ListRow
            key={loss.id}
            title={counted(loss.count, 'chick')}
            hint={loss.note}
            value={weekdayDate(loss.date)}
            onPress={() => setOpen({ loss })}
          />
        ))}
      </RowGroup>
      {open && <LossSheet brooder={brooder} loss={open.loss} onClose={() => setOpen(null)} />}
    </>
  );
}
