import fc from 'fast-check';

import { batchForm } from '@/lib/batches/batch-form';
import { blankValues, dropsOverrides, editValues, repeatValues } from '@/lib/batches/draft';
import { earlierLabels } from '@/lib/batches/labels';
import { saveBatch } from '@/lib/batches/save-batch';
import { targetsForm, targetValues } from '@/lib/batches/targets-form';
import { PRESET_BIRDS } from '@/lib/birds/presets';
import { shiftDate } from '@/lib/dates/calendar';
import { INCUBATOR_TYPES } from '@/lib/records/kinds';
import { furtherTurningTimes } from '@/lib/reminders/turning-times';
import { planOf } from '@/lib/schedule/plan';
import {
  aBatch,
  aBrooder,
  aFarm,
  anEntry,
  anIncubator,
  anOutcome,
  preset,
} from '@/test/support/farm-builder';
import { formatFor } from '@/test/support/format';

const today = '2027-03-10';
const formatIn = (unit) => formatFor({ locale: 'de-DE', currency: 'EUR', unit, decimalMark: ',' });
const contextOf = (parts, original?) => ({
  farm: aFarm(parts),
  format: formatIn('C'),
  today,
  freshId: 'new',
  original,
});
const anyBird = fc.constantFrom(...PRESET_BIRDS);
const stillAir = { type: 'stillAir', autoTurn: false, keepTargets: false };

function edit(batch, changes, parts = {}) {
  const context = contextOf({ batches: [batch], ...parts }, batch);
  const values = { ...editValues(batch, context), ...changes };
  const { data, error } = batchForm(context).safeParse(values);
  return {
    values,
    batch: data?.batch,
    farm: data && saveBatch(context.farm, data),
    issue: error?.issues[0],
  };
}

describe('editing a batch', () => {
  const overrides = { tempC: 37.7, incubationDays: 22 };

  test('a corrected bird reaches its brooder, and no other', () => {
    const batch = aBatch({ outcome: anOutcome() });
    const brooders = [aBrooder({ batchId: batch.id }), aBrooder()];
    const { farm } = edit(batch, { birdId: 'duck' }, { brooders });
    expect(farm.brooders.map(({ bird }) => bird.id)).toEqual(['duck', 'chicken']);
  });

  test('with no change it stays as it was, whatever became of its bird and machines', () => {
    const bird = { ...preset('duck'), id: 'teal', name: 'Teal', isCustom: true };
    const batch = aBatch({
      bird,
      overrides,
      name: 'Pond',
      hatcher: { id: 'box', type: 'cabinet' },
      outcome: anOutcome(),
      money: [anEntry('eggs', 100)],
    });
    const incubators = [
      anIncubator({ type: 'stillAir' }),
      anIncubator({ id: 'box', archived: true }),
    ];
    const { farm } = edit(batch, {}, { birds: [{ ...bird, incubationDays: 40 }], incubators });
    expect(farm.batches).toEqual([batch]);
    expect(farm.incubators).toBe(incubators);
  });

  test('another bird drops every override until they are confirmed again', () => {
    const { batch, values } = edit(aBatch({ overrides }), { birdId: 'duck' });
    expect([batch.bird, batch.overrides, dropsOverrides(values)]).toEqual([
      preset('duck'),
      {},
      true,
    ]);
    const own = { overrides, birdId: 'duck', type: 'forcedAir' };
    expect(edit(aBatch({ overrides }), { birdId: 'duck', own }).batch.overrides).toEqual(overrides);
  });

  test('another type reaches the incubator and its other batches, and keeps the days', () => {
    const batch = aBatch({ overrides });
    const { farm } = edit(batch, { setup: stillAir }, { batches: [batch, aBatch()] });
    expect(farm.incubators[0].type).toBe('stillAir');
    expect(farm.batches.map((each) => planOf(each).incubation.tempC)).toEqual([38.3, 38.3]);
    expect(farm.batches[0].overrides).toEqual({ incubationDays: 22 });
  });

  test('moving it into its hatcher leaves it with one machine', () => {
    const batch = aBatch({ hatcher: { id: 'box', type: 'forcedAir' } });
    const incubators = [anIncubator(), anIncubator({ id: 'box' })];
    expect(edit(batch, { incubatorId: 'box' }, { incubators }).batch.hatcher).toBeUndefined();
  });

  const candled = { candlings: [{ id: 'c', day: 7, fertile: 20, clear: 2, earlyDead: 0 }] };
  test.each([
    [candled, { eggsSet: '21' }, 'counts 22 eggs'],
    [{ outcome: anOutcome() }, { eggsSet: '19' }, 'add up to 20'],
    [candled, { eggsSet: '' }, 'Enter a number.'],
    [{}, { eggsSet: '12,5' }, 'whole number'],
    [{}, { breed: 'x'.repeat(41) }, 'at most 40'],
    [candled, { date: '2027-03-11' }, 'cannot be in the future'],
    [
      { outcome: anOutcome({ hatchedOn: '2027-03-05' }) },
      { date: '2027-03-06' },
      'hatched on 5 Mar',
    ],
  ])('bad input is refused beside its field (%#)', (records, changes, words) => {
    expect(edit(aBatch(records), changes).issue).toMatchObject({
      path: Object.keys(changes),
      message: expect.stringContaining(words),
    });
  });

  test('a breed takes the spelling in use, but its only use can be respelt', () => {
    const batch = aBatch({ breed: 'sussex' });
    const batches = [batch, aBatch({ breed: 'MARANS' }), aBatch({ breed: 'Marans' })];
    expect(earlierLabels(batches, 'breed')).toEqual(['Marans', 'sussex']);
    expect(edit(batch, { breed: ' marans' }, { batches }).batch.breed).toBe('Marans');
    expect(edit(batch, { breed: 'Sussex' }, { batches }).batch.breed).toBe('Sussex');
  });
});

