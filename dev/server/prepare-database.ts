import pg from 'pg';
import sharp from 'sharp';

import { users } from '../../server/db/account-tables';
import { type Database, migrateDatabase, openDatabase } from '../../server/db/database';
import { stories } from '../../server/db/story-tables';
import { attachPhotos, storePhotos } from '../../server/photos/photo-store';
import { resizePhoto } from '../../server/photos/resize';
import { DATABASE_URL, runSql, siblingDatabaseUrl } from '../stories/local-postgres';
import { SAMPLE_ACCOUNTS, SAMPLE_STORIES } from '../stories/sample-stories';

const NO_SUCH_DATABASE = '3D000';

async function createIfMissing(): Promise<void> {
  try {
    await runSql(DATABASE_URL, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
    const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
    await runSql(siblingDatabaseUrl('postgres'), `create database ${pg.escapeIdentifier(name)}`);
  }
}

async function storePictures(tx: Database, ownerId: string, pictures: string[]): Promise<string[]> {
  const resized = pictures.map(async (svg) =>
    resizePhoto(await sharp(Buffer.from(svg)).toBuffer()),
  );
  return storePhotos(tx, ownerId, await Promise.all(resized));
}

async function seed(tx: Database): Promise<void> {
  await tx.insert(users).values(
    SAMPLE_ACCOUNTS.map(({ displayName, ...user }) => ({
      ...user,
      name: displayName,
      emailVerified: true,
    })),
  );
  for (const { author, hoursAgo, pictures, ...story } of SAMPLE_STORIES) {
    const photoIds = pictures ? await storePictures(tx, author.id, pictures) : [];
    const createdAt = new Date(Date.now() - hoursAgo * 3_600_000);
    await tx.insert(stories).values({
      ...story,
      authorId: author.id,
      authorName: author.displayName,
      photoIds,
      createdAt,
      updatedAt: createdAt,
    });
    await attachPhotos(tx, { storyId: story.id, ownerId: author.id, photoIds });
  }
}

/** Creates and migrates the database. Only one with no accounts gets the samples. */
export async function prepareDatabase(): Promise<void> {
  await createIfMissing();
  await migrateDatabase(DATABASE_URL);
  const db = openDatabase(DATABASE_URL, console.error);
  try {
    if ((await db.$count(users)) === 0) await db.transaction(seed);
  } finally {
    await db.$client.end();
  }
}
