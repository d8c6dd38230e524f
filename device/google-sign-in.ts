import { AuthRequest, exchangeCodeAsync, Prompt, TokenError } from 'expo-auth-session';

import { DriveError } from '@/lib/drive/failures';
import { reachGoogle } from '@/lib/drive/request';
import type { DriveGrant } from '@/lib/services/drive';

export interface GoogleClient {
  clientId: string;
  redirectUri: string;
  authorizationEndpoint: string;
  tokenEndpoint: string;
}

/** The code flow with PKCE, which needs no secret. The refresh token is not kept. */
export async function askGoogle(
  { clientId, redirectUri, ...endpoints }: GoogleClient,
  scope: string,
): Promise<DriveGrant> {
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: [scope],
    prompt: Prompt.SelectAccount,
  });
  const answer = await request.promptAsync(endpoints, { showInRecents: true });
  if (answer.type === 'error') {
    const declined = answer.params.error === 'access_denied';
    throw new DriveError(declined ? 'scopeDeclined' : 'signInFailed', { cause: answer.error });
  }
  if (answer.type !== 'success') throw new DriveError('cancelled');

  const exchange = {
    clientId,
    redirectUri,
    code: answer.params.code ?? '',
    extraParams: { code_verifier: request.codeVerifier ?? '' },
  };
  const token = await reachGoogle(() =>
    exchangeCodeAsync(exchange, endpoints).catch((cause: unknown) => {
      throw cause instanceof TokenError ? new DriveError('signInFailed', { cause }) : cause;
    }),
  );
  return {
    accessToken: token.accessToken,
    // OAuth lets a server leave the scope out when it granted all that was asked.
    scopes: (token.scope ?? scope).split(' '),
    expiresInSeconds: token.expiresIn,
  };
}
