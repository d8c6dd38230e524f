import { z } from 'zod';

import { type AccessOptions, DriveAccess } from '@/lib/drive/access';
import { DriveError } from '@/lib/drive/failures';
import { sendToDrive } from '@/lib/drive/request';
import type { Drive, DriveBackup, DrivePage } from '@/lib/services/drive';
import type { OutgoingFile } from '@/lib/services/files';

const PAGE_SIZE = 20;

const pageSchema = z.object({
  nextPageToken: z.string().optional(),
  files: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      // Google writes 64-bit numbers as text.
      size: z.coerce.number().default(0),
      modifiedTime: z.iso.datetime({ offset: true }),
    }),
  ),
});

/** A session of its own each time: phones differ in how they report a part-finished one. */
async function upload(
  api: string,
  token: string,
  { name, mimeType, bytes }: OutgoingFile,
): Promise<void> {
  const session = await sendToDrive({
    url: `${api}/upload/drive/v3/files?uploadType=resumable`,
    token,
    method: 'POST',
    headers: {
      'Content-Type': 'application/json; charset=UTF-8',
      'X-Upload-Content-Type': mimeType,
      'X-Upload-Content-Length': String(bytes.length),
    },
    body: JSON.stringify({ name, mimeType }),
    read: (response) => response.headers.get('Location'),
  });
  // The records and the token go to Drive and nowhere else.
  if (!session?.startsWith(`${api}/`)) throw new DriveError('unexpected');
  await sendToDrive({
    url: session,
    token,
    method: 'PUT',
    headers: { 'Content-Type': mimeType },
    body: bytes,
    size: bytes.length,
    read: () => undefined,
  });
}

async function list(api: string, token: string, pageToken?: string): Promise<DrivePage> {
  const query = new URLSearchParams({
    q: 'trashed=false',
    orderBy: 'modifiedTime desc',
    pageSize: String(PAGE_SIZE),
    fields: 'nextPageToken,files(id,name,size,modifiedTime)',
    ...(pageToken && { pageToken }),
  });
  const page = await sendToDrive({
    url: `${api}/drive/v3/files?${query}`,
    token,
    read: async (response) => pageSchema.safeParse(await response.json()),
  });
  if (!page.success) throw new DriveError('unexpected', { cause: page.error });
  const { files, nextPageToken } = page.data;
  // A page can be empty without being the last.
  if (files.length === 0 && nextPageToken) return list(api, token, nextPageToken);
  return { backups: files, nextPageToken };
}

async function download(
  api: string,
  token: string,
  { id, size }: DriveBackup,
): Promise<Uint8Array> {
  const bytes = await sendToDrive({
    url: `${api}/drive/v3/files/${encodeURIComponent(id)}?alt=media`,
    token,
    size,
    read: async (response) => new Uint8Array(await response.arrayBuffer()),
  });
  if (bytes.length < size) throw new DriveError('disconnected');
  return bytes;
}

/** `api` is the origin of Drive's REST API, version 3. */
export function createDriveClient(api: string, options: AccessOptions): Drive {
  const access = new DriveAccess(options);
  return {
    async signIn() {
      await access.token();
    },
    signOut: () => access.forget(),
    upload: (file) => access.withToken((token) => upload(api, token, file)),
    list: (pageToken) => access.withToken((token) => list(api, token, pageToken)),
    download: (backup) => access.withToken((token) => download(api, token, backup)),
  };
}
