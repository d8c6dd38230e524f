// The Stories server for development. `npm run dev` starts it and gives it its addresses.
import { describeError } from '../../server/errors';
import { smtpMailer } from '../../server/mailer';
import { readSettings } from '../../server/settings';
import { startServer } from '../../server/start';
import { DATABASE_URL } from '../stories/local-postgres';
import { startMailInbox } from '../stories/mail-inbox';
import { KEEPER, MODERATOR } from '../stories/sample-stories';
import { prepareDatabase } from './prepare-database';

async function start(): Promise<string> {
  try {
    await prepareDatabase();
  } catch (error) {
    return [
      `offline, because PostgreSQL at ${new URL(DATABASE_URL).host} cannot be used (${describeError(error).message}).`,
      'Start PostgreSQL, or set DATABASE_URL=postgres://user:password@host:5432/pipday, and run this again.',
      'The rest of the app works without it.',
    ].join('\n  ');
  }

  const inbox = await startMailInbox((address, code) =>
    console.log(`Sign-in code for ${address}: ${code}`),
  );
  const settings = readSettings({
    AUTH_SECRET: 'for development only, and never for a real server',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Pipday <stories@pipday.test>',
  });
  await startServer(settings, smtpMailer(settings.smtpUrl, settings.mailFrom));
  return `${settings.publicUrl}\n  Sign in as ${KEEPER.email} or ${MODERATOR.email}. Each code is printed here.`;
}

process.on('disconnect', () => process.exit());
const summary = await start().catch((error: unknown) => `offline. ${describeError(error).message}`);
process.send?.(summary);
