import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ArticleRow } from '@/components/guides/article-row';
import { QuestionRow } from '@/components/guides/question-row';
import { STAGE_LOOKS } from '@/components/guides/stage-looks';
import { Accordion } from '@/components/ui/accordion';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import type { Stage } from '@/constants/guides/guide';
import { cn } from '@/lib/class-names';
import { sumOf } from '@/lib/units/rounding';

type Listing = 'articles' | 'questions';

function rowsOf({ articles, questions }: Stage, listing: Listing): ReactElement[] {
  return listing === 'articles'
    ? articles.map(({ id }, index) => <ArticleRow key={id} guideId={id} place={index + 1} />)
    : questions.map((entry) => <QuestionRow key={entry.question} {...entry} />);
}

interface StageListProps {
  stages: readonly Stage[];
}

export function StageList({ stages }: StageListProps): ReactElement {
  const [listing, setListing] = useState<Listing>('articles');
  const countOf = (kind: Listing): number => sumOf(stages, (stage) => stage[kind].length);
  return (
    <>
      <Card tone="primary" className="flex-row items-center rounded-3xl">
        <IconTile icon="book-open" size="lg" />
        <View className="flex-1">
          <Text variant="heading">From egg to chick</Text>
          <Text variant="muted">Six stages, all readable offline</Text>
        </View>
      </Card>
      <Segments
        label="Kind of guide"
        value={listing}
        onChange={setListing}
        options={[
          { value: 'articles', label: 'Articles', count: countOf('articles') },
          { value: 'questions', label: 'Questions', count: countOf('questions') },
        ]}
      />
      {stages.map((stage) => (
        <Accordion
          key={stage.name}
          title={stage.name}
          hint={stage.summary}
          {...STAGE_LOOKS[stage.name]}
          bodyClassName="gap-0 p-0"
        >
          {rowsOf(stage, listing).map((row, index) => (
            <View key={row.key} className={cn('border-border', index > 0 && 'border-t')}>
              {row}
            </View>
          ))}
        </Accordion>
      ))}
    </>
  );
}
