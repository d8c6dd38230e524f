import { type CalendarDate, daysBetween, shiftDate } from '@/lib/dates/calendar';
import type { Batch } from '@/lib/records/batch';
import type { Bird } from '@/lib/records/bird';
import type { IncubatorType } from '@/lib/records/kinds';

export type PlanSource = Pick<Batch, 'setDate' | 'bird' | 'incubator' | 'hatcher' | 'overrides'>;

export interface Targets {
  tempC: number;
  humidity: number;
}

/** The set date is Day 1. */
export interface Plan {
  setDate: CalendarDate;
  /** Also the number of the hatch day. */
  incubationDays: number;
  turnStartDay: number;
  lockdownDay: number;
  candlingDays: number[];
  /** Only for birds that cannot be candled. */
  weighingDays: number[];
  lockdownDate: CalendarDate;
  /** The hatch window opens on the hatch day and closes at full term, a day later. */
  hatchDate: CalendarDate;
  dueDate: CalendarDate;
  incubation: Targets;
  lockdown: Targets;
}

/** The whole numbers from `first` to `last`. */
export function dayNumbers(first: number, last: number): number[] {
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, index) => first + index);
}

export function dateOfDay(setDate: CalendarDate, day: number): CalendarDate {
  return shiftDate(setDate, day - 1);
}

export function dayOfDate(setDate: CalendarDate, date: CalendarDate): number {
  return daysBetween(setDate, date) + 1;
}

export function lockdownDayOf(bird: Pick<Bird, 'incubationDays' | 'lockdownDaysBefore'>): number {
  return bird.incubationDays - bird.lockdownDaysBefore + 1;
}

function airOf(type: IncubatorType): 'stillAir' | 'forcedAir' {
  return type === 'stillAir' ? 'stillAir' : 'forcedAir';
}

export function planOf({ setDate, bird, incubator, hatcher, overrides }: PlanSource): Plan {
  const incubationDays = overrides.incubationDays ?? bird.incubationDays;
  const lockdownDay = lockdownDayOf({
    incubationDays,
    lockdownDaysBefore: bird.lockdownDaysBefore,
  });
  const air = airOf(incubator.type);
  const lockdownAir = airOf((hatcher ?? incubator).type);
  const tempC = overrides.tempC ?? bird.tempByType[air];
  const weekly = dayNumbers(1, lockdownDay - 1).filter((day) => day % 7 === 1);
  return {
    setDate,
    incubationDays,
    turnStartDay: bird.turnStartDay,
    lockdownDay,
    candlingDays: bird.candlingDays.filter((day) => day <= lockdownDay),
    weighingDays: bird.candlingDays.length === 0 ? weekly : [],
    lockdownDate: dateOfDay(setDate, lockdownDay),
    hatchDate: dateOfDay(setDate, incubationDays),
    dueDate: dateOfDay(setDate, incubationDays + 1),
    incubation: { tempC, humidity: overrides.humidity ?? bird.humidityIncubation },
    lockdown: {
      // A temperature chosen for still air is too hot under a fan, so it does not cross over.
      tempC: lockdownAir === air ? tempC : bird.tempByType[lockdownAir],
      humidity: overrides.lockdownHumidity ?? bird.humidityLockdown,
    },
  };
}

export function targetsOn(plan: Plan, date: CalendarDate): Targets {
  return date >= plan.lockdownDate ? plan.lockdown : plan.incubation;
}

/** Whether the eggs are turned on this day, by hand or by the machine. */
export function isTurningDay(plan: Plan, day: number): boolean {
  return day >= plan.turnStartDay && day < plan.lockdownDay;
}

/** The incubator that holds the eggs on this date: the hatcher, if any, from lockdown on. */
export function machineIdOn(batch: PlanSource, date: CalendarDate): string {
  const { hatcher, incubator } = batch;
  return hatcher && date >= planOf(batch).lockdownDate ? hatcher.id : incubator.id;
}
