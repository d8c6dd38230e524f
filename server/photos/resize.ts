import sharp from 'sharp';

import { STORY_LIMITS } from '../../lib/stories/contract';
import { Refusal } from '../errors';

const MAX_MEGAPIXELS = 64;
const THUMBNAIL_EDGE = 640;

export interface ResizedPhoto {
  full: Buffer;
  thumbnail: Buffer;
}

/** From here on, this process hands no upload to any other decoder, such as SVG's. */
export function decodeOnlyPhotos(): void {
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
  });
}

/** An upright JPEG. sharp writes no metadata, so the place where it was taken is left behind. */
function shrink(image: Buffer, edge: number): Promise<Buffer> {
  return sharp(image, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_MEGAPIXELS * 1e6 })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();
}

export async function resizePhoto(upload: Buffer): Promise<ResizedPhoto> {
  try {
    const full = await shrink(upload, STORY_LIMITS.photoEdge);
    return { full, thumbnail: await shrink(full, THUMBNAIL_EDGE) };
  } catch {
    throw new Refusal(
      422,
      `A photo must be a JPEG, PNG or WebP image of at most ${MAX_MEGAPIXELS} megapixels.`,
    );
  }
}
