import { randomFillSync, subtle } from 'node:crypto';

import { phoneStorage } from './doubles/async-storage';
import { disk, fileSystemModule } from './doubles/file-system';
import { centre, notificationsModule } from './doubles/notifications';

jest.doMock('@react-native-async-storage/async-storage', () => phoneStorage);
jest.doMock('expo-file-system', () => fileSystemModule);
jest.doMock('expo-notifications', () => notificationsModule);
jest.doMock('expo-font', () => ({ isLoaded: () => true }));
jest.doMock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm: string, bytes: Uint8Array) => subtle.digest(algorithm, bytes),
  getRandomValues: randomFillSync,
}));
jest.doMock('expo-localization', () => ({
  getLocales: () => [
    {
      languageTag: 'en-GB',
      decimalSeparator: '.',
      currencyCode: 'GBP',
      temperatureUnit: 'celsius',
    },
  ],
}));
jest.doMock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  phoneStorage.values.clear();
  disk.reset();
  centre.reset();
});
