import { createStore, type StoreApi } from 'zustand/vanilla';

import { KeeperError } from '@/lib/errors';
import { emptyLogs } from '@/lib/farm/empty';
import type { Progress } from '@/lib/progress';
import type { Farm, FarmData, LogEntry, LogsByBatch } from '@/lib/records/farm';
import type { LogKind } from '@/lib/records/kinds';
import type { KeyValueStorage } from '@/lib/services/storage';
import { farmOf, type LogChanges, readShelfLogs, shelfOf } from '@/lib/store/layout';
import { type History, Vault } from '@/lib/store/vault';

const NOT_READ = 'Your records could not be read from this phone’s storage.';
const NOT_SAVED = 'This could not be saved. Check that the phone has free space, then try again.';

export interface FarmState {
  /** While `unreadable`, `farm` means nothing and only a restore may write. */
  phase: 'loading' | 'ready' | 'unreadable';
  /** Why the store is unreadable, for the keeper. */
  problem?: string;
  farm: Farm;
  /** Only the logs that a screen has asked for. */
  logs: FarmData['logs'];
  history: History;
  /** False until the first save: a new install, or a store that the system wiped. */
  everSaved: boolean;
}

function worded(error: unknown, message: string): KeeperError {
  return error instanceof KeeperError ? error : new KeeperError(message, { cause: error });
}

/** The keeper's records. State changes only after storage has taken the write. */
export class FarmStore {
  readonly state: StoreApi<FarmState>;
  private readonly vault: Vault;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly now: () => Date,
    private readonly newFarm: Farm,
  ) {
    this.vault = new Vault(storage);
    this.state = createStore<FarmState>(() => ({ ...this.openedState(), phase: 'loading' }));
  }

  /** Never rejects: the outcome is the state's phase. Call it again to retry. */
  open(): Promise<void> {
    return this.inTurn(NOT_READ, () => this.load());
  }

  /** Gives back the room that a change took before it was cut off. Never rejects. */
  sweep(): Promise<void> {
    return this.inTurn(NOT_READ, async () => {
      if (this.ready) await this.vault.sweep();
    });
  }

  /** `edit` is given the latest farm, and may refuse by throwing a KeeperError. */
  change(edit: (farm: Farm) => Farm): Promise<void> {
    return this.inTurn(NOT_SAVED, async () => this.save(edit(await this.latestFarm()), {}));
  }

  /** Edits one kind of log for one batch or several, as one change. */
  changeLogs<K extends LogKind>(
    kind: K,
    batchIds: readonly string[],
    edit: (entries: LogEntry<K>[], batchId: string) => LogEntry<K>[],
  ): Promise<void> {
    return this.inTurn(NOT_SAVED, async () => {
      const farm = await this.latestFarm();
      const before = await this.cachedLogs(kind, batchIds);
      const after = Object.fromEntries(batchIds.map((id) => [id, edit(before[id] ?? [], id)]));
      await this.save(farm, { [kind]: after });
      this.remember(kind, after);
    });
  }

  /** Brings these logs into the state. */
  async loadLogs(kind: LogKind, batchIds: readonly string[]): Promise<void> {
    await this.inTurn(NOT_READ, () => this.cachedLogs(kind, batchIds));
  }

  /** Reads logs without keeping them in memory, for exports. */
  readLogs<K extends LogKind>(
    kind: K,
    batchIds: readonly string[],
    onProgress?: Progress,
  ): Promise<LogsByBatch<K>> {
    return this.inTurn(NOT_READ, () => this.storedLogs(kind, batchIds, onProgress));
  }

  readAll(onProgress?: Progress): Promise<FarmData> {
    return this.inTurn(NOT_READ, async () => ({
      ...(await this.latestFarm()),
      logs: await readShelfLogs(this.storage, shelfOf(this.vault.layout), { onProgress }),
    }));
  }

  /** What the last restore set aside. There is some when `history.replacedAt` is set. */
  readReplaced(onProgress?: Progress): Promise<FarmData> {
    return this.inTurn(NOT_READ, () => this.vault.readReplaced(onProgress));
  }

  /** Restores checked data in one switch. */
  replaceAll(data: FarmData, onProgress?: Progress): Promise<void> {
    return this.inTurn(NOT_SAVED, async () => {
      // If the old farm can be read after all, it is set aside rather than lost.
      if (!this.ready || (await this.vault.changedElsewhere())) await this.load();
      if (this.ready) await this.vault.sweep();
      await this.vault.replace(data, this.now().toISOString(), onProgress);
      this.state.setState(this.openedState(), true);
    });
  }

  private get ready(): boolean {
    return this.state.getState().phase === 'ready';
  }

  private inTurn<T>(failure: string, job: () => Promise<T>): Promise<T> {
    const result = this.queue.then(job);
    this.queue = result.catch(() => undefined);
    return result.catch((error: unknown) => Promise.reject(worded(error, failure)));
  }

  private openedState(): FarmState {
    const { layout, history } = this.vault;
    const farm = layout ? farmOf(layout) : this.newFarm;
    return { phase: 'ready', farm, logs: emptyLogs(), history, everSaved: layout !== null };
  }

  private async load(): Promise<void> {
    try {
      await this.vault.load();
      this.state.setState(this.openedState(), true);
    } catch (error) {
      this.state.setState({ phase: 'unreadable', problem: worded(error, NOT_READ).message });
    }
  }

  private async latestFarm(): Promise<Farm> {
    if (this.ready && (await this.vault.changedElsewhere())) await this.load();
    if (!this.ready) throw new KeeperError(NOT_READ);
    return this.state.getState().farm;
  }

  private async save(farm: Farm, logs: LogChanges): Promise<void> {
    const before = this.state.getState();
    // The schemas are large, and start-up does not need them.
    const { checkChange } = await import('@/lib/store/check-change');
    checkChange(before.farm, farm, logs);
    const at = this.now().toISOString();
    const onlySettings =
      farm.settings !== before.farm.settings && farm.batches === before.farm.batches;
    const history = onlySettings
      ? before.history
      : { firstChangedAt: at, ...before.history, lastChangedAt: at };
    await this.vault.save(farm, logs, history);
    this.state.setState({ farm, history, everSaved: true });
  }

  private async storedLogs<K extends LogKind>(
    kind: K,
    batchIds: readonly string[],
    onProgress?: Progress,
  ): Promise<LogsByBatch<K>> {
    const wanted = new Set(batchIds);
    const shelf = shelfOf(this.vault.layout).filter(({ batch }) => wanted.has(batch.id));
    const logs = await readShelfLogs(this.storage, shelf, { only: kind, onProgress });
    return Object.fromEntries(batchIds.map((id) => [id, logs[kind][id] ?? []]));
  }

  private async cachedLogs<K extends LogKind>(
    kind: K,
    batchIds: readonly string[],
  ): Promise<LogsByBatch<K>> {
    const missing = batchIds.filter((id) => !this.state.getState().logs[kind][id]);
    if (missing.length > 0) this.remember(kind, await this.storedLogs(kind, missing));
    return this.state.getState().logs[kind];
  }

  private remember<K extends LogKind>(kind: K, byBatch: LogsByBatch<K>): void {
    this.state.setState(({ logs }) => ({
      logs: { ...logs, [kind]: { ...logs[kind], ...byBatch } },
    }));
  }
}
