import fc from 'fast-check';

import { removeBatches, withoutRecord, withRecord } from '@/lib/farm/edits';
import { farmProblem } from '@/lib/farm/integrity';
import type { Farm } from '@/lib/records/farm';
import {
  aBatch,
  aBrooder,
  aFarm,
  anOutcome,
  aReading,
  openStore,
} from '@/test/support/farm-builder';
import { MemoryStorage } from '@/test/support/memory-storage';

const STORED = 50;

const batch = (n: number, hatched = 20) => aBatch({ id: `b${n}`, outcome: anOutcome({ hatched }) });
const brooder = (n: number, of = n) => aBrooder({ id: `r${n}`, batchId: `b${of}`, chicks: 8 });

const EDITS: Record<string, (farm: Farm, n: number, m: number) => Partial<Farm>> = {
  saveBatch: ({ batches }, n, m) => ({ batches: withRecord(batches, batch(n, m % 24)) }),
  saveBrooder: ({ brooders }, n, m) => ({ brooders: withRecord(brooders, brooder(n, m)) }),
  removeBatch: (farm, n) => removeBatches(farm, [`b${n}`]),
  removeBrooder: ({ brooders }, n) => ({ brooders: withoutRecord(brooders, `r${n}`) }),
  orphanBrooder: ({ batches }, n) => ({ batches: withoutRecord(batches, `b${n}`) }),
  repeatBatch: ({ batches }, n) => ({ batches: [...batches, batch(n)] }),
  repeatBrooder: ({ brooders }, n, m) => ({ brooders: [...brooders, brooder(n, m)] }),
};

const place = fc.nat(STORED + 10);
const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(EDITS)), place, place));

test('a save that looks at part of the farm refuses and keeps what a look at all of it would', async () => {
  const start = new MemoryStorage();
  const batches = Array.from({ length: STORED }, (_, n) => batch(n));
  const brooders = Array.from({ length: STORED }, (_, n) => brooder(n));
  await (await openStore(start)).replaceAll(aFarm({ batches, brooders }));

  const property = fc.asyncProperty(steps, async (edits) => {
    const storage = start.copy();
    const store = await openStore(storage);
    const readings: Record<string, unknown> = {};
    let { farm } = store.state.getState();
    for (const [name, n, m] of edits) {
      const edited = { ...farm, ...EDITS[name](farm, n, m) };
      const [{ status }] = await Promise.allSettled([store.change(() => edited)]);
      expect(status).toBe(farmProblem(edited) ? 'rejected' : 'fulfilled');
      if (status === 'fulfilled') farm = edited;
      if (!farm.batches.some(({ id }) => id === `b${n}`)) delete readings[`b${n}`];

      const { id } = farm.batches[m % farm.batches.length];
      const log = [aReading('2027-03-02T08:00', 37.5)];
      await store.changeLogs('readings', [id], () => log);
      readings[id] = log;
    }
    const { logs, ...reopened } = await (await openStore(storage.copy())).readAll();
    expect(reopened).toEqual(farm);
    expect(logs.readings).toEqual(readings);
  });
  await fc.assert(property, { numRuns: 40 });
});
