import type { Bird } from '@/lib/records/bird';
import type { BirdGroup, IncubatorType } from '@/lib/records/kinds';

export interface Caution {
  /** `danger` can cost the hatch, `warning` needs a decision, and `info` is good practice. */
  tone: 'danger' | 'warning' | 'info';
  title: string;
  body: string;
}

const UNEVEN_HEAT: Caution = {
  tone: 'warning',
  title: 'A fan is safer for these eggs',
  body: 'Still air lies in warm and cool layers, which such delicate eggs take badly. Use an incubator with a fan if you can.',
};

const IN_STILL_AIR: Partial<Record<BirdGroup, Caution>> = {
  ratite: {
    tone: 'danger',
    title: 'Still air is unfit for these eggs',
    body: 'Without a fan, an egg this large is too warm on top and too cool beneath. Use a forced-air or cabinet incubator.',
  },
  parrot: UNEVEN_HEAT,
  finch: UNEVEN_HEAT,
};

const MISTING: Caution = {
  tone: 'info',
  title: 'Cool and mist from day 10',
  body: 'Once a day until lockdown, let waterfowl eggs cool for about 15 minutes, then spray them lightly.',
};

const BY_GROUP: Partial<Record<BirdGroup, Caution>> = {
  ratite: {
    tone: 'warning',
    title: 'Keep these eggs cooler than poultry',
    body: 'Even half a degree Celsius too warm costs chicks. Check your thermometer, and give them an incubator of their own.',
  },
  duck: MISTING,
  goose: MISTING,
};

const DAYS_BY_KIND: Record<string, string> = {
  goose: 'Light breeds take about 28 days, heavy ones up to 35 and wild geese as few as 22.',
  swan: 'Tundra swans take about 31 days, mute swans 36 and black swans up to 40.',
  pheasant: 'Golden pheasants take about 22 days, ring-necked 24 or 25, and others up to 28.',
  macaw: 'Macaws take from 24 to 29 days, by species.',
  cockatoo: 'Little corellas take from 21 days, sulphur-crested 27 and palm cockatoos about 33.',
};

const NOT_MUSCOVY: Caution = {
  tone: 'info',
  title: 'Muscovy eggs take a week longer',
  body: 'Choose Muscovy duck for those, or lockdown will come too early.',
};

const HELPLESS_CHICKS: Caution = {
  tone: 'warning',
  title: 'These chicks cannot feed themselves',
  body: 'Have parents, foster parents or hand-feeding ready from the day they hatch.',
};

const NO_CANDLING: Caution = {
  tone: 'info',
  title: 'Weigh instead of candling',
  body: 'This bird has no candling days. Weighing the eggs each week shows whether the humidity is right.',
};

function daysCaution({ id }: Bird): Caution | undefined {
  const spread = DAYS_BY_KIND[id];
  if (!spread) return undefined;
  return {
    tone: 'warning',
    title: 'Check the days for your birds',
    body: `${spread} Adjust the incubation days to suit.`,
  };
}

/** Why this type of incubator suits the bird badly, if it does. */
export function typeCaution(bird: Bird, type: IncubatorType | ''): Caution | undefined {
  return type === 'stillAir' ? IN_STILL_AIR[bird.group] : undefined;
}

/** What to know before setting this bird's eggs, in any incubator. */
export function birdCautions(bird: Bird): Caution[] {
  return [
    daysCaution(bird),
    bird.chick === 'altricial' ? HELPLESS_CHICKS : undefined,
    bird.id === 'duck' ? NOT_MUSCOVY : undefined,
    BY_GROUP[bird.group],
    bird.candlingDays.length === 0 ? NO_CANDLING : undefined,
  ].filter((caution) => caution !== undefined);
}
