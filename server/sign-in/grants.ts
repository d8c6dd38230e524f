import { createHash, randomBytes } from 'node:crypto';

import { and, eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';

import { SIGN_IN_CLIENT } from '../../lib/stories/contract';
import type { Session } from '../accounts/auth';
import type { ServerContext } from '../context';
import { grants } from '../db/account-tables';
import { digest } from '../digest';

/** What the app puts in the sign-in address (RFC 6749 and 7636). Every page carries it along. */
export const attemptSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(SIGN_IN_CLIENT.id),
  redirect_uri: z.string(),
  state: z.string().min(1).max(500),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

export const exchangeSchema = z.object({
  grant_type: z.literal('authorization_code'),
  client_id: z.literal(SIGN_IN_CLIENT.id),
  redirect_uri: z.string(),
  code: z.string(),
  code_verifier: z.string().regex(/^[\w.~-]{43,128}$/),
});

export type Attempt = z.infer<typeof attemptSchema>;

/** Gives the address that takes the browser back to the app with a one-minute code. */
export async function issueGrant(
  { db, settings }: ServerContext,
  attempt: Attempt,
  session: Session,
): Promise<string> {
  const code = randomBytes(32).toString('base64url');
  await db.insert(grants).values({
    codeDigest: digest(settings.authSecret, code),
    sessionToken: session.token,
    challenge: attempt.code_challenge,
    redirectUri: attempt.redirect_uri,
    expiresAt: sql`now() + interval '1 minute'`,
  });
  const address = new URL(attempt.redirect_uri);
  address.searchParams.set('code', code);
  address.searchParams.set('state', attempt.state);
  return address.href;
}

/** Gives a bearer token, or null. The code is used up either way. */
export async function redeemGrant(
  { auth, db, settings }: ServerContext,
  exchange: z.infer<typeof exchangeSchema>,
): Promise<string | null> {
  const [grant] = await db
    .delete(grants)
    .where(
      and(
        eq(grants.codeDigest, digest(settings.authSecret, exchange.code)),
        gt(grants.expiresAt, sql`now()`),
      ),
    )
    .returning();
  const challenge = createHash('sha256').update(exchange.code_verifier).digest('base64url');
  return grant?.challenge === challenge && grant.redirectUri === exchange.redirect_uri
    ? auth.bearerToken(grant.sessionToken)
    : null;
}
