import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import { KeeperError } from '@/lib/errors';
import { STORY_LIMITS } from '@/lib/stories/contract';

/** iPhones hand over HEIC, which the server cannot read, and a smaller copy sends far sooner. */
async function toJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const edge = STORY_LIMITS.photoEdge;
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > edge)
    context.resize(width > height ? { width: edge } : { height: edge });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  image.release();
  context.release();
  return saved.uri;
}

export async function pickPhotos(limit: number): Promise<string[]> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    const uris: string[] = [];
    // Not every picker keeps to the limit. One at a time, as a decoded photo takes much memory.
    for (const asset of assets?.slice(0, limit) ?? []) uris.push(await toJpeg(asset));
    return uris;
  } catch {
    throw new KeeperError('That photo could not be opened. Try another one.');
  }
}
