import { createHash } from 'node:crypto';

import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { openAuthSessionAsync } from 'expo-web-browser';

import { photoShelf } from '@/device/photo-shelf';
import { createStoriesServices } from '@/device/stories-services';
import { disk } from '@/test/phone/doubles/file-system';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { executionEnvironment: 'bare' },
  ExecutionEnvironment: { Bare: 'bare' },
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64' },
  getRandomValues: require('node:crypto').randomFillSync,
  digestStringAsync: async (algorithm, text, { encoding }) =>
    require('node:crypto').createHash(algorithm).update(text).digest(encoding),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const services = createStoriesServices('https://stories.invalid/', photoShelf);

function answerWith(body: object) {
  globalThis.fetch = jest.fn(async () => ({ ok: true, status: 200, json: async () => body }));
}

test('a build with no address has no Stories', () => {
  expect([undefined, ' '].map((address) => createStoriesServices(address, photoShelf))).toEqual([
    null,
    null,
  ]);
});

describe('signing in', () => {
  beforeEach(() => answerWith({ access_token: 'token', token_type: 'Bearer' }));

  test('returns to the app’s own scheme and proves the code with PKCE', async () => {
    openAuthSessionAsync.mockImplementation(async (url) => ({
      type: 'success',
      url: `pipday://sign-in?code=granted&state=${new URL(url).searchParams.get('state')}`,
    }));
    expect(await services.signIn()).toBe('token');

    const [page, returnTo, options] = openAuthSessionAsync.mock.lastCall;
    expect([returnTo, options.showInRecents]).toEqual(['pipday://sign-in', true]);
    const [address, { body }] = fetch.mock.lastCall;
    const form = new URLSearchParams(body);
    expect([address, form.get('code')]).toEqual(['https://stories.invalid/auth/token', 'granted']);
    expect(new URL(page).searchParams.get('code_challenge')).toBe(
      createHash('sha256').update(form.get('code_verifier')).digest('base64url'),
    );
  });

  test.each(['cancel', 'dismiss'])('takes %s for a change of mind', async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });
    expect(await services.signIn()).toBeNull();
  });

  test('refuses an answer to another attempt', async () => {
    openAuthSessionAsync.mockResolvedValue({
      type: 'success',
      url: 'pipday://sign-in?code=planted&state=other',
    });
    await expect(services.signIn()).rejects.toThrow('did not finish');
    expect(fetch).not.toHaveBeenCalled();
  });
});

test('only a plain "not connected" is offline, and a late first answer changes nothing', async () => {
  const remove = jest.fn();
  addNetworkStateListener.mockReturnValue({ remove });
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  const states = [];
  const stop = services.watchNetwork((online) => states.push(online));
  const [announce] = addNetworkStateListener.mock.lastCall;
  [{}, { isConnected: true, isInternetReachable: false }, { isConnected: false }].forEach(announce);
  await getNetworkStateAsync();
  stop();
  expect(states).toEqual([true, true, false]);
  expect(remove).toHaveBeenCalled();
});

describe('photos', () => {
  beforeEach(() =>
    ImageManipulator.manipulate.mockImplementation((uri) => {
      let size = 'whole';
      const saveAsync = async ({ format }) => ({ uri: `${uri}-${size}.${format}` });
      return {
        resize: (to) => (size = Object.entries(to).flat().join('')),
        renderAsync: async () => ({ saveAsync, release() {} }),
        release() {},
      };
    }),
  );

  test('become JPEG, shrunk by their longer side, and no more than were asked for', async () => {
    const sizes = [
      [4032, 3024],
      [3024, 4032],
      [800, 600],
      [800, 600],
    ];
    launchImageLibraryAsync.mockResolvedValue({
      assets: sizes.map(([width, height], n) => ({ uri: `${n}.heic`, width, height })),
    });
    expect(await services.pickPhotos(3)).toEqual([
      '0.heic-width1600.jpeg',
      '1.heic-height1600.jpeg',
      '2.heic-whole.jpeg',
    ]);
  });

  test('are none when the picker is closed', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await services.pickPhotos(3)).toEqual([]);
  });

  test('wait outside the cache, in the form that Expo’s fetch can send', async () => {
    disk.files.set('file:///cache/picked.jpg', Uint8Array.of(255, 216));
    const name = await photoShelf.keep('file:///cache/picked.jpg');
    expect([...disk.files.keys()]).toEqual([`file:///documents/story-photos/${name}`]);
    expect(disk.files.has(await photoShelf.locate(name))).toBe(true);
    expect(await (await photoShelf.read(name)).bytes()).toEqual(Uint8Array.of(255, 216));

    await photoShelf.discard(name);
    await photoShelf.discard(name);
    expect(await photoShelf.read(name)).toBeNull();
  });
});
