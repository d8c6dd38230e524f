import type { GuideId } from '@/constants/guides/titles';
import type { Batch } from '@/lib/records/batch';
import { planOf } from '@/lib/schedule/plan';
import type { Format } from '@/lib/units/format';

/** Something to do differently next time. Two changes on one topic could contradict each other. */
export interface Change {
  topic: string;
  title: string;
  body: string;
  guideId: GuideId;
}

type Row = [topic: string, guideId: GuideId, title: string, body: string];

/** Words in braces stand for the batch's own targets, in the keeper's unit. */
const CHANGES = {
  cooler: [
    'heat',
    'temperature',
    'Run the incubator cooler',
    'Check your thermometer against a second one, then bring it down to {temp}.',
  ],
  warmer: [
    'heat',
    'temperature',
    'Run the incubator warmer',
    'Check your thermometer against a second one, then bring it up to {temp}.',
  ],
  steadier: [
    'heat',
    'temperature',
    'Steady the temperature',
    'Use a room that stays even day and night, and hold {temp} for a day before setting.',
  ],
  hatchHeat: [
    'heat',
    'lockdown',
    'Watch the temperature at lockdown',
    'Extra water and growing chicks both shift it. Aim for {hatchTemp} until the hatch is over.',
  ],
  noSpikes: [
    'heat',
    'temperature',
    'Guard against overheating',
    'Keep the incubator out of the sun and away from heaters, and test its thermostat.',
  ],
  readsLow: [
    'heat',
    'checking-instruments',
    'Check your thermometer',
    'An early hatch usually means too warm. If the thermometer proves right, try {step} lower.',
  ],
  readsHigh: [
    'heat',
    'checking-instruments',
    'Check your thermometer',
    'A late hatch usually means too cool, or old eggs. If it proves right and they were fresh, try {step} higher.',
  ],
  instruments: [
    'heat',
    'checking-instruments',
    'Check your thermometer and hygrometer',
    'A small error in either can cost chicks while every reading looks right.',
  ],
  powerCut: [
    'power',
    'power-cuts',
    'Be ready for a loss of heat',
    'Find out why it cooled, and keep a box and blankets at hand for a power cut.',
  ],
  lessWater: [
    'water',
    'humidity',
    'Run drier until lockdown',
    'Use less water, to bring humidity down to {humidity}.',
  ],
  moreWater: [
    'water',
    'humidity',
    'Run more humid until lockdown',
    'Fill another water channel, to bring humidity up to {humidity}.',
  ],
  drier: [
    'water',
    'humidity',
    'Run drier until lockdown',
    'Try humidity 5 points lower, and weigh the eggs each week to see the effect.',
  ],
  damper: [
    'water',
    'humidity',
    'Run more humid until lockdown',
    'Try humidity 5 points higher, and weigh the eggs each week to see the effect.',
  ],
  weigh: [
    'water',
    'weighing-eggs',
    'Weigh the eggs each week',
    'Their weight loss shows whether the humidity suits them, in time to correct it.',
  ],
  lockdown: [
    'lockdown',
    'lockdown',
    'Hold the humidity through the hatch',
    'Aim for {lockdown} from lockdown on, with the lid shut and the vents open.',
  ],
  air: [
    'lockdown',
    'hatch-day',
    'Give hatching chicks more air',
    'Open the vents fully from lockdown, and leave the lid shut until the chicks are dry.',
  ],
  fan: [
    'machine',
    'ratites',
    'Use an incubator with a fan',
    'Still air cannot warm eggs of this size evenly.',
  ],
  turning: [
    'turning',
    'turning',
    'Turn the eggs more often',
    'Five turns a day do better than three, and a turner does better still.',
  ],
  storage: [
    'eggs',
    'storing-eggs',
    'Set fresh, clean eggs',
    'Keep them cool, handle them gently and set them within a week of laying.',
  ],
  breeders: [
    'breeders',
    'choosing-eggs',
    'Look at where the eggs came from',
    'Check the age, diet and pairing of the parents, or try another supplier. Posted eggs often candle clear.',
  ],
  openEggs: [
    'breakout',
    'unhatched-eggs',
    'Open the eggs that did not hatch',
    'When each one stopped is the best clue to why. Add what you find to the outcome.',
  ],
  logReadings: [
    'records',
    'temperature',
    'Log a reading each day',
    'The next report can then show whether temperature or humidity played a part.',
  ],
} satisfies Record<string, Row>;

export type ChangeName = keyof typeof CHANGES;

export function changeFor(name: ChangeName, batch: Batch, format: Format): Change {
  const [topic, guideId, title, template] = CHANGES[name];
  const { incubation, lockdown } = planOf(batch);
  const body = template
    .replace('{temp}', format.temperature(incubation.tempC))
    .replace('{hatchTemp}', format.temperature(lockdown.tempC))
    .replace('{humidity}', `${incubation.humidity} %`)
    .replace('{lockdown}', `${lockdown.humidity} %`)
    .replace('{step}', format.temperatureStep(0.5));
  return { topic, guideId, title, body };
}
