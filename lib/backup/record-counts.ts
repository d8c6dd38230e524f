import type { Farm, FarmData } from '@/lib/records/farm';
import type { LogKind } from '@/lib/records/kinds';
import { sumOf } from '@/lib/units/rounding';

type Kind = Exclude<keyof Farm, 'settings'> | LogKind | 'candlings' | 'outcomes' | 'money';

export type RecordCounts = Record<Kind, number>;

const NAMES: Record<Kind, string> = {
  batches: 'Batches',
  incubators: 'Incubators',
  brooders: 'Brooders',
  birds: 'Custom birds',
  readings: 'Readings',
  candlings: 'Candlings',
  weighings: 'Weighings',
  turns: 'Turns',
  intervals: 'Logger readings',
  outcomes: 'Outcomes',
  money: 'Money entries',
};

function total(lists: readonly (readonly unknown[])[]): number {
  return sumOf(lists, (list) => list.length);
}

export function countRecords({
  batches,
  incubators,
  brooders,
  birds,
  logs,
}: FarmData): RecordCounts {
  return {
    batches: batches.length,
    incubators: incubators.length,
    brooders: brooders.length,
    birds: birds.length,
    readings: total(Object.values(logs.readings)),
    candlings: total(batches.map(({ candlings }) => candlings)),
    weighings: total(Object.values(logs.weighings)),
    turns: total(Object.values(logs.turns)),
    intervals: total(Object.values(logs.intervals)),
    outcomes: batches.filter(({ outcome }) => outcome).length,
    money: total(batches.map(({ money }) => money)),
  };
}

export interface CountComparison {
  name: string;
  incoming: number;
  current: number | null;
  /** The restore would leave fewer than there are now. */
  fewer: boolean;
}

/** Batches, and each other kind that either side has. */
export function compareCounts(
  incoming: RecordCounts,
  current: RecordCounts | null,
): CountComparison[] {
  return (Object.keys(NAMES) as Kind[])
    .filter((kind) => kind === 'batches' || incoming[kind] || current?.[kind])
    .map((kind) => ({
      name: NAMES[kind],
      incoming: incoming[kind],
      current: current?.[kind] ?? null,
      fewer: incoming[kind] < (current?.[kind] ?? 0),
    }));
}
