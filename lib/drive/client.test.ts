import { once } from 'node:events';
import { createServer } from 'node:http';

import { DriveApi } from '@/dev/drive/drive-api';
import { createDriveClient } from '@/lib/drive/client';
import { reachGoogle } from '@/lib/drive/request';

const file = { name: 'backup.zip', mimeType: 'application/zip', bytes: Uint8Array.of(80, 0, 255) };
let api, server, drive, askForGrant, handle;

beforeEach(async () => {
  api = new DriveApi();
  handle = jest.fn((request, response) => api.handle(request, response));
  server = createServer(handle).listen(0, '127.0.0.1');
  await once(server, 'listening');
  askForGrant = jest.fn(async (scope) => {
    const accessToken = `token-${askForGrant.mock.calls.length}`;
    api.tokens.add(accessToken);
    return { accessToken, scopes: [scope], expiresInSeconds: 3600 };
  });
  drive = createDriveClient(`http://127.0.0.1:${server.address().port}`, {
    askForGrant,
    backoffMs: 1,
  });
});

afterEach(() => {
  jest.useRealTimers();
  server.close().closeAllConnections();
});

test('uploads, lists and downloads on one sign-in, for the app’s own files only', async () => {
  await drive.upload(file);
  const { backups } = await drive.list();
  expect(backups).toMatchObject([{ name: 'backup.zip', size: 3 }]);
  expect(await drive.download(backups[0])).toEqual(file.bytes);
  expect(askForGrant.mock.calls).toEqual([['https://www.googleapis.com/auth/drive.file']]);
  await expect(drive.download({ id: 'gone', size: 3 })).rejects.toThrow('no longer in');
});

test('lists in pages, newest first, without the bin', async () => {
  for (let day = 1; day <= 25; day++) {
    const modifiedTime = new Date(2027, 0, day).toISOString();
    api.files.push({ ...file, id: String(day), modifiedTime, trashed: day === 25 });
  }
  const first = await drive.list();
  const last = await drive.list(first.nextPageToken);
  expect(first.backups[0].id).toBe('24');
  expect(last.backups.map(({ id }) => id)).toEqual(['4', '3', '2', '1']);
  expect(last.nextPageToken).toBeUndefined();
});

test.each([
  ['refused-token', /did not accept your sign-in/, 2],
  ['scope-withdrawn', /not given access/, 1],
  ['full', /Drive is full/, 2],
  ['rate-limit', /too many requests/, 4],
  ['too-many-requests', /too many requests/, 4],
  ['server-fault', /having trouble/, 4],
  ['dropped', /connection to Google Drive was lost/, 2],
])('the fault %s gets its own message', async (fault, message, requests) => {
  api.fault = fault;
  await expect(drive.upload(file)).rejects.toThrow(message);
  expect(handle).toHaveBeenCalledTimes(requests);
  expect(api.files).toEqual([]);
});

test('gets past a brief rate limit and a revoked token', async () => {
  await drive.signIn();
  api.tokens.clear();
  handle.mockImplementationOnce((_, response) => response.writeHead(429).end());
  await drive.upload(file);
  expect(api.files).toHaveLength(1);
  expect(askForGrant).toHaveBeenCalledTimes(2);
});

test('sends nothing when the scope was declined', async () => {
  askForGrant.mockResolvedValueOnce({ accessToken: 'token', scopes: ['openid'] });
  await expect(drive.upload(file)).rejects.toThrow('not given access');
  expect(handle).not.toHaveBeenCalled();
});

test('does not upload to an address outside the API', async () => {
  const Location = `http://localhost:${server.address().port}/elsewhere`;
  handle.mockImplementationOnce((_, response) => response.writeHead(200, { Location }).end());
  await expect(drive.upload(file)).rejects.toThrow('turned the request down');
  expect(handle).toHaveBeenCalledTimes(1);
});

test('gives up on a call that never answers', async () => {
  jest.useFakeTimers();
  const call = reachGoogle(() => new Promise(() => undefined));
  jest.advanceTimersByTime(30_000);
  await expect(call).rejects.toThrow('took too long');
});
