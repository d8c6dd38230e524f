import fc from 'fast-check';

import { generateFarm } from '@/dev/sample/generate-farm';
import { BackupRefusal, MANIFEST_NAME, SIZE_LIMIT } from '@/lib/backup/format';
import { readArchive } from '@/lib/backup/read-archive';
import { writeArchive } from '@/lib/backup/write-archive';
import { unzip } from '@/lib/backup/zip';
import { archiveOf, checksum, MADE_AT, rezipped } from '@/test/support/backups';
import { aBatch, aFarm, aReading } from '@/test/support/farm-builder';

const PART = 'records-0001.json';
const farm = aFarm({ batches: [aBatch({ id: 'one', name: 'Zoë’s 🥚' })] });
const edited = async (edit) => rezipped(await archiveOf(farm), edit);
const rewritten = (name, from, to) =>
  edited(async (zip) => zip.file(name, (await zip.file(name).async('string')).replace(from, to)));

test('a large farm is packed in modest parts, with progress that only rises', async () => {
  const backup = { createdAt: MADE_AT, data: generateFarm(130, '2027-03-01') };
  const packing = [];
  const reading = [];
  const bytes = await writeArchive(backup, checksum, async (share) => {
    packing.push(share);
    await new Promise(setImmediate);
  });
  expect(await readArchive(bytes, checksum, (share) => void reading.push(share))).toEqual(backup);
  for (const inflate of (await unzip(bytes)).values()) await inflate(500_000);
  for (const shares of [packing, reading]) {
    expect(new Set(shares).size).toBeGreaterThan(8);
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    expect(shares.at(-1)).toBeCloseTo(1);
  }
});

test.each([
  ['macOS', 'My backup/', ['My backup/.DS_Store', `__MACOSX/My backup/._${MANIFEST_NAME}`]],
  ['Windows', 'Eggs\\backup\\', ['Eggs\\backup\\Thumbs.db', 'Eggs\\desktop.ini']],
])('a backup zipped again inside a folder on %s still opens', async (_, folder, litter) => {
  const bytes = await edited(async (zip) => {
    for (const name of [MANIFEST_NAME, PART])
      zip.file(folder + name, await zip.file(name).async('uint8array')).remove(name);
    for (const name of litter) zip.file(name, 'litter');
  });
  expect((await readArchive(bytes, checksum)).data).toEqual(farm);
});

test.each([
  ['an empty file', /not a zip/, async () => new Uint8Array()],
  ['a truncated file', /only part/, async () => (await archiveOf(farm)).slice(0, -30)],
  ['another app’s zip', /not a backup made by/, () => edited((zip) => zip.remove(MANIFEST_NAME))],
  ['an unknown version', /Update the app/, () => rewritten(MANIFEST_NAME, /.+/s, '{"format":99}')],
  [
    'an altered figure',
    /damaged or changed/,
    () => rewritten(PART, '"eggsSet":24', '"eggsSet":25'),
  ],
  ['a missing part', /is missing/, () => edited((zip) => zip.remove(PART))],
  ['an added file', /notes\.txt/, () => edited((zip) => zip.file('notes.txt', 'hello'))],
  [
    'two backups in one',
    /more than one/,
    () => edited((zip) => zip.file(`b/${MANIFEST_NAME}`, '{}')),
  ],
  [
    'a claim past the limit',
    /250 MB/,
    () => rewritten(MANIFEST_NAME, /"size": \d+/, `"size": ${SIZE_LIMIT + 1}`),
  ],
  [
    'an impossible value',
    /impossible/,
    () => archiveOf(aFarm({ batches: [aBatch({ eggsSet: -1 })] })),
  ],
  [
    'an impossible reading',
    /impossible/,
    () => archiveOf(aFarm({ ...farm, logs: { readings: { one: [aReading('noon', 37)] } } })),
  ],
  [
    'a batch with no incubator',
    /incubator that is missing/,
    () => archiveOf({ ...farm, incubators: [] }),
  ],
  [
    'a log with no batch',
    /batch that is missing/,
    () => archiveOf(aFarm({ logs: { turns: { gone: ['2027-03-01T09:00'] } } })),
  ],
])('refuses %s, with the reason', async (_, reason, make) => {
  const refusal = await readArchive(await make(), checksum).catch((error) => error);
  expect(refusal).toBeInstanceOf(BackupRefusal);
  expect(refusal.message).toMatch(reason);
});

test('stops inflating a part that outgrows its stated size', async () => {
  const bytes = await edited((zip) => zip.file(PART, new Uint8Array(5_000_000)));
  const refusal = await readArchive(bytes, checksum).catch((error) => error);
  expect(refusal).toBeInstanceOf(BackupRefusal);
  expect(refusal.cause.message).toMatch(/unpacks to more than/);
});

test('a changed byte is refused, or makes no difference', async () => {
  const whole = await archiveOf(farm);
  await fc.assert(
    fc.asyncProperty(
      fc.nat(whole.length - 1),
      fc.integer({ min: 1, max: 255 }),
      async (at, mask) => {
        const bytes = whole.slice();
        bytes[at] ^= mask;
        const result = await readArchive(bytes, checksum).catch((error) => error);
        if (!(result instanceof BackupRefusal))
          expect(result).toEqual({ createdAt: MADE_AT, data: farm });
      },
    ),
    { numRuns: 400 },
  );
});
