export type CandledKind = 'week-one' | 'week-two' | 'clear' | 'blood-ring';

export interface CandledLook {
  kind: CandledKind;
  name: string;
  shortName?: string;
  countAs: 'Fertile' | 'Clear' | 'Early dead';
  description: string;
}

export const CANDLED_EGGS: readonly CandledLook[] = [
  {
    kind: 'week-one',
    name: 'One week',
    shortName: '1 wk',
    countAs: 'Fertile',
    description: 'Red veins branch out from a small embryo with a dark eye.',
  },
  {
    kind: 'week-two',
    name: 'Two weeks',
    shortName: '2 wk',
    countAs: 'Fertile',
    description: 'A dark chick fills most of the egg, with bold veins up to the air cell.',
  },
  {
    kind: 'clear',
    name: 'No veins',
    countAs: 'Clear',
    description: 'The whole egg glows, with only the faint shadow of the yolk.',
  },
  {
    kind: 'blood-ring',
    name: 'Blood ring',
    countAs: 'Early dead',
    description: 'A thin red ring circles the yolk, and the web of veins has gone.',
  },
];
