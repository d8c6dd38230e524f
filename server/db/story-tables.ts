import { sql } from 'drizzle-orm';
import {
  boolean,
  foreignKey,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

import type { BatchSummary } from '../../lib/stories/contract';
import { users } from './account-tables';
import { bytes, instant } from './columns';

export const stories = pgTable(
  'stories',
  {
    id: text().primaryKey(),
    authorId: text().notNull(),
    authorName: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    birdName: text().notNull(),
    photoIds: text().array().notNull().default([]),
    batchSummary: json().$type<BatchSummary>(),
    createdAt: instant().notNull().defaultNow(),
    updatedAt: instant().notNull().defaultNow(),
    reportCount: integer().notNull().default(0),
    hidden: boolean().notNull().default(false),
    hiddenByModerator: boolean().notNull().default(false),
  },
  (table) => [
    // The key carries a change of name into every story, so the feed needs no join.
    foreignKey({
      name: 'stories_author',
      columns: [table.authorId, table.authorName],
      foreignColumns: [users.id, users.name],
    })
      .onUpdate('cascade')
      .onDelete('cascade'),
    index('stories_by_author').on(table.authorId),
    // Ascending and read backwards: drizzle's descending index does not match its descending order.
    index('stories_feed')
      .on(table.createdAt, table.id)
      .where(sql`not hidden`),
    index('stories_feed_by_bird')
      .on(sql`lower(bird_name)`, table.createdAt, table.id)
      .where(sql`not hidden`),
    index('stories_waiting')
      .on(table.createdAt, table.id)
      .where(sql`report_count > 0 and not hidden_by_moderator`),
    index('stories_hidden')
      .on(table.createdAt, table.id)
      .where(sql`hidden_by_moderator`),
  ],
);

export const reports = pgTable(
  'reports',
  {
    storyId: text()
      .notNull()
      .references(() => stories.id, { onDelete: 'cascade' }),
    /** A digest of the address, so that deleting an account and joining again gives no second say. */
    reporter: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storyId, table.reporter] })],
);

export const photos = pgTable(
  'photos',
  {
    id: text().primaryKey(),
    ownerId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null until a story uses the upload. */
    storyId: text().references(() => stories.id, { onDelete: 'cascade' }),
    full: bytes().notNull(),
    thumbnail: bytes().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    index('photos_by_owner').on(table.ownerId),
    index('photos_by_story').on(table.storyId),
  ],
);
