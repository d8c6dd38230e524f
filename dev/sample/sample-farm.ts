import { dateOf, shiftDate, toMoment } from '@/lib/dates/calendar';
import { emptyFarm, emptyLogs } from '@/lib/farm/empty';
import type { Batch } from '@/lib/records/batch';
import type { FarmData } from '@/lib/records/farm';
import { dayNumbers } from '@/lib/schedule/plan';
import type { Region } from '@/lib/services/region';

import { growBatch } from './grow-batch';
import { createRandom } from './random';
import { INCUBATORS, type Recipe, RECIPES } from './recipes';

const { sussex, marans, coturnix, runners, bronze } = RECIPES;
const LAST_YEAR = [sussex, coturnix, runners, sussex, bronze, coturnix, runners, sussex, coturnix];

/** A smallholding with a year behind it and a batch at every stage. */
export function sampleFarm(instant: Date, region: Region): FarmData {
  const now = toMoment(instant);
  const daysAgo = (days: number): string => shiftDate(dateOf(now), -days);
  const random = createRandom(7);
  const farm = { ...emptyFarm(region), incubators: Object.values(INCUBATORS), logs: emptyLogs() };
  const set = (recipe: Recipe, days: number, name?: string, withLogger = false): Batch =>
    growBatch(farm, { recipe, setDate: daysAgo(days), now, random, name, withLogger });

  farm.settings.turningTimes = ['14:00', '21:00'];
  LAST_YEAR.forEach((recipe, index) => set(recipe, 330 - index * 32));
  set(marans, 52);
  const brooded = set(sussex, 30, 'Replacement hens');
  set(coturnix, 16, 'Table quail');
  set({ ...marans, eggsSet: 18, tooHumid: 0 }, 18);
  set(coturnix, 9, 'Laying quail', true);
  set(sussex, 6, 'Sussex pullets');
  set({ ...runners, incubator: INCUBATORS.cabinet, hatcher: INCUBATORS.hatcher }, -3);

  farm.birds.push({
    ...brooded.bird,
    id: random.id(),
    name: 'Serama',
    isCustom: true,
    incubationDays: 19,
  });
  farm.brooders.push({
    id: random.id(),
    batchId: brooded.id,
    name: 'Stable brooder',
    bird: brooded.bird,
    startDate: daysAgo(8),
    chicks: brooded.outcome?.hatched ?? 1,
    losses: [{ id: random.id(), date: daysAgo(6), count: 1, note: 'Weak from the start' }],
    checkedOn: dayNumbers(1, 8).map(daysAgo),
  });
  return farm;
}