describe('a new batch', () => {
  const plan = {
    breed: 'Sussex',
    eggSource: 'Own flock',
    eggsSet: 1250,
    overrides: { tempC: 37.6 },
  };
  const source = aBatch({
    ...plan,
    name: 'First',
    outcome: anOutcome(),
    money: [anEntry('eggs', 100)],
  });
  const repeated = (context) => batchForm(context).parse(repeatValues(source, context)).batch;

  test('a repeat copies the plan from today, and none of the records', () => {
    expect(repeated(contextOf({ batches: [source] }))).toEqual(
      aBatch({ ...plan, id: 'new', createdAt: '', setDate: today }),
    );
  });

  test('a repeat leaves an archived incubator, and the temperature chosen for it', () => {
    const incubators = [
      anIncubator({ archived: true }),
      anIncubator({ id: 'box', type: 'stillAir' }),
    ];
    const { incubator, overrides } = repeated(contextOf({ batches: [source], incubators }));
    expect([incubator.id, overrides]).toEqual(['box', {}]);
  });

  test('working back lands the hatch on the wanted day', () => {
    const context = contextOf({});
    const anyOverrides = fc.record(
      { incubationDays: fc.integer({ min: 10, max: 60 }) },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(
        anyBird,
        anyOverrides,
        fc.integer({ min: 59, max: 400 }),
        ({ id: birdId }, overrides, ahead) => {
          const date = shiftDate(today, ahead);
          const own = { overrides, birdId, type: 'forcedAir' };
          const values = {
            ...blankValues(context),
            birdId,
            own,
            eggsSet: '6',
            dateIs: 'hatch',
            date,
          };
          expect(planOf(batchForm(context).parse(values).batch).hatchDate).toBe(date);
        },
      ),
    );
  });

  test('targets left as they are shown are no override, in either unit', () => {
    fc.assert(
      fc.property(
        anyBird,
        fc.constantFrom(...INCUBATOR_TYPES),
        fc.constantFrom('C', 'F'),
        (bird, type, unit) => {
          const batch = aBatch({ bird, incubator: { id: 'barn', type, autoTurn: true } });
          const shown = targetValues(batch, formatIn(unit));
          expect(targetsForm(batch, formatIn(unit)).parse({ ...shown, humidity: '0' })).toEqual({
            humidity: 0,
          });
        },
      ),
    );
  });

  test('further turning times spread over the day and are kept once each', () => {
    expect(['06:30', '12:00', '19:00'].map(furtherTurningTimes)).toEqual([
      ['14:00', '20:00'],
      ['08:00', '20:00'],
      ['08:00', '14:00'],
    ]);
    const { farm } = edit(aBatch(), { turningTimes: ['20:00', '08:00', '13:00', '20:00'] });
    expect(farm.settings.turningTimes).toEqual(['13:00', '20:00']);
  });
});
