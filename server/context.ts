import type { Auth } from './accounts/auth';
import type { Database } from './db/database';
import type { Mailer } from './mailer';
import type { Settings } from './settings';
import type { StoryReader } from './stories/story-reader';

/** What every group of routes is given. */
export interface ServerContext {
  settings: Settings;
  db: Database;
  auth: Auth;
  mailer: Mailer;
  reader: StoryReader;
}
