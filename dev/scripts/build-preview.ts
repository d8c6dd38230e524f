import { DEV, runExpo } from './expo-cli';

console.log('Building the preview into dev/dist…');
void runExpo(DEV, ['export', '--platform', 'web', ...process.argv.slice(2)]);
