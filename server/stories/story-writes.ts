import { eq, sql } from 'drizzle-orm';

import type { Account, StoryInput } from '../../lib/stories/contract';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { stories } from '../db/story-tables';
import { Refusal } from '../errors';
import { attachPhotos } from '../photos/photo-store';
import { photoIdOf } from '../photos/photo-urls';
import { storyGone } from './story-reader';

interface StoryWrite {
  id: string;
  author: Account;
  input: StoryInput;
  /** A repeated post finds its story there already, and then acts as an edit. */
  createIfMissing: boolean;
}

async function lockOwnStory(tx: Database, id: string, author: Account): Promise<void> {
  const [story] = await tx
    .select({ authorId: stories.authorId })
    .from(stories)
    .where(eq(stories.id, id))
    .for('update');
  if (!story) throw storyGone();
  if (story.authorId !== author.id) throw new Refusal(403, 'Only its author can change a story.');
}

export function writeStory(
  { db, settings }: ServerContext,
  { id, author, input: { photoUrls, ...input }, createIfMissing }: StoryWrite,
): Promise<'created' | 'changed'> {
  const photoIds = photoUrls.map((url) => photoIdOf(settings.publicUrl, url));
  const content = { ...input, photoIds };

  async function create(tx: Database): Promise<boolean> {
    const { rowCount } = await tx
      .insert(stories)
      .values({ ...content, id, authorId: author.id, authorName: author.displayName })
      .onConflictDoNothing();
    return rowCount === 1;
  }

  return db.transaction(async (tx) => {
    const created = createIfMissing && (await create(tx));
    if (!created) {
      await lockOwnStory(tx, id, author);
      await tx
        .update(stories)
        .set({ ...content, updatedAt: sql`now()` })
        .where(eq(stories.id, id));
    }
    await attachPhotos(tx, { storyId: id, ownerId: author.id, photoIds });
    return created ? 'created' : 'changed';
  });
}

export function deleteStory(db: Database, id: string, author: Account): Promise<void> {
  return db.transaction(async (tx) => {
    await lockOwnStory(tx, id, author);
    await tx.delete(stories).where(eq(stories.id, id));
  });
}
