/** An error whose message is written for the keeper and can be shown as it is. */
export class KeeperError extends Error {}

export function failureMessage(error: unknown): string {
  return error instanceof KeeperError ? error.message : 'Something went wrong. Please try again.';
}
