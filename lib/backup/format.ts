import { KeeperError } from '@/lib/errors';
import type { FarmData } from '@/lib/records/farm';

export const MANIFEST_NAME = 'pipday-backup.json';
export const SIZE_LIMIT_MB = 250;
/** Holds for the file, and again for what it unpacks to. */
export const SIZE_LIMIT = SIZE_LIMIT_MB * 1_000_000;

export interface Backup {
  /** An ISO instant. */
  createdAt: string;
  data: FarmData;
}

export interface Manifest {
  format: number;
  parts: { name: string; size: number; sha256: string }[];
}

/** A file that will not be restored. The message is the reason. */
export class BackupRefusal extends KeeperError {}

export function refuseIfTooLarge(size: number): void {
  if (size > SIZE_LIMIT) {
    throw new BackupRefusal(`It is larger than the ${SIZE_LIMIT_MB} MB that a backup can be.`);
  }
}
