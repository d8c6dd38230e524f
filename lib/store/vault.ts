import { KeeperError } from '@/lib/errors';
import type { Progress } from '@/lib/progress';
import type { Farm, FarmData } from '@/lib/records/farm';
import { FORMAT_VERSION, isKnownFormat, migrate } from '@/lib/records/migrations';
import type { KeyValueStorage } from '@/lib/services/storage';
import { Draft, keyName, keyNumbers, storedKeyNumbers } from '@/lib/store/documents';
import {
  documentsOnlyIn,
  farmOf,
  type Layout,
  layOut,
  type LogChanges,
  readLayout,
  readShelfLogs,
  type Root,
  rootOf,
  shelfOf,
} from '@/lib/store/layout';

const HEAD_KEY = 'pipday:head';

/** ISO instants. Changing only settings counts as no change to the records. */
export interface History {
  firstChangedAt?: string;
  lastChangedAt?: string;
  /** When a restore set aside the farm that the keeper can go back to. */
  replacedAt?: string;
}

interface Head {
  root: Root | null;
  /** Keys only count up, so this farm's lie from `firstKey` on, and the replaced farm's below. */
  firstKey: number;
  nextKey: number;
  replaced?: { root: Root; firstKey: number };
  history: History;
}

const NEW_HEAD: Head = { root: null, firstKey: 0, nextKey: 0, history: {} };

/**
 * Keeps a farm in key-value storage. A change writes new documents and then switches the one head
 * key to them, so it takes effect whole or not at all. Callers run one operation at a time.
 */
export class Vault {
  /** Null until the first save. */
  layout: Layout | null = null;
  private head = NEW_HEAD;
  private headText: string | null = null;
  private nextKey = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  get history(): History {
    return this.head.history;
  }

  /** Throws unless the whole farm was read, or the store has never held one. */
  async load(): Promise<void> {
    const text = await this.storage.getItem(HEAD_KEY);
    const head = text === null ? NEW_HEAD : (JSON.parse(text) as Head);
    if (!Number.isInteger(head.nextKey)) throw new Error('The head of the store is damaged');
    this.head = head;
    this.headText = text;
    this.nextKey = Math.max(this.nextKey, head.nextKey);
    if (text === null && (this.layout || (await storedKeyNumbers(this.storage)).length > 0)) {
      throw new Error('The head of the store is missing');
    }
    if (!head.root) return;
    if (head.root.format === FORMAT_VERSION) {
      this.layout = await readLayout(this.storage, head.root);
    } else {
      const { logs, ...farm } = await this.readUpgraded(head.root);
      await this.commit(null, farm, logs, head);
    }
  }

  /** True when the system wiped the store, or another window wrote to it. */
  async changedElsewhere(): Promise<boolean> {
    return (await this.storage.getItem(HEAD_KEY)) !== this.headText;
  }

  async save(farm: Farm, logs: LogChanges, history: History): Promise<void> {
    const old = this.layout;
    const layout = await this.commit(old, farm, logs, { ...this.head, history });
    if (old) await this.discard(documentsOnlyIn(old, layout).flatMap(keyNumbers));
  }

  /** Switches to a whole new farm, even from an unreadable one, and sets the old one aside. */
  async replace({ logs, ...farm }: FarmData, at: string, onProgress?: Progress): Promise<void> {
    const stored = await storedKeyNumbers(this.storage);
    this.nextKey = stored.reduce((next, key) => Math.max(next, key + 1), this.nextKey);
    const { root, firstKey } = this.head;
    const head: Head = {
      ...NEW_HEAD,
      firstKey: this.nextKey,
      ...(root && { replaced: { root, firstKey }, history: { replacedAt: at } }),
    };
    await this.commit(null, farm, logs, head, onProgress);
    await this.sweep();
  }

  async readReplaced(onProgress?: Progress): Promise<FarmData> {
    if (!this.head.replaced) throw new KeeperError('There are no earlier records to go back to.');
    return this.readUpgraded(this.head.replaced.root, onProgress);
  }

  /** Removes what a change that was cut off left behind. */
  async sweep(): Promise<void> {
    const { firstKey, replaced } = this.head;
    const used = new Set(this.layout && documentsOnlyIn(this.layout).flatMap(keyNumbers));
    const setAside = (key: number): boolean =>
      key >= (replaced ?? this.head).firstKey && key < firstKey;
    const stored = await storedKeyNumbers(this.storage).catch(() => []);
    // What another window has saved since would look unused from here.
    if (await this.changedElsewhere().catch(() => true)) return;
    await this.discard(stored.filter((key) => !used.has(key) && !setAside(key)));
  }

  private async readUpgraded(root: Root, onProgress?: Progress): Promise<FarmData> {
    if (!isKnownFormat(root.format)) {
      throw new KeeperError(
        'Your records were saved by a newer Pipday. Update the app to open them.',
      );
    }
    const layout = await readLayout(this.storage, root);
    const logs = await readShelfLogs(this.storage, shelfOf(layout), { onProgress });
    return migrate({ ...farmOf(layout), logs }, root.format) as FarmData;
  }

  private async commit(
    old: Layout | null,
    farm: Farm,
    logs: LogChanges,
    head: Head,
    onProgress?: Progress,
  ): Promise<Layout> {
    // Documents without a head mean damage, so a new store gets its head before its first document.
    if (this.headText === null && this.nextKey === 0) await this.writeHead(NEW_HEAD);
    const draft = new Draft((count) => (this.nextKey += count) - count);
    const layout = layOut(old, farm, logs, draft);
    await draft.write(this.storage, onProgress);
    await this.writeHead({ ...head, root: rootOf(layout), nextKey: this.nextKey });
    this.layout = layout;
    return layout;
  }

  private async writeHead(head: Head): Promise<void> {
    const text = JSON.stringify(head);
    try {
      await this.storage.setItem(HEAD_KEY, text);
    } catch (error) {
      // iOS caches a value whose write failed, and would save it along with the next write.
      if (this.headText) await this.storage.setItem(HEAD_KEY, this.headText).catch(() => undefined);
      throw error;
    }
    this.head = head;
    this.headText = text;
  }

  /** A failure here loses nothing, and the next launch's sweep tries again. */
  private async discard(keys: number[]): Promise<void> {
    if (keys.length > 0) await this.storage.multiRemove(keys.map(keyName)).catch(() => undefined);
  }
}
