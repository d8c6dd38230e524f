import type { ReactElement } from 'react';

import { ArticleRow } from '@/components/guides/article-row';
import { QuestionRow } from '@/components/guides/question-row';
import { EmptyState } from '@/components/ui/empty-state';
import { RowGroup } from '@/components/ui/row-group';
import { type GuideIndex, searchGuides } from '@/lib/guides/search';
import { counted } from '@/lib/text';

interface GuideMatchesProps {
  index: GuideIndex;
  query: string;
  onClear: () => void;
}

export function GuideMatches({ index, query, onClear }: GuideMatchesProps): ReactElement {
  const { articles, questions } = searchGuides(index, query);
  if (articles.length + questions.length === 0) {
    return (
      <EmptyState
        role="status"
        icon="search"
        title="No guides found"
        body="Try fewer words, or a subject such as humidity, lockdown or ducks."
        action={{ label: 'Show all guides', onPress: onClear }}
        className="grow-0"
      />
    );
  }
  return (
    <>
      {articles.length > 0 && (
        <RowGroup title={counted(articles.length, 'article')} icon="book-open" className="mb-2">
          {articles.map(({ id }) => (
            <ArticleRow key={id} guideId={id} />
          ))}
        </RowGroup>
      )}
      {questions.length > 0 && (
        <RowGroup title={counted(questions.length, 'question')} icon="help-circle">
          {questions.map((entry) => (
            <QuestionRow key={entry.question} {...entry} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
