import { brooderForm, lossForm } from '@/lib/brooders/brooder-forms';
import { aBrooder } from '@/test/support/farm-builder';
import { formatFor } from '@/test/support/format';

const losses = [{ id: 'first', date: '2027-03-04', count: 3 }];
const refusals = ({ error }) =>
  (error?.issues ?? []).map(({ path, message }) => `${path}: ${message}`);

test.each([
  [{}, []],
  [{ chicks: '11' }, ['chicks: That puts 11 chicks in the brooder, more than the 10 hatched.']],
  [{ chicks: '2' }, ['chicks: The losses add up to 3, more than the 2 chicks in the brooder.']],
  [{ startDate: '2027-03-05' }, ['startDate: A loss is recorded on 4 Mar, before this date.']],
])('a brooder with %j is held to its hatch and its losses', (typed, expected) => {
  const values = { name: 'Shed', birdId: 'chicken', startDate: '2027-03-01', chicks: '10' };
  const form = brooderForm(formatFor(), { hatched: 10, losses });
  expect(refusals(form.safeParse({ ...values, ...typed }))).toEqual(expected);
});

test('an edited loss replaces its own count, and a new one adds to it', () => {
  const brooder = aBrooder({ chicks: 10, losses });
  const values = { date: '2027-03-06', count: '8', note: '' };
  expect(refusals(lossForm(formatFor(), brooder, 'first').safeParse(values))).toEqual([]);
  expect(refusals(lossForm(formatFor(), brooder, 'second').safeParse(values))).toEqual([
    'count: The losses add up to 11, more than the 10 chicks in the brooder.',
  ]);
});
