import { KeeperError } from '@/lib/errors';

const MESSAGES = {
  unreachable: 'Stories cannot be reached. Check your connection and try again.',
  slow: 'That took too long. Check your connection and try again.',
  signedOut: 'You have been signed out. Sign in again to continue.',
  gone: 'This story is no longer available.',
  refused: 'That did not work. Please try again.',
};

type FailureKind = keyof typeof MESSAGES;

export class StoriesError extends KeeperError {
  readonly kind: FailureKind;

  constructor(kind: FailureKind, message: string = MESSAGES[kind]) {
    super(message);
    this.kind = kind;
  }
}

export function failedAs(kind: FailureKind, error: unknown): boolean {
  return error instanceof StoriesError && error.kind === kind;
}

/** For `catch`: lets one kind of failure pass for success. */
export function allowing(kind: FailureKind): (error: unknown) => void {
  return (error) => {
    if (!failedAs(kind, error)) throw error;
  };
}

/** `message` is the server's own. An answer without one came from a proxy or a Wi-Fi login page. */
export function failureFor(status: number, message: string | undefined): StoriesError {
  if (status === 413) return new StoriesError('refused', message ?? 'That is too large to send.');
  if (message === undefined || status > 500) return new StoriesError('unreachable');
  if (status === 401) return new StoriesError('signedOut');
  return new StoriesError(status === 404 ? 'gone' : 'refused', message);
}
