import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { callerAt, signUp, STORY } from '../support/stories/visitors';
import { plainImage, serve } from './serve';

const ROLES = ['a stranger', 'another keeper', 'the author', 'a moderator'];

const RULES: [route: string, statusByRole: number[], state?: 'hidden' | 'new'][] = [
  ['GET /health', [200, 200, 200, 200]],
  ['GET /stories', [200, 200, 200, 200]],
  ['GET /stories/{id}', [200, 200, 200, 200]],
  ['GET /stories/{id}', [404, 404, 200, 200], 'hidden'],
  ['POST /stories/{id}', [401, 201, 201, 201], 'new'],
  ['POST /stories/{id}', [401, 403, 200, 403]],
  ['PUT /stories/{id}', [401, 403, 200, 403]],
  ['PUT /stories/{id}', [401, 404, 404, 404], 'new'],
  ['DELETE /stories/{id}', [401, 403, 204, 403]],
  ['POST /stories/{id}/report', [401, 204, 403, 204]],
  ['POST /stories/{id}/report', [401, 404, 404, 404], 'new'],
  ['POST /stories/{id}/hide', [401, 403, 403, 200]],
  ['POST /stories/{id}/hide', [401, 403, 403, 404], 'new'],
  ['POST /stories/{id}/restore', [401, 403, 403, 200], 'hidden'],
  ['GET /moderation/stories', [401, 403, 403, 200]],
  ['POST /media', [401, 201, 201, 201]],
  ['GET /media/{id}', [200, 200, 200, 200]],
  ['GET /media/{id}', [404, 404, 200, 200], 'hidden'],
  ['GET /media/{id}/thumbnail', [200, 200, 200, 200]],
  ['GET /media/{id}/thumbnail', [404, 404, 200, 200], 'hidden'],
  ['GET /account', [401, 200, 200, 200]],
  ['PUT /account', [401, 200, 200, 200]],
  ['DELETE /account', [401, 204, 204, 204]],
  ['POST /auth/sign-out', [401, 204, 204, 204]],
  ['GET /auth/authorize', [400, 400, 400, 400]],
  ['POST /auth/token', [400, 400, 400, 400]],
];

describe('who may do what', () => {
  const { server, stranger } = serve();

  for (const [route, statuses, state] of RULES) {
    it(`${route}${state ? ` (${state} story)` : ''}`, async () => {
      const [method, pattern] = route.split(' ');
      const [keeper, author, moderator] = await Promise.all(
        [false, false, true].map((flag) => signUp(server, { moderator: flag })),
      );
      const image = await plainImage().toBuffer();
      const form = new FormData();
      form.append('photos', new Blob([image]));
      const body = {
        'POST /stories/{id}': STORY,
        'PUT /stories/{id}': STORY,
        'PUT /account': { displayName: 'Wren' },
        'POST /media': form,
      }[route];

      for (const [role, call] of [stranger, keeper.call, moderator.call, author.call].entries()) {
        // The author goes last, because some routes end the author's account.
        const column = [0, 1, 3, 2][role];
        const story = await author.post({ photoUrls: (await author.upload(image)).body.urls });
        if (state === 'hidden') await moderator.call('POST', `/stories/${story.id}/hide`);
        const path = pattern
          .replace('/media/{id}', story.photoUrls[0])
          .replace('{id}', state === 'new' ? randomUUID() : story.id);
        assert.equal((await call(method, path, body)).status, statuses[column], ROLES[column]);
      }
    });
  }

  it('the table above covers every route in the OpenAPI document', async () => {
    const { paths } = (await stranger('GET', '/openapi.json')).body;
    const described = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );
    assert.deepEqual(new Set(described), new Set(RULES.map(([route]) => route)));
    const { requestBody, security } = paths['/stories/{id}'].put;
    assert.equal(requestBody.content['application/json'].schema.properties.title.maxLength, 80);
    assert.deepEqual(security, [{ bearer: [] }]);
  });

  it('a token copied from the database opens nothing', async () => {
    const { token } = await signUp(server);
    const [stored] = token.split('.');
    assert.equal((await server.sql('select from sessions where token = $1', [stored])).length, 1);
    for (const forged of [stored, `${stored}.`, `${stored}.${'A'.repeat(43)}=`]) {
      assert.equal((await callerAt(server.url, forged)('GET', '/account')).status, 401);
    }
  });

  it('author and moderator come only from the token', async () => {
    const keeper = await signUp(server);
    await keeper.call('PUT', '/account', { displayName: 'Wren', moderator: true });
    const account = (await keeper.call('GET', '/account')).body;
    assert.equal(account.moderator, false);
    const story = await keeper.post({
      authorId: 'x',
      authorDisplayName: 'X',
      reportCount: -9,
      createdAt: '2099-01-01T00:00:00Z',
    });
    assert.deepEqual(
      [story.authorId, story.authorDisplayName, story.reportCount],
      [account.id, 'Wren', 0],
    );
    assert.ok(story.createdAt < '2099');
  });
});
