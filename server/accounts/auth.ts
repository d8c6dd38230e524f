import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { isAPIError } from 'better-auth/api';
import { makeSignature } from 'better-auth/crypto';
import { betterAuth } from 'better-auth/minimal';
import { bearer } from 'better-auth/plugins/bearer';
import { emailOTP } from 'better-auth/plugins/email-otp';
import { eq } from 'drizzle-orm';

import type { Account } from '../../lib/stories/contract';
import { sessions, users, verifications } from '../db/account-tables';
import type { Database } from '../db/database';
import { digest } from '../digest';
import { Refusal } from '../errors';
import type { Settings } from '../settings';

export const CODE_MINUTES = 10;
export const SESSION_SECONDS = 30 * 24 * 60 * 60;

export interface Session {
  /** As stored. It opens nothing until `bearerToken` has signed it. */
  token: string;
  account: Account;
}

export interface Auth {
  /** Replaces any earlier code for the address. The caller mails it. */
  createCode(email: string): Promise<string>;
  /** Uses the code up and gives a bearer token, making the account if it is new. */
  redeemCode(email: string, code: string): Promise<string>;
  bearerToken(sessionToken: string): Promise<string>;
  findSession(authorization: string | undefined): Promise<Session | null>;
  /** The app and the browser that signed it in share one session, so this signs both out. */
  endSession(session: Session): Promise<void>;
}

const CODE_REFUSALS: Record<string, string> = {
  INVALID_OTP: 'That code is not right. Check the newest email from Pipday.',
  OTP_EXPIRED: 'That code has expired. Ask for a new one.',
  TOO_MANY_ATTEMPTS: 'That code has been tried too many times. Ask for a new one.',
};

/** better-auth as a library. Its own routes stay unmounted, so it offers only what is below. */
export function createAuth(db: Database, { authSecret, publicUrl }: Settings): Auth {
  const { api } = betterAuth({
    baseURL: publicUrl,
    secret: authSecret,
    database: drizzleAdapter(db, {
      provider: 'pg',
      schema: { user: users, session: sessions, verification: verifications },
    }),
    // With no passwords and no other providers, its table of linked accounts is left out.
    advanced: { database: { validateSchema: false } },
    // It would print a failed query together with the token in it.
    logger: { disabled: true },
    telemetry: { enabled: false },
    session: { expiresIn: SESSION_SECONDS, disableSessionRefresh: true },
    user: {
      additionalFields: { moderator: { type: 'boolean', defaultValue: false, input: false } },
    },
    plugins: [
      bearer({ requireSignature: true }),
      emailOTP({
        expiresIn: CODE_MINUTES * 60,
        allowedAttempts: 5,
        storeOTP: { hash: async (code) => digest(authSecret, code) },
        // Through this hook a failed mail would pass for a sent one.
        sendVerificationOTP: () => Promise.reject(new Error('The sign-in page mails the codes')),
      }),
    ],
  });

  async function bearerToken(sessionToken: string): Promise<string> {
    return `${sessionToken}.${await makeSignature(sessionToken, authSecret)}`;
  }

  return {
    bearerToken,
    createCode: (email) => api.createVerificationOTP({ body: { email, type: 'sign-in' } }),

    async redeemCode(email, otp) {
      try {
        const { token } = await api.signInEmailOTP({ body: { email, otp } });
        return await bearerToken(token);
      } catch (error) {
        const message = isAPIError(error) && CODE_REFUSALS[error.body?.code ?? ''];
        throw message ? new Refusal(422, message) : error;
      }
    },

    async findSession(authorization) {
      if (!authorization) return null;
      const found = await api.getSession({ headers: new Headers({ authorization }) });
      if (!found) return null;
      const { id, email, name, moderator } = found.user;
      return { token: found.session.token, account: { id, email, displayName: name, moderator } };
    },

    async endSession({ token }) {
      await db.delete(sessions).where(eq(sessions.token, token));
    },
  };
}
