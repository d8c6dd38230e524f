export interface Random {
  between(low: number, high: number): number;
  pick<T>(items: readonly T[]): T;
  /** As long as the app's own ids, so that sizes are true to life. */
  id(): string;
}

/** Park and Miller's generator: the same seed gives the same farm. */
export function createRandom(seed: number): Random {
  let state = seed;
  const next = (): number => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const hex = (length: number): string =>
    Math.floor(next() * 16 ** length)
      .toString(16)
      .padStart(length, '0');
  return {
    between: (low, high) => low + next() * (high - low),
    pick: <T>(items: readonly T[]) => items[Math.floor(next() * items.length)] as T,
    id: () => [8, 4, 4, 4, 12].map(hex).join('-'),
  };
}
