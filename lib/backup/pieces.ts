import { slicesOf } from '@/lib/slices-of';

/** Few enough records to work through between two frames. */
export const SLICE_LENGTH = 100;

/** A value, or a stretch of a list, and the keys that lead to its place. */
export interface Piece {
  path: string[];
  value: unknown;
}

type Branch = Record<string, unknown>;

function isBranch(value: unknown): value is Branch {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Names no kind of record, so a kind added later cannot be left out. */
export function toPieces(value: unknown, path: string[] = []): Piece[] {
  if (value === undefined) return [];
  if (Array.isArray(value) && value.length > 0) {
    return slicesOf(value, SLICE_LENGTH).map((slice) => ({ path, value: slice }));
  }
  const inner = isBranch(value)
    ? Object.entries(value).flatMap(([key, child]) => toPieces(child, [...path, key]))
    : [];
  return inner.length > 0 ? inner : [{ path, value }];
}

/** Puts a piece back in its place. Throws if it has none, or the place is taken. */
export function placePiece(root: Branch, { path, value }: Piece): void {
  const [key, ...rest] = path;
  if (key === undefined || key in Object.prototype) throw new Error('A piece has no place');
  const present = root[key];
  if (rest.length > 0) {
    const branch = (root[key] ??= {});
    if (!isBranch(branch)) throw new Error('A piece lies inside a value');
    placePiece(branch, { path: rest, value });
  } else if (present === undefined) {
    root[key] = value;
  } else if (Array.isArray(present) && Array.isArray(value)) {
    for (const item of value) present.push(item);
  } else {
    throw new Error('Two pieces share a place');
  }
}
