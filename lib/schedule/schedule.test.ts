import fc from 'fast-check';

import { PRESET_BIRDS } from '@/lib/birds/presets';
import { birdSchema } from '@/lib/records/bird';
import { INCUBATOR_TYPES } from '@/lib/records/kinds';
import { batchChores, nextMilestone } from '@/lib/schedule/chores';
import { dayOfDate, planOf, targetsOn } from '@/lib/schedule/plan';
import { dayCounter, hatchWindow, statusOf } from '@/lib/schedule/status';
import { aBatch, anIncubator, anOutcome, placedIn } from '@/test/support/farm-builder';

/** East and west of UTC, with clock changes at midnight, of half an hour, and none at all. */
const ZONES = [
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
];

const NONE = new Set<string>();
/** Counted in UTC, which has no clock changes. */
const dateInYear = (offset: number) =>
  new Date(Date.UTC(2027, 0, 1 + offset)).toISOString().slice(0, 10);
// Days of 2027 from which even the shortest term crosses one of those zones' clock changes.
const BEFORE_CLOCK_CHANGES: [number][] = [[66], [84], [240], [265], [300]];

test('there are 26 valid presets', () => {
  expect(new Set(PRESET_BIRDS.map((bird) => birdSchema.parse(bird).id)).size).toBe(26);
});

test('the tests really change zone', () => {
  const offsets = ZONES.map((zone) => {
    setTimeZone(zone);
    return new Date(2027, 0, 1).getTimezoneOffset();
  });
  expect(new Set(offsets).size).toBe(ZONES.length);
});

test.each(ZONES)(
  'every preset in every type of incubator keeps its calendar days in %s',
  (zone) => {
    const check = (offset: number) => {
      const onDay = (day: number) => dateInYear(offset + day - 1);
      for (const bird of PRESET_BIRDS) {
        for (const type of INCUBATOR_TYPES) {
          const batch = aBatch({
            bird,
            setDate: onDay(1),
            incubator: placedIn(anIncubator({ type })),
          });
          const plan = planOf(batch);
          const hatch = bird.incubationDays;
          const lockdown = hatch - bird.lockdownDaysBefore + 1;
          const tempC = type === 'stillAir' ? bird.tempByType.stillAir : bird.tempByType.forcedAir;
          const chores = batchChores(batch);
          const datesOf = (kind: string) =>
            chores.filter((chore) => chore.kind === kind).map(({ date }) => date);
          expect({
            dates: ['turn', 'candle', 'lockdown', 'hatch'].map(datesOf),
            lastDay: dayOfDate(batch.setDate, onDay(hatch)),
            statuses: [0, 1, lockdown - 1, lockdown, hatch].map((day) =>
              statusOf(batch, onDay(day), NONE),
            ),
            targets: [lockdown - 1, lockdown].map((day) => targetsOn(plan, onDay(day))),
          }).toEqual({
            dates: [
              type === 'automatic'
                ? []
                : Array.from({ length: lockdown - 1 }, (_, index) => onDay(index + 1)),
              bird.candlingDays.map(onDay),
              [onDay(lockdown)],
              [onDay(hatch)],
            ],
            lastDay: hatch,
            statuses: ['planned', 'incubating', 'incubating', 'lockdown', 'hatching'],
            targets: [
              { tempC, humidity: bird.humidityIncubation },
              { tempC, humidity: bird.humidityLockdown },
            ],
          });
        }
      }
    };
    setTimeZone(zone);
    fc.assert(fc.property(fc.nat(800), check), { numRuns: 8, examples: BEFORE_CLOCK_CHANGES });
  },
);

test('chicken eggs set on 1 March lock down on 19 March and are expected 21–22 Mar', () => {
  const plan = planOf(aBatch());
  expect([plan.lockdownDate, hatchWindow(plan)]).toEqual(['2027-03-19', '21–22 Mar']);
  const days = ['2027-02-28', '2027-03-01', '2027-03-21', '2027-03-22', '2027-03-23'];
  expect(days.map((day) => dayCounter(plan, day))).toEqual([
    'Starts tomorrow',
    'Day 1 of 21',
    'Day 21 of 21',
    'Due today',
    '1 day past due',
  ]);
});

test('a batch never finishes by itself', () => {
  const batch = aBatch();
  expect(statusOf(batch, '2028-01-01', NONE)).toBe('hatching');
  expect(nextMilestone(batch, '2028-01-01')?.kind).toBe('hatch');
  const hatched = { ...batch, outcome: anOutcome() };
  expect(statusOf(hatched, '2027-03-20', NONE)).toBe('finished');
  expect(statusOf(hatched, '2027-03-20', new Set([batch.id]))).toBe('brooding');
  expect(batchChores(hatched)).toEqual([]);
});

test('overriding the days moves the lockdown, and drops candlings that would follow it', () => {
  expect(planOf(aBatch({ overrides: { incubationDays: 14 } }))).toMatchObject({
    lockdownDay: 12,
    candlingDays: [7],
  });
});

test('a still-air temperature is not carried into a hatcher with a fan', () => {
  const plan = planOf(
    aBatch({
      incubator: placedIn(anIncubator({ type: 'stillAir' })),
      hatcher: { id: 'hatcher', type: 'forcedAir' },
      overrides: { tempC: 38.9 },
    }),
  );
  expect([plan.incubation.tempC, plan.lockdown.tempC]).toEqual([38.9, 37.5]);
});
