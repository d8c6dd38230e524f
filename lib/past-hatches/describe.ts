import type { Column } from '@/lib/csv/table';
import { longDate } from '@/lib/dates/format';
import { batchTitle } from '@/lib/farm/names';
import type { Preview } from '@/lib/import/importer';
import { financesOf } from '@/lib/money/finances';
import type { Batch } from '@/lib/records/batch';
import { isRunning } from '@/lib/schedule/status';
import { counted } from '@/lib/text';
import type { Format } from '@/lib/units/format';
import { sumOf } from '@/lib/units/rounding';

const EXAMPLES = 5;

function result({ eggsSet, outcome, abandonedOn }: Batch): string {
  if (outcome) return `${outcome.hatched} of ${eggsSet} hatched`;
  return `${counted(eggsSet, 'egg')}, ${abandonedOn ? 'abandoned' : 'still running'}`;
}

/** Totals that the keeper can hold against the spreadsheet's own. */
export function describeHatches(
  batches: readonly Batch[],
  unused: readonly Column[],
  format: Format,
): Omit<Preview, 'notes' | 'save'> {
  const finances = batches.map(financesOf);
  const running = batches.filter(isRunning).length;
  const facts: Preview['facts'] = [
    { label: 'Eggs set', value: format.count(sumOf(batches, ({ eggsSet }) => eggsSet)) },
    {
      label: 'Hatched',
      value: format.count(sumOf(batches, ({ outcome }) => outcome?.hatched ?? 0)),
    },
    { label: 'Costs', value: format.money(sumOf(finances, ({ cost }) => cost)) },
    { label: 'Sales', value: format.money(sumOf(finances, ({ revenue }) => revenue)) },
  ];
  if (running > 0) {
    facts.push({
      label: 'Still running',
      value: format.count(running),
      hint: 'Their status says so, and they will raise reminders.',
    });
  }
  if (unused.length > 0) {
    facts.push({
      label: 'Columns not used',
      value: format.count(unused.length),
      hint: unused.map(({ name }) => name).join(' · '),
    });
  }
  return {
    facts: batches.length > 0 ? facts : [],
    examples: batches.slice(0, EXAMPLES).map((batch) => ({
      title: batchTitle(batch),
      hint: `Set ${longDate(batch.setDate)} · ${result(batch)}`,
    })),
    taken: batches.length,
    summary: format.counted(batches.length, 'batch', 'batches'),
  };
}
