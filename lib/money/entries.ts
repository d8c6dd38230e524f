import { updateBatch, updateSettings, withoutRecord, withRecord } from '@/lib/farm/edits';
import type { Farm } from '@/lib/records/farm';
import type { MoneyEntry } from '@/lib/records/money-entry';

export function saveEntry(farm: Farm, batchId: string, entry: MoneyEntry): Farm {
  return updateBatch(farm, batchId, ({ money }) => ({ money: withRecord(money, entry) }));
}

/** A new entry's tariff is remembered for the next. Correcting an old one leaves that alone. */
export function addEntry(farm: Farm, batchId: string, entry: MoneyEntry): Farm {
  const added = saveEntry(farm, batchId, entry);
  return entry.power ? updateSettings(added, { tariff: entry.power.tariff }) : added;
}

export function removeEntry(farm: Farm, batchId: string, entryId: string): Farm {
  return updateBatch(farm, batchId, ({ money }) => ({ money: withoutRecord(money, entryId) }));
}
