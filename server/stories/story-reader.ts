import { type AnyColumn, eq, type SQL, sql } from 'drizzle-orm';

import {
  type FeedQuery,
  type QueueQuery,
  type Story,
  STORY_LIMITS,
} from '../../lib/stories/contract';
import type { Database } from '../db/database';
import { stories } from '../db/story-tables';
import { Refusal } from '../errors';
import { photoUrl } from '../photos/photo-urls';
import { readCursor, writeCursor } from './cursor';
import { createSharedReads } from './shared-reads';

const NEWEST_FIRST = sql`${stories.createdAt} desc, ${stories.id} desc`;

/** Pages come as JSON written by PostgreSQL, so the busiest route parses and copies little. */
export interface StoryReader {
  feedPage(query: FeedQuery): Promise<Buffer>;
  queuePage(query: QueueQuery): Promise<Buffer>;
  /** Hidden or not. Refuses when there is none. */
  story(id: string): Promise<Story>;
}

export function storyGone(): Refusal {
  return new Refusal(404, 'This story is no longer available.');
}

function isoText(column: AnyColumn): SQL {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function storyJson(publicUrl: string): SQL<string> {
  return sql`(select row_to_json(story)::text from (select
    ${stories.id} as "id",
    ${stories.authorId} as "authorId",
    ${stories.authorName} as "authorDisplayName",
    ${stories.title} as "title",
    ${stories.body} as "body",
    ${stories.birdName} as "birdName",
    array(select ${photoUrl(publicUrl, '')}::text || unnest(${stories.photoIds})) as "photoUrls",
    ${stories.batchSummary} as "batchSummary",
    ${isoText(stories.createdAt)} as "createdAt",
    ${isoText(stories.updatedAt)} as "updatedAt",
    ${stories.reportCount} as "reportCount",
    ${stories.hidden} as "hidden"
  ) story)`;
}

/** A row beyond the page's size only shows that there is another page. */
function pageJson(rows: { json: string }[]): Buffer {
  const shown = rows.slice(0, STORY_LIMITS.pageSize).map((row) => row.json);
  const last = rows.length > shown.length && shown.at(-1);
  const nextCursor = last ? writeCursor(JSON.parse(last) as Story) : null;
  return Buffer.from(`{"stories":[${shown.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}

export function createStoryReader(db: Database, publicUrl: string): StoryReader {
  const json = storyJson(publicUrl);
  const position = sql`(${sql.placeholder('createdAt')}::timestamptz, ${sql.placeholder('id')})`;

  function pages(name: string, filter: SQL): (query: FeedQuery) => Promise<Buffer> {
    // With the limit as a parameter, PostgreSQL would plan the statement afresh at every call.
    const page = sql`(select * from ${stories}
      where ${filter} and (${stories.createdAt}, ${stories.id}) < ${position}
      order by ${NEWEST_FIRST} limit ${sql.raw(String(STORY_LIMITS.pageSize + 1))}) ${stories}`;
    const statement = db.select({ json }).from(page).orderBy(NEWEST_FIRST).prepare(name);
    const share = createSharedReads<Buffer>();
    return ({ bird, cursor }) =>
      share(JSON.stringify([bird, cursor]), async () =>
        pageJson(await statement.execute({ bird, ...readCursor(cursor) })),
      );
  }

  const everyBird = pages('feed', sql`not ${stories.hidden}`);
  const oneBird = pages(
    'feed_by_bird',
    sql`not ${stories.hidden} and lower(${stories.birdName}) = lower(${sql.placeholder('bird')})`,
  );
  const queues = {
    waiting: pages('waiting', sql`${stories.reportCount} > 0 and not ${stories.hiddenByModerator}`),
    hidden: pages('hidden', sql`${stories.hiddenByModerator}`),
  };

  return {
    feedPage: (query) => (query.bird ? oneBird(query) : everyBird(query)),
    queuePage: ({ list, cursor }) => queues[list]({ cursor }),
    async story(id) {
      const [row] = await db.select({ json }).from(stories).where(eq(stories.id, id));
      if (!row) throw storyGone();
      return JSON.parse(row.json) as Story;
    },
  };
}
