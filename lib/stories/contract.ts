// What the app and the Stories server say to each other. The server imports nothing else of the app.
import { z } from 'zod';

export const SIGN_IN_CLIENT = { id: 'pipday', redirectUri: 'pipday://sign-in' } as const;

export const STORY_LIMITS = {
  title: { min: 3, max: 80 },
  body: { min: 20, max: 4000 },
  birdName: { min: 1, max: 40 },
  displayName: { min: 2, max: 40 },
  photos: 3,
  /** The longer side of a stored photo, in pixels. */
  photoEdge: 1600,
  reportsToHide: 5,
  pageSize: 20,
} as const;

interface Length {
  min: number;
  max: number;
}

function text(label: string, { min, max }: Length): z.ZodString {
  return z
    .string(`${label} is missing.`)
    .trim()
    .min(min, min === 1 ? `${label} is missing.` : `${label} needs at least ${min} characters.`)
    .max(max, `${label} can have at most ${max} characters.`)
    .regex(/^[^\x00-\x08\x0e-\x1f]*$/, `${label} has a character that cannot be saved.`);
}

function line(label: string, length: Length): z.ZodString {
  return text(label, length).regex(/^[^\r\n]*$/, `${label} must be on one line.`);
}

export const storyIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/, 'That is not a story id.');

const batchSummarySchema = z.object({
  eggsSet: z.int().min(1).max(5000),
  hatched: z.int().min(0),
  hatchRate: z.number().min(0).max(100),
  /** Null unless the author chose to share it. */
  roi: z.number().min(-100).max(1e15).nullable(),
});

export const storyTextSchema = z.object({
  title: line('The title', STORY_LIMITS.title),
  body: text('The story', STORY_LIMITS.body),
  birdName: line('The bird', STORY_LIMITS.birdName),
});

export const storyInputSchema = storyTextSchema.extend({
  photoUrls: z
    .array(z.string().max(500))
    .max(STORY_LIMITS.photos, `A story can have at most ${STORY_LIMITS.photos} photos.`)
    .default([]),
  batchSummary: batchSummarySchema
    .extend({ roi: batchSummarySchema.shape.roi.default(null) })
    .refine(
      ({ eggsSet, hatched, hatchRate }) =>
        hatched <= eggsSet && Math.abs(hatchRate - (hatched * 100) / eggsSet) < 0.1,
      'The figures in the batch summary do not add up.',
    )
    .nullable()
    .default(null),
});

export const storySchema = z.object({
  id: z.string(),
  authorId: z.string(),
  authorDisplayName: z.string(),
  title: z.string(),
  body: z.string(),
  birdName: z.string(),
  photoUrls: z.array(z.string()),
  batchSummary: batchSummarySchema.nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  reportCount: z.int(),
  hidden: z.boolean(),
});

export const storyPageSchema = z.object({
  stories: z.array(storySchema),
  nextCursor: z.string().nullable(),
});

const cursor = z.string().max(200).optional().describe('The nextCursor of the page before.');

export const feedQuerySchema = z.object({
  bird: line('The bird', { ...STORY_LIMITS.birdName, min: 0 }).optional(),
  cursor,
});

export const queueQuerySchema = z.object({
  list: z
    .enum(['waiting', 'hidden'])
    .default('waiting')
    .describe('Reported stories that await a decision, or those that a moderator hid.'),
  cursor,
});

export const uploadedPhotosSchema = z.object({ urls: z.array(z.string()) });

export const profileSchema = z.object({
  displayName: line('Your name', STORY_LIMITS.displayName).refine(
    (name) => !/\S@[^\s@]+\.\w/.test(name),
    'Everyone can see this name, so leave out your email address.',
  ),
});

export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  moderator: z.boolean(),
});

export const tokenSchema = z.object({ access_token: z.string(), token_type: z.literal('Bearer') });

export const refusalSchema = z.object({ message: z.string() });

export function thumbnailUrl(photoUrl: string): string {
  return `${photoUrl}/thumbnail`;
}

export type BatchSummary = z.infer<typeof batchSummarySchema>;
export type StoryInput = z.infer<typeof storyInputSchema>;
export type Story = z.infer<typeof storySchema>;
export type StoryPage = z.infer<typeof storyPageSchema>;
export type FeedQuery = z.infer<typeof feedQuerySchema>;
export type QueueQuery = z.infer<typeof queueQuerySchema>;
export type Account = z.infer<typeof accountSchema>;
