import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { checksum } from '@/device/checksum';
import { createPhoneDrive } from '@/device/phone-drive';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('@/app.config') },
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  const hash = (algorithm, data) => crypto.createHash(algorithm.replace('-', '')).update(data);
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: crypto.randomFillSync,
    digest: async (algorithm, bytes) => Uint8Array.from(hash(algorithm, bytes).digest()).buffer,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      hash(algorithm, text).digest(encoding),
  };
});

const SCOPE = 'https://www.googleapis.com/auth/drive.file';
const asked = () => new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;
const signIn = async () => (await createPhoneDrive()()).signIn();

function browserReturns(query, state) {
  openAuthSessionAsync.mockImplementation(async (_, redirect) => ({
    type: 'success',
    url: `${redirect}?${query}&state=${state ?? asked().get('state')}`,
  }));
}

function tokenReply(body) {
  global.fetch = jest.fn(async () => ({ headers: new Map(), json: async () => body }));
}

beforeEach(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client',
  });
  browserReturns('code=one-time');
  tokenReply({ access_token: 'token', expires_in: 3599, scope: SCOPE });
});

test('a build with no client id for its platform has no Drive', () => {
  Object.assign(process.env, { [`EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`]: '' });
  expect(createPhoneDrive()).toBeNull();
});

test('signs in with PKCE, one scope and a scheme that the app registers', async () => {
  await signIn();
  const client = { client_id: `${Platform.OS}-client`, redirect_uri: 'app.pipday:/oauthredirect' };
  const [url, { body }] = fetch.mock.lastCall;
  const exchange = Object.fromEntries(new URLSearchParams(body));
  expect(url).toBe('https://oauth2.googleapis.com/token');
  expect(exchange).toEqual({
    ...client,
    grant_type: 'authorization_code',
    code: 'one-time',
    code_verifier: expect.any(String),
  });
  expect(Object.fromEntries(asked())).toMatchObject({
    ...client,
    scope: SCOPE,
    code_challenge: createHash('sha256').update(exchange.code_verifier).digest('base64url'),
  });
  expect(require('@/app.config').scheme).toContain('app.pipday');
});

test.each([
  [
    'a closed browser',
    'not finished',
    () => openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' }),
  ],
  ['a refusal', 'not given access', () => browserReturns('error=access_denied')],
  [
    'an answer to another request',
    'could not sign you in',
    () => browserReturns('code=x', 'other'),
  ],
  ['a spent code', 'could not sign you in', () => tokenReply({ error: 'invalid_grant' })],
  ['a lost connection', 'was lost', () => fetch.mockRejectedValue(new Error('fetch failed'))],
])('%s is explained', async (_, words, arrange) => {
  arrange();
  await expect(signIn()).rejects.toThrow(words);
});

test('checksums are SHA-256 in hex', async () => {
  expect(await checksum(Uint8Array.of(97, 98, 99))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
