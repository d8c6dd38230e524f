import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT, runExpo } from '@/dev/scripts/expo-cli';

const folder = mkdtempSync(path.join(tmpdir(), 'pipday-native-'));
const read = (file: string) => readFileSync(path.join(folder, file), 'utf8');
const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, value]) => value).sort();
const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const infoPlist = () => read('ios/Pipday/Info.plist');

beforeAll(async () => {
  for (const name of ['app.config.js', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  await runExpo(folder, ['prebuild', '--no-install']);
});

afterAll(() => rmSync(folder, { recursive: true }));

test('Android asks for what reminders and Stories need, and removes what libraries add', () => {
  const asked = captures(
    manifest(),
    /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g,
  );
  const removed = captures(
    manifest(),
    /<uses-permission android:name="[\w.]+\.(\w+)"[^>]*"remove"/g,
  );
  expect(asked).toEqual(['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
  expect(removed).toEqual([
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS asks only for photos', () => {
  expect(captures(infoPlist(), /<key>NS(\w+)UsageDescription</g)).toEqual(['PhotoLibrary']);
});

test.each(['pipday', 'app.pipday'])('both phones return from sign-in through %s:', (scheme) => {
  expect(manifest()).toContain(`<data android:scheme="${scheme}"/>`);
  expect(captures(infoPlist(), /CFBundleURLSchemes<\/key>([^]*?)<\/array>/g).join()).toContain(
    `<string>${scheme}</string>`,
  );
});

test('Android’s storage cap is raised', () => {
  expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
});

test('records are part of an iPhone’s own backup', () => {
  expect(infoPlist()).toMatch(/<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
});

test('a right-to-left language does not mirror the layout', () => {
  expect(infoPlist()).toMatch(/_supportsRTL<\/key>\s*<false\/>/);
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch(/_supportsRTL"[^>]*>false</);
});
