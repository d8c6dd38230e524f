import { z } from 'zod';

import { hatchRates } from '@/lib/hatch/rates';
import { financesOf } from '@/lib/money/finances';
import type { Batch } from '@/lib/records/batch';
import {
  type BatchSummary,
  type Story,
  storySchema,
  storyTextSchema,
} from '@/lib/stories/contract';

/** One that the story already has on the server, or one waiting on the phone's photo shelf. */
const draftPhotoSchema = z.union([z.object({ url: z.string() }), z.object({ name: z.string() })]);

export const draftSchema = z.object({
  /** Of the story being edited. Null for a new one. */
  storyId: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  birdName: z.string(),
  photos: z.array(draftPhotoSchema),
  summary: storySchema.shape.batchSummary,
  shareRoi: z.boolean(),
});

export const finishedDraftSchema = draftSchema.extend(storyTextSchema.shape);

export type Draft = z.infer<typeof draftSchema>;
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

export function blankDraft(): Draft {
  return {
    storyId: null,
    title: '',
    body: '',
    birdName: '',
    photos: [],
    summary: null,
    shareRoi: false,
  };
}

export function draftOfStory({ id, title, body, birdName, photoUrls, batchSummary }: Story): Draft {
  return {
    storyId: id,
    title,
    body,
    birdName,
    photos: photoUrls.map((url) => ({ url })),
    summary: batchSummary,
    shareRoi: typeof batchSummary?.roi === 'number',
  };
}

/** What attaching a batch sets in a draft. ROI starts switched off each time. */
export function batchAttachment(
  batch: Pick<Batch, 'bird' | 'eggsSet' | 'outcome' | 'money'>,
): Pick<Draft, 'birdName' | 'summary' | 'shareRoi'> {
  const { bird, eggsSet, outcome } = batch;
  const summary = outcome && {
    eggsSet,
    hatched: outcome.hatched,
    hatchRate: hatchRates(eggsSet, outcome).ofSet.percent ?? 0,
    roi: financesOf(batch).roiPercent,
  };
  return { birdName: bird.name, summary: summary ?? null, shareRoi: false };
}

/** The summary exactly as it is previewed and posted. */
export function sharedSummary({
  summary,
  shareRoi,
}: Pick<Draft, 'summary' | 'shareRoi'>): BatchSummary | null {
  return summary && { ...summary, roi: shareRoi ? summary.roi : null };
}
