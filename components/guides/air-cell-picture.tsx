import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { airCellEdge, Haze, LitEgg } from '@/components/guides/lit-egg';
import { Text } from '@/components/ui/text';
import { candlingColours as colours } from '@/constants/palette';

const BOX = { width: 122, height: 150 };
const SCALE = 1.7;
const LABEL_HEIGHT = 32;

/** The height of the cell's edge, where that meets the shell, and the height of its label. */
const LOCKDOWN = { day: 19, edge: 49, from: '104 47', label: 64 };
const EARLIER = [
  { day: 1, edge: 19, from: '82 20', label: 13 },
  { day: 7, edge: 28, from: '93 28', label: 30 },
  { day: 14, edge: 38, from: '99 37', label: 47 },
];
const GROWTH = [...EARLIER, LOCKDOWN];

const DESCRIPTION =
  'The air cell of a chicken egg: a sliver at the blunt end on Day 1, an eighth of the egg’s length on Day 7, a fifth on Day 14 and nearly a third on Day 19.';

export function AirCellPicture(): ReactElement {
  const pencilLines = (
    <Path
      d={EARLIER.map(({ edge }) => airCellEdge(edge)).join('')}
      fill="none"
      stroke={colours.embryo}
      strokeWidth={0.8}
      strokeDasharray="2.4 1.8"
    />
  );
  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={DESCRIPTION}
        className="flex-row justify-center rounded-2xl pt-1"
        style={{ backgroundColor: colours.room }}
      >
        <Svg
          width={BOX.width * SCALE}
          height={BOX.height * SCALE}
          viewBox={`0 0 ${BOX.width} ${BOX.height}`}
        >
          <LitEgg airCellTo={LOCKDOWN.edge} marks={pencilLines}>
            <Haze at={[60, 90]} radii={[130, 130]} colour={colours.flush} />
            <Haze at={[60, 96]} radii={[96, 62]} colour={colours.embryo} core={0.66} />
            <Haze at={[60, 92]} radii={[50, 46]} colour={colours.shadow} opacity={0.8} core={0.3} />
          </LitEgg>
          <Path
            d={GROWTH.map(({ from, label }) => `M${from}L113 ${label}h6`).join('')}
            fill="none"
            stroke={colours.air}
            strokeWidth={0.6}
            opacity={0.7}
          />
        </Svg>
        <View className="w-[72px]">
          {GROWTH.map(({ day, label }) => (
            <View
              key={day}
              className="absolute justify-center"
              style={{ top: label * SCALE - LABEL_HEIGHT / 2, height: LABEL_HEIGHT }}
            >
              <Text
                variant="label"
                maxFontSizeMultiplier={1.5}
                className="text-highlight-foreground"
              >
                Day {day}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <Text variant="muted">
        A chicken egg at lockdown. The dashes show how far its air cell reached on earlier days.
      </Text>
    </View>
  );
}
