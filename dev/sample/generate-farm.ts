import { type CalendarDate, momentAt, shiftDate } from '@/lib/dates/calendar';
import { emptyFarm, emptyLogs } from '@/lib/farm/empty';
import type { FarmData } from '@/lib/records/farm';

import { growBatch } from './grow-batch';
import { createRandom } from './random';
import { INCUBATORS, RECIPES } from './recipes';

const FIVE_YEARS = 1820;

/**
 * Batches spread evenly over five years, with three readings a day. The newest is always
 * "Newest batch": hand-turned chicken eggs on day 5.
 */
export function generateFarm(batchCount: number, today: CalendarDate, seed = 1): FarmData {
  const farm: FarmData = {
    ...emptyFarm({ unit: 'C', currency: 'GBP' }),
    incubators: Object.values(INCUBATORS),
    logs: emptyLogs(),
  };
  const sowing = { now: momentAt(today, '07:00'), random: createRandom(seed) };
  for (let age = batchCount - 1; age >= 0; age--) {
    growBatch(farm, {
      ...sowing,
      setDate: shiftDate(today, -4 - Math.ceil((age * FIVE_YEARS) / batchCount)),
      ...(age === 0
        ? { recipe: RECIPES.sussex, name: 'Newest batch' }
        : { recipe: sowing.random.pick(Object.values(RECIPES)) }),
    });
  }
  return farm;
}
