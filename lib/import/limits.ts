import { KeeperError } from '@/lib/errors';
import type { ReadableFile } from '@/lib/services/files';

/** A log of 500,000 rows is 15 to 40 MB. */
export const LARGEST_FILE_MB = 80;

/** Refuses what cannot be imported before any of it is read. */
export async function importableText(file: ReadableFile): Promise<string> {
  if (file.size > LARGEST_FILE_MB * 1_000_000) {
    throw new KeeperError(
      `This file is ${Math.ceil(file.size / 1_000_000)} MB, and the most that can be imported is ${LARGEST_FILE_MB} MB. Export a shorter period.`,
    );
  }
  if (/\.(xlsx|ods|numbers)$/i.test(file.name)) {
    throw new KeeperError(
      'This is a spreadsheet’s own file. Open it, save it as CSV (UTF-8) and choose that copy.',
    );
  }
  return file.text();
}
