import type { Batch, Candling, Outcome } from '@/lib/records/batch';
import type { Brooder } from '@/lib/records/brooder';
import { counted } from '@/lib/text';
import { sumOf } from '@/lib/units/rounding';

// Forms and the store both call these checks, so an edit passes the same ones as a new entry.

type CandledEggs = Pick<Batch, 'eggsSet' | 'candlings'>;
export type OutcomeCounts = Pick<Outcome, 'hatched' | 'pipped' | 'deadInShell' | 'clear'>;

export function eggsCandled({ fertile, clear, earlyDead }: Candling): number {
  return fertile + clear + earlyDead;
}

export function inDayOrder(candlings: readonly Candling[]): Candling[] {
  return [...candlings].sort((a, b) => a.day - b.day);
}

export function takenOut(candlings: readonly Candling[]): { clear: number; earlyDead: number } {
  return {
    clear: sumOf(candlings, ({ clear }) => clear),
    earlyDead: sumOf(candlings, ({ earlyDead }) => earlyDead),
  };
}

export function eggsLeft({ eggsSet, candlings }: CandledEggs): number {
  const { clear, earlyDead } = takenOut(candlings);
  return eggsSet - clear - earlyDead;
}

export function outcomeTotal({ hatched, pipped, deadInShell, clear }: OutcomeCounts): number {
  return hatched + pipped + deadInShell + clear;
}

export function chicksLeft({ chicks, losses }: Pick<Brooder, 'chicks' | 'losses'>): number {
  return chicks - sumOf(losses, ({ count }) => count);
}

function candlingProblem({ eggsSet, candlings }: CandledEggs): string | null {
  let left = eggsSet;
  for (const candling of inDayOrder(candlings)) {
    const { day, clear, earlyDead } = candling;
    const total = eggsCandled(candling);
    if (total > left) {
      return `The day ${day} candling counts ${counted(total, 'egg')}, more than the ${left} in the incubator.`;
    }
    left -= clear + earlyDead;
  }
  return null;
}

function outcomeProblem(
  { eggsSet, candlings }: CandledEggs,
  outcome: OutcomeCounts,
): string | null {
  const total = outcomeTotal(outcome);
  const { earlyDead } = takenOut(candlings);
  if (total + earlyDead <= eggsSet) return null;
  const limit =
    earlyDead === 0
      ? `${counted(eggsSet, 'egg')} set`
      : `${eggsSet - earlyDead} left of ${eggsSet} set after ${counted(earlyDead, 'early death')}`;
  return `The hatch counts add up to ${total}, more than the ${limit}.`;
}

/** Why a batch's candlings or outcome count more eggs than it has, or null when they fit. */
export function eggCountProblem(batch: CandledEggs & { outcome?: OutcomeCounts }): string | null {
  return candlingProblem(batch) ?? (batch.outcome ? outcomeProblem(batch, batch.outcome) : null);
}

/** The same for the chicks in all of one batch's brooders. */
export function broodedCountProblem(hatched: number, brooded: number): string | null {
  if (brooded <= hatched) return null;
  return `That puts ${counted(brooded, 'chick')} in the brooder, more than the ${hatched} hatched.`;
}

/** The same for a brooder's losses. */
export function lossCountProblem(brooder: Pick<Brooder, 'chicks' | 'losses'>): string | null {
  const left = chicksLeft(brooder);
  if (left >= 0) return null;
  return `The losses add up to ${brooder.chicks - left}, more than the ${counted(brooder.chicks, 'chick')} in the brooder.`;
}
