import Papa from 'papaparse';

import type { FarmData } from '@/lib/records/farm';
import type { Region } from '@/lib/services/region';
import {
  aBatch,
  aFarm,
  anEntry,
  anIncubator,
  anOutcome,
  aReading,
  placedIn,
} from '@/test/support/farm-builder';
import { formatFor } from '@/test/support/format';
import { storeHolding, unwatched } from '@/test/support/importing';

import { exportFile } from './export-file';
import type { ExportKind } from './export-job';
import { incubatorSheet } from './incubator-sheet';

async function exported(
  kind: ExportKind,
  farm: FarmData,
  region?: Partial<Region>,
  at = '2027-03-05T12:00:00Z',
) {
  const store = await storeHolding(farm);
  const { file } = await exportFile(kind, {
    batches: farm.batches,
    store,
    format: formatFor(region),
    now: new Date(at),
    onProgress: unwatched,
  });
  return Buffer.from(file.bytes).toString();
}

const records = (text: string, delimiter = ',') =>
  Papa.parse(text, { header: true, delimiter, skipEmptyLines: true }).data;
const lines = (text: string, name: string) =>
  text.match(new RegExp(`(?<=^${name}[^:]*:).*`, 'gm'))!;

test.each([
  ['.', ',', '-5.5'],
  [',', ';', '-5,5'],
] as const)(
  'with the decimal mark %p a formula stays text and a loss stays a number',
  async (decimalMark, separator, loss) => {
    const money = [anEntry('eggs', 1550, { note: '=SUM(A1;B1)\n"twice"' }), anEntry('sale', 1000)];
    const farm = aFarm({ batches: [aBatch({ name: '@home', money, outcome: anOutcome() })] });
    const batches = await exported('batches', farm, { decimalMark });
    expect(batches.startsWith(`\ufeffSet date${separator}`)).toBe(true);
    expect(records(batches, separator)).toMatchObject([
      { Batch: "'@home", Profit: loss, Hatched: '20' },
    ]);
    expect(batches).toContain(`${separator}${loss}${separator}`);
    expect(records(await exported('money', farm, { decimalMark }), separator)).toMatchObject([
      { Kind: 'Eggs', Cost: `15${decimalMark}5`, Revenue: '', Note: '\'=SUM(A1;B1)\n"twice"' },
      { Kind: 'Sale', Cost: '', Revenue: '10' },
    ]);
  },
);

test('readings go out in time order and the keeper’s unit, and a blank humidity stays blank', async () => {
  const batch = aBatch();
  const farm = aFarm({
    batches: [batch],
    logs: {
      readings: { [batch.id]: [aReading('2027-03-03T09:00', 37.5)] },
      intervals: { [batch.id]: [['2027-03-02T08:00', [37, 37.5, 40, 10], [48, 50.5, 52, 10]]] },
    },
  });
  expect(records(await exported('readings', farm, { unit: 'F' }))).toMatchObject([
    { Day: '2', Source: 'Logger', 'Highest (°F)': '104', 'Humidity (%)': '50.5', Samples: '10' },
    { Date: '2027-03-03', Time: '09:00', 'Temperature (°F)': '99.5', 'Humidity (%)': '' },
  ]);
});

test('the calendar has the running batches’ milestones, whose ids outlast a new set date', async () => {
  const batch = aBatch({ name: 'Hens; red, brown' });
  const text = await exported(
    'calendar',
    aFarm({ batches: [batch, aBatch({ outcome: anOutcome() })] }),
  );
  expect(lines(text, 'DTSTART;VALUE=DATE')).toEqual([
    '20270307',
    '20270314',
    '20270319',
    '20270321',
  ]);
  expect(lines(text, 'DTEND').at(-1)).toBe('20270323');
  expect(lines(text, 'SUMMARY')[2]).toBe('Lockdown: Hens\\; red\\, brown');
  expect(new Set(lines(text, 'UID')).size).toBe(4);

  const moved = await exported(
    'calendar',
    aFarm({ batches: [{ ...batch, setDate: '2027-02-27' }] }),
    {},
    '2027-03-05T12:01:00Z',
  );
  expect(lines(moved, 'UID')).toEqual(lines(text, 'UID'));
  expect(lines(moved, 'DTSTART')[0]).toBe('20270305');
  expect(Number(lines(moved, 'SEQUENCE')[0])).toBeGreaterThan(Number(lines(text, 'SEQUENCE')[0]));
});

test.each([
  ['forcedAir', 18 * 3 + 4],
  ['automatic', 18 + 4],
] as const)('the sheet for a %s incubator has %d boxes, and names stay text', (type, boxes) => {
  const incubator = anIncubator({ type });
  const batch = aBatch({ name: '<b>Hens</b>', incubator: placedIn(incubator) });
  const { html } = incubatorSheet(batch, aFarm({ incubators: [incubator] }), formatFor());
  expect(html.match(/class="box"/g)).toHaveLength(boxes);
  expect(html).toContain('&lt;b&gt;Hens');
  expect(html).not.toContain('<b>Hens');
});
