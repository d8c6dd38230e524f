/** Names match without regard to case or outer spaces. */
export function nameKey(name: string | undefined): string {
  return (name ?? '').trim().toLowerCase();
}

export function nounFor(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 egg", "12 eggs". */
export function counted(count: number, singular: string, plural?: string): string {
  return `${count} ${nounFor(count, singular, plural)}`;
}

/** True when every word of the query appears somewhere in the texts. */
export function matchesSearch(query: string, texts: readonly (string | undefined)[]): boolean {
  const haystack = nameKey(texts.join(' '));
  return nameKey(query)
    .split(/\s+/)
    .every((word) => haystack.includes(word));
}

/** Orders dates, times and other ASCII keys, without the cost of a locale. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}
