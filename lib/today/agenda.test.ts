import { updateBatch } from '@/lib/farm/edits';
import type { Farm } from '@/lib/records/farm';
import {
  type BatchTask,
  mostPressing,
  tasksAhead,
  tasksDue,
  type TurnTask,
} from '@/lib/today/agenda';
import { setTicked } from '@/lib/today/ticks';
import { tallyText, turnTally, withoutTurn } from '@/lib/today/turns';
import { aBatch, aBrooder, aFarm, anIncubator, preset } from '@/test/support/farm-builder';

const farm = aFarm({ batches: [aBatch({ id: 'hens' })] });
const due = (from: Farm, today: string, weighings = {}) =>
  tasksDue(from, weighings, today).map(
    ({ kind, day, done }) => `${kind} ${day}${done ? ' done' : ''}`,
  );

test('a missed candling stays due until the next, and a missed lockdown until it is ticked', () => {
  expect(due(farm, '2027-02-28')).toEqual([]);
  expect(due(farm, '2027-03-09')).toEqual(['turn 9', 'candle 7']);
  expect(due(farm, '2027-03-19')).toEqual(['lockdown 19', 'candle 14']);
  expect(due(farm, '2027-03-25')).toEqual(['lockdown 19', 'hatch 21']);
});

test('a ticked lockdown comes back when the set date moves', () => {
  const [lockdown] = tasksDue(farm, {}, '2027-03-19') as BatchTask[];
  const ticked = setTicked(farm, lockdown, true);
  expect(due(ticked, '2027-03-19')).toContain('lockdown 19 done');
  expect(due(ticked, '2027-03-20')).toEqual([]);
  expect(setTicked(ticked, lockdown, false)).toEqual(farm);
  expect(
    due(
      updateBatch(ticked, 'hens', () => ({ setDate: '2027-03-02' })),
      '2027-03-20',
    ),
  ).toContain('lockdown 19');
});

test('emu eggs get weighing days, which a weighing settles', () => {
  const emus = aFarm({ batches: [aBatch({ id: 'emus', bird: preset('emu') })] });
  expect(due(emus, '2027-03-09', { emus: [{ at: '2027-03-01T09:00' }] })).toEqual([
    'turn 9',
    'weigh 8',
  ]);
  expect(due(emus, '2027-03-09', { emus: [{ at: '2027-03-08T09:00' }] })).toEqual(['turn 9']);
});

test('one turn serves an incubator, and a hatch is listed under its hatcher', () => {
  const hatcher = anIncubator({ id: 'hatcher', name: 'Hatcher' });
  const batches = [aBatch(), aBatch(), aBatch({ setDate: '2027-02-10', hatcher })];
  expect(
    tasksDue(aFarm({ batches, incubators: [anIncubator(), hatcher] }), {}, '2027-03-02'),
  ).toMatchObject([
    { kind: 'lockdown', place: { name: 'Barn' } },
    { kind: 'hatch', place: { name: 'Hatcher' } },
    { kind: 'turn', batches: batches.slice(0, 2) },
  ]);
});

test('folding keeps a lockdown in view, and puts what is done last', () => {
  const busy = aFarm({
    batches: [aBatch({ setDate: '2027-03-13' }), aBatch()],
    brooders: [aBrooder({ checkedOn: ['2027-03-19'] })],
  });
  const tasks = tasksDue(busy, {}, '2027-03-19');
  expect(mostPressing(tasks, 1)).toMatchObject([{ kind: 'lockdown' }]);
  expect(mostPressing(tasks, tasks.length - 1).some(({ done }) => done)).toBe(false);
});

test('the week ahead runs from tomorrow for seven days', () => {
  expect(tasksAhead(farm, '2027-03-14').map(({ kind, day }) => `${kind} ${day}`)).toEqual([
    'turn 15',
    'turn 16',
    'turn 17',
    'turn 18',
    'lockdown 19',
    'hatch 21',
  ]);
});

test('turning counts the day’s turns and says when the last was', () => {
  const [turn] = tasksDue(farm, {}, '2027-03-02') as TurnTask[];
  const text = (hens: string[]) =>
    tallyText(turnTally(turn, { hens }, farm.settings), '2027-03-02');
  const twice = ['2027-03-01T21:00', '2027-03-02T08:05', '2027-03-02T08:05'];
  expect(text(twice.slice(0, 1))).toBe('0 of 3 turns · last yesterday at 21:00');
  expect(text(twice)).toBe('2 of 3 turns · last at 08:05');
  expect(text(withoutTurn(twice, '2027-03-02T08:05'))).toBe('1 of 3 turns · last at 08:05');
});
