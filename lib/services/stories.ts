import type {
  Account,
  FeedQuery,
  QueueQuery,
  Story,
  StoryInput,
  StoryPage,
} from '@/lib/stories/contract';

export type Decision = 'hide' | 'restore';

/** The server's calls. Each rejects with a StoriesError. */
export interface StoriesApi {
  feed(query: FeedQuery): Promise<StoryPage>;
  story(id: string): Promise<Story>;
  post(id: string, input: StoryInput): Promise<Story>;
  edit(id: string, input: StoryInput): Promise<Story>;
  remove(id: string): Promise<void>;
  report(id: string): Promise<void>;
  /** Gives the photo's URL. */
  uploadPhoto(jpeg: Blob): Promise<string>;
  queue(query: QueueQuery): Promise<StoryPage>;
  decide(id: string, decision: Decision): Promise<Story>;
  account(): Promise<Account>;
  rename(displayName: string): Promise<Account>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

/** Holds a draft's photos over a restart. By name, because a phone's paths change with an update. */
export interface PhotoShelf {
  /** Gives the name. */
  keep(uri: string): Promise<string>;
  /** Gives an address that an image can show. */
  locate(name: string): Promise<string>;
  /** Null when the photo is no longer there. */
  read(name: string): Promise<Blob | null>;
  discard(name: string): Promise<void>;
}

export interface StoriesServices {
  api(token: string | null): StoriesApi;
  /** Gives a token, or null when the keeper closes the sign-in page. */
  signIn(): Promise<string | null>;
  /** Tells the state now and at each change, until the returned function is called. */
  watchNetwork(onChange: (online: boolean) => void): () => void;
  /** Gives the addresses of temporary JPEG copies, and none on cancel. */
  pickPhotos(limit: number): Promise<string[]>;
  photoShelf: PhotoShelf;
}
