import type { Column } from '@/lib/csv/table';

/** What a row of past hatches can hold, under the names that the template and the export use. */
export const FIELD_NAMES = {
  setDate: 'Set date',
  name: 'Batch',
  bird: 'Bird',
  breed: 'Breed',
  eggSource: 'Egg source',
  incubator: 'Incubator',
  incubatorType: 'Incubator type',
  incubationDays: 'Incubation days',
  status: 'Status',
  eggsSet: 'Eggs set',
  hatched: 'Hatched',
  pipped: 'Pipped, not hatched',
  deadInShell: 'Dead in shell',
  clear: 'Clear',
  fertile: 'Fertile',
  hatchedOn: 'Hatch date',
  abandonedOn: 'Abandoned on',
  eggs: 'Egg cost',
  electricity: 'Electricity',
  feed: 'Feed',
  other: 'Other costs',
  totalCost: 'Total cost',
  sale: 'Sales',
} as const;

export type Field = keyof typeof FIELD_NAMES;
export const FIELDS = Object.keys(FIELD_NAMES) as Field[];
export const COUNT_FIELDS: readonly Field[] = [
  'eggsSet',
  'hatched',
  'pipped',
  'deadInShell',
  'clear',
  'fertile',
];
export const MONEY_FIELDS: readonly Field[] = [
  'eggs',
  'electricity',
  'feed',
  'other',
  'totalCost',
  'sale',
];

/** Each field's column index. */
export type FieldColumns = Partial<Record<Field, number>>;

// Whole names, so that "Hatch rate", "Chicks sold" and "Cost per egg" are taken for nothing.
const SPELLINGS: Record<Field, RegExp> = {
  setDate:
    /^((set|setting|start|started)( date| on)|date( eggs)?( set| started| in)?|start(ed)?|datum|fecha|data)$/,
  name: /^(batch|hatch|clutch)( name| id)$|^(batch|clutch|name)$/,
  bird: /^(birds?( type)?|type bird|species|poultry|kind|type)$/,
  breed: /^(breeds?( variety)?|variety|strain)$/,
  eggSource: /^(eggs? )?(source|supplier|from|origin)$/,
  incubator: /^(incubator|machine|setter)( name| used)?$/,
  incubatorType: /^(incubator|machine) type$|^type incubator$/,
  incubationDays: /^incubation days$/,
  status: /^status$/,
  eggsSet: /^(eggs?( set| in| incubated| started)?|set( eggs)?)$/,
  hatched: /^((chicks |eggs )?hatched( chicks)?|(live )?chicks|hatchlings|ducklings)$/,
  pipped: /^(pipped|pips)( (but )?(not hatched|unhatched|died|dead|only))?$/,
  deadInShell: /^((dead|died) in (shell|egg)|dis|late (dead|deaths?|quitters))$/,
  clear: /^(clears?|infertiles?|unfertili[sz]ed|not fertile|yolkers)( eggs)?$/,
  fertile: /^(eggs )?fertile( eggs)?$/,
  hatchedOn: /^(hatch(ed|ing)? date|date hatch(ed)?|hatched on)$/,
  abandonedOn: /^abandoned on$/,
  eggs: /^(eggs? costs?|cost eggs)$/,
  electricity: /^(cost )?(electric(ity)?|power|energy)( costs?)?$/,
  feed: /^(cost )?(feed|food)( costs?)?$/,
  other: /^(other|misc|miscellaneous|sundries)( costs?| expenses)?$/,
  totalCost: /^(costs?|expenses?|spent|outlay)$/,
  sale: /^((chick )?sales?( amount| value| revenue| income)?|revenue|income|takings|earned|sold for)$/,
};

const CURRENCY = /\$|\b(usd|gbp|eur|cad|aud|nzd|inr|zar|ngn|kes|php|pkr|bdt|chf)\b/g;
const FILLER = /\b(no|nr|num|number|of|the|total|count|qty|quantity|d+|m+|y+)\b/g;

function fieldNamed(words: string): Field | undefined {
  const unpriced = words.replace(CURRENCY, '');
  const core = unpriced.replace(FILLER, '').replace(/ +/g, ' ').trim();
  if (unpriced !== words && /^eggs?$/.test(core)) return 'eggs';
  if (unpriced !== words && core === 'sold') return 'sale';
  return FIELDS.find((field) => SPELLINGS[field].test(core));
}

export function countFields(headings: readonly string[]): number {
  return new Set(headings.map(fieldNamed).filter(Boolean)).size;
}

/** "Set" and "Hatched" may head either a count or a date, so `holdsDates` decides. */
export function recogniseFields(
  columns: readonly Column[],
  holdsDates: (column: Column) => boolean,
): FieldColumns {
  const dated: Partial<Record<Field, Field>> = { eggsSet: 'setDate', hatched: 'hatchedOn' };
  const found: FieldColumns = {};
  // The fuller name wins, so that "Set date" beats a plain "Date".
  for (const column of [...columns].sort(
    (a, b) => b.words.length - a.words.length || a.index - b.index,
  )) {
    const named = fieldNamed(column.words);
    const field = named && dated[named] && holdsDates(column) ? dated[named] : named;
    if (field) found[field] ??= column.index;
  }
  return found;
}
