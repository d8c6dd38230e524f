import { driveAt } from '@/device/drive';
import type { OpenDrive } from '@/lib/services/drive';

/** The real client, aimed at the stand-in that `npm run dev` starts or `?drivePort=` names. */
export function createBrowserDrive(switches: URLSearchParams): OpenDrive | null {
  const port = Number(switches.get('drivePort') ?? process.env.EXPO_PUBLIC_DRIVE_STAND_IN_PORT);
  if (!port) return null;
  const origin = `http://localhost:${port}`;
  return driveAt(origin, {
    clientId: 'pipday-preview',
    redirectUri: `${window.location.origin}/oauthredirect`,
    authorizationEndpoint: `${origin}/o/oauth2/v2/auth`,
    tokenEndpoint: `${origin}/token`,
  });
}
