import { brooderWeeks, weekCounter } from '@/lib/brooders/heat-plan';
import { brooderChores } from '@/lib/schedule/chores';
import { shownDegrees, toCelsius } from '@/lib/units/temperature';
import { aBrooder, preset } from '@/test/support/farm-builder';

test.each([
  ['chicken', [35, 32.2, 29.4, 26.6, 23.8, 21]],
  ['duck', [32, 29.2, 26.4, 23.6, 21, 21]],
  ['emu', [32, 30.5, 29, 27.5, 26, 26]],
  ['pigeon', [36, 33, 30, 27, 26, 26]],
])('%s heat falls weekly by its own step, to its floor', (id, targets) => {
  expect(brooderWeeks(aBrooder({ bird: preset(id) })).map(({ tempC }) => tempC)).toEqual(targets);
});

test('heat typed in °F comes back as it was typed', () => {
  const typed = { brooderStartTempC: toCelsius(98, 'F'), brooderDropC: 5 / 1.8 };
  const weeks = brooderWeeks(aBrooder({ bird: { ...preset('chicken'), ...typed } }));
  expect(weeks.map(({ tempC }) => shownDegrees(tempC, 'F'))).toEqual([98, 93, 88, 83, 78, 73]);
});

test('weeks count from the start date', () => {
  const days = ['2027-02-28', '2027-03-07', '2027-03-08', '2027-04-11', '2027-04-12'];
  expect(days.map((day) => weekCounter(aBrooder(), day))).toEqual([
    'Starts tomorrow',
    'Week 1 of 6',
    'Week 2 of 6',
    'Week 6 of 6',
    'All 6 weeks done',
  ]);
});

test('there is a check each day for six weeks, until brooding ends', () => {
  expect(brooderChores(aBrooder())).toHaveLength(42);
  expect(brooderChores(aBrooder({ endedOn: '2027-03-20' }))).toEqual([]);
});
