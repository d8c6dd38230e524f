import { z } from 'zod';

import { Refusal } from '../errors';

export const photoIdSchema = z.uuid('That is not a photo id.');

export function photoUnusable(): Refusal {
  return new Refusal(422, 'One of the photos cannot be used. Remove it and add it again.');
}

export function photoUrl(publicUrl: string, id: string): string {
  return `${publicUrl}/media/${id}`;
}

export function photoIdOf(publicUrl: string, url: string): string {
  const { data: id } = photoIdSchema.safeParse(url.split('/').at(-1));
  if (!id || url !== photoUrl(publicUrl, id)) throw photoUnusable();
  return id;
}
