import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ReadingFigures } from '@/components/readings/reading-figures';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { timeOf } from '@/lib/dates/calendar';
import type { FlaggedReading } from '@/lib/readings/flagged';

interface ReadingRowProps {
  reading: FlaggedReading;
  onPress: () => void;
}

export function ReadingRow({ reading, onPress }: ReadingRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityHint="Edit or delete"
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-4 border-b border-border px-5 py-2.5 active:bg-muted"
    >
      <Text variant="muted">{timeOf(reading.at)}</Text>
      <View className="flex-1">
        <ReadingFigures reading={reading} variant="strong" className="gap-x-4" />
        {reading.note ? <Text variant="muted">{reading.note}</Text> : null}
      </View>
      <Icon name="chevron-right" size={18} tone="muted-foreground" className="-mx-1" />
    </Pressable>
  );
}
