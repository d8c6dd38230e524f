// The lists and limits behind the schemas. They sit apart so that screens need not load zod.

export const INCUBATOR_TYPES = ['stillAir', 'forcedAir', 'cabinet', 'automatic'] as const;
export type IncubatorType = (typeof INCUBATOR_TYPES)[number];

export const INCUBATOR_TYPE_NAMES: Record<IncubatorType, string> = {
  stillAir: 'Still air',
  forcedAir: 'Forced air',
  cabinet: 'Cabinet',
  automatic: 'Automatic',
};

export const BIRD_GROUPS = [
  'chicken',
  'turkey',
  'gamebird',
  'quail',
  'duck',
  'goose',
  'pigeon',
  'ratite',
  'finch',
  'parrot',
] as const;
export type BirdGroup = (typeof BIRD_GROUPS)[number];

export const COST_KINDS = ['eggs', 'electricity', 'feed', 'other'] as const;
export const MONEY_KINDS = [...COST_KINDS, 'sale'] as const;
export type MoneyKind = (typeof MONEY_KINDS)[number];

export const MONEY_KIND_NAMES: Record<MoneyKind, string> = {
  eggs: 'Eggs',
  electricity: 'Electricity',
  feed: 'Feed',
  other: 'Other',
  sale: 'Sale',
};

export const REMINDER_KINDS = ['turn', 'candle', 'lockdown', 'hatch', 'brooderCheck'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** The lists that grow every day. Each is stored apart from its batch and loaded on use. */
export const LOG_KINDS = ['readings', 'weighings', 'turns', 'intervals'] as const;
export type LogKind = (typeof LOG_KINDS)[number];

const MOST_EGGS = 5000;

export const LIMITS = {
  nameLength: 40,
  noteLength: 500,
  eggs: { min: 1, max: MOST_EGGS },
  eggCount: { min: 0, max: MOST_EGGS },
  capacity: { min: 1, max: 200_000 },
  watts: { min: 1, max: 100_000 },
  incubationDays: { min: 10, max: 60 },
  lockdownDaysBefore: { min: 1, max: 5 },
  humidity: { min: 0, max: 100 },
  weightLossPercent: { min: 1, max: 40 },
  targetTempC: { min: 30, max: 42 },
  readingTempC: { min: -20, max: 60 },
  /** In hundredths. */
  amount: { min: 0, max: 99_999_999_999 },
  turningTimes: 6,
} as const;
