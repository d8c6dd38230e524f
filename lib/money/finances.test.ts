import fc from 'fast-check';

import { entryForm, entryValues } from '@/lib/money/entry-form';
import { financesFrom, financesOf } from '@/lib/money/finances';
import { breakEven, electricityCost } from '@/lib/money/workings';
import { MONEY_KINDS } from '@/lib/records/kinds';
import { anEntry, anOutcome } from '@/test/support/farm-builder';
import { formatFor } from '@/test/support/format';

const format = formatFor({ locale: 'en-US', currency: 'USD' });

function exactlyRounded(top: bigint, bottom: bigint) {
  const size = ((top < 0n ? -top : top) * 2n + bottom) / (bottom * 2n);
  return Number(top < 0n ? -size : size);
}

test('totals agree with exact arithmetic, rounded half away from zero', () => {
  const amounts = fc.oneof(fc.nat(40), fc.nat(100_000_000));
  const entries = fc.array(fc.tuple(fc.constantFrom(...MONEY_KINDS), amounts));
  fc.assert(
    fc.property(entries, fc.nat(40), (pairs, hatched) => {
      const sum = (sales: boolean) =>
        pairs.reduce(
          (total, [kind, amount]) => total + ((kind === 'sale') === sales ? BigInt(amount) : 0n),
          0n,
        );
      const [cost, revenue] = [sum(false), sum(true)];
      const money = pairs.map(([kind, amount]) => anEntry(kind, amount));
      expect(financesOf({ money, outcome: anOutcome({ hatched }) })).toEqual({
        cost: Number(cost),
        revenue: Number(revenue),
        profit: Number(revenue - cost),
        costPerChick: hatched ? exactlyRounded(cost, BigInt(hatched)) : null,
        roiPercent: cost ? exactlyRounded((revenue - cost) * 1000n, cost) / 10 : null,
      });
    }),
    { numRuns: 500 },
  );
});

test('a tiny loss is not shown as −0.0, and a missing figure is a dash', () => {
  expect(format.percent(financesFrom(1_000_000, 999_999, 0).roiPercent)).toBe('0.0 %');
  expect(format.percent(financesFrom(2000, 1999, 0).roiPercent)).toBe('−0.1 %');
  expect(format.percent(financesFrom(0, 500, 0).roiPercent)).toBe('—');
  expect([4000, -500, 250, 0].map(format.signedMoney)).toEqual(['+$40', '−$5', '+$2.50', '$0']);
});

test('electricity is watts × share of time × hours × a four-decimal tariff', () => {
  // 60 W for half of 21 days is 15.12 kWh.
  expect(electricityCost({ watts: 60, heatingPercent: 50, days: 21, tariff: 2450 })).toBe(370);
});

test('break-even uses the last price, and counts the chicks still unsold', () => {
  const sale = (quantity: number, price: number, date: string) =>
    anEntry('sale', quantity * price, { lot: { quantity, price }, date });
  const money = [anEntry('eggs', 5000), sale(2, 400, '2027-03-25'), sale(4, 500, '2027-03-23')];
  expect(breakEven({ money, outcome: anOutcome({ hatched: 12 }) }, 1)).toEqual({
    price: 400,
    chicksToSell: 6,
    unsold: 5,
  });
  expect(breakEven({ money: [...money, sale(6, 400, '2027-03-26')] }, 0)).toBeNull();
});

test('the form checks only the fields of the chosen way of entering', () => {
  const blank = entryValues({ kind: 'sale', way: 'worked', date: '2027-03-01', power: {} }, format);
  const typed = { ...blank, amount: 'oops', quantity: '12', price: '4,50' };
  expect(entryForm(format).parse(typed)).toMatchObject({
    amount: 5400,
    lot: { quantity: 12, price: 450 },
  });
  expect(entryForm(format).safeParse({ ...typed, kind: 'feed' }).error?.issues).toMatchObject([
    { path: ['amount'] },
  ]);
});
