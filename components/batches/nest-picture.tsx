import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { palettes } from '@/constants/palette';
import { usePalette } from '@/context/theme-context';

const EGG = 'M0-34C-14-34-25-11-25 7a25 27 0 0 0 50 0C25-11 14-34 0-34Z';
const LOWER_SHELL = 'M-33 0l11 9 11-10L0 9l11-10 11 10 11-9c3 24-10 42-33 42S-36 24-33 0Z';
const UPPER_SHELL = 'M-22-35c4-14 13-21 22-21s18 7 22 21l-8-4-7 6-7-7-7 7-7-6Z';
const STRAW = 'M38 139q72 26 144 0M52 152q58 18 116 0M78 164q32 6 64 0';

/** A chick looking out of its shell, between two eggs. */
export function NestPicture(): ReactElement {
  const palette = usePalette();
  // The chick is the same colour in both themes, so its face is too.
  const face = palettes.light.highlight;
  const shell = {
    fill: palette.card,
    stroke: palette.primary,
    strokeWidth: 3,
    strokeLinejoin: 'round',
  } as const;

  return (
    <View aria-hidden>
      <Svg width={198} height={160} viewBox="0 0 220 178">
        <Circle cx={110} cy={89} r={88} fill={palette.primary} opacity={0.1} />
        <Path d={EGG} transform="translate(62 108) rotate(-16)" {...shell} />
        <Path d={EGG} transform="translate(158 108) rotate(16)" {...shell} />
        <G transform="translate(110 104)">
          <Circle cy={-12} r={28} fill={palette['highlight-figure']} />
          <Circle cx={-11} cy={-18} r={3} fill={face} />
          <Circle cx={11} cy={-18} r={3} fill={face} />
          <Path d="M-6-12 0-15l6 3-6 7Z" fill={palettes.light.warning} />
          <Path d={LOWER_SHELL} {...shell} />
          <Path d={UPPER_SHELL} transform="rotate(14)" {...shell} />
        </G>
        <Path
          d={STRAW}
          fill="none"
          stroke={palette.warning}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
