import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AirCellPicture } from '@/components/guides/air-cell-picture';
import { ArticleTable } from '@/components/guides/article-table';
import { CandlingGallery } from '@/components/guides/candling-pictures';
import { StepNumber } from '@/components/guides/step-number';
import { Callout } from '@/components/ui/callout';
import { Text } from '@/components/ui/text';
import { toneFill } from '@/components/ui/tones';
import type { Block } from '@/constants/guides/guide';
import type { Tone } from '@/constants/palette';
import { cn } from '@/lib/class-names';

interface ArticleBlockProps {
  block: Block;
  tone: Tone;
}

export function ArticleBlock({ block, tone }: ArticleBlockProps): ReactElement {
  if (typeof block === 'string') return <Text>{block}</Text>;
  if ('table' in block) return <ArticleTable rows={block.table} />;
  if ('picture' in block) {
    return block.picture === 'air-cell' ? <AirCellPicture /> : <CandlingGallery />;
  }
  if ('heading' in block) {
    return (
      <Text role="heading" aria-level={3} variant="heading" className="-mb-1 mt-3">
        {block.heading}
      </Text>
    );
  }
  if ('points' in block) {
    return (
      <View role="list" className="gap-2.5">
        {block.points.map((point) => (
          <View key={point} role="listitem" className="flex-row gap-3 pl-1">
            <View className={cn('mt-[9px] h-1.5 w-1.5 rounded-full', toneFill[tone])} />
            <Text className="flex-1">{point}</Text>
          </View>
        ))}
      </View>
    );
  }
  if ('steps' in block) {
    return (
      <View role="list" className="gap-4 py-1">
        {block.steps.map(([title, body], index) => (
          <View key={title} role="listitem" className="flex-row gap-3">
            <StepNumber value={index + 1} tone={tone} />
            <View className="flex-1 pt-0.5">
              <Text variant="strong">{title}</Text>
              <Text>{body}</Text>
            </View>
          </View>
        ))}
      </View>
    );
  }
  const [title, body] = 'tip' in block ? block.tip : block.warning;
  const calloutTone = 'tip' in block ? 'info' : 'warning';
  return (
    <Callout role="note" tone={calloutTone}>
      <Text variant="strong" tone={calloutTone} className="leading-5">
        {title}
      </Text>
      <Text>{body}</Text>
    </Callout>
  );
}
