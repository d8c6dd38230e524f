import type { Incubator } from '@/lib/records/incubator';

const machine = { autoTurn: false, archived: false };

export const INCUBATORS = {
  foamBox: {
    ...machine,
    id: 'foam-box',
    name: 'Foam box',
    type: 'stillAir',
    capacity: 24,
    watts: 25,
  },
  kitchen: {
    ...machine,
    id: 'kitchen',
    name: 'Kitchen 48',
    type: 'forcedAir',
    capacity: 48,
    watts: 60,
  },
  cabinet: {
    ...machine,
    id: 'cabinet',
    name: 'Barn cabinet',
    type: 'cabinet',
    capacity: 400,
    watts: 225,
    autoTurn: true,
  },
  hatcher: {
    ...machine,
    id: 'hatcher',
    name: 'Barn hatcher',
    type: 'forcedAir',
    capacity: 150,
    watts: 120,
  },
} satisfies Record<string, Incubator>;

/** A kind of batch that the sample keeper sets. Prices are in hundredths. */
export interface Recipe {
  birdId: string;
  breed?: string;
  eggSource: string;
  eggsSet: number;
  incubator: Incubator;
  hatcher?: Incubator;
  eggPrice: number;
  chickPrice: number;
  /** Shares from 0 to 1: of eggs set, and of fertile eggs. */
  fertility: number;
  hatchability: number;
  /** Set for eggs that are weighed. */
  eggGrams?: number;
  /** Points of humidity above the target. */
  tooHumid?: number;
}

const { foamBox, kitchen, cabinet, hatcher } = INCUBATORS;
const ownFlock = { eggSource: 'Own flock', fertility: 0.92, hatchability: 0.87 };

export const RECIPES = {
  sussex: {
    ...ownFlock,
    birdId: 'chicken',
    breed: 'Light Sussex',
    eggsSet: 36,
    incubator: kitchen,
    eggPrice: 50,
    chickPrice: 550,
    eggGrams: 60,
  },
  marans: {
    birdId: 'chicken',
    breed: 'Copper Marans',
    eggSource: 'By post',
    eggsSet: 24,
    incubator: foamBox,
    eggPrice: 350,
    chickPrice: 900,
    fertility: 0.8,
    hatchability: 0.45,
    eggGrams: 66,
    tooHumid: 12,
  },
  coturnix: {
    ...ownFlock,
    birdId: 'japanese-quail',
    breed: 'Jumbo Brown',
    eggsSet: 120,
    incubator: cabinet,
    hatcher,
    eggPrice: 25,
    chickPrice: 175,
  },
  runners: {
    birdId: 'duck',
    breed: 'Indian Runner',
    eggSource: 'Millpond Farm',
    eggsSet: 18,
    incubator: kitchen,
    eggPrice: 200,
    chickPrice: 800,
    fertility: 0.88,
    hatchability: 0.78,
  },
  bronze: {
    ...ownFlock,
    birdId: 'turkey',
    breed: 'Bronze',
    eggsSet: 20,
    incubator: cabinet,
    hatcher,
    eggPrice: 300,
    chickPrice: 1200,
    hatchability: 0.75,
  },
} satisfies Record<string, Recipe>;
