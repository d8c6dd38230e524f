import { hatchRates } from '@/lib/hatch/rates';
import type { HatchedBatch } from '@/lib/report/egg-fates';
import type { StageLoss } from '@/lib/report/stages';
import { fractionText } from '@/lib/report/wording';
import type { Format } from '@/lib/units/format';

export const SMALL_CLUTCH = 10;

// Percentages of fertile eggs in a home incubator, model-estimated.
const GOOD = 80;
const FAIR = 70;
// For a ratite, of eggs set.
const GOOD_RATITE = 50;

export interface Verdict {
  grade: 'good' | 'fair' | 'tooFew' | 'poor';
  title: string;
  body: string;
}

export function verdictOn(
  batch: HatchedBatch,
  stages: readonly StageLoss[],
  format: Format,
): Verdict {
  const { ofSet, ofFertile } = hatchRates(batch.eggsSet, batch.outcome);
  const ratite = batch.bird.group === 'ratite';
  const percent = (ratite ? ofSet : ofFertile).percent ?? 0;
  const high = stages.filter(({ standing }) => standing === 'high');
  // With no clears counted, the eggs may simply never have been checked for fertility.
  const result =
    ratite || batch.outcome.clear === 0
      ? `${fractionText(ofSet, format)} hatched.`
      : `${fractionText(ofFertile, format)} fertile ${ofFertile.whole === 1 ? 'egg' : 'eggs'} hatched.`;
  const usual = ratite
    ? 'For ratites, half of the eggs set is a good result.'
    : 'In a home incubator, 70 to 85 % of fertile eggs is usual.';

  if (ofSet.part === ofSet.whole) {
    return { grade: 'good', title: 'A perfect hatch', body: 'Every egg hatched. Well done.' };
  }
  if (!ratite && percent >= FAIR && high.some(({ stage }) => stage === 'clear')) {
    const body = `${result} What held this batch back was the number of clear eggs.`;
    return { grade: 'fair', title: 'The fertile eggs did well', body };
  }
  if (percent >= (ratite ? GOOD_RATITE : GOOD)) {
    return { grade: 'good', title: 'A good hatch', body: `${result} ${usual} Well done.` };
  }
  if (percent >= FAIR) return { grade: 'fair', title: 'A fair hatch', body: `${result} ${usual}` };
  if (batch.eggsSet < SMALL_CLUTCH && high.length === 0) {
    const body = `${fractionText(ofSet, format)} hatched. In a clutch this small, that can happen when everything is done right.`;
    return { grade: 'tooFew', title: 'Too few eggs to tell', body };
  }
  if (ofFertile.whole === 0) {
    const body = 'Every egg was clear, so they had probably lost their chance before you set them.';
    return { grade: 'poor', title: 'None of the eggs started', body };
  }
  return {
    grade: 'poor',
    title: ofSet.part === 0 ? 'None hatched this time' : 'Fewer hatched than hoped',
    body: `${result} ${usual} Every keeper has hatches like this.`,
  };
}
