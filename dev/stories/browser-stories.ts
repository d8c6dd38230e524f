import { watchNetwork } from '@/device/network';
import { pickPhotos } from '@/device/pick-photos';
import { createStoriesServices } from '@/device/stories-services';
import type { StoriesServices } from '@/lib/services/stories';

import { browserPhotoShelf } from './browser-photo-shelf';
import { createFakeStories } from './fake-stories';
import { KEEPER, MODERATOR } from './sample-stories';

/**
 * `?stories=<address>` names the server, and `?stories=` leaves the app without one. `?stories=fake`
 * needs none, and takes `delay=<ms>`, `offline`, `refuse=<status>` and `moderator`.
 */
export function createBrowserStories(switches: URLSearchParams): StoriesServices | null {
  // The exported preview has no server, and its sample farm should still have stories to read.
  const sample = switches.has('demo') ? 'fake' : undefined;
  const address = switches.get('stories') ?? process.env.EXPO_PUBLIC_STORIES_URL ?? sample;
  if (address !== 'fake') return createStoriesServices(address, browserPhotoShelf);

  return {
    api: createFakeStories({
      delayMs: Number(switches.get('delay')),
      offline: switches.has('offline'),
      refuseWith: Number(switches.get('refuse')),
    }),
    signIn: async () => (switches.has('moderator') ? MODERATOR : KEEPER).id,
    watchNetwork,
    pickPhotos,
    photoShelf: browserPhotoShelf,
  };
}
