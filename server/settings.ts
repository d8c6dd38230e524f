import { z } from 'zod';

import { SIGN_IN_CLIENT } from '../lib/stories/contract';

export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  /** The origin that phones call, with no closing slash. */
  publicUrl: string;
  authSecret: string;
  smtpUrl: string;
  mailFrom: string;
  redirectUris: string[];
  trustedProxies: string[];
  logLevel: string;
}

function expected(what: string): { error: (issue: { input?: unknown }) => string } {
  return {
    error: ({ input }) => (input === undefined ? `is missing: give ${what}` : `must be ${what}`),
  };
}

function list(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

const environmentSchema = z.object({
  DATABASE_URL: z.string(expected('a postgres:// address')).regex(/^postgres(ql)?:\/\//),
  PORT: z
    .string(expected('a port number'))
    .refine((port) => /^\d+$/.test(port) && Number(port) < 2 ** 16, expected('a port number')),
  PUBLIC_URL: z
    .url({ ...expected('an http(s):// address'), protocol: /^https?$/, abort: true })
    .refine((url) => new URL(url).pathname === '/', expected('an address with no path')),
  AUTH_SECRET: z.string(expected('at least 32 random characters')).min(32),
  SMTP_URL: z.url({ ...expected('an smtp(s):// address'), protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(expected('the address that sends sign-in codes')).includes('@'),
  HOST: z.string().default('0.0.0.0'),
  REDIRECT_URIS: z
    .string()
    .default(SIGN_IN_CLIENT.redirectUri)
    .transform(list)
    .refine(
      (uris) => uris.every((uri) => URL.canParse(uri)),
      expected('a list of whole addresses'),
    ),
  // A proxy sits on a private network, and a caller from the internet cannot pose as one there.
  TRUSTED_PROXIES: z.string().default('loopback, linklocal, uniquelocal').transform(list),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], expected('debug, info, warn or error'))
    .default('info'),
});

/** Throws one error that names every setting that is missing or wrong, and quotes no value. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const lines = error.issues.map(({ path, message }) => `  ${String(path[0])} ${message}.`);
    throw new Error(['Check these settings:', ...lines].join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: Number(data.PORT),
    publicUrl: new URL(data.PUBLIC_URL).origin,
    authSecret: data.AUTH_SECRET,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    redirectUris: data.REDIRECT_URIS,
    trustedProxies: data.TRUSTED_PROXIES.filter((proxy) => proxy !== 'none'),
    logLevel: data.LOG_LEVEL,
  };
}
