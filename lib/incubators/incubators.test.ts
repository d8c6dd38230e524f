import fc from 'fast-check';

import { PRESET_BIRDS } from '@/lib/birds/presets';
import { shiftDate } from '@/lib/dates/calendar';
import { incubatorForm, incubatorValues, setupOf } from '@/lib/incubators/incubator-form';
import { lastUsedIncubator, removeIncubator, saveIncubator } from '@/lib/incubators/machines';
import { eggsOn, loadsFrom, staysIn } from '@/lib/incubators/occupancy';
import { machineWarnings, sharingWarnings } from '@/lib/incubators/warnings';
import { consequencesOf } from '@/lib/incubators/wording';
import { machineIdOn, planOf } from '@/lib/schedule/plan';
import { sumOf } from '@/lib/units/rounding';
import {
  aBatch,
  aFarm,
  anIncubator,
  anOutcome,
  placedIn,
  preset,
} from '@/test/support/farm-builder';
import { formatFor } from '@/test/support/format';

const TODAY = '2027-03-01';
const format = formatFor();
const barn = anIncubator();
const box = anIncubator({ id: 'box', name: 'Box', type: 'stillAir' });
const inBox = { id: 'box', type: 'stillAir' };
const farmWith = (...batches) => aFarm({ incubators: [barn, box], batches });
const warnings = (farm, batch) => sharingWarnings(farm, batch, TODAY).map(({ title }) => title);

describe('changing an incubator', () => {
  const overrides = { tempC: 38.9, humidity: 40, incubationDays: 23 };
  const running = aBatch({ incubator: placedIn(box), overrides });
  const fanned = { ...box, type: 'forcedAir' };

  test('a new type reaches unfinished batches only, and drops their own climate', () => {
    const untouched = [aBatch({ incubator: placedIn(box), outcome: anOutcome() }), aBatch()];
    const [changed, ...rest] = saveIncubator(farmWith(running, ...untouched), fanned).batches;
    expect(planOf(changed)).toMatchObject({
      incubationDays: 23,
      incubation: { tempC: 37.5, humidity: 50 },
    });
    rest.forEach((batch, index) => expect(batch).toBe(untouched[index]));
  });

  test('own targets stay when confirmed, or when only the turner changes', () => {
    expect(saveIncubator(farmWith(running), fanned, true).batches[0].overrides).toBe(overrides);
    const [turned] = saveIncubator(farmWith(running), { ...box, autoTurn: true }).batches;
    expect(turned).toMatchObject({ overrides, incubator: { autoTurn: true } });
  });

  test('a hatcher’s new type changes the lockdown target, and a new name changes nothing', () => {
    const farm = farmWith(aBatch({ hatcher: inBox }));
    expect(consequencesOf(farm, fanned, false, format)).toEqual([
      'Chicken: 38.3 °C becomes 37.5 °C.',
    ]);
    expect(consequencesOf(farm, { ...box, name: 'Tub' }, false, format)).toEqual([]);
  });

  test('an automatic one always has a turner, which another type does not inherit', () => {
    const automatic = anIncubator({ type: 'automatic' });
    expect(incubatorForm(format, []).parse(incubatorValues(format, automatic)).setup.autoTurn).toBe(
      true,
    );
    expect(setupOf(automatic).autoTurn).toBe(false);
  });

  test('one that only ever served as a hatcher cannot be deleted', () => {
    const farm = farmWith(aBatch({ hatcher: inBox, outcome: anOutcome() }));
    expect(() => removeIncubator(farm, 'box')).toThrow('archived');
    expect(removeIncubator(farmWith(aBatch()), 'box').incubators).toEqual([barn]);
  });

  test('the last one used is offered, unless it is archived', () => {
    const latest = aBatch({ incubator: placedIn(box), createdAt: '2027-03-02T09:00:00.000Z' });
    const farm = farmWith(latest, aBatch());
    expect(lastUsedIncubator(farm)).toBe(box);
    expect(lastUsedIncubator({ ...farm, incubators: [{ ...box, archived: true }, barn] })).toBe(
      barn,
    );
  });
});

describe('sharing an incubator', () => {
  const CLASH = 'Lockdown humidity will reach younger eggs';

  test('capacity counts only eggs that are inside at the same time', () => {
    const farm = farmWith(aBatch({ eggsSet: 30 }));
    expect(warnings(farm, aBatch({ eggsSet: 18 }))).toEqual([]);
    expect(warnings(farm, aBatch({ eggsSet: 19 }))).toEqual(['1 egg over capacity']);
    expect(warnings(farm, aBatch({ eggsSet: 48, setDate: '2027-03-23' }))).toEqual([]);
  });

  test('an edited batch is not counted beside itself, and candled-out eggs free their places', () => {
    const batch = aBatch({
      eggsSet: 40,
      candlings: [{ id: 'c', day: 1, fertile: 30, clear: 10, earlyDead: 0 }],
    });
    expect(warnings(farmWith(batch), { ...batch, eggsSet: 48 })).toEqual([]);
    expect(warnings(farmWith(batch), aBatch({ eggsSet: 18 }))).toEqual([]);
  });

  test('late eggs keep their places until the outcome', () => {
    expect(eggsOn(staysIn([aBatch({ setDate: '2027-01-01' })], 'barn', TODAY), TODAY)).toBe(24);
  });

  test('lockdown humidity is warned of from either batch, until a hatcher is named', () => {
    const [older, younger] = [aBatch({ setDate: '2027-02-22' }), aBatch()];
    expect(warnings(farmWith(older), younger)).toEqual([CLASH]);
    expect(warnings(farmWith(younger), older)).toEqual([CLASH]);
    expect(warnings(farmWith({ ...older, hatcher: inBox }), younger)).toEqual([]);
    expect(machineWarnings(barn, [older, younger], TODAY)[0].body).toContain('On 12–15 Mar');
  });

  test('a lockdown drier than the younger eggs want is no clash', () => {
    expect(
      warnings(farmWith(aBatch({ bird: preset('ostrich'), setDate: '2027-01-25' })), aBatch()),
    ).toEqual([]);
  });

  test('the loads agree with counting each day’s eggs batch by batch', () => {
    const anyBatch = fc.record({
      bird: fc.constantFrom(...PRESET_BIRDS),
      eggsSet: fc.integer({ min: 1, max: 60 }),
      setDate: fc.integer({ min: -12, max: 40 }).map((days) => shiftDate(TODAY, days)),
      hatcher: fc.constantFrom(undefined, inBox),
    });
    fc.assert(
      fc.property(
        fc.array(anyBatch.map(aBatch)),
        fc.constantFrom('barn', 'box'),
        fc.nat(95),
        (batches, id, ahead) => {
          const date = shiftDate(TODAY, ahead);
          const inside = batches.filter(
            (batch) =>
              batch.setDate <= date &&
              date <= planOf(batch).dueDate &&
              machineIdOn(batch, date) === id,
          );
          const loads = loadsFrom(staysIn(batches, id, TODAY), TODAY);
          expect(loads.filter(({ from, to = date }) => from <= date && date <= to)).toMatchObject([
            { eggs: sumOf(inside, ({ eggsSet }) => eggsSet) },
          ]);
        },
      ),
    );
  });
});
