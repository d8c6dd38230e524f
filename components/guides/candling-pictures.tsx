import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CandledEgg } from '@/components/guides/candled-egg';
import { Text } from '@/components/ui/text';
import { CANDLED_EGGS, type CandledLook } from '@/constants/guides/candled-eggs';
import { candlingColours, type Tone } from '@/constants/palette';

const COUNT_TONES: Record<CandledLook['countAs'], Tone> = {
  Fertile: 'primary',
  Clear: 'neutral',
  'Early dead': 'danger',
};

/** One small row, with a column above each of the candling sheet's three counts. */
export function CandlingPictures(): ReactElement {
  return (
    <View className="-mb-2 flex-row gap-2">
      {Object.keys(COUNT_TONES).map((count) => (
        <View
          key={count}
          className="flex-1 flex-row rounded-xl pb-1.5"
          style={{ backgroundColor: candlingColours.room }}
        >
          {CANDLED_EGGS.filter(({ countAs }) => countAs === count).map((look) => (
            <View key={look.kind} className="flex-1">
              <CandledEgg look={look} className="h-20" />
              <Text variant="caption" className="text-center text-highlight-foreground">
                {look.shortName ?? look.name}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export function CandlingGallery(): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      {CANDLED_EGGS.map((look) => (
        <View key={look.kind} className="grow basis-2/5 gap-0.5">
          <CandledEgg look={look} className="mb-1.5 h-52" />
          <Text variant="overline" tone={COUNT_TONES[look.countAs]}>
            {look.countAs}
          </Text>
          <Text variant="strong">{look.name}</Text>
          <Text variant="muted">{look.description}</Text>
        </View>
      ))}
    </View>
  );
}
