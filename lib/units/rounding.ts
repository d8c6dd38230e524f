/** Rounds half away from zero, and never gives −0. */
export function roundTo(value: number, decimals = 0): number {
  const scale = 10 ** decimals;
  // Fifteen digits drop the binary noise that would make 1.005 round down.
  const scaled = Math.round(Number((Math.abs(value) * scale).toPrecision(15)));
  return scaled === 0 ? 0 : (Math.sign(value) * scaled) / scale;
}

/** A percentage to one decimal, or null when there is nothing to divide by. */
export function percentOf(part: number, whole: number): number | null {
  return whole === 0 ? null : roundTo((part * 100) / whole, 1);
}

export function sumOf<T>(items: readonly T[], amount: (item: T) => number): number {
  return items.reduce((total, item) => total + amount(item), 0);
}
