import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { Services } from '@/context/services-context';
import type { StoriesServices } from '@/lib/services/stories';
import { createDrafts, type Drafts } from '@/lib/stories/drafts';
import { openReaderMemory, type ReaderMemory } from '@/lib/stories/reader-memory';
import { createSession, type Session, type SessionState } from '@/lib/stories/session';

/** What the Stories screens share. It is made on first use, so that none of it slows the app's start. */
export interface Community extends Pick<StoriesServices, 'pickPhotos' | 'photoShelf'> {
  queryClient: QueryClient;
  session: Session;
  memory: ReaderMemory;
  drafts: Drafts;
}

async function createCommunity({
  loadStories,
  storage,
  newId,
}: Services): Promise<Community | null> {
  const [services, memory] = await Promise.all([loadStories(), openReaderMemory(storage)]);
  if (!services) return null;

  onlineManager.setEventListener(services.watchNetwork);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
  // A failed call is shown at once with a button, rather than retried unseen for a minute.
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });

  const session = createSession(services);
  session.state.subscribe(({ account }) => account && memory.noteAccount(account.id));

  const { pickPhotos, photoShelf } = services;
  const drafts = createDrafts(storage, photoShelf, newId);
  return { queryClient, session, memory, drafts, pickPhotos, photoShelf };
}

const communities = new WeakMap<Services, Promise<Community | null>>();

/** Null when this build has no Stories server. */
export function openCommunity(services: Services): Promise<Community | null> {
  const community = communities.get(services) ?? createCommunity(services);
  communities.set(services, community);
  community.catch(() => communities.delete(services));
  return community;
}

export const CommunityContext = createContext<Community | null>(null);

export function useCommunity(): Community {
  const community = useContext(CommunityContext);
  if (!community) throw new Error('useCommunity needs a CommunityGate above it');
  return community;
}

export function useSignedIn(): SessionState {
  return useStore(useCommunity().session.state);
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
