import { normalizeIP } from '@fastify/rate-limit';
import { sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { ServerContext } from './context';
import { rateCounts } from './db/account-tables';
import { digest } from './digest';
import { Refusal } from './errors';

const RATE_LIMITS = {
  codesToAddress: { max: 5, minutes: 15, what: 'codes have been sent to this address' },
  codesToAddressDaily: { max: 20, minutes: 24 * 60, what: 'codes have been sent to this address' },
  codesFromNetwork: { max: 30, minutes: 60, what: 'codes have been asked for from your network' },
  guessesFromNetwork: { max: 100, minutes: 60, what: 'codes have been tried from your network' },
  changes: { max: 60, minutes: 60, what: 'changes have been made from this account' },
  uploads: { max: 30, minutes: 60, what: 'photos have been sent from this account' },
  reports: { max: 30, minutes: 60, what: 'reports have been made from this account' },
};

/** The caller's address. One household holds a whole IPv6 /64, so that counts as one. */
export function networkOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

function inWords(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  const words = new Intl.RelativeTimeFormat('en');
  return minutes > 90
    ? words.format(Math.ceil(minutes / 60), 'hour')
    : words.format(minutes, 'minute');
}

/** Counts one use in the database, where every copy of the server sees it, and refuses past the limit. */
export async function countUse(
  { db, settings }: ServerContext,
  limit: keyof typeof RATE_LIMITS,
  subject: string,
): Promise<void> {
  const { max, minutes, what } = RATE_LIMITS[limit];
  const { count, expiresAt } = rateCounts;
  const [used] = await db
    .insert(rateCounts)
    .values({
      key: `${limit}:${digest(settings.authSecret, subject)}`,
      count: 1,
      expiresAt: sql`now() + make_interval(mins => ${minutes})`,
    })
    .onConflictDoUpdate({
      target: rateCounts.key,
      set: {
        count: sql`case when ${expiresAt} > now() then ${count} + 1 else 1 end`,
        expiresAt: sql`case when ${expiresAt} > now() then ${expiresAt} else excluded.expires_at end`,
      },
    })
    .returning({ count, wait: sql<number>`ceil(extract(epoch from ${expiresAt} - now()))::int` });
  if (used && used.count > max) {
    throw new Refusal(429, `Too many ${what}. Try again ${inWords(used.wait)}.`, {
      'retry-after': String(used.wait),
    });
  }
}
