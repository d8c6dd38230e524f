import type { GuideId } from '@/constants/guides/titles';

// Temperatures are written in °C inside braces, and shown in the keeper's unit:
// {37.5} is a temperature, {15–17} a range, and {step 0.5} a difference.

type Titled = [title: string, body: string];

/** A bare string is a paragraph. A table's first row holds its headings. */
export type Block =
  | string
  | { heading: string }
  | { points: string[] }
  | { steps: Titled[] }
  | { tip: Titled }
  | { warning: Titled }
  | { table: string[][] }
  | { picture: 'candled-eggs' | 'air-cell' };

export interface Article {
  id: GuideId;
  summary: string;
  /** Other words that people search for it by. */
  keywords: string;
  blocks: Block[];
  related: GuideId[];
}

export interface Question {
  question: string;
  answer: string;
  guideId: GuideId;
}

export type StageName = 'Setting' | 'Incubating' | 'Candling' | 'Lockdown' | 'Hatch' | 'Brooding';

export interface Stage {
  name: StageName;
  summary: string;
  articles: Article[];
  questions: Question[];
}
