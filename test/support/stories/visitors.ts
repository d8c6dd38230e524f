import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { TestServer } from './test-server';

let visitorCount = 0;

export const newEmail = () => `${randomUUID()}@pipday.test`;

/** Walks the sign-in pages as a browser would, from a network of its own behind a proxy. */
export function browserAt(server: TestServer, overrides: Record<string, string> = {}) {
  const verifier = randomBytes(32).toString('base64url');
  const attempt = {
    response_type: 'code',
    client_id: 'pipday',
    redirect_uri: 'pipday://sign-in',
    state: randomUUID(),
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...overrides,
  };
  const cookies = new Map<string, string>();
  const network = `2001:db8:${++visitorCount}::1`;

  async function send(form?: Record<string, string>, headers: Record<string, string> = {}) {
    const response = await fetch(`${server.url}/auth/authorize?${new URLSearchParams(attempt)}`, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      redirect: 'manual',
      headers: {
        origin: server.publicUrl,
        cookie: [...cookies.values()].join('; '),
        'x-forwarded-for': network,
        ...headers,
      },
    });
    for (const line of response.headers.getSetCookie())
      cookies.set(line.split('=')[0], line.split(';')[0]);
    const location = response.headers.get('location');
    if (location?.startsWith('/')) return send();
    return {
      status: response.status,
      headers: response.headers,
      location,
      page: await response.text(),
    };
  }

  async function enterMailedCode(email: string) {
    await send({ step: 'email', email });
    return send({ step: 'code', email, code: server.inbox.codesFor(email).at(-1) });
  }

  async function exchange(location: string, changes: Record<string, string> = {}) {
    return callerAt(server.url)(
      'POST',
      '/auth/token',
      new URLSearchParams({
        grant_type: 'authorization_code',
        client_id: attempt.client_id,
        redirect_uri: attempt.redirect_uri,
        code: new URL(location).searchParams.get('code'),
        code_verifier: verifier,
        ...changes,
      }),
    );
  }

  return { attempt, send, enterMailedCode, exchange };
}

export function callerAt(url: string, token?: string) {
  return async (method: string, path: string, body?: object) => {
    const isJson = body && !(body instanceof FormData || body instanceof URLSearchParams);
    const response = await fetch(new URL(path, url), {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const json = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: json ? JSON.parse(String(bytes)) : bytes,
    };
  };
}

export const STORY = {
  title: 'A good hatch',
  body: 'Twenty of twenty-four hatched on day 21.',
  birdName: 'Chicken',
};

export async function signUp(
  server: TestServer,
  { displayName = 'Robin', email = newEmail(), moderator = false } = {},
) {
  const browser = browserAt(server);
  await browser.enterMailedCode(email);
  const { location } = await browser.send({ step: 'name', displayName });
  const token = (await browser.exchange(location)).body.access_token;
  if (moderator) await server.sql('update users set moderator = true where email = $1', [email]);
  const call = callerAt(server.url, token);

  return {
    email,
    token,
    browser,
    call,
    post: async (changes = {}) =>
      (await call('POST', `/stories/${randomUUID()}`, { ...STORY, ...changes })).body,
    upload(...images: Buffer[]) {
      const form = new FormData();
      for (const image of images)
        form.append('photos', new Blob([image], { type: 'image/jpeg' }), 'photo.jpg');
      return call('POST', '/media', form);
    },
  };
}
