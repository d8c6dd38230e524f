import { KEEPER } from '@/dev/stories/sample-stories';
import { createStoriesClient } from '@/lib/stories/client';
import { createSession } from '@/lib/stories/session';

const api = (token) => createStoriesClient('https://stories.invalid', token);
const answerWith = (respond) =>
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (...request) => respond(...request));

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('sends the token and keeps a bird’s name as text', async () => {
  const fetch = answerWith(() => Response.json({ stories: [], nextCursor: null }));
  await api('secret').feed({ bird: 'Black & gold #2', cursor: '' });
  const [url, { headers }] = fetch.mock.calls[0];
  expect([new URL(url).searchParams.get('bird'), headers.authorization]).toEqual([
    'Black & gold #2',
    'Bearer secret',
  ]);
});

test.each([
  [401, '{"message":"Sign in."}', { kind: 'signedOut' }],
  [403, '{"message":"Not yours."}', { kind: 'refused', message: 'Not yours.' }],
  [404, '{"message":"Gone."}', { kind: 'gone' }],
  [422, '{"message":"Too short."}', { kind: 'refused', message: 'Too short.' }],
  [413, '<h1>Too large</h1>', { kind: 'refused', message: 'That is too large to send.' }],
  [404, '<h1>No such site</h1>', { kind: 'unreachable' }],
  [502, '<h1>Bad gateway</h1>', { kind: 'unreachable' }],
  [200, '<h1>Log in to the hotel Wi-Fi</h1>', { kind: 'unreachable' }],
])('takes %i %s for %o', async (status, body, failure) => {
  answerWith(() => new Response(body, { status }));
  await expect(api(null).feed({})).rejects.toMatchObject(failure);
  await expect(api(null).remove('story')).rejects.toMatchObject(failure);
});

test('gives a call 15 seconds', async () => {
  jest.useFakeTimers();
  answerWith(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => (signal.onabort = () => reject(new Error('fetch failed')))),
  );
  const failed = jest.fn();
  api(null).feed({}).catch(failed);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ kind: 'slow' }));
});

test('signs out only once the server has forgotten the browser too', async () => {
  const session = createSession({ api, signIn: async () => 'secret' });
  answerWith(() => Response.json(KEEPER));
  await session.signIn();

  answerWith(() => Promise.reject(new TypeError('Network request failed')));
  await expect(session.signOut()).rejects.toThrow('cannot be reached');
  expect(session.state.getState().account).toEqual(KEEPER);

  answerWith(() => Response.json({ message: 'Sign in.' }, { status: 401 }));
  await session.signOut();
  expect(session.state.getState()).toEqual({ token: null, account: null });
});
