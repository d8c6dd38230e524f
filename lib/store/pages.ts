import type { DocRef, Draft } from '@/lib/store/documents';

/** A save rewrites one page, so its cost does not grow with the farm. */
const PAGE_SIZE = 20;

export interface Page<T> {
  ref: DocRef;
  items: T[];
}

/**
 * Old records lie first and seldom change, so a save passes over the leading pages whose items
 * `stay` at their places. The last page is always open, as it takes the new items.
 */
export function partPages<T>(
  pages: readonly Page<T>[],
  stays: (item: T, place: number) => boolean,
): { settled: Page<T>[]; settledItems: number; open: Page<T>[] } {
  const settled: Page<T>[] = [];
  let settledItems = 0;
  for (const page of pages.slice(0, -1)) {
    if (!page.items.every((item, at) => stays(item, settledItems + at))) break;
    settled.push(page);
    settledItems += page.items.length;
  }
  return { settled, settledItems, open: pages.slice(settled.length) };
}

/** Lays `items` over the old pages: unchanged pages stay as they are, and new items go last. */
export function repage<T>(
  pages: readonly Page<T>[],
  items: readonly T[],
  idOf: (item: T) => string,
  draft: Draft,
): Page<T>[] {
  const unplaced = new Map(items.map((item) => [idOf(item), item]));
  const groups: T[][] = pages.map((page) =>
    page.items.flatMap((old) => {
      const item = unplaced.get(idOf(old));
      unplaced.delete(idOf(old));
      return item ? [item] : [];
    }),
  );
  for (const item of unplaced.values()) {
    const last = groups.at(-1);
    if (last && last.length < PAGE_SIZE) last.push(item);
    else groups.push([item]);
  }
  return groups.flatMap((group, index) => {
    const old = pages[index];
    if (old?.items.length === group.length && old.items.every((item, at) => item === group[at])) {
      return old;
    }
    return group.length === 0 ? [] : { ref: draft.add(group), items: group };
  });
}
