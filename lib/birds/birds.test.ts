import fc from 'fast-check';

import { birdForm, birdValues, previewBird } from '@/lib/birds/bird-form';
import { removeBird, searchBirds } from '@/lib/birds/catalogue';
import { birdCautions, typeCaution } from '@/lib/birds/cautions';
import { SYNONYMS } from '@/lib/birds/other-names';
import { PRESET_BIRDS } from '@/lib/birds/presets';
import { birdNamed } from '@/lib/past-hatches/matching';
import { birdSchema } from '@/lib/records/bird';
import { aBatch, aBrooder, aFarm, preset } from '@/test/support/farm-builder';
import { formatFor } from '@/test/support/format';

const formatIn = (unit) => formatFor({ locale: 'fr-FR', currency: 'EUR', unit, decimalMark: ',' });
const teal = { ...preset('duck'), id: 'teal', name: 'Teal', isCustom: true };

function submit(typed) {
  const values = { ...birdValues(preset('chicken'), formatIn('C')), name: 'Grouse', ...typed };
  return birdForm(formatIn('C'), 'grouse', [teal]).safeParse(values);
}

test.each(['C', 'F'])(
  'a copy of any preset is a whole bird with the same figures, in °%s',
  (unit) => {
    for (const bird of PRESET_BIRDS) {
      const values = birdValues(bird, formatIn(unit));
      const copy = birdSchema.parse(previewBird(values, formatIn(unit)));
      expect({ ...birdValues(copy, formatIn(unit)), basis: bird, name: '' }).toEqual(values);
      expect(copy).toMatchObject({ isCustom: true, group: bird.group, chick: bird.chick });
    }
  },
);

test.each([
  [{ name: ' japanese QUAIL ' }, 'A preset has this name'],
  [{ name: 'teal' }, 'already have'],
  [{ incubationDays: '61' }, 'from 10 to 60'],
  [{ candlingDays: '7, 20' }, 'lockdown, on day 19'],
  [{ candlingDays: '7-14' }, 'such as 7, 14'],
  [{ candlingDays: '0' }, 'such as 7, 14'],
  [{ turnStartDay: '19' }, 'before lockdown'],
  [{ forcedAir: '99,5' }, 'Did you mean 99,5 °F?'],
])('%j is refused', (typed, words) => {
  expect(submit(typed).error.issues[0]).toMatchObject({
    path: Object.keys(typed),
    message: expect.stringContaining(words),
  });
});

test('candling days are read in any order, with any usual separator', () => {
  const separator = fc.constantFrom(',', ', ', ' ', '; ', ' and ', '/', '.');
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 19 })), separator, (days, between) => {
      expect(submit({ candlingDays: days.join(between) }).data.candlingDays).toEqual(
        [...new Set(days)].sort((a, b) => a - b),
      );
    }),
  );
});

test('a custom bird can be deleted only while no batch or brooder uses it', () => {
  expect(removeBird(aFarm({ birds: [teal] }), 'teal').birds).toEqual([]);
  for (const use of [
    { batches: [aBatch({ bird: teal })] },
    { brooders: [aBrooder({ bird: teal })] },
  ]) {
    expect(() => removeBird(aFarm({ birds: [teal], ...use }), 'teal')).toThrow('cannot be deleted');
  }
});

test('birds are found by their everyday names', () => {
  const found = ['Coturnix', 'budgie', 'geese'].map((word) => searchBirds(PRESET_BIRDS, word));
  expect(found).toEqual([[preset('japanese-quail')], [preset('budgerigar')], [preset('goose')]]);
});

test.each(Object.entries(SYNONYMS))('search and import know the other names of %s', (id, names) => {
  for (const name of names) {
    expect(searchBirds(PRESET_BIRDS, name)).toContainEqual(preset(id));
    expect(birdNamed(PRESET_BIRDS, name)?.id).toBe(id);
  }
});

test('cautions follow the bird and the type, and spare a keeper of chickens', () => {
  expect(birdCautions(preset('chicken'))).toEqual([]);
  expect(typeCaution(preset('ostrich'), 'stillAir').tone).toBe('danger');
  expect(typeCaution(preset('ostrich'), 'cabinet')).toBeUndefined();
  expect(birdCautions(preset('cockatoo')).map(({ title }) => title)).toEqual([
    'Check the days for your birds',
    'These chicks cannot feed themselves',
  ]);
});
