import { describeError } from './errors';
import { smtpMailer } from './mailer';
import { readSettings } from './settings';
import { startServer } from './start';

const STOP_GRACE_MS = 10_000;

try {
  const settings = readSettings(process.env);
  const app = await startServer(settings, smtpMailer(settings.smtpUrl, settings.mailFrom));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      // Neither a kept-alive connection nor a request that never ends may hold the stop up.
      setInterval(() => app.server.closeIdleConnections(), 100).unref();
      setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS).unref();
      void app.close();
    });
  }
} catch (error) {
  console.error(`The Stories server did not start. ${describeError(error).message}`);
  process.exit(1);
}
