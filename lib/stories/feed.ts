import { PRESET_BIRDS } from '@/lib/birds/presets';
import { type CalendarDate, daysBetween, toCalendarDate } from '@/lib/dates/calendar';
import { longDate, relativeDay } from '@/lib/dates/format';
import type { Story } from '@/lib/stories/contract';
import type { Remembered } from '@/lib/stories/reader-memory';
import { nameKey } from '@/lib/text';

/** What the feed lists: the server's stories or, until they come, the saved page. "" is every bird. */
export function storiesToShow(
  fetched: Story[] | undefined,
  bird: string,
  { savedPage, hiddenAuthors }: Pick<Remembered, 'savedPage' | 'hiddenAuthors'>,
): Story[] {
  const hidden = new Set(hiddenAuthors.map(({ id }) => id));
  const stories =
    fetched ?? savedPage.filter(({ birdName }) => !bird || nameKey(birdName) === nameKey(bird));
  return stories.filter((story) => !story.hidden && !hidden.has(story.authorId));
}

/** A list with one story replaced, or with null removed. */
export function withChange(stories: Story[], id: string, changed: Story | null): Story[] {
  return stories.flatMap((story) => (story.id === id ? (changed ?? []) : story));
}

/** The presets' names, then any others, each once. */
export function birdNames(others: string[]): string[] {
  return [...new Set([...PRESET_BIRDS.map(({ name }) => name), ...others.filter(Boolean)])];
}

/** "today" or "3 days ago", and after a week the date. */
export function postedWhen(createdAt: string, today: CalendarDate): string {
  const date = toCalendarDate(new Date(createdAt));
  const age = daysBetween(date, today);
  return age >= 0 && age < 7 ? relativeDay(date, today) : longDate(date);
}

export function initialsOf(name: string): string {
  const firsts = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return firsts.slice(0, 2).join('').toUpperCase();
}
