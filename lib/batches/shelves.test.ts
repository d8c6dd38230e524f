import { nextEvent } from '@/lib/batches/next-event';
import { inListOrder, SHELVES, shelvesOf } from '@/lib/batches/shelves';
import { aBatch, aBrooder, aFarm, anOutcome, preset } from '@/test/support/farm-builder';

const outcome = anOutcome();
const farm = aFarm({
  batches: [
    aBatch({ id: 'planned', bird: preset('canary'), setDate: '2027-03-02' }),
    aBatch({ id: 'slow', bird: preset('emu'), setDate: '2027-02-20' }),
    aBatch({ id: 'quick', eggSource: 'Hill Farm' }),
    aBatch({ id: 'newer', setDate: '2027-01-01', abandonedOn: '2027-01-05' }),
    aBatch({ id: 'older', setDate: '2026-01-01', outcome }),
    aBatch({ id: 'brooded', breed: 'Sussex', outcome }),
  ],
  brooders: [
    aBrooder({ id: 'own', batchId: 'brooded' }),
    aBrooder({ id: 'grown', batchId: 'older', endedOn: '2026-03-01' }),
    aBrooder({ id: 'bought', startDate: '2026-06-01', endedOn: '2026-07-12' }),
  ],
});

test.each([
  ['', [['quick', 'slow', 'planned'], ['own'], ['newer', 'bought', 'older']]],
  ['hill CHICK', [['quick'], [], []]],
  ['sussex barn', [[], ['own'], []]],
  ['shed', [[], ['own'], ['bought']]],
  ['(', [[], [], []]],
])('searching for "%s" shelves and orders what matches', (query, expected) => {
  const shelves = shelvesOf(farm, query);
  expect(
    SHELVES.map((shelf) => inListOrder(shelves, shelf, '2027-03-01').map(({ id }) => id)),
  ).toEqual(expected);
});

test.each([
  ['chicken', '2027-02-27', 'Set on Mon 1 Mar'],
  ['chicken', '2027-03-07', 'Candle today'],
  ['chicken', '2027-03-18', 'Lockdown tomorrow'],
  ['chicken', '2027-03-21', 'Hatch today'],
  ['chicken', '2027-03-25', 'Record the hatch'],
  ['emu', '2027-03-02', 'Weigh in 6 days'],
])('%s eggs set on 1 March, on %s: %s', (bird, today, text) => {
  expect(nextEvent(aBatch({ bird: preset(bird) }), today).text).toBe(text);
});
