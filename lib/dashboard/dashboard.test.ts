import fc from 'fast-check';

import { compareBy } from '@/lib/dashboard/compare';
import { historyOf } from '@/lib/dashboard/history';
import { oldestFirst } from '@/lib/dashboard/oldest-first';
import { rankByProfit } from '@/lib/dashboard/ranking';
import { totalsOf } from '@/lib/dashboard/totals';
import { shiftDate } from '@/lib/dates/calendar';
import { financesOf } from '@/lib/money/finances';
import type { Batch } from '@/lib/records/batch';
import { MONEY_KINDS } from '@/lib/records/kinds';
import { isRunning } from '@/lib/schedule/status';
import { sumOf } from '@/lib/units/rounding';
import { aBatch, aBrooder, aFarm, anEntry, anOutcome, preset } from '@/test/support/farm-builder';

const anyBatch = fc
  .record({
    eggsSet: fc.integer({ min: 1, max: 5000 }),
    chicks: fc.option(fc.nat()),
    abandonedOn: fc.constantFrom(undefined, undefined, '2027-03-05'),
    day: fc.nat(3000),
    bird: fc.constantFrom('chicken', 'duck', 'emu').map(preset),
    breed: fc.constantFrom(undefined, 'Buff', 'buff', 'White'),
    eggSource: fc.constantFrom(undefined, 'Own flock', 'Post'),
    money: fc.array(
      fc
        .tuple(fc.constantFrom(...MONEY_KINDS), fc.nat(9_999_999))
        .map((entry) => anEntry(...entry)),
      { maxLength: 4 },
    ),
  })
  .map(({ chicks, day, ...rest }) =>
    aBatch({
      ...rest,
      setDate: shiftDate('2019-01-01', day),
      outcome: chicks === null ? undefined : anOutcome({ hatched: chicks % (rest.eggsSet + 1) }),
    }),
  );
const anyBatches = fc.array(anyBatch, { maxLength: 40, size: 'max' });

const profitOf = (batch: Batch) => financesOf(batch).profit;
const hatch = (eggsSet: number, hatched: number, changes: Partial<Batch> = {}) =>
  aBatch({ eggsSet, outcome: anOutcome({ hatched }), ...changes });
const earning = (amount: number, changes: Partial<Batch> = {}) =>
  hatch(24, 20, { money: [anEntry(amount < 0 ? 'eggs' : 'sale', Math.abs(amount))], ...changes });

describe('lifetime totals', () => {
  it('are the sums over every batch, running and abandoned ones too', () => {
    fc.assert(
      fc.property(anyBatches, (batches) => {
        expect(totalsOf(batches)).toMatchObject({
          eggsSet: sumOf(batches, ({ eggsSet }) => eggsSet),
          cost: sumOf(batches, (batch) => financesOf(batch).cost),
          revenue: sumOf(batches, (batch) => financesOf(batch).revenue),
          profit: sumOf(batches, profitOf),
        });
      }),
    );
  });

  it('take their rates from the sums, not from an average of rates', () => {
    const { hatchRate, roiPercent } = totalsOf([
      hatch(10, 10, { money: [anEntry('eggs', 1000), anEntry('sale', 4000)] }),
      hatch(90, 45, { money: [anEntry('eggs', 9000), anEntry('sale', 9000)] }),
      aBatch({ eggsSet: 500 }),
    ]);
    expect(hatchRate).toEqual({ part: 55, whole: 100, percent: 55 });
    expect(roiPercent).toBe(30);
  });

  it('round half away from zero, and never to minus nothing', () => {
    const roi = (cost: number, sale: number) =>
      totalsOf([earning(-cost), earning(sale)]).roiPercent;
    expect(roi(200_000, 199_900)).toBe(-0.1);
    expect(roi(200_000, 199_999)).toBe(0);
    expect(totalsOf([earning(-50)]).costPerChick).toBe(3);
  });

  it('cost only the chicks whose costs were recorded', () => {
    const uncosted = [hatch(500, 400), earning(9000), aBatch({ money: [anEntry('eggs', 700)] })];
    expect(totalsOf([earning(-5000), ...uncosted])).toMatchObject({
      costPerChick: 250,
      eggsCosted: 24,
    });
    expect(totalsOf(uncosted).costPerChick).toBeNull();
  });
});

