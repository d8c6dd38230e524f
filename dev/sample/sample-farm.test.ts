import { farmDataProblem } from '@/lib/farm/integrity';
import { farmDataSchema } from '@/lib/records/farm';
import { broodingBatchIds, statusOf } from '@/lib/schedule/status';

import { generateFarm } from './generate-farm';
import { sampleFarm } from './sample-farm';

const region = { locale: 'en-GB', decimalMark: '.', currency: 'GBP', unit: 'C' } as const;
const sample = sampleFarm(new Date(2027, 2, 1, 9), region);

test('the sample and generated farms pass the checks of a restore', () => {
  expect(farmDataProblem(farmDataSchema.parse(sample))).toBeNull();
  expect(farmDataProblem(farmDataSchema.parse(generateFarm(40, '2027-03-01')))).toBeNull();
});

test('the sample farm has a batch at every stage', () => {
  const brooding = broodingBatchIds(sample.brooders);
  expect(new Set(sample.batches.map((batch) => statusOf(batch, '2027-03-01', brooding)))).toEqual(
    new Set(['planned', 'incubating', 'lockdown', 'hatching', 'brooding', 'finished']),
  );
});
