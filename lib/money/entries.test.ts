import { addEntry, removeEntry, saveEntry } from '@/lib/money/entries';
import { aBatch, aFarm, anEntry } from '@/test/support/farm-builder';

test('a new entry’s tariff is remembered, and a corrected or deleted one changes nothing there', () => {
  const batch = aBatch();
  const power = { watts: 40, heatingPercent: 50, days: 21, tariff: 2450 };
  const entry = { ...anEntry('electricity', 247), power };
  const corrected = { ...entry, power: { ...power, tariff: 1900 } };

  const added = addEntry(aFarm({ batches: [batch] }), batch.id, entry);
  const edited = saveEntry(added, batch.id, corrected);
  const farms = [added, edited, removeEntry(edited, batch.id, entry.id)];
  expect(farms.map(({ batches }) => batches[0].money)).toEqual([[entry], [corrected], []]);
  expect(farms.map(({ settings }) => settings.tariff)).toEqual([2450, 2450, 2450]);
});