describe('best and worst', () => {
  it('are finished batches with a money entry', () => {
    const [best, worst, brooding] = [earning(4000), earning(500), earning(9000)];
    const unranked = [
      brooding,
      hatch(24, 20),
      earning(-900, { outcome: undefined }),
      earning(-900, { abandonedOn: '2027-03-09' }),
    ];
    const ranking = rankByProfit([...unranked, worst, best], [aBrooder({ batchId: brooding.id })]);
    expect(ranking).toEqual({ ranked: 2, best, worst });
  });

  it('show a single ranked batch once', () => {
    const only = earning(-500);
    expect(rankByProfit([only], [])).toEqual({ ranked: 1, best: only, worst: undefined });
  });

  it('give a tie to the earlier set date', () => {
    const batches = [900, 100, 900, 100].map((amount, index) =>
      earning(amount, { setDate: `2027-0${4 - index}-01` }),
    );
    expect(rankByProfit(batches, [])).toMatchObject({ best: batches[2], worst: batches[3] });
    expect(rankByProfit([batches[0], batches[2]], []).worst).toBe(batches[0]);
  });
});

describe('history', () => {
  it.each([
    [1, 'batch', 1],
    [24, 'batch', 24],
    [52, 'month', 12],
    [260, 'quarter', 20],
    [520, 'year', 10],
  ])('shows %i weekly batches by %s', (count, grain, points) => {
    const history = historyOf(
      Array.from({ length: count }, (_, week) =>
        hatch(24, 20, { setDate: shiftDate('2020-01-03', week * 7) }),
      ),
    );
    expect([history.grain, history.periods.length]).toEqual([grain, points]);
  });

  it('loses no profit in pooling', () => {
    fc.assert(
      fc.property(anyBatches, (batches) => {
        const { periods } = historyOf(oldestFirst(batches));
        expect(sumOf(periods, ({ totals }) => totals.profit)).toBe(sumOf(batches, profitOf));
      }),
    );
  });
});

describe('Compare', () => {
  it('puts each ended batch in exactly one group', () => {
    const groupings = fc.constantFrom('bird', 'breed', 'incubator', 'eggSource', 'year');
    fc.assert(
      fc.property(anyBatches, groupings, (batches, grouping) => {
        const groups = compareBy(aFarm({ batches }), grouping, 'profit');
        const ended = totalsOf(batches.filter((batch) => !isRunning(batch)));
        for (const sum of ['batches', 'eggsSet', 'profit', 'eggsCosted'] as const) {
          expect(sumOf(groups, ({ totals }) => totals[sum])).toBe(ended[sum]);
        }
      }),
    );
  });

  it('matches breeds without regard to case, but not across birds', () => {
    const batches = [
      hatch(10, 5, { breed: 'Buff' }),
      hatch(10, 7, { breed: 'BUFF' }),
      hatch(10, 9, { breed: 'Buff', bird: preset('duck') }),
    ];
    expect(compareBy(aFarm({ batches }), 'breed', 'hatchRate')).toMatchObject([
      { name: 'Buff', bird: 'Duck', totals: { hatchRate: { percent: 90 } } },
      { name: 'Buff', bird: 'Chicken', totals: { hatchRate: { percent: 60 } } },
    ]);
  });

  it('puts the cheapest chicks first, shares a tied place and gives none without a figure', () => {
    const batches = [
      hatch(24, 20, { eggSource: 'Gift' }),
      earning(-9000, { eggSource: 'Post' }),
      earning(-2000, { eggSource: 'Farm' }),
      earning(-2000),
    ];
    const groups = compareBy(aFarm({ batches }), 'eggSource', 'costPerChick');
    expect(groups.map(({ name, place }) => `${place} ${name}`)).toEqual([
      '1 Farm',
      '1 No source noted',
      '3 Post',
      'null Gift',
    ]);
  });
});
