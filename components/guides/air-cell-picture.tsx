import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { airCellEdge, Haze, LitEgg } from '@/components/guides/lit-egg';
import { Text } from '@/components/ui/text';
import { candlingColours as colours } from '@/constants/palette';

/** How far down the air cell reaches, and how wide the chick's shadow has spread. */
const GROWTH = [
  { day: 1, edge: 20, shadow: 0 },
  { day: 7, edge: 28, shadow: 17 },
  { day: 14, edge: 37, shadow: 48 },
  { day: 19, edge: 48, shadow: 92 },
];

const DESCRIPTION =
  'The air cell of a chicken egg: a sliver at the blunt end on Day 1, an eighth of the egg’s length on Day 7, a fifth on Day 14 and nearly a third on Day 19.';

export function AirCellPicture(): ReactElement {
  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={DESCRIPTION}
        className="flex-row rounded-2xl px-1.5 pb-3 pt-2"
        style={{ backgroundColor: colours.room }}
      >
        {GROWTH.map(({ day, edge, shadow }, index) => (
          <View key={day} className="flex-1">
            <View className="aspect-[4/5]">
              <Svg width="100%" height="100%" viewBox="0 0 120 150">
                <LitEgg
                  airCellTo={edge}
                  marks={GROWTH.slice(0, index).map((earlier) => (
                    <Path
                      key={earlier.day}
                      d={airCellEdge(earlier.edge)}
                      fill="none"
                      stroke={colours.embryo}
                      strokeWidth={1.1}
                      strokeDasharray="3.5 2.5"
                    />
                  ))}
                >
                  <Haze at={[60, 74]} radii={[32, 31]} colour={colours.yolk} opacity={0.45} />
                  <Haze
                    at={[60, 80]}
                    radii={[shadow * 3, shadow * 3]}
                    colour={colours.flush}
                    opacity={0.7}
                    core={0.3}
                  />
                  <Haze
                    at={[60, 82]}
                    radii={[shadow * 1.1, shadow * 1.2]}
                    colour={colours.embryo}
                  />
                  <Haze
                    at={[60, 83]}
                    radii={[shadow * 0.7, shadow * 0.8]}
                    colour={colours.shadow}
                    opacity={0.75}
                  />
                </LitEgg>
              </Svg>
            </View>
            <Text variant="label" className="text-center text-highlight-foreground">
              Day {day}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="muted">
        A chicken egg from setting to lockdown. Dashes mark where the air cell reached before.
      </Text>
    </View>
  );
}
