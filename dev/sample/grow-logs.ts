import { type Moment, momentAt } from '@/lib/dates/calendar';
import type { Batch } from '@/lib/records/batch';
import type { LoggerInterval } from '@/lib/records/logger-interval';
import type { Reading } from '@/lib/records/reading';
import type { Weighing } from '@/lib/records/weighing';
import { dateOfDay, dayNumbers, type Plan, targetsOn } from '@/lib/schedule/plan';
import { eggsLeft } from '@/lib/hatch/counts';
import { roundTo } from '@/lib/units/rounding';

import type { Random } from './random';
import type { Recipe } from './recipes';

const ROUNDS = ['07:30', '14:00', '21:00'];
const TRAY_GRAMS = 180;

export interface Growth {
  batch: Batch;
  plan: Plan;
  recipe: Recipe;
  now: Moment;
  random: Random;
}

function momentsUpTo({ plan, now }: Growth, days: number[], times: string[]): Moment[] {
  return days
    .map((day) => dateOfDay(plan.setDate, day))
    .flatMap((date) => times.map((time) => momentAt(date, time)))
    .filter((at) => at <= now);
}

export function growReadings(growth: Growth): Reading[] {
  const { plan, recipe, random } = growth;
  return momentsUpTo(growth, dayNumbers(1, plan.incubationDays), ROUNDS).map((at) => {
    const { tempC, humidity } = targetsOn(plan, at);
    const sunny = at.endsWith('14:00') && random.between(0, 1) < 0.12;
    return {
      id: random.id(),
      at,
      tempC: roundTo(tempC + (sunny ? 0.8 : random.between(-0.3, 0.3)), 1),
      humidity: roundTo(humidity + (recipe.tooHumid ?? 0) + random.between(-5, 5)),
      ...(sunny && { note: 'Sun on the lid. Drew the blind.' }),
    };
  });
}

export function growTurns(growth: Growth): Moment[] {
  if (growth.batch.incubator.autoTurn) return [];
  return momentsUpTo(growth, dayNumbers(1, growth.plan.lockdownDay - 1), ROUNDS);
}

export function growWeighings(growth: Growth): Weighing[] {
  const { batch, plan, recipe, random } = growth;
  const { eggGrams, tooHumid = 0 } = recipe;
  if (!eggGrams) return [];
  const dailyLoss = (batch.bird.weightLossPercent - tooHumid / 3) / 100 / plan.incubationDays;
  return [1, 7, 14].flatMap((day) => {
    const candlings = batch.candlings.filter((candling) => candling.day <= day);
    const eggCount = eggsLeft({ ...batch, candlings });
    return momentsUpTo(growth, [day], ['08:00']).map((at) => ({
      id: random.id(),
      at,
      method: 'tray' as const,
      eggCount,
      tareGrams: TRAY_GRAMS,
      grossGrams: roundTo(TRAY_GRAMS + eggCount * eggGrams * (1 - dailyLoss * (day - 1))),
    }));
  });
}

/** Six days of a logger, whose battery was flat on the fourth. */
export function growIntervals(growth: Growth): LoggerInterval[] {
  const { plan, random } = growth;
  const times = dayNumbers(0, 143).map(
    (step) => `${String(Math.floor(step / 6)).padStart(2, '0')}:${step % 6}0`,
  );
  return momentsUpTo(growth, [1, 2, 3, 5, 6], times).map((at, index) => {
    const powerCut = index > 330 && index < 340 ? 2.5 : 0;
    const tempC = roundTo(plan.incubation.tempC - powerCut + random.between(-0.15, 0.15), 2);
    const humidity = roundTo(plan.incubation.humidity + 4 * Math.sin(index / 23));
    return [
      at,
      [roundTo(tempC - 0.1, 2), tempC, roundTo(tempC + 0.1, 2), 10],
      [humidity - 1, humidity, humidity + 1, 10],
    ];
  });
}
