import { eggCountProblem, eggsLeft } from '@/lib/hatch/counts';
import { hatchRates } from '@/lib/hatch/rates';
import { aBatch, anOutcome } from '@/test/support/farm-builder';

const first = { id: 'first', day: 7, fertile: 19, clear: 3, earlyDead: 2 };
const candled = aBatch({ candlings: [first] });

test('a candling cannot count more eggs than earlier ones left', () => {
  const second = { id: 'second', day: 14, fertile: 19, clear: 0, earlyDead: 0 };
  expect(eggsLeft(candled)).toBe(19);
  expect(eggCountProblem({ ...candled, candlings: [second, first] })).toBeNull();
  expect(eggCountProblem({ ...candled, candlings: [{ ...second, clear: 1 }, first] })).toMatch(
    'day 14',
  );
});

test('eggs set cannot fall below what is counted', () => {
  expect(eggCountProblem({ ...candled, eggsSet: 23 })).toMatch('more than the 23');
});

test('early deaths count against the outcome’s limit', () => {
  expect(eggCountProblem({ ...candled, outcome: anOutcome({ hatched: 19, clear: 3 }) })).toBeNull();
  expect(eggCountProblem({ ...candled, outcome: anOutcome({ hatched: 20, clear: 3 }) })).toMatch(
    '2 early deaths',
  );
});

test('42 set, 5 clear and 29 hatched give 69.0 % of set and 78.4 % of fertile', () => {
  expect(hatchRates(42, { hatched: 29, clear: 5 })).toEqual({
    fertility: { part: 37, whole: 42, percent: 88.1 },
    ofSet: { part: 29, whole: 42, percent: 69 },
    ofFertile: { part: 29, whole: 37, percent: 78.4 },
  });
  expect(hatchRates(6, { hatched: 0, clear: 6 }).ofFertile.percent).toBeNull();
});
