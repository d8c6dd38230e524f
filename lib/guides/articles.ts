import type { Article, Block, StageName } from '@/constants/guides/guide';
import { STAGES } from '@/constants/guides/stages';
import type { GuideId } from '@/constants/guides/titles';

const WORDS_A_MINUTE = 180;

export const ARTICLES = Object.fromEntries(
  STAGES.flatMap(({ name, articles }) =>
    articles.map((article) => [article.id, { ...article, stage: name }]),
  ),
) as Record<GuideId, Article & { stage: StageName }>;

function textsOf(block: Block): string[] {
  if (typeof block === 'string') return [block];
  return 'picture' in block ? [] : Object.values<string | string[] | string[][]>(block).flat(2);
}

export function articleText({ blocks }: Article): string {
  return blocks.flatMap(textsOf).join(' ');
}

export function minutesToRead(article: Article): number {
  return Math.ceil(articleText(article).split(' ').length / WORDS_A_MINUTE);
}
