/** What else keepers call a preset, by its id. Plain "quail" could be any of three. */
export const SYNONYMS: Record<string, readonly string[]> = {
  chicken: ['chickens', 'hen', 'chook'],
  'japanese-quail': ['coturnix', 'coturnix quail'],
  'bobwhite-quail': ['bobwhite'],
  duck: ['ducks'],
  'muscovy-duck': ['muscovy', 'muscovies'],
  goose: ['geese'],
  guinea: ['guineafowl', 'guinea fowl'],
  peafowl: ['peacock', 'peahen'],
  budgerigar: ['budgie'],
  canary: ['canaries'],
};

/** Breeds and looser names: enough for a search to offer a preset, not for an import to assume it. */
export const RELATED_NAMES: Record<string, string> = {
  chicken: 'bantam',
  'button-quail': 'Chinese painted king',
  duck: 'mallard pekin',
  budgerigar: 'parakeet',
};
