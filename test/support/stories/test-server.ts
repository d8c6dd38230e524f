import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';

import { runSql, siblingDatabaseUrl } from '../../../dev/stories/local-postgres';
import { startMailInbox } from '../../../dev/stories/mail-inbox';

type Environment = Record<string, string>;

export const adminSql = (text: string) => runSql(siblingDatabaseUrl('postgres'), text);

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Runs one of the server's entry points with these settings and no others. */
export function runEntry(args: string[], env: Environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], {
    cwd: join(__dirname, '../../../server'),
    env,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  return { child, ended, output: () => output };
}

async function startCopy(env: Environment) {
  const { child, ended, output } = runEntry(['main.ts'], env);
  await new Promise<void>((resolve, reject) => {
    child.stdout.on('data', () => output().includes('listening') && resolve());
    void ended.then(() => reject(new Error(output())));
  });
  return {
    url: `http://localhost:${env.PORT}`,
    output,
    stop() {
      child.kill();
      return ended;
    },
  };
}

/** The production entry, on a database of its own and with a real SMTP inbox. */
export async function startTestServer(settings: Environment = {}, copyCount = 1) {
  const database = `pipday_test_${randomBytes(6).toString('hex')}`;
  await adminSql(`create database ${database}`);
  const databaseUrl = siblingDatabaseUrl(database);
  const inbox = await startMailInbox();
  const ports = await Promise.all(Array.from({ length: copyCount }, freePort));
  const env = {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PUBLIC_URL: `http://localhost:${ports[0]}`,
    AUTH_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Pipday <stories@pipday.test>',
    ...settings,
  };
  const startCopies = () =>
    Promise.all(ports.map((port) => startCopy({ ...env, PORT: String(port) })));
  const stopCopies = () => Promise.all(server.copies.map((copy) => copy.stop()));
  const clearUp = () =>
    Promise.all([inbox.stop(), adminSql(`drop database ${database} with (force)`)]);

  const server = {
    url: `http://localhost:${ports[0]}`,
    publicUrl: env.PUBLIC_URL,
    copies: await startCopies().catch(async (error) => {
      await clearUp();
      throw error;
    }),
    database,
    databaseUrl,
    inbox,
    sql: (text: string, values?: unknown[]) => runSql(databaseUrl, text, values),
    async restart() {
      await stopCopies();
      server.copies = await startCopies();
    },
    async stop() {
      await stopCopies();
      await clearUp();
    },
  };
  return server;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
