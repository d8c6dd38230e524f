import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

const REFUSALS = {
  'refused-token': [401, 'authError'],
  'rate-limit': [403, 'userRateLimitExceeded'],
  'too-many-requests': [429, 'rateLimitExceeded'],
  'server-fault': [503, 'backendError'],
  'scope-withdrawn': [403, 'insufficientPermissions'],
} as const;
const OTHER_FAULTS = ['full', 'dropped', 'consent-denied', 'scope-unticked'] as const;

export const FAULTS = [...(Object.keys(REFUSALS) as (keyof typeof REFUSALS)[]), ...OTHER_FAULTS];

interface StoredFile {
  id: string;
  name: string;
  modifiedTime: string;
  trashed?: boolean;
  bytes: Uint8Array;
}

function reply(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

function refuse(response: ServerResponse, [code, reason]: readonly [number, string]): void {
  reply(response, code, { error: { code, message: reason, errors: [{ reason }] } });
}

/** The calls of Drive's REST API that the app makes, with the files in memory. */
export class DriveApi {
  fault?: (typeof FAULTS)[number];
  readonly files: StoredFile[] = [];
  readonly tokens = new Set<string>();
  private readonly sessions = new Map<string, { name: string; size: number }>();

  async handle(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method, headers } = request;
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Methods', 'GET, POST, PUT');
    response.setHeader('Access-Control-Allow-Headers', 'Authorization, *');
    response.setHeader('Access-Control-Expose-Headers', 'Location, Range');
    if (method === 'OPTIONS') return void response.writeHead(204).end();

    const url = new URL(request.url ?? '', `http://${headers.host}`);
    const query = url.searchParams;
    const body = await buffer(request);
    const refusal = Object.entries(REFUSALS).find(([fault]) => fault === this.fault);
    if (refusal) return refuse(response, refusal[1]);
    if (!this.tokens.has(headers.authorization?.replace('Bearer ', '') ?? ''))
      return refuse(response, REFUSALS['refused-token']);
    if (this.fault === 'dropped' && method !== 'POST') return void response.destroy();

    if (url.pathname === '/drive/v3/files') return reply(response, 200, this.page(query));
    if (url.pathname === '/upload/drive/v3/files' && query.get('uploadType') === 'resumable') {
      if (method === 'PUT') return this.finishUpload(query.get('upload_id') ?? '', body, response);
      const id = randomUUID();
      const { name } = JSON.parse(body.toString()) as { name: string };
      this.sessions.set(id, { name, size: Number(headers['x-upload-content-length']) });
      return void response.writeHead(200, { Location: `${url.href}&upload_id=${id}` }).end();
    }
    const file = this.files.find(({ id }) => url.pathname === `/drive/v3/files/${id}`);
    if (!file) return refuse(response, [404, 'notFound']);
    if (query.get('alt') === 'media') response.end(file.bytes);
    else reply(response, 200, { id: file.id, name: file.name });
  }

  private finishUpload(id: string, bytes: Uint8Array, response: ServerResponse): void {
    const session = this.sessions.get(id);
    if (!session) return refuse(response, [404, 'notFound']);
    if (this.fault === 'full') return refuse(response, [403, 'storageQuotaExceeded']);
    if (bytes.length !== session.size) return refuse(response, [400, 'badContent']);
    this.sessions.delete(id);
    this.files.push({ id, name: session.name, modifiedTime: new Date().toISOString(), bytes });
    reply(response, 200, { kind: 'drive#file', id, name: session.name });
  }

  /** Like Drive, it includes the bin, starts with the oldest and leaves fields out unless told. */
  private page(query: URLSearchParams): unknown {
    const files = this.files
      .filter(({ trashed }) => !trashed || !query.get('q')?.includes('trashed=false'))
      .sort((a, b) => a.modifiedTime.localeCompare(b.modifiedTime));
    if (query.get('orderBy') === 'modifiedTime desc') files.reverse();
    const start = Number(query.get('pageToken'));
    const end = start + Number(query.get('pageSize') ?? 100);
    const asked = (field: string): boolean => query.get('fields')?.includes(field) ?? false;
    return {
      ...(end < files.length && asked('nextPageToken') && { nextPageToken: String(end) }),
      files: files.slice(start, end).map(({ id, name, modifiedTime, bytes }) => ({
        id,
        name,
        ...(asked('modifiedTime') && { modifiedTime }),
        ...(asked('size') && { size: String(bytes.length) }),
      })),
    };
  }
}
