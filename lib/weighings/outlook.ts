import type { Batch } from '@/lib/records/batch';
import type { Weighing } from '@/lib/records/weighing';
import { planOf } from '@/lib/schedule/plan';
import { roundTo } from '@/lib/units/rounding';
import { type LossPoint, type WeightLoss, weightLoss } from '@/lib/weighings/loss';

// These three are model-estimated rules of thumb.
export const ON_TRACK_POINTS = 2;
export const HUMIDITY_STEP = 5;
export const DAYS_BETWEEN_WEIGHINGS = 3;

/** What to do with the humidity. Eggs that lose too much need it raised. */
export type HumidityAdvice = 'raise' | 'lower' | 'hold';

/** Percentages of the set weight, to one decimal. */
export interface WeightOutlook extends WeightLoss {
  /** Days in the incubator at the latest weighing that could be compared. */
  daysIn: number;
  lossPercent: number;
  projectedPercent: number;
  targetPercent: number;
  /** Null when the weighings are too close together to tell, or show a gain. */
  advice: HumidityAdvice | null;
}

export function projectedLoss({ daysIn, percent }: LossPoint, incubationDays: number): number {
  return roundTo((percent * incubationDays) / daysIn, 1);
}

export function adviceFor(projectedPercent: number, targetPercent: number): HumidityAdvice {
  const excess = roundTo(projectedPercent - targetPercent, 1);
  if (Math.abs(excess) <= ON_TRACK_POINTS) return 'hold';
  return excess > 0 ? 'raise' : 'lower';
}

/** Null until the same eggs have been weighed on two days. */
export function weightOutlook(batch: Batch, weighings: readonly Weighing[]): WeightOutlook | null {
  const loss = weightLoss(weighings, batch.setDate);
  const [first, latest] = [loss.points[0], loss.points.at(-1)];
  if (!first || !latest) return null;
  const lossPercent = roundTo(latest.percent, 1);
  const projectedPercent = projectedLoss(latest, planOf(batch).incubationDays);
  const targetPercent = batch.bird.weightLossPercent;
  const telling = lossPercent >= 0 && latest.daysIn - first.daysIn >= DAYS_BETWEEN_WEIGHINGS;
  return {
    ...loss,
    daysIn: latest.daysIn,
    lossPercent,
    projectedPercent,
    targetPercent,
    advice: telling ? adviceFor(projectedPercent, targetPercent) : null,
  };
}
