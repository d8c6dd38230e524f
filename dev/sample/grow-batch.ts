import { PRESET_BIRDS } from '@/lib/birds/presets';
import { type CalendarDate, dateOf, type Moment, shiftDate } from '@/lib/dates/calendar';
import type { Batch } from '@/lib/records/batch';
import type { FarmData } from '@/lib/records/farm';
import type { MoneyEntry } from '@/lib/records/money-entry';
import { dateOfDay, planOf } from '@/lib/schedule/plan';
import { roundTo } from '@/lib/units/rounding';

import { growIntervals, growReadings, type Growth, growTurns, growWeighings } from './grow-logs';
import type { Random } from './random';
import type { Recipe } from './recipes';

function growMoney({ plan, recipe, random }: Growth, hatched: number): MoneyEntry[] {
  const lot = { quantity: Math.max(1, roundTo(hatched * 0.8)), price: recipe.chickPrice };
  const entries: Omit<MoneyEntry, 'id'>[] = [
    { kind: 'eggs', amount: recipe.eggsSet * recipe.eggPrice, date: plan.setDate },
    { kind: 'electricity', amount: roundTo(random.between(350, 900)), date: plan.dueDate },
    { kind: 'feed', amount: 1450, date: shiftDate(plan.dueDate, 1), note: 'Chick crumb, 10 kg' },
    { kind: 'sale', amount: lot.quantity * lot.price, date: shiftDate(plan.dueDate, 12), lot },
  ];
  return entries.map((entry) => ({ id: random.id(), ...entry }));
}

/** What the keeper has recorded of the batch so far. */
function growRecords(growth: Growth): Batch {
  const { batch, plan, recipe, random } = growth;
  const today = dateOf(growth.now);
  const fertile = roundTo(batch.eggsSet * (recipe.fertility + random.between(-0.06, 0.06)));
  const hatched = roundTo(fertile * (recipe.hatchability + random.between(-0.08, 0.08)));
  const clear = batch.eggsSet - fertile;
  const earlyDead = Math.floor((fertile - hatched) / 3);
  const pipped = Math.floor((fertile - hatched) / 5);
  const deadInShell = fertile - hatched - earlyDead - pipped;
  const recordedAt = `${plan.dueDate}T18:00:00.000Z`;
  return {
    ...batch,
    candlings: plan.candlingDays
      .filter((day) => dateOfDay(plan.setDate, day) < today)
      .map((day, index) => ({
        id: random.id(),
        day,
        fertile: fertile - earlyDead,
        ...(index === 0 ? { clear, earlyDead } : { clear: 0, earlyDead: 0 }),
      })),
    money: growMoney(growth, hatched).filter(({ date }) => date <= today),
    ticks: plan.lockdownDate < today ? [{ kind: 'lockdown', date: plan.lockdownDate }] : [],
    ...(plan.dueDate < today && {
      outcome: { hatched, pipped, deadInShell, clear, hatchedOn: plan.dueDate, recordedAt },
    }),
  };
}

interface Sowing {
  recipe: Recipe;
  setDate: CalendarDate;
  now: Moment;
  random: Random;
  name?: string;
  withLogger?: boolean;
}

/** Adds a batch to the farm, with the records and logs that it would have by now. */
export function growBatch(farm: FarmData, sowing: Sowing): Batch {
  const { recipe, setDate, now, random, name } = sowing;
  const { incubator, hatcher } = recipe;
  const bird = PRESET_BIRDS.find(({ id }) => id === recipe.birdId);
  if (!bird) throw new Error(`No preset is called ${recipe.birdId}`);
  const newlySet: Batch = {
    id: random.id(),
    ...(name && { name }),
    breed: recipe.breed,
    eggSource: recipe.eggSource,
    setDate,
    eggsSet: recipe.eggsSet,
    createdAt: `${setDate}T07:00:00.000Z`,
    bird,
    incubator: { id: incubator.id, type: incubator.type, autoTurn: incubator.autoTurn },
    ...(hatcher && { hatcher: { id: hatcher.id, type: hatcher.type } }),
    overrides: {},
    candlings: [],
    money: [],
    ticks: [],
  };
  const start = { plan: planOf(newlySet), recipe, now, random };
  const batch = growRecords({ ...start, batch: newlySet });
  const growth = { ...start, batch };
  const keep = <T>(byBatch: Record<string, T[]>, entries: T[]): void => {
    if (entries.length > 0) byBatch[batch.id] = entries;
  };
  farm.batches.push(batch);
  keep(farm.logs.readings, growReadings(growth));
  keep(farm.logs.turns, growTurns(growth));
  keep(farm.logs.weighings, growWeighings(growth));
  if (sowing.withLogger) keep(farm.logs.intervals, growIntervals(growth));
  return batch;
}
