import { eq, inArray, sql } from 'drizzle-orm';

import { type Account, STORY_LIMITS } from '../../lib/stories/contract';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { reports, stories } from '../db/story-tables';
import { digest } from '../digest';
import { Refusal } from '../errors';

export async function reportStory(
  { db, reader, settings }: ServerContext,
  storyId: string,
  reporter: Account,
): Promise<void> {
  const { authorId } = await reader.story(storyId);
  if (authorId === reporter.id) throw new Refusal(403, 'You cannot report your own story.');

  // One statement, so that reports arriving together are each counted exactly once.
  const added = db.$with('added').as(
    db
      .insert(reports)
      .values({ storyId, reporter: digest(settings.authSecret, reporter.email) })
      .onConflictDoNothing()
      .returning({ storyId: reports.storyId }),
  );
  const reportCount = sql`${stories.reportCount} + 1`;
  await db
    .with(added)
    .update(stories)
    .set({
      reportCount,
      hidden: sql`${stories.hidden} or ${reportCount} >= ${STORY_LIMITS.reportsToHide}`,
    })
    .where(inArray(stories.id, db.select().from(added)));
}

const DECISIONS = {
  hide: { hidden: true, hiddenByModerator: true },
  // The rows in `reports` stay, so the same accounts cannot hide the story a second time.
  restore: { hidden: false, hiddenByModerator: false, reportCount: 0 },
};

export async function decideOnStory(
  db: Database,
  id: string,
  decision: keyof typeof DECISIONS,
): Promise<void> {
  await db.update(stories).set(DECISIONS[decision]).where(eq(stories.id, id));
}
