import type { GoogleClient } from '@/device/google-sign-in';
import type { Drive, OpenDrive } from '@/lib/services/drive';

async function loadDrive(api: string, client: GoogleClient): Promise<Drive> {
  const [{ createDriveClient }, { askGoogle }] = await Promise.all([
    import('@/lib/drive/client'),
    import('@/device/google-sign-in'),
  ]);
  return createDriveClient(api, { askForGrant: (scope) => askGoogle(client, scope) });
}

export function driveAt(api: string, client: GoogleClient): OpenDrive {
  let drive: Drive | undefined;
  return async () => (drive ??= await loadDrive(api, client));
}
