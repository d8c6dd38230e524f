import { and, isNull, lt, sql } from 'drizzle-orm';

import { grants, rateCounts, sessions, verifications } from './db/account-tables';
import type { Database } from './db/database';
import { photos } from './db/story-tables';

/** Clears uploads that no story took within a day, and whatever has expired. */
export async function clearLeftovers(db: Database): Promise<void> {
  await db
    .delete(photos)
    .where(and(isNull(photos.storyId), lt(photos.createdAt, sql`now() - interval '1 day'`)));
  for (const table of [grants, rateCounts, sessions, verifications]) {
    await db.delete(table).where(lt(table.expiresAt, sql`now()`));
  }
}
