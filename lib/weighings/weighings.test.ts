import fc from 'fast-check';

import { shiftDate } from '@/lib/dates/calendar';
import { type Weighing, weighingSchema } from '@/lib/records/weighing';
import { sumOf } from '@/lib/units/rounding';
import { adviceWords } from '@/lib/weighings/advice-words';
import { adviceFor, weightOutlook } from '@/lib/weighings/outlook';
import { weighingForm, weighingValues } from '@/lib/weighings/weighing-form';
import { aBatch } from '@/test/support/farm-builder';
import { formatFor } from '@/test/support/format';

const batch = aBatch();
const on = (daysIn: number) => ({
  id: `w${daysIn}`,
  at: `${shiftDate(batch.setDate, daysIn)}T09:00`,
});
const tray = (
  daysIn: number,
  eggCount: number,
  grams: number,
  takenOutGrams?: number,
): Weighing => ({
  ...on(daysIn),
  method: 'tray',
  grossGrams: grams + 200,
  tareGrams: 200,
  eggCount,
  takenOutGrams,
});
const eggs = (daysIn: number, ...weights: (number | null)[]): Weighing => ({
  ...on(daysIn),
  method: 'eggs',
  eggs: weights.flatMap((grams, index) => (grams ? { number: index + 1, grams } : [])),
});
const outlookOf = (...weighings: Weighing[]) => weightOutlook(batch, weighings);

describe('weight loss', () => {
  test('26 g falling to 25 g in 7 days of a 30-day term projects to 16.5 %', () => {
    const longer = aBatch({ overrides: { incubationDays: 30 } });
    expect(weightOutlook(longer, [eggs(0, 26), eggs(7, 25)])).toMatchObject({
      lossPercent: 3.8,
      projectedPercent: 16.5,
      advice: 'raise',
      estimated: false,
    });
  });

  test('within two points of the target is on track', () => {
    const advice = [11.9, 12, 16, 16.1].map((projected) => adviceFor(projected, 14));
    expect(advice).toEqual(['lower', 'hold', 'hold', 'raise']);
  });

  test('a first weighing after the set day is carried back to it', () => {
    expect(outlookOf(eggs(7, 57), eggs(14, 54))).toMatchObject({
      lossPercent: 10,
      projectedPercent: 15,
      estimated: true,
    });
  });

  test('nothing is said until the same eggs have been weighed on two days', () => {
    expect(outlookOf()).toBeNull();
    expect(outlookOf(eggs(0, 60), eggs(0, 59))).toBeNull();
    expect(outlookOf(eggs(0, 70), eggs(7, null, 50))).toBeNull();
    expect(outlookOf(tray(0, 3, 180), tray(7, 2, 95))).toBeNull();
  });

  test('weighings close together, or a gain, give no humidity advice', () => {
    expect(adviceWords(outlookOf(eggs(0, 60), eggs(2, 58))!, true).title).toBe('Too early to tell');
    expect(adviceWords(outlookOf(eggs(0, 60), eggs(7, 66))!, true).title).toBe('Check the weights');
  });

  test('eggs in lockdown are never told to dry out', () => {
    const damp = outlookOf(eggs(0, 60), eggs(18, 57))!;
    expect(adviceWords(damp, true).title).toBe('Lower the humidity');
    expect(adviceWords(damp, false).body).toMatch(/^Next time, lower/);
  });

  test('taking out any egg, however heavy or light, leaves the projection as it was', () => {
    const clutch = fc.array(fc.integer({ min: 30, max: 90 }), { minLength: 2, maxLength: 12 });
    fc.assert(
      fc.property(
        clutch,
        fc.nat(),
        fc.integer({ min: 5, max: 25 }),
        fc.nat(4),
        (set, pick, loss, first) => {
          const gone = pick % set.length;
          const all = (daysIn: number) => set.map((grams) => grams * (1 - (loss * daysIn) / 2100));
          const kept = (daysIn: number) =>
            all(daysIn).map((grams, index) => (index === gone ? 0 : grams));
          const full = (daysIn: number) => tray(daysIn, set.length, sumOf(all(daysIn), Number));
          const fewer = (daysIn: number, out?: number) =>
            tray(daysIn, set.length - 1, sumOf(kept(daysIn), Number), out);
          const ways = [
            [eggs(first, ...all(first)), eggs(7, ...kept(7))],
            [full(first), fewer(7, all(7)[gone])],
            [full(first), full(7), fewer(7), fewer(14)],
            [full(first), fewer(7), fewer(14)],
            [fewer(14), full(7), full(first)],
            [full(first), eggs(7, ...all(7)), eggs(14, ...kept(14))],
          ];
          for (const way of ways) expect(outlookOf(...way)?.projectedPercent).toBe(loss);
        },
      ),
    );
  });

  test('any weights at all give figures that can be drawn', () => {
    const grams = fc.integer({ min: 1, max: 3000 });
    const weighing = fc.oneof(
      fc.tuple(fc.nat(25), grams, grams).map((values) => eggs(...values)),
      fc.tuple(fc.nat(25), fc.integer({ min: 1, max: 3 }), grams).map((values) => tray(...values)),
    );
    fc.assert(
      fc.property(fc.array(weighing), (weighings) => {
        expect(Number.isFinite(outlookOf(...weighings)?.projectedPercent ?? 0)).toBe(true);
      }),
    );
  });
});

describe('the weighing form', () => {
  const format = formatFor({ locale: 'de-DE', decimalMark: ',', currency: 'EUR' });
  const setting = {
    format,
    batch,
    today: '2027-03-08',
    weighings: [tray(0, 24, 1440)],
    id: 'new',
    time: '09:00',
  };
  const parse = (typed: object) =>
    weighingForm(setting).safeParse({ ...weighingValues(setting), ...typed });
  const faults = (typed: object) => parse(typed).error?.issues.map(({ path }) => path.join('.'));

  test('remembers the empty tray, but asks for the egg count again', () => {
    expect(weighingValues(setting)).toMatchObject({
      method: 'tray',
      tareGrams: '200',
      eggCount: '',
    });
  });

  test('counts the eggs taken out only when the tray holds fewer', () => {
    const typed = { grossGrams: '1.500,5', takenOutGrams: '57' };
    expect(parse({ ...typed, eggCount: '23' }).data).toMatchObject({
      grossGrams: 1500.5,
      takenOutGrams: 57,
    });
    expect(parse({ ...typed, eggCount: '24' }).data).toMatchObject({ takenOutGrams: undefined });
  });

  test('puts each fault beside its field', () => {
    expect(faults({ grossGrams: '150', eggCount: '24' })).toEqual(['grossGrams']);
    expect(faults({ grossGrams: '1500', eggCount: '25' })).toEqual(['eggCount']);
    expect(faults({ method: 'eggs' })).toEqual(['eggs.0.grams']);
    expect(faults({ method: 'eggs', eggs: [{ grams: '' }, { grams: 'x' }] })).toEqual([
      'eggs.1.grams',
    ]);
  });

  test.each([tray(7, 22, 1250.5, 110), eggs(7, 57.25, null, 61)])(
    'gives back an unchanged $method weighing',
    (saved) => {
      const editing = { ...setting, id: saved.id, weighings: [...setting.weighings, saved] };
      expect(weighingSchema.parse(weighingForm(editing).parse(weighingValues(editing)))).toEqual(
        saved,
      );
    },
  );
});
