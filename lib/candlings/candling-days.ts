import { withRecord } from '@/lib/farm/edits';
import { eggsLeft } from '@/lib/hatch/counts';
import type { Batch, Candling } from '@/lib/records/batch';
import { batchChores, type Chore } from '@/lib/schedule/chores';

export function eggsCandled({ fertile, clear, earlyDead }: Candling): number {
  return fertile + clear + earlyDead;
}

export function inDayOrder(candlings: readonly Candling[]): Candling[] {
  return [...candlings].sort((a, b) => a.day - b.day);
}

/** The eggs that were in the incubator when this candling began. */
export function eggsBefore({ eggsSet, candlings }: Batch, candling: Candling): number {
  const ordered = inDayOrder(withRecord(candlings, candling));
  return eggsLeft({ eggsSet, candlings: ordered.slice(0, ordered.indexOf(candling)) });
}

export function candlingsToDo(batch: Batch): Chore[] {
  return batchChores(batch).filter(({ kind, done }) => kind === 'candle' && !done);
}
