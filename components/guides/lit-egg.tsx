import { type ReactElement, type ReactNode, useId } from 'react';
import { ClipPath, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { candlingColours as colours } from '@/constants/palette';

/** Blunt end up, in a box of 120 by 150. */
const SHELL = 'M60 14C86 14 106 37 106 67C106 103 84 136 60 136S14 103 14 67C14 37 34 14 60 14Z';

interface HazeProps {
  at: [x: number, y: number];
  radii: [x: number, y: number];
  colour: string;
  opacity?: number;
  /** How much of the radius is solid before it starts to fade. */
  core?: number;
}

/** A soft-edged patch, as everything looks through a shell. */
export function Haze({ at, radii, colour, opacity = 1, core = 0.5 }: HazeProps): ReactElement {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={core} stopColor={colour} stopOpacity={opacity} />
          <Stop offset={(core + 1) / 2} stopColor={colour} stopOpacity={opacity * 0.42} />
          <Stop offset={1} stopColor={colour} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={at[0]} cy={at[1]} rx={radii[0]} ry={radii[1]} fill={`url(#${id})`} />
    </>
  );
}

/** The lower edge of an air cell that meets the shell at about this height. */
export function airCellEdge(y: number): string {
  return `M10 ${y - 3}Q60 ${y + 9} 110 ${y - 3}`;
}

interface LitEggProps {
  airCellTo: number;
  /** Drawn in front of the air cell. */
  marks?: ReactNode;
  children: ReactNode;
}

export function LitEgg({ airCellTo, marks, children }: LitEggProps): ReactElement {
  const id = useId();
  const edge = airCellEdge(airCellTo);
  return (
    <>
      <Defs>
        <ClipPath id={`${id}shell`}>
          <Path d={SHELL} />
        </ClipPath>
        <RadialGradient id={`${id}light`} cx={60} cy={34} r={108} gradientUnits="userSpaceOnUse">
          <Stop offset={0.1} stopColor={colours.glow} />
          <Stop offset={0.65} stopColor={colours.amber} />
          <Stop offset={1} stopColor={colours.yolk} />
        </RadialGradient>
        <RadialGradient id={`${id}air`} cx={60} cy={16} r={58} gradientUnits="userSpaceOnUse">
          <Stop offset={0.25} stopColor={colours.air} />
          <Stop offset={1} stopColor={colours.glow} />
        </RadialGradient>
        <RadialGradient id={`${id}rim`} cx="50%" cy="36%" r="66%">
          <Stop offset={0.56} stopColor={colours.shell} stopOpacity={0} />
          <Stop offset={1} stopColor={colours.shell} stopOpacity={0.75} />
        </RadialGradient>
      </Defs>
      <Haze at={[60, 71]} radii={[60, 71]} colour={colours.yolk} opacity={0.4} core={0.6} />
      <Path d={SHELL} fill={`url(#${id}light)`} />
      <Path d={SHELL} fill={`url(#${id}rim)`} />
      <G clipPath={`url(#${id}shell)`}>
        {children}
        <Path d={`${edge}V0H10Z`} fill={`url(#${id}air)`} />
        <Path d={edge} fill="none" stroke={colours.shell} strokeWidth={0.6} opacity={0.5} />
        {marks}
      </G>
    </>
  );
}
