import { DAYS_BETWEEN_WEIGHINGS, HUMIDITY_STEP, type WeightOutlook } from '@/lib/weighings/outlook';

interface AdviceWords {
  title: string;
  body: string;
}

/** From lockdown on the humidity must stay high, so the advice is for the next batch. */
export function adviceWords(
  { advice, lossPercent }: WeightOutlook,
  canAdjust: boolean,
): AdviceWords {
  if (lossPercent < 0) {
    return {
      title: 'Check the weights',
      body: 'Eggs do not gain weight. Look for a slip in the figures, or in the scales.',
    };
  }
  if (advice === null) {
    return {
      title: 'Too early to tell',
      body: `Weighings need to be at least ${DAYS_BETWEEN_WEIGHINGS} days apart to show a trend.`,
    };
  }
  if (advice === 'hold') {
    return canAdjust
      ? { title: 'Hold the humidity', body: 'The eggs are losing weight at about the right rate.' }
      : { title: 'On target', body: 'The humidity before lockdown suited these eggs.' };
  }
  const [verb, pace] = advice === 'raise' ? ['Raise', 'quickly'] : ['Lower', 'slowly'];
  const step = `by about ${HUMIDITY_STEP} points`;
  return canAdjust
    ? {
        title: `${verb} the humidity`,
        body: `The eggs are drying too ${pace}. ${verb} it ${step} and weigh again in ${DAYS_BETWEEN_WEIGHINGS} days.`,
      }
    : {
        title: `The eggs dried too ${pace}`,
        body: `Next time, ${advice} the humidity before lockdown ${step}.`,
      };
}
