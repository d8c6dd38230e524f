import { DEV, runExpo } from './expo-cli';

void runExpo(DEV, ['export', '--platform', 'web', ...process.argv.slice(2)]);
