import { PRESET_BIRDS } from '@/lib/birds/presets';
import { emptyFarm, emptyLogs } from '@/lib/farm/empty';
import type { Batch, Outcome } from '@/lib/records/batch';
import type { Brooder } from '@/lib/records/brooder';
import type { Farm, FarmData } from '@/lib/records/farm';
import type { Incubator } from '@/lib/records/incubator';
import type { MoneyKind } from '@/lib/records/kinds';
import type { MoneyEntry } from '@/lib/records/money-entry';
import type { Reading } from '@/lib/records/reading';
import type { KeyValueStorage } from '@/lib/services/storage';
import { FarmStore } from '@/lib/store/farm-store';

const NEW_FARM = emptyFarm({ unit: 'C', currency: 'GBP' });

let made = 0;
const nextId = (kind: string) => `${kind}-${++made}`;

export const preset = (id: string) => PRESET_BIRDS.find((bird) => bird.id === id)!;

export const anIncubator = (changes: Partial<Incubator> = {}): Incubator => ({
  id: 'barn',
  name: 'Barn',
  type: 'forcedAir',
  capacity: 48,
  autoTurn: changes.type === 'automatic',
  archived: false,
  ...changes,
});

/** A batch's copy of an incubator. */
export const placedIn = ({ id, type, autoTurn }: Incubator) => ({ id, type, autoTurn });

/** 24 chicken eggs, set on 1 March 2027 in the default incubator. */
export const aBatch = (changes: Partial<Batch> = {}): Batch => ({
  id: nextId('batch'),
  setDate: '2027-03-01',
  eggsSet: 24,
  createdAt: '2027-03-01T09:00:00.000Z',
  bird: preset('chicken'),
  incubator: placedIn(anIncubator()),
  overrides: {},
  candlings: [],
  money: [],
  ticks: [],
  ...changes,
});

export const anOutcome = (changes: Partial<Outcome> = {}): Outcome => ({
  hatched: 20,
  pipped: 0,
  deadInShell: 0,
  clear: 0,
  recordedAt: '2027-03-22T09:00:00.000Z',
  ...changes,
});

/** `amount` is in hundredths. */
export const anEntry = (
  kind: MoneyKind,
  amount: number,
  changes: Partial<MoneyEntry> = {},
): MoneyEntry => ({
  id: nextId('entry'),
  kind,
  amount,
  date: '2027-03-01',
  ...changes,
});

export const aReading = (at: string, tempC: number, humidity?: number): Reading => ({
  id: nextId('reading'),
  at,
  tempC,
  humidity,
});

export const aBrooder = (changes: Partial<Brooder> = {}): Brooder => ({
  id: nextId('brooder'),
  name: 'Shed brooder',
  bird: preset('chicken'),
  startDate: '2027-03-01',
  chicks: 20,
  losses: [],
  checkedOn: [],
  ...changes,
});

type FarmParts = Partial<Omit<Farm, 'settings'>> & {
  settings?: Partial<Farm['settings']>;
  logs?: Partial<FarmData['logs']>;
};

export const aFarm = ({ settings, logs, ...records }: FarmParts = {}): FarmData => ({
  ...NEW_FARM,
  incubators: [anIncubator()],
  ...records,
  settings: { ...NEW_FARM.settings, ...settings },
  logs: { ...emptyLogs(), ...logs },
});

export async function openStore(storage: KeyValueStorage, at = '2027-03-01T09:00:00Z') {
  const store = new FarmStore(storage, () => new Date(at), NEW_FARM);
  await store.open();
  await store.sweep();
  return store;
}
