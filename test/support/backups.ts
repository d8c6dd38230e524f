import { createHash } from 'node:crypto';

import JSZip from 'jszip';

import { writeArchive } from '@/lib/backup/write-archive';

export const MADE_AT = '2027-02-20T18:30:00.000Z';

export const checksum = async (bytes: Uint8Array) =>
  createHash('sha256').update(bytes).digest('hex');

export const archiveOf = (data) => writeArchive({ createdAt: MADE_AT, data }, checksum);

export const asBackup = (bytes: Uint8Array) =>
  ({ kind: 'backup', file: { size: bytes.length, bytes: async () => bytes } }) as const;

export async function rezipped(bytes: Uint8Array, edit: (zip: JSZip) => unknown) {
  const zip = await JSZip.loadAsync(bytes);
  await edit(zip);
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}
