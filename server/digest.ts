import { createHmac } from 'node:crypto';

/** Keyed, so that a copy of the database is not enough to guess a code or an address from it. */
export function digest(secret: string, value: string): string {
  return createHmac('sha256', secret).update(`digest:${value}`).digest('base64url');
}
