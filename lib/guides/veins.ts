/** Where a vein starts, its heading in degrees clockwise from the right, and its first reach. */
type Root = [x: number, y: number, heading: number, reach: number];

export interface VeinPath {
  d: string;
  width: number;
}

const WIDTHS = [1.5, 1, 0.62, 0.34];

/** Looks random from -1 to 1, but draws the same egg every time. */
function wobble(seed: number): number {
  return Math.sin(seed * seed * 1.7);
}

/** Forking blood vessels, as one SVG path for each thickness. */
export function growVeins(roots: readonly Root[]): VeinPath[] {
  const paths = WIDTHS.map((width) => ({ d: '', width }));
  let seed = 0;

  function grow([x, y, heading, reach]: Root, depth: number): void {
    const path = paths[depth];
    if (!path) return;
    const along = (turn: number, share: number): [number, number] => {
      const angle = ((heading + turn) * Math.PI) / 180;
      return [x + Math.cos(angle) * reach * share, y + Math.sin(angle) * reach * share];
    };
    const bend = wobble(++seed) > 0 ? 20 : -20;
    const end = along(0, 1);
    const points = [[x, y], along(bend, 0.4), along(-bend / 2, 0.68), end];
    const [start, ...curve] = points.map((point) => point.map((at) => at.toFixed(1)).join(' '));
    path.d += `M${start}C${curve.join(' ')}`;
    for (const side of [-1, 1]) {
      const fork = side * (24 + 12 * wobble(++seed));
      grow([...end, heading + fork, reach * (0.7 + 0.18 * wobble(++seed))], depth + 1);
    }
  }

  for (const root of roots) grow(root, 0);
  return paths;
}
