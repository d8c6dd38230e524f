import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT, runExpo } from './expo-cli';

const OUTPUT = path.join(ROOT, '.cache', 'bundles');
const PLATFORMS = ['android', 'ios'];

async function bundledFiles(platform: string): Promise<string[]> {
  const folder = path.join(OUTPUT, '_expo', 'static', 'js', platform);
  const files: string[] = [];
  for (const name of (await readdir(folder)).filter((file) => file.endsWith('.map'))) {
    const map: { sources: string[] } = JSON.parse(await readFile(path.join(folder, name), 'utf8'));
    files.push(...map.sources);
  }
  return files;
}

async function main(): Promise<void> {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(ROOT, [
    'export',
    ...platformFlags,
    '--no-bytecode',
    '--output-dir',
    OUTPUT,
    '--source-maps',
  ]);

  for (const platform of PLATFORMS) {
    const files = await bundledFiles(platform);
    if (!files.includes('/index.ts')) throw new Error(`The ${platform} bundle lacks index.ts`);
    const strays = files.filter((file) => /^\/(dev|test|server)\//.test(file));
    if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
    console.log(`${platform}: ${files.length} files, none from dev/, test/ or server/`);
  }
}

void main();
