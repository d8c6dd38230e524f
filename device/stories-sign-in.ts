import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import { KeeperError } from '@/lib/errors';
import { SIGN_IN_CLIENT, tokenSchema } from '@/lib/stories/contract';
import { request } from '@/lib/stories/request';

/** The authorization code flow with PKCE, in the system's browser. */
export async function signInThroughBrowser(serverUrl: string): Promise<string | null> {
  const redirectUri = makeRedirectUri({ native: SIGN_IN_CLIENT.redirectUri, path: 'sign-in' });
  const attempt = new AuthRequest({ clientId: SIGN_IN_CLIENT.id, redirectUri });
  const result = await attempt.promptAsync(
    { authorizationEndpoint: `${serverUrl}/auth/authorize` },
    // Android must keep the page open while the keeper goes to read the code.
    { showInRecents: true },
  );
  if (result.type === 'error')
    throw new KeeperError('Signing in did not finish. Please try again.');
  if (result.type !== 'success') return null;

  // The library's own exchange has no time limit.
  const form = new URLSearchParams({
    grant_type: 'authorization_code',
    client_id: SIGN_IN_CLIENT.id,
    redirect_uri: redirectUri,
    code: result.params.code ?? '',
    code_verifier: attempt.codeVerifier ?? '',
  });
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const init = { method: 'POST', headers, body: form.toString() };
  return (await request(`${serverUrl}/auth/token`, init, tokenSchema)).access_token;
}
