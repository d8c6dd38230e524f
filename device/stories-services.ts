import { watchNetwork } from '@/device/network';
import { pickPhotos } from '@/device/pick-photos';
import { signInThroughBrowser } from '@/device/stories-sign-in';
import type { PhotoShelf, StoriesServices } from '@/lib/services/stories';
import { createStoriesClient } from '@/lib/stories/client';

/** Null for a build that was given no server. */
export function createStoriesServices(
  address: string | undefined,
  photoShelf: PhotoShelf,
): StoriesServices | null {
  const serverUrl = address?.trim().replace(/\/+$/, '');
  if (!serverUrl) return null;
  return {
    api: (token) => createStoriesClient(serverUrl, token),
    signIn: () => signInThroughBrowser(serverUrl),
    watchNetwork,
    pickPhotos,
    photoShelf,
  };
}
