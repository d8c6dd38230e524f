import { KeeperError } from '@/lib/errors';

const MESSAGES = {
  cancelled: 'Signing in to Google was not finished.',
  signInFailed: 'Google could not sign you in. Please try again.',
  tokenRefused: 'Google did not accept your sign-in. Try again to sign in afresh.',
  scopeDeclined:
    'Pipday was not given access to Google Drive. Try again and allow it: Pipday sees only the backups that it makes.',
  full: 'Your Google Drive is full. Free some space there, or save a backup file instead.',
  rateLimited: 'Google Drive is getting too many requests. Wait a few minutes, then try again.',
  serverFault: 'Google Drive is having trouble at the moment. Try again later.',
  disconnected: 'The connection to Google Drive was lost. Check your internet, then try again.',
  slow: 'Google Drive took too long to answer. Try again on a better connection.',
  missing: 'That backup is no longer in your Google Drive.',
  unexpected: 'Google Drive turned the request down. Try again later, or use a backup file.',
};

export type DriveFailure = keyof typeof MESSAGES;

export class DriveError extends KeeperError {
  constructor(
    readonly failure: DriveFailure,
    options?: ErrorOptions,
  ) {
    super(MESSAGES[failure], options);
  }
}
