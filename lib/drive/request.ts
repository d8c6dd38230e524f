import { z } from 'zod';

import { DriveError, type DriveFailure } from '@/lib/drive/failures';
import { withinTimeLimit } from '@/lib/time-limit';

const TIME_LIMIT_MS = 30_000;
/** A transfer gets the time that it would need at 10 KB a second. */
const SLOWEST_BYTES_PER_MS = 10;

const errorSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

const FAILURE_BY_REASON = new Map<string | undefined, DriveFailure>([
  ['storageQuotaExceeded', 'full'],
  ['userRateLimitExceeded', 'rateLimited'],
  ['rateLimitExceeded', 'rateLimited'],
  ['insufficientPermissions', 'scopeDeclined'],
  ['notFound', 'missing'],
]);

async function failureOf(response: Response): Promise<DriveFailure> {
  if (response.status === 401) return 'tokenRefused';
  if (response.status === 429) return 'rateLimited';
  if (response.status >= 500) return 'serverFault';
  // An upload of which only part arrived.
  if (response.status === 308) return 'disconnected';
  const body = errorSchema.safeParse(await response.json().catch(() => null));
  return FAILURE_BY_REASON.get(body.data?.error.errors[0]?.reason) ?? 'unexpected';
}

/** Gives up on a call to Google that hangs, and words a connection that breaks. */
export function reachGoogle<T>(call: (signal: AbortSignal) => Promise<T>, size = 0): Promise<T> {
  const limitMs = TIME_LIMIT_MS + size / SLOWEST_BYTES_PER_MS;
  return withinTimeLimit(limitMs, () => new DriveError('slow'), call).catch((cause: unknown) => {
    throw cause instanceof DriveError ? cause : new DriveError('disconnected', { cause });
  });
}

interface DriveRequest<T> {
  url: string;
  token: string;
  method?: 'POST' | 'PUT';
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  /** The bytes to be moved, when they are many. */
  size?: number;
  read: (response: Response) => T | Promise<T>;
}

export function sendToDrive<T>({
  url,
  token,
  method,
  headers,
  body,
  size,
  read,
}: DriveRequest<T>): Promise<T> {
  return reachGoogle(async (signal) => {
    const response = await fetch(url, {
      method,
      headers: { ...headers, Authorization: `Bearer ${token}` },
      body: body as BodyInit | undefined,
      signal,
    });
    if (![200, 201].includes(response.status)) throw new DriveError(await failureOf(response));
    return read(response);
  }, size);
}
