import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoriesApi, StoriesServices } from '@/lib/services/stories';
import type { Account } from '@/lib/stories/contract';
import { allowing, failedAs } from '@/lib/stories/failures';

export type SessionState = { token: string; account: Account } | { token: null; account: null };

/** Who is signed in. The token is held in memory and nowhere else. */
export interface Session {
  state: StoreApi<SessionState>;
  /** Calls the server as whoever is signed in, and signs out when it answers 401. */
  call<T>(action: (api: StoriesApi) => Promise<T>): Promise<T>;
  /** False when the keeper closed the sign-in page. */
  signIn(): Promise<boolean>;
  signOut(): Promise<void>;
  rename(displayName: string): Promise<void>;
  deleteAccount(): Promise<void>;
}

const SIGNED_OUT: SessionState = { token: null, account: null };

export function createSession(services: Pick<StoriesServices, 'api' | 'signIn'>): Session {
  const state = createStore<SessionState>(() => SIGNED_OUT);

  async function call<T>(action: (api: StoriesApi) => Promise<T>): Promise<T> {
    const { token } = state.getState();
    try {
      return await action(services.api(token));
    } catch (error) {
      // A late answer about an old token must not end a newer sign-in.
      if (failedAs('signedOut', error) && state.getState().token === token)
        state.setState(SIGNED_OUT);
      throw error;
    }
  }

  return {
    state,
    call,
    async signIn() {
      const token = await services.signIn();
      if (token === null) return false;
      state.setState({ token, account: await services.api(token).account() });
      return true;
    },
    async signOut() {
      // Only the server can make the browser forget, so without it the keeper stays signed in.
      await call((api) => api.signOut()).catch(allowing('signedOut'));
      state.setState(SIGNED_OUT);
    },
    async rename(displayName) {
      const account = await call((api) => api.rename(displayName));
      state.setState((now) => (now.account?.id === account.id ? { account } : now));
    },
    async deleteAccount() {
      await call((api) => api.deleteAccount());
      state.setState(SIGNED_OUT);
    },
  };
}
