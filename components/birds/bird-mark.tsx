import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { toneTint } from '@/components/ui/tones';
import { BIRD_DRAWINGS } from '@/constants/bird-drawings';
import { usePalette } from '@/context/theme-context';
import { cn } from '@/lib/class-names';
import type { BirdGroup } from '@/lib/records/kinds';

const PEN = {
  fill: 'none',
  strokeWidth: 1.8,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface BirdMarkProps {
  group: BirdGroup;
  size?: number;
}

/** Decorative: the bird's name always stands beside it. */
export function BirdMark({ group, size = 44 }: BirdMarkProps): ReactElement {
  const palette = usePalette();
  const { tone, trim, body, lines, details } = BIRD_DRAWINGS[group];
  return (
    <View
      aria-hidden
      className={cn('items-center justify-center rounded-xl border', toneTint[tone])}
      style={{ width: size, height: size }}
    >
      <Svg width={size * 0.82} height={size * 0.82} viewBox="0 0 48 48">
        <Path d={trim} fill={palette[tone]} opacity={0.55} />
        <Path d={body} fill={palette[tone]} />
        {lines ? <Path d={lines} stroke={palette[tone]} {...PEN} /> : null}
        <Path d={details} stroke={palette.card} {...PEN} />
      </Svg>
    </View>
  );
}
