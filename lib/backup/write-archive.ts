import {
  type Backup,
  type Manifest,
  MANIFEST_NAME,
  SIZE_LIMIT,
  SIZE_LIMIT_MB,
} from '@/lib/backup/format';
import { toPieces } from '@/lib/backup/pieces';
import { zip } from '@/lib/backup/zip';
import { KeeperError } from '@/lib/errors';
import { type Progress, stage } from '@/lib/progress';
import { FORMAT_VERSION } from '@/lib/records/migrations';
import type { Checksum } from '@/lib/services/checksum';

const PART_LENGTH = 200_000;

function* partsOf(backup: Backup): Generator<{ text: string; share: number }> {
  const pieces = toPieces(backup);
  let lines: string[] = [];
  let length = 0;
  for (const [index, piece] of pieces.entries()) {
    const line = JSON.stringify(piece);
    lines.push(line);
    length += line.length;
    if (length < PART_LENGTH && index < pieces.length - 1) continue;
    yield { text: `[\n${lines.join(',\n')}\n]\n`, share: (index + 1) / pieces.length };
    lines = [];
    length = 0;
  }
}

export async function writeArchive(
  backup: Backup,
  checksum: Checksum,
  onProgress?: Progress,
): Promise<Uint8Array> {
  const encoder = new TextEncoder();
  const manifest: Manifest = { format: FORMAT_VERSION, parts: [] };
  const entries = new Map<string, Uint8Array>();
  let size = 0;
  for (const { text, share } of partsOf(backup)) {
    const name = `records-${String(entries.size + 1).padStart(4, '0')}.json`;
    const bytes = encoder.encode(text);
    size += bytes.length;
    // A file that could not be restored must not pass for a backup.
    if (size > SIZE_LIMIT) {
      throw new KeeperError(
        `Your records come to more than the ${SIZE_LIMIT_MB} MB that a backup can hold. Export and delete some old batches, then try again.`,
      );
    }
    entries.set(name, bytes);
    manifest.parts.push({ name, size: bytes.length, sha256: await checksum(bytes) });
    await onProgress?.(share * 0.3);
  }
  entries.set(MANIFEST_NAME, encoder.encode(JSON.stringify(manifest, null, 2)));
  return zip(entries, stage(onProgress, 0.3, 1));
}
