import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Haze, LitEgg } from '@/components/guides/lit-egg';
import type { CandledKind, CandledLook } from '@/constants/guides/candled-eggs';
import { candlingColours as colours } from '@/constants/palette';
import { cn } from '@/lib/class-names';
import { growVeins, type VeinPath } from '@/lib/guides/veins';

const YOUNG_VEINS = growVeins([
  [57, 60, -112, 13],
  [62, 59, -42, 15],
  [56, 70, 4, 19],
  [57, 74, 52, 17],
  [56, 75, 100, 18],
  [55, 72, 148, 16],
  [54, 66, 198, 15],
]);
const OLDER_VEINS = growVeins([
  [40, 68, -128, 13],
  [52, 62, -104, 10],
  [66, 60, -78, 9],
  [80, 66, -48, 11],
  [66, 90, -6, 20],
  [72, 104, 32, 10],
  [60, 112, 84, 10],
  [44, 104, 128, 10],
  [34, 84, 184, 9],
]);
const EMBRYO =
  'M61 54c6-1 11 3 10 9-1 4-5 6-9 4-3 1-3 6-1 8l4 3c-1 3-6 3-9 1-6-4-7-12-4-18 2-4 5-6 9-7Z';
const CHICK =
  'M62 53c12-3 25 4 26 16 1 8-5 12-5 18s5 9 3 16c-4 12-19 19-33 16-15-4-26-18-25-34 1-18 16-28 34-32Z';
const RING =
  'M25 71c0-9 6-13 12-18s14-7 23-6 16 1 23 7 12 11 11 20-7 13-13 18-14 6-22 5-16-2-23-8-11-10-11-18Z';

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
      <SoftShape d={EMBRYO} colour={colours.embryo} spread={4} />
      <Path d={EMBRYO} fill={colours.embryo} opacity={0.7} />
      <Haze at={[64.5, 60.5]} radii={[4, 4]} colour={colours.shadow} core={0.6} />
    </LitEgg>
  ),
  'week-two': (
    <LitEgg airCellTo={36}>
      <Haze at={[60, 86]} radii={[72, 72]} colour={colours.flush} opacity={0.9} core={0.55} />
      <Veins paths={OLDER_VEINS} colour={colours.embryo} thickness={1.15} />
      <Haze at={[59, 88]} radii={[56, 58]} colour={colours.embryo} opacity={0.9} core={0.5} />
      <SoftShape d={CHICK} colour={colours.shadow} spread={7} />
      <Haze at={[76, 71]} radii={[6, 6]} colour={colours.shadow} />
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
