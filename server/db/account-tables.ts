import { boolean, index, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';

import { instant } from './columns';

const timestamps = {
  createdAt: instant().notNull().defaultNow(),
  updatedAt: instant().notNull().defaultNow(),
};

// The first three tables have the columns that better-auth expects.
export const users = pgTable(
  'users',
  {
    id: text().primaryKey(),
    /** The display name. Empty until the first sign-in is finished. */
    name: text().notNull(),
    email: text().notNull().unique(),
    emailVerified: boolean().notNull().default(false),
    image: text(),
    moderator: boolean().notNull().default(false),
    ...timestamps,
  },
  (table) => [unique('users_id_name').on(table.id, table.name)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: text().primaryKey(),
    token: text().notNull().unique(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
    ipAddress: text(),
    userAgent: text(),
    ...timestamps,
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const verifications = pgTable(
  'verifications',
  {
    id: text().primaryKey(),
    identifier: text().notNull(),
    value: text().notNull(),
    expiresAt: instant().notNull(),
    ...timestamps,
  },
  (table) => [index('verifications_identifier').on(table.identifier)],
);

/** Authorization codes on their way from the browser to the app. */
export const grants = pgTable('grants', {
  codeDigest: text().primaryKey(),
  sessionToken: text()
    .notNull()
    .references(() => sessions.token, { onDelete: 'cascade' }),
  challenge: text().notNull(),
  redirectUri: text().notNull(),
  expiresAt: instant().notNull(),
});

export const rateCounts = pgTable('rate_counts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});
