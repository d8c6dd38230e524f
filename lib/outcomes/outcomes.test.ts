import fc from 'fast-check';

import { candlingForm } from '@/lib/candlings/candling-form';
import { farmProblem } from '@/lib/farm/integrity';
import { saveIncubator } from '@/lib/incubators/machines';
import { catchUpNote } from '@/lib/incubators/wording';
import { abandonBatch, resumeBatch, withoutOutcome } from '@/lib/outcomes/endings';
import { outcomeForm, outcomeValues } from '@/lib/outcomes/outcome-form';
import { standingOf, waitingAdvice } from '@/lib/outcomes/standing';
import { aBatch, aBrooder, aFarm, anIncubator, anOutcome } from '@/test/support/farm-builder';
import { formatFor } from '@/test/support/format';

const format = formatFor();
const today = '2027-03-22';
const first = { id: 'first', day: 7, fertile: 19, clear: 3, earlyDead: 2 };
const candled = aBatch({ candlings: [first] });

describe('a candling', () => {
  const problem = (typed: object, id = 'new', batch = candled) =>
    candlingForm({ format, batch, today, id }).safeParse({
      date: '2027-03-14',
      fertile: '',
      clear: '',
      earlyDead: '',
      ...typed,
    }).error?.issues[0].message;

  test('cannot count more eggs than are left, or none', () => {
    expect(problem({ fertile: '18', earlyDead: '1' })).toBeUndefined();
    expect(problem({ fertile: '19', earlyDead: '1' })).toMatch(/20 eggs, more than the 19/);
    expect(problem({})).toBe('Count at least one egg.');
    expect(problem({ fertile: '1.5' })).toBe('Enter a whole number.');
  });

  test('when edited, must leave enough eggs for what came after it', () => {
    const edit = { date: '2027-03-07', fertile: '17', clear: '3', earlyDead: '4' };
    const second = { id: 'second', day: 14, fertile: 19, clear: 0, earlyDead: 0 };
    expect(problem(edit, 'first')).toBeUndefined();
    expect(problem(edit, 'first', aBatch({ candlings: [first, second] }))).toMatch(
      /day 14 candling/,
    );
    expect(problem(edit, 'first', { ...candled, outcome: anOutcome({ hatched: 21 }) })).toMatch(
      /hatch counts/,
    );
  });
});

describe('an outcome', () => {
  test('starts with the clears already found, and asks for the number hatched', () => {
    const values = outcomeValues(format, candled, today);
    expect(values).toEqual({
      hatched: '',
      pipped: '',
      deadInShell: '',
      clear: '3',
      hatchedOn: today,
    });
    expect(outcomeForm(format, candled, today).safeParse(values).error?.issues).toMatchObject([
      { path: ['hatched'] },
    ]);
  });

  test('recorded months later is dated at full term', () => {
    expect(outcomeValues(format, candled, '2027-09-01').hatchedOn).toBe('2027-03-22');
  });

  test('is accepted exactly when its counts and the early deaths fit the eggs set', () => {
    const form = outcomeForm(format, candled, today);
    fc.assert(
      fc.property(fc.nat(20), fc.nat(8), fc.nat(8), fc.nat(8), (...counts) => {
        const [hatched, pipped, deadInShell, clear] = counts.map(String);
        const { success } = form.safeParse({
          hatched,
          pipped,
          deadInShell,
          clear,
          hatchedOn: today,
        });
        expect(success).toBe(counts.reduce((sum, count) => sum + count) <= 22);
      }),
    );
  });

  test('takes its own brooder with it when deleted', () => {
    const batch = aBatch({ outcome: anOutcome() });
    const bought = aBrooder();
    const farm = withoutOutcome(
      aFarm({ batches: [batch], brooders: [aBrooder({ batchId: batch.id }), bought] }),
      batch.id,
    );
    expect(farm).toMatchObject({ batches: [{ outcome: undefined }], brooders: [bought] });
    expect(farmProblem(farm)).toBeNull();
  });
});

test('advice to wait runs from full term until the batch ends', () => {
  expect(waitingAdvice(candled, '2027-03-21')).toBeNull();
  for (const date of ['2027-03-22', '2027-03-23', '2027-04-30'])
    expect(waitingAdvice(candled, date)).toMatch(/wait/);
  expect(waitingAdvice(aBatch({ outcome: anOutcome() }), '2027-03-23')).toBeNull();
});

test('a batch abandoned before its set date has no day to name', () => {
  expect(standingOf(aBatch({ abandonedOn: '2027-02-27' }), today, format).headline).toBe(
    'Never set',
  );
});

test('a resumed batch takes up what changed on its incubator meanwhile', () => {
  const machine = anIncubator({ type: 'stillAir', autoTurn: true });
  const batch = aBatch({
    incubator: { id: machine.id, type: 'stillAir', autoTurn: true },
    overrides: { tempC: 38.6, incubationDays: 22 },
  });
  const farm = aFarm({ incubators: [machine], batches: [batch] });
  const refitted = { ...machine, type: 'forcedAir' as const, autoTurn: false };
  const meanwhile = saveIncubator(abandonBatch(farm, batch.id, '2027-03-05'), refitted);

  expect(catchUpNote(batch, farm.incubators, format)).toBe('');
  expect(catchUpNote(batch, meanwhile.incubators, format)).toMatch(
    /38.6\s°C becomes 37.5\s°C; your own targets go; turning reminders start/,
  );
  expect(resumeBatch(meanwhile, batch.id).batches).toEqual([
    {
      ...batch,
      incubator: { id: machine.id, type: 'forcedAir', autoTurn: false },
      overrides: { incubationDays: 22 },
    },
  ]);
  expect(resumeBatch(abandonBatch(farm, batch.id, '2027-03-05'), batch.id)).toEqual(farm);
});
