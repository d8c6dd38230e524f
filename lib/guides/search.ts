import type { Article, Question, Stage } from '@/constants/guides/guide';
import { GUIDE_TITLES } from '@/constants/guides/titles';
import { articleText } from '@/lib/guides/articles';

const WORD = /\d+(?:[.,]\d+)?|[a-z]{2,}/g;
const ENDING = /^([a-z]{3,}?)(?:ing|ed|es|s)$/;
/** A word in the title outweighs this many in the text. */
const HEADLINE_WEIGHT = 20;
/** People type whole questions, whose small words say nothing of the subject. */
const SMALL_WORDS = new Set(
  'an and are aren at be can did didn do does doesn don for how if in is isn it me my of on should the to what when why will with won'.split(
    ' ',
  ),
);

interface Entry<Item> {
  item: Item;
  headline: string[];
  body: string[];
}

export interface GuideIndex {
  articles: Entry<Article>[];
  questions: Entry<Question>[];
}

interface Matches {
  articles: Article[];
  questions: Question[];
}

function wordsOf(text: string): string[] {
  return (text.toLowerCase().match(WORD) ?? []).map((word) => word.replace(',', '.'));
}

export function indexGuides(stages: readonly Stage[]): GuideIndex {
  return {
    articles: stages
      .flatMap(({ articles }) => articles)
      .map((item) => ({
        item,
        headline: wordsOf(`${GUIDE_TITLES[item.id]} ${item.id} ${item.summary} ${item.keywords}`),
        body: wordsOf(articleText(item)),
      })),
    questions: stages
      .flatMap(({ questions }) => questions)
      .map((item) => ({ item, headline: wordsOf(item.question), body: wordsOf(item.answer) })),
  };
}

function hits(words: string[], stem: string): number {
  return words.filter((word) => word.startsWith(stem)).length;
}

function bestFirst<Item>(entries: Entry<Item>[], stems: string[]): Item[] {
  if (stems.length === 0) return [];
  return entries
    .map(({ item, headline, body }) => ({
      item,
      // A product, so that one missing word rules the entry out.
      score: stems.reduce(
        (score, stem) => score * (hits(headline, stem) * HEADLINE_WEIGHT + hits(body, stem)),
        1,
      ),
    }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ item }) => item);
}

export function searchGuides(index: GuideIndex, query: string): Matches {
  const words = wordsOf(query);
  const telling = words.filter((word) => !SMALL_WORDS.has(word));
  // A small word alone may be the start of another: "can" on the way to "candle".
  const stems = (telling.length > 0 ? telling : words).map((word) => word.replace(ENDING, '$1'));
  return {
    articles: bestFirst(index.articles, stems),
    questions: bestFirst(index.questions, stems),
  };
}
