import { format } from 'date-fns/format';

import { type Totals, totalsOf } from '@/lib/dashboard/totals';
import { toInstant } from '@/lib/dates/calendar';
import { longDate } from '@/lib/dates/format';
import { groupBy } from '@/lib/group-by';
import type { Batch } from '@/lib/records/batch';

const MOST_POINTS = 24;

type Grain = 'batch' | 'month' | 'quarter' | 'year';

const KEYS: Record<Grain, (batch: Batch) => string> = {
  batch: ({ id }) => id,
  month: ({ setDate }) => setDate.slice(0, 7),
  quarter: ({ setDate }) => `${setDate.slice(0, 4)}-${Math.ceil(Number(setDate.slice(5, 7)) / 3)}`,
  year: ({ setDate }) => setDate.slice(0, 4),
};

const LABELS: Record<Grain, string> = {
  batch: 'd MMM',
  month: 'MMM ’yy',
  quarter: 'QQQ ’yy',
  year: 'yyyy',
};

export interface Period {
  key: string;
  label: string;
  totals: Totals;
}

export interface History {
  grain: Grain;
  periods: Period[];
}

/** Batches come oldest first, here and below. */
export function periodsOf(batches: readonly Batch[], grain: Grain): Period[] {
  const needsYear = grain === 'batch' && groupBy(batches, KEYS.year).size > 1;
  return [...groupBy(batches, KEYS[grain])].map(([key, group]) => ({
    key,
    label: format(toInstant(group[0].setDate), LABELS[needsYear ? 'month' : grain]),
    totals: totalsOf(group),
  }));
}

function fitsChart(batches: readonly Batch[], grain: Grain): boolean {
  const keys = new Set<string>();
  return batches.every((batch) => keys.add(KEYS[grain](batch)).size <= MOST_POINTS);
}

/** The batches by set date, in the finest steps that a phone's chart can show. */
export function historyOf(batches: readonly Batch[]): History {
  const finer: Grain[] = ['batch', 'month', 'quarter'];
  const grain = finer.find((step) => fitsChart(batches, step)) ?? 'year';
  return { grain, periods: periodsOf(batches, grain) };
}

/** "1 Mar 2027", or "1 Mar 2026 to 1 Mar 2027". */
export function setDateSpan(batches: readonly Batch[]): string {
  const ends = [...batches.slice(0, 1), ...batches.slice(-1)];
  return [...new Set(ends.map(({ setDate }) => longDate(setDate)))].join(' to ');
}
