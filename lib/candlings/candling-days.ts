import { withRecord } from '@/lib/farm/edits';
import { eggsLeft, inDayOrder } from '@/lib/hatch/counts';
import type { Batch, Candling } from '@/lib/records/batch';
import { batchChores, type Chore } from '@/lib/schedule/chores';

/** The eggs that were in the incubator when this candling began. */
export function eggsBefore({ eggsSet, candlings }: Batch, candling: Candling): number {
  const ordered = inDayOrder(withRecord(candlings, candling));
  return eggsLeft({ eggsSet, candlings: ordered.slice(0, ordered.indexOf(candling)) });
}

export function candlingsToDo(batch: Batch): Chore[] {
  return batchChores(batch).filter(({ kind, done }) => kind === 'candle' && !done);
}
