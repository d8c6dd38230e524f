import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { companions, type PreviewAddress, type RunningCompanion } from './companions';
import { DEV, startExpo } from './expo-cli';

function localNetworkHost(): string {
  const host =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!host) throw new Error('--lan needs this computer to be on a network.');
  return host;
}

/** The app works offline, so it is still worth opening when a companion cannot start. */
async function startCompanions(preview: PreviewAddress): Promise<RunningCompanion[]> {
  const running: RunningCompanion[] = [];
  for (const { name, start } of companions) {
    try {
      const companion = await start(preview);
      running.push(companion);
      console.log(`${name}: ${companion.summary}`);
    } catch (error) {
      console.error(`${name} did not start, so the app runs without it.\n  ${error}`);
    }
  }
  return running;
}

async function main(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'boolean' }, 'app-only': { type: 'boolean' } },
  });
  const port = Number(process.env.PORT ?? 8081);
  const host = flags.lan ? localNetworkHost() : 'localhost';
  const origin = `http://localhost:${port}`;
  const running = flags['app-only'] ? [] : await startCompanions({ host, port, origin });
  console.log(`Pipday: ${origin}\nWith a sample farm: ${origin}/?demo\n`);

  // Unless headless, Expo prints a QR code, downloads DevTools and announces itself on the network.
  const reach = flags.lan
    ? { REACT_NATIVE_PACKAGER_HOSTNAME: host }
    : { EXPO_UNSTABLE_HEADLESS: '1' };
  const expo = startExpo(
    DEV,
    ['start', flags.lan ? '--lan' : '--localhost', '--port', String(port)],
    Object.assign({}, reach, ...running.map((companion) => companion.settings)),
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

  const [code] = await once(expo, 'exit');
  await Promise.all(running.map((companion) => companion.stop()));
  process.exit(code ?? 0);
}

void main();
