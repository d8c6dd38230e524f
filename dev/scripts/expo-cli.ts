import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');
export const DEV = path.join(ROOT, 'dev');

type Settings = Record<string, string>;

const NO_INTERNET: Settings = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

export function startExpo(cwd: string, args: string[], settings: Settings = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...NO_INTERNET, ...process.env, ...settings },
    stdio: 'inherit',
  });
}

export async function runExpo(cwd: string, args: string[], settings?: Settings): Promise<void> {
  const [code] = await once(startExpo(cwd, args, settings), 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} ended with code ${code}`);
}
