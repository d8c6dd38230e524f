import type { FastifyReply } from 'fastify';

import { CODE_MINUTES, SESSION_SECONDS } from '../accounts/auth';

const LIFETIMES = {
  /** The bearer token, which makes the next sign-in one tap. */
  session: SESSION_SECONDS,
  /** The address that awaits a code, for those whose browser closes while they read their mail. */
  awaiting: CODE_MINUTES * 60,
};

type Item = keyof typeof LIFETIMES;

export interface BrowserMemory {
  recall(item: Item): string | null;
  keep(item: Item, value: string): void;
  forget(item: Item): void;
}

/** The sign-in pages' signed cookies. No other route reads them. */
export function browserMemory(reply: FastifyReply, publicUrl: string): BrowserMemory {
  const secure = publicUrl.startsWith('https:');
  const options = { path: '/', httpOnly: true, sameSite: 'lax', secure } as const;
  const nameOf = (item: Item): string => `${secure ? '__Host-' : ''}pipday-${item}`;
  return {
    recall: (item) => reply.unsignCookie(reply.request.cookies[nameOf(item)] ?? '').value,
    keep: (item, value) =>
      void reply.setCookie(nameOf(item), value, {
        ...options,
        signed: true,
        maxAge: LIFETIMES[item],
      }),
    forget: (item) => void reply.clearCookie(nameOf(item), options),
  };
}
