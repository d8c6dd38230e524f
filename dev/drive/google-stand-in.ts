import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import {
  type MutableRedirectUri,
  type MutableResponse,
  OAuth2Issuer,
  OAuth2Service,
} from 'oauth2-mock-server';

import type { RunningCompanion } from '../scripts/companions';
import { DriveApi, FAULTS } from './drive-api';

interface GoogleStandIn {
  port: number;
  drive: DriveApi;
  stop(): Promise<void>;
}

/** Consents at once, to the scope that was asked for. */
function createSignIn(issuer: OAuth2Issuer, drive: DriveApi): OAuth2Service {
  const service = new OAuth2Service(issuer, { authorize: '/o/oauth2/v2/auth' });
  let scope: string | null = null;
  service.on('beforeAuthorizeRedirect', ({ url }: MutableRedirectUri, request: { url: string }) => {
    scope = new URL(request.url, issuer.url).searchParams.get('scope');
    if (drive.fault !== 'consent-denied') return;
    url.searchParams.delete('code');
    url.searchParams.set('error', 'access_denied');
  });
  service.on('beforeResponse', ({ body }: MutableResponse) => {
    if (!body) return;
    body.scope = drive.fault === 'scope-unticked' ? 'openid' : scope;
    drive.tokens.add(String(body.access_token));
  });
  return service;
}

function switchboard({ fault }: DriveApi): string {
  const links = ['none', ...FAULTS].map((name) => `<li><a href="/?fault=${name}">${name}</a>`);
  return `<!doctype html><title>Drive stand-in</title><h1>Fault: ${fault ?? 'none'}</h1><ul>${links.join('')}</ul>`;
}

/** Google's sign-in and Drive on a free loopback port. Its front page switches faults on and off. */
export async function startGoogleStandIn(): Promise<GoogleStandIn> {
  const drive = new DriveApi();
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('ES256');
  const signIn = createSignIn(issuer, drive);

  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '', issuer.url);
    if (pathname.includes('/drive/v3/')) {
      drive.handle(request, response).catch(() => response.destroy());
    } else if (pathname === '/') {
      const wanted = searchParams.get('fault') ?? drive.fault;
      drive.fault = FAULTS.find((fault) => fault === wanted);
      response.writeHead(200, { 'Content-Type': 'text/html' }).end(switchboard(drive));
    } else {
      signIn.requestHandler(request, response);
    }
  }).listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  issuer.url = `http://localhost:${port}`;

  return {
    port,
    drive,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export async function startDriveCompanion(): Promise<RunningCompanion> {
  const { port, stop } = await startGoogleStandIn();
  return {
    settings: { EXPO_PUBLIC_DRIVE_STAND_IN_PORT: String(port) },
    summary: `switch its faults at http://localhost:${port}`,
    stop,
  };
}
