import { customType, timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Whole milliseconds, as in a JavaScript Date. With microseconds, a page cursor would skip rows. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3, mode: 'date' });
}

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
