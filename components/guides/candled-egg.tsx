import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Haze, LitEgg } from '@/components/guides/lit-egg';
import type { CandledKind, CandledLook } from '@/constants/guides/candled-eggs';
import { candlingColours as colours } from '@/constants/palette';
import { cn } from '@/lib/class-names';
import { growVeins, type VeinPath } from '@/lib/guides/veins';

const YOUNG_VEINS = growVeins([
  [57, 60, -112, 12],
  [64, 61, -48, 14],
  [63, 69, 6, 16],
  [60, 74, 62, 16],
  [55, 73, 124, 16],
  [53, 66, 192, 15],
]);
const OLDER_VEINS = growVeins([
  [36, 66, -112, 15],
  [56, 60, -88, 12],
  [80, 66, -62, 15],
  [82, 88, 10, 12],
  [70, 106, 62, 13],
  [48, 106, 112, 13],
  [36, 86, 178, 11],
]);
const EMBRYO =
  'M62 54c6 0 10 4 9 9-1 4-5 5-8 4-2 1-2 4 0 6 2 1 4 0 5 1-1 5-7 7-12 4-6-4-7-12-4-18 2-4 6-6 10-6Z';
const CHICK =
  'M66 54c11-1 20 6 20 16l5 7-8 1c5 6 7 13 5 21-3 14-15 22-29 21-18-1-30-16-30-33 0-12 7-22 18-25 4-5 11-8 19-8Z';
const RING = 'M27 68C28 54 43 47 60 48S93 52 94 67 83 95 62 96 26 85 27 68Z';

interface VeinsProps {
  paths: VeinPath[];
  colour: string;
  thickness?: number;
}

function Veins({ paths, colour, thickness = 1 }: VeinsProps): ReactElement {
  return (
    <G fill="none" stroke={colour} strokeLinecap="round">
      {paths.map(({ d, width }) => (
        <Path key={width} d={d} strokeWidth={width * thickness} opacity={0.55 + width * 0.3} />
      ))}
    </G>
  );
}

interface SoftShapeProps {
  d: string;
  colour: string;
  spread: number;
  hollow?: boolean;
}

/** Faint outlines of growing width blur the edge, without the cost of a filter. */
function SoftShape({ d, colour, spread, hollow }: SoftShapeProps): ReactElement {
  return (
    <G fill={hollow ? 'none' : colour} stroke={colour} strokeLinejoin="round">
      {[6, 5, 4, 3, 2, 1].map((layer) => (
        <Path key={layer} d={d} strokeWidth={(spread * layer) / 6} opacity={0.4 / layer} />
      ))}
    </G>
  );
}

const EGGS: Record<CandledKind, ReactElement> = {
  'week-one': (
    <LitEgg airCellTo={28}>
      <Haze at={[60, 70]} radii={[54, 50]} colour={colours.flush} opacity={0.5} core={0.45} />
      <Veins paths={YOUNG_VEINS} colour={colours.blood} />
      <Haze at={[60, 67]} radii={[21, 23]} colour={colours.blood} opacity={0.5} core={0.3} />
      <SoftShape d={EMBRYO} colour={colours.embryo} spread={3} />
      <Circle cx={64.5} cy={60.5} r={2.8} fill={colours.shadow} />
    </LitEgg>
  ),
  'week-two': (
    <LitEgg airCellTo={36}>
      <Haze at={[60, 86]} radii={[72, 72]} colour={colours.flush} opacity={0.9} core={0.55} />
      <Veins paths={OLDER_VEINS} colour={colours.embryo} thickness={1.3} />
      <Haze at={[59, 88]} radii={[50, 50]} colour={colours.embryo} core={0.58} />
      <SoftShape d={CHICK} colour={colours.shadow} spread={6} />
      <Haze at={[74, 68]} radii={[5, 5]} colour={colours.room} />
    </LitEgg>
  ),
  clear: (
    <LitEgg airCellTo={27}>
      <Haze at={[60, 72]} radii={[46, 60]} colour={colours.glow} opacity={0.75} />
      <Haze at={[60, 73]} radii={[31, 30]} colour={colours.yolk} opacity={0.42} />
    </LitEgg>
  ),
  'blood-ring': (
    <LitEgg airCellTo={28}>
      <Haze at={[60, 72]} radii={[46, 60]} colour={colours.glow} opacity={0.5} />
      <Haze at={[60, 72]} radii={[40, 31]} colour={colours.yolk} opacity={0.5} />
      <G transform="rotate(-12 60 72)">
        <SoftShape d={RING} colour={colours.flush} spread={6} hollow />
        <G fill="none" stroke={colours.blood} strokeLinecap="round">
          <Path d={RING} strokeWidth={0.9} />
          <Path d={RING} strokeWidth={1.8} strokeDasharray="38 14 9 7 56 22" opacity={0.7} />
        </G>
      </G>
      <Haze at={[67, 68]} radii={[6, 4.5]} colour={colours.embryo} opacity={0.6} core={0.2} />
    </LitEgg>
  ),
};

interface CandledEggProps {
  look: CandledLook;
  /** Sets the height. */
  className: string;
}

export function CandledEgg({ look, className }: CandledEggProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`A candled egg. ${look.name}. ${look.description}`}
      className={cn('overflow-hidden rounded-2xl', className)}
      style={{ backgroundColor: colours.room }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 120 150">
        {EGGS[look.kind]}
      </Svg>
    </View>
  );
}
