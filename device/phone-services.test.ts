import { generateFarm } from '@/dev/sample/generate-farm';
import { createPhoneServices } from '@/device/phone-services';
import { openStore } from '@/test/support/farm-builder';

test('ids are distinct version 4 UUIDs', () => {
  const ids = Array.from({ length: 200 }, createPhoneServices().newId);
  expect(new Set(ids).size).toBe(200);
  for (const id of ids)
    expect(id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});

test('the region comes from the phone', () => {
  expect(createPhoneServices().region).toEqual({
    locale: 'en-GB',
    decimalMark: '.',
    currency: 'GBP',
    unit: 'C',
  });
});

test('five years of records fit the phone’s storage and read back whole', async () => {
  const { storage } = createPhoneServices();
  const farm = generateFarm(260, '2027-03-01');
  await (await openStore(storage)).replaceAll(farm);
  const stored = await (await openStore(storage)).readAll();
  expect(stored.batches).toEqual(farm.batches);
  expect(stored.logs.readings).toEqual(farm.logs.readings);
});

test('libraries find a random source on an engine that has none', () => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true });
  createPhoneServices();
  expect(crypto.getRandomValues(new Uint8Array(16))).not.toEqual(new Uint8Array(16));
});
