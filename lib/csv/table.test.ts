import fc from 'fast-check';
import Papa from 'papaparse';

import { importableText } from '@/lib/import/limits';
import { unwatched } from '@/test/support/importing';

import { openTable } from './open-table';
import { eachRow } from './table';

async function rowsOf(text: string) {
  const rows: [number, ...string[]][] = [];
  await eachRow(
    openTable(text, () => 0),
    (row, number) => rows.push([number, ...row]),
    unwatched,
  );
  return rows;
}

test('a long file gives every row once, whatever its separator, line ends and quoting', async () => {
  const note = fc.string({ unit: fc.constantFrom(...'ab",;\t\n'), maxLength: 30 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(note, { minLength: 1 }),
      fc.constantFrom(',', ';', '\t'),
      fc.constantFrom('\n', '\r\n', '\r'),
      async (notes, delimiter, newline) => {
        const rows = Array.from({ length: 3000 }, (_, at) => [
          '2027-03-01',
          `${at}`,
          notes[at % notes.length],
        ]);
        const text = Papa.unparse([['My log'], ['When', 'Figure', 'Note'], ...rows], {
          delimiter,
          newline,
        });
        expect(JSON.stringify(await rowsOf(text))).toBe(
          JSON.stringify(rows.map((row, at) => [at + 3, ...row])),
        );
      },
    ),
    { numRuns: 20 },
  );
});

test('empty rows keep their numbers, as in a spreadsheet', async () => {
  const rows = await rowsOf('When,Figure\n2027-03-01,1\n\n,\r\n2027-03-02,2');
  expect(rows.map(([number]) => number)).toEqual([2, 5]);
});

test.each([
  [' \n', 'This file is empty'],
  ['Dear keeper,\nhello', 'No table was found'],
  [
    'When,Figure,Note\n2027-03-01,1,a\n2027-03-02,2,"open\n2027-03-03,3,b',
    'Row 3 opens a quotation mark',
  ],
  ['When,Figure,Note\n2027-03-01,1,"big" egg\n2027-03-02,2,"b"\n', 'Row 2 opens a quotation mark'],
])('%j is refused with its cause', async (text, cause) => {
  await expect(rowsOf(text)).rejects.toThrow(cause);
});

test('a row without end is refused', async () => {
  await expect(rowsOf(`When,Figure\n2027-03-01,1\n${'x'.repeat(1_100_000)}`)).rejects.toThrow(
    'Row 3 is too long',
  );
});

test.each([
  ['log.csv', 80_000_001, 'This file is 81 MB, and the most that can be imported is 80 MB.'],
  ['Hatches.XLSX', 9000, 'save it as CSV'],
])('%s of %d bytes is refused unread', async (name, size, cause) => {
  const read = jest.fn();
  await expect(importableText({ name, size, text: read, bytes: read })).rejects.toThrow(cause);
  expect(read).not.toHaveBeenCalled();
});
