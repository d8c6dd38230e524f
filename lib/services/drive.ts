import type { OutgoingFile } from '@/lib/services/files';

export interface DriveBackup {
  id: string;
  name: string;
  size: number;
  /** An ISO instant. */
  modifiedTime: string;
}

export interface DrivePage {
  backups: DriveBackup[];
  /** Absent on the last page. */
  nextPageToken?: string;
}

/** The keeper's Google Drive. Each call signs in if it must, and fails with words for the keeper. */
export interface Drive {
  signIn(): Promise<void>;
  /** Forgets the token, so that the next call asks which account to use. */
  signOut(): void;
  upload(file: OutgoingFile): Promise<void>;
  /** Newest first. */
  list(pageToken?: string): Promise<DrivePage>;
  download(backup: DriveBackup): Promise<Uint8Array>;
}

/** Loads the client on first use. */
export type OpenDrive = () => Promise<Drive>;

export interface DriveGrant {
  accessToken: string;
  scopes: string[];
  expiresInSeconds?: number;
}

/** Asks the keeper to sign in to Google and allow this scope. */
export type AskForGrant = (scope: string) => Promise<DriveGrant>;
