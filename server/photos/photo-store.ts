import { randomUUID } from 'node:crypto';

import { and, eq, inArray, isNull, notInArray, or, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { photos, stories } from '../db/story-tables';
import { photoUnusable } from './photo-urls';
import type { ResizedPhoto } from './resize';

interface StoredPhoto {
  jpeg: Buffer;
  ownerId: string;
  /** True while a story that is not hidden uses it. */
  isPublic: boolean;
}

/** Gives the new ids, in order. */
export async function storePhotos(
  db: Database,
  ownerId: string,
  resized: ResizedPhoto[],
): Promise<string[]> {
  const rows = resized.map((photo) => ({ ...photo, id: randomUUID(), ownerId }));
  await db.insert(photos).values(rows);
  return rows.map((row) => row.id);
}

/** Makes these the story's only photos. Each must be the owner's, and in no other story. */
export async function attachPhotos(
  tx: Database,
  { storyId, ownerId, photoIds }: { storyId: string; ownerId: string; photoIds: string[] },
): Promise<void> {
  const inStory = eq(photos.storyId, storyId);
  const { rowCount } = await tx
    .update(photos)
    .set({ storyId })
    .where(
      and(
        inArray(photos.id, photoIds),
        eq(photos.ownerId, ownerId),
        or(isNull(photos.storyId), inStory),
      ),
    );
  if (rowCount !== photoIds.length) throw photoUnusable();
  await tx.delete(photos).where(and(inStory, notInArray(photos.id, photoIds)));
}

export async function findPhoto(
  db: Database,
  id: string,
  size: keyof ResizedPhoto,
): Promise<StoredPhoto | undefined> {
  const [photo] = await db
    .select({
      jpeg: photos[size],
      ownerId: photos.ownerId,
      isPublic: sql<boolean>`${stories.hidden} is false`,
    })
    .from(photos)
    .leftJoin(stories, eq(stories.id, photos.storyId))
    .where(eq(photos.id, id));
  return photo;
}
