import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ArticleBlock } from '@/components/guides/article-block';
import { ArticleRow } from '@/components/guides/article-row';
import { STAGE_LOOKS } from '@/components/guides/stage-looks';
import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { GUIDE_TITLES } from '@/constants/guides/titles';
import { useFormat } from '@/context/format-context';
import { ARTICLES, minutesToRead } from '@/lib/guides/articles';
import { inKeeperUnits } from '@/lib/guides/keeper-units';
import type { RouteProps } from '@/lib/routes';

export default function GuideScreen({ route: { params } }: RouteProps<'Guide'>): ReactElement {
  const article = inKeeperUnits(ARTICLES[params.guideId], useFormat());
  const look = STAGE_LOOKS[article.stage];
  return (
    <Screen title="Guide">
      <View className="gap-2 border-b border-border pb-4">
        <View className="flex-row flex-wrap items-center gap-2">
          <Badge label={article.stage} {...look} />
          <Text variant="caption">{minutesToRead(article)} min read</Text>
        </View>
        <Text role="heading" aria-level={2} variant="figure">
          {GUIDE_TITLES[article.id]}
        </Text>
        <Text className="text-muted-foreground">{article.summary}</Text>
      </View>
      {article.blocks.map((block, index) => (
        <ArticleBlock key={index} block={block} tone={look.tone} />
      ))}
      <RowGroup title="Read next" className="mt-4">
        {article.related.map((id) => (
          <ArticleRow key={id} guideId={id} />
        ))}
      </RowGroup>
    </Screen>
  );
}
