import type { Progress } from '@/lib/progress';
import type { KeyValueStorage } from '@/lib/services/storage';

/** Where a JSON document lies: its first key's number, how many keys, and its length in all. */
export type DocRef = readonly [firstKey: number, parts: number, length: number];

const KEY_PREFIX = 'pipday:doc:';
// Under 500 KB in any script. Android saves larger values but may not read them back.
const PART_LENGTH = 150_000;
const SLICE = 100;

export function keyName(key: number): string {
  return `${KEY_PREFIX}${key}`;
}

export function keyNumbers([firstKey, parts]: DocRef): number[] {
  return Array.from({ length: parts }, (_, index) => firstKey + index);
}

export async function storedKeyNumbers(storage: KeyValueStorage): Promise<number[]> {
  return (await storage.getAllKeys())
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => Number(key.slice(KEY_PREFIX.length)));
}

function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + PART_LENGTH;
    // Half an emoji would not survive the trip through UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    parts.push(text.slice(start, end));
  }
  return parts;
}

/** New documents under keys that nothing points at yet. A document is never rewritten. */
export class Draft {
  private readonly pairs: [string, string][] = [];

  constructor(private readonly takeKeys: (count: number) => number) {}

  add(value: unknown): DocRef {
    const text = JSON.stringify(value);
    const parts = split(text);
    const firstKey = this.takeKeys(parts.length);
    parts.forEach((part, index) => this.pairs.push([keyName(firstKey + index), part]));
    return [firstKey, parts.length, text.length];
  }

  async write(storage: KeyValueStorage, onProgress?: Progress): Promise<void> {
    try {
      for (let start = 0; start < this.pairs.length; start += SLICE) {
        await storage.multiSet(this.pairs.slice(start, start + SLICE));
        await onProgress?.(Math.min(1, (start + SLICE) / this.pairs.length));
      }
    } catch (error) {
      // Gives the room back now. If this fails too, the sweep at the next launch does it.
      await storage.multiRemove(this.pairs.map(([key]) => key)).catch(() => undefined);
      throw error;
    }
  }
}

/** Throws if any document is missing or cut short. */
export async function readDocuments<T>(
  storage: KeyValueStorage,
  refs: readonly DocRef[],
  onProgress?: Progress,
): Promise<T[]> {
  const documents: T[] = [];
  for (let start = 0; start < refs.length; start += SLICE) {
    const slice = refs.slice(start, start + SLICE);
    const values = new Map(await storage.multiGet(slice.flatMap(keyNumbers).map(keyName)));
    for (const ref of slice) {
      const text = keyNumbers(ref)
        .map((key) => values.get(keyName(key)))
        .join('');
      if (text.length !== ref[2]) throw new Error(`Document ${ref[0]} is missing or damaged`);
      documents.push(JSON.parse(text) as T);
    }
    await onProgress?.(documents.length / refs.length);
  }
  return documents;
}
