import fc from 'fast-check';

import { STAGES } from '@/constants/guides/stages';
import { GUIDE_TITLES } from '@/constants/guides/titles';
import { guideForDay } from '@/lib/guides/guide-for-day';
import { inKeeperUnits } from '@/lib/guides/keeper-units';
import { indexGuides, searchGuides } from '@/lib/guides/search';
import { aBatch, preset } from '@/test/support/farm-builder';
import { formatFor } from '@/test/support/format';

const C = formatFor();
const F = formatFor({ unit: 'F' });
const inC = indexGuides(inKeeperUnits(STAGES, C));
const inF = indexGuides(inKeeperUnits(STAGES, F));

test('six stages hold one article for each title, and at least 32 questions', () => {
  const ids = STAGES.flatMap(({ articles }) => articles.map(({ id }) => id));
  expect(STAGES).toHaveLength(6);
  expect(ids).toHaveLength(25);
  expect(ids).toEqual(Object.keys(GUIDE_TITLES));
  expect(STAGES.flatMap(({ questions }) => questions).length).toBeGreaterThanOrEqual(32);
});

test('temperatures, ranges and differences follow the unit', () => {
  expect(inKeeperUnits(['{37.5}', '{15–17}', '{step 0.5}'], F)).toEqual([
    '99.5\u00a0°F',
    '59–63\u00a0°F',
    '0.9\u00a0°F',
  ]);
});

test('no guide has a fixed unit or an unfilled mark', () => {
  expect(JSON.stringify(STAGES)).not.toContain('°');
  expect(JSON.stringify(inKeeperUnits(STAGES, F))).not.toMatch(/\{[^"]/);
});

test.each([
  ['Power cuts', 'power-cuts'],
  ['what is a blood ring?', 'candling'],
  ['calibrate', 'checking-instruments'],
  ['overdue', 'late-hatch'],
])('a search for "%s" leads with %s', (query, id) => {
  expect(searchGuides(inC, query).articles[0].id).toBe(id);
});

test('search finds temperatures in the unit shown', () => {
  expect(searchGuides(inF, '99,5°F').questions).toMatchObject([{ guideId: 'temperature' }]);
  expect(searchGuides(inC, '99.5')).toEqual({ articles: [], questions: [] });
});

test('case and outer spaces never change a search', () => {
  fc.assert(
    fc.property(fc.string(), (query) => {
      expect(searchGuides(inC, ` ${query.toUpperCase()} `)).toEqual(searchGuides(inC, query));
    }),
  );
});

test.each([
  ['chicken', '02-28', 'choosing-eggs'],
  ['chicken', '03-07', 'candling'],
  ['chicken', '03-18', 'humidity'],
  ['chicken', '03-19', 'lockdown'],
  ['chicken', '03-22', 'hatch-day'],
  ['chicken', '03-23', 'late-hatch'],
  ['duck', '03-10', 'waterfowl'],
  ['emu', '03-08', 'weighing-eggs'],
])('%s eggs set on 1 March link on %s to %s', (bird, date, id) => {
  expect(guideForDay(aBatch({ bird: preset(bird) }), `2027-${date}`)).toBe(id);
});
