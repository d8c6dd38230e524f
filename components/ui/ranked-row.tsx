import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { toneTint } from '@/components/ui/tones';
import type { Tone } from '@/constants/palette';
import { cn } from '@/lib/class-names';

interface RankedRowProps {
  rank: number;
  title: string;
  hint?: string;
  value: string;
  tone?: Tone;
  onPress?: () => void;
  className?: string;
}

export function RankedRow({
  rank,
  title,
  hint,
  value,
  tone = 'primary',
  onPress,
  className,
}: RankedRowProps): ReactElement {
  const rankTone = rank === 1 ? 'warning' : 'neutral';
  return (
    <Card onPress={onPress} className={cn('flex-row items-center p-3', className)}>
      <View
        className={cn(
          'min-h-8 min-w-8 items-center justify-center rounded-lg px-1',
          toneTint[rankTone],
        )}
      >
        <Text variant="label" tone={rankTone}>
          {rank}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <Badge label={value} tone={tone} />
    </Card>
  );
}
