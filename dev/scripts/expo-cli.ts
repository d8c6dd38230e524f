import { type ChildProcess, execFile, spawn } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.resolve(__dirname, '../..');
export const DEV = path.join(ROOT, 'dev');

const CLI = require.resolve('expo/bin/cli');

type Settings = Record<string, string>;

function environment(settings?: Settings): NodeJS.ProcessEnv {
  return { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...settings };
}

export function startExpo(cwd: string, args: string[], settings: Settings): ChildProcess {
  return spawn(process.execPath, [CLI, ...args], {
    cwd,
    env: environment(settings),
    stdio: 'inherit',
  });
}

/** Quiet unless it fails, when the error carries Expo's output. */
export async function runExpo(cwd: string, args: string[], settings?: Settings): Promise<void> {
  await promisify(execFile)(process.execPath, [CLI, ...args], { cwd, env: environment(settings) });
}
