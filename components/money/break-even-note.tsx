import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/callout';
import { useFarm } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { chicksLeft } from '@/lib/hatch/counts';
import { financesOf } from '@/lib/money/finances';
import { breakEven } from '@/lib/money/workings';
import type { Batch } from '@/lib/records/batch';
import { counted } from '@/lib/text';
import { sumOf } from '@/lib/units/rounding';

interface BreakEvenNoteProps {
  batch: Batch;
}

export function BreakEvenNote({ batch }: BreakEvenNoteProps): ReactElement | null {
  const format = useFormat();
  const lost = useFarm(({ brooders }) =>
    sumOf(brooders, (brooder) =>
      brooder.batchId === batch.id ? brooder.chicks - chicksLeft(brooder) : 0,
    ),
  );
  const { profit } = financesOf(batch);
  if (profit >= 0 || batch.abandonedOn) return null;
  const target = breakEven(batch, lost);
  if (!target) {
    return (
      <Callout
        tone="info"
        icon="target"
        title={`${format.money(-profit)} to break even`}
        body="Enter a sale as quantity × price to see how many chicks that is."
      />
    );
  }
  const { chicksToSell, price, unsold } = target;
  const short = unsold !== null && unsold < chicksToSell;
  return (
    <Callout
      tone={short ? 'warning' : 'info'}
      icon="target"
      title={`Sell ${counted(chicksToSell, 'more chick')} to break even`}
      body={`At your last price of ${format.money(price)} each.${short ? ` This batch has ${unsold} left to sell.` : ''}`}
    />
  );
}
