import { eq } from 'drizzle-orm';

import { users } from './db/account-tables';
import { openDatabase } from './db/database';
import { describeError } from './errors';

async function run([action, address]: string[], databaseUrl?: string): Promise<string> {
  if (!address || (action !== 'grant' && action !== 'revoke')) {
    throw new Error('Usage: npm run moderator --workspace server -- grant|revoke <email>');
  }
  if (!databaseUrl) throw new Error('DATABASE_URL is missing.');

  const email = address.trim().toLowerCase();
  const moderator = action === 'grant';
  const db = openDatabase(databaseUrl, (error) => console.error(error.message));
  try {
    const { rowCount } = await db.update(users).set({ moderator }).where(eq(users.email, email));
    if (!rowCount) throw new Error(`No account uses ${email}. Ask them to sign in once first.`);
    return `${email} is ${moderator ? 'now' : 'no longer'} a moderator.`;
  } finally {
    await db.$client.end();
  }
}

try {
  console.log(await run(process.argv.slice(2), process.env.DATABASE_URL));
} catch (error) {
  console.error(describeError(error).message);
  process.exitCode = 1;
}
