import { CsvWriter } from '@/lib/csv/write';
import { type Field, FIELD_NAMES } from '@/lib/past-hatches/fields';
import type { OutgoingFile } from '@/lib/services/files';
import type { DecimalMark } from '@/lib/units/number-text';

// The advice holds no bare date or number, so an import skips its row if the keeper leaves it in.
const ADVICE: [Field, string][] = [
  ['setDate', 'Needed: year-month-day'],
  ['bird', 'Such as Chicken'],
  ['breed', 'Such as Light Sussex'],
  ['incubator', 'Its name'],
  ['eggsSet', 'Needed'],
  ['hatched', 'Needed'],
  ['pipped', 'Count'],
  ['deadInShell', 'Count'],
  ['clear', 'Count'],
  ['eggs', 'Amount'],
  ['electricity', 'Amount'],
  ['feed', 'Amount'],
  ['other', 'Amount'],
  ['sale', 'Amount'],
];

export function hatchesTemplate(mark: DecimalMark): OutgoingFile {
  const writer = new CsvWriter(
    ADVICE.map(([field]) => FIELD_NAMES[field]),
    mark,
  );
  writer.add([ADVICE.map(([, advice]) => advice)]);
  return writer.toFile('pipday-past-hatches-template.csv');
}
