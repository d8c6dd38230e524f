import { z } from 'zod';

import type { StoriesApi } from '@/lib/services/stories';
import {
  accountSchema,
  storyPageSchema,
  storySchema,
  uploadedPhotosSchema,
} from '@/lib/stories/contract';
import { request } from '@/lib/stories/request';

const nothing = z.void();
const firstUrl = uploadedPhotosSchema.transform(({ urls }) => urls[0]).pipe(z.string());

function queryText(query: Record<string, string | undefined>): string {
  return Object.entries(query)
    .map(([name, value]) => `${name}=${encodeURIComponent(value ?? '')}`)
    .join('&');
}

export function createStoriesClient(serverUrl: string, token: string | null): StoriesApi {
  const authorization: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};

  function call<T>(method: string, path: string, answer: z.ZodType<T>, json?: object): Promise<T> {
    const headers = { ...authorization, ...(json && { 'content-type': 'application/json' }) };
    return request(serverUrl + path, { method, headers, body: JSON.stringify(json) }, answer);
  }

  return {
    feed: (query) => call('GET', `/stories?${queryText(query)}`, storyPageSchema),
    story: (id) => call('GET', `/stories/${id}`, storySchema),
    post: (id, input) => call('POST', `/stories/${id}`, storySchema, input),
    edit: (id, input) => call('PUT', `/stories/${id}`, storySchema, input),
    remove: (id) => call('DELETE', `/stories/${id}`, nothing),
    report: (id) => call('POST', `/stories/${id}/report`, nothing),
    uploadPhoto(jpeg) {
      const body = new FormData();
      body.append('photos', jpeg);
      return request(
        `${serverUrl}/media`,
        { method: 'POST', headers: authorization, body },
        firstUrl,
      );
    },
    queue: (query) => call('GET', `/moderation/stories?${queryText(query)}`, storyPageSchema),
    decide: (id, decision) => call('POST', `/stories/${id}/${decision}`, storySchema),
    account: () => call('GET', '/account', accountSchema),
    rename: (displayName) => call('PUT', '/account', accountSchema, { displayName }),
    signOut: () => call('POST', '/auth/sign-out', nothing),
    deleteAccount: () => call('DELETE', '/account', nothing),
  };
}
