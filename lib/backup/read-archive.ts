import { z } from 'zod';

import { checkRecords } from '@/lib/backup/check-records';
import {
  type Backup,
  BackupRefusal,
  type Manifest,
  MANIFEST_NAME,
  refuseIfTooLarge,
} from '@/lib/backup/format';
import { placePiece } from '@/lib/backup/pieces';
import { type Inflate, unzip } from '@/lib/backup/zip';
import { type Progress, stage } from '@/lib/progress';
import { isKnownFormat, migrate } from '@/lib/records/migrations';
import { instant } from '@/lib/records/values';
import type { Checksum } from '@/lib/services/checksum';
import { sumOf } from '@/lib/units/rounding';

const MANIFEST_LIMIT = 1_000_000;
const ALTERED = 'It has been damaged or changed since it was made.';
/** What macOS and Windows add to a folder that is opened or zipped. */
const LITTER = /(^|\/)(__MACOSX\/.*|\._[^/]*|\.DS_Store|Thumbs\.db|desktop\.ini)$/i;

const manifestSchema = z.object({
  format: z.int(),
  parts: z.array(z.object({ name: z.string(), size: z.int().min(0), sha256: z.string() })),
});
const piecesSchema = z.array(z.object({ path: z.array(z.string()).max(10), value: z.unknown() }));
const backupSchema = z.strictObject({ createdAt: instant, data: z.unknown() });

type Folder = Map<string, Inflate>;

function parseJson(bytes: Uint8Array): unknown {
  return JSON.parse(new TextDecoder().decode(bytes));
}

/** The files by their paths from the manifest, which may lie inside a folder. */
async function openFolder(bytes: Uint8Array): Promise<Folder> {
  const entries = await unzip(bytes).catch((cause: unknown) => {
    throw new BackupRefusal('It is not a zip file, or only part of it was copied.', { cause });
  });
  const files = [...entries].filter(([path]) => !LITTER.test(path));
  const [manifest, another] = files.filter(([path]) => path.split('/').at(-1) === MANIFEST_NAME);
  if (!manifest) throw new BackupRefusal('It is a zip file, but not a backup made by Pipday.');
  if (another) throw new BackupRefusal('It holds more than one backup. Zip each one by itself.');
  const folder = manifest[0].slice(0, -MANIFEST_NAME.length);
  return new Map(
    files.map(([path, inflate]) => [
      path.startsWith(folder) ? path.slice(folder.length) : `/${path}`,
      inflate,
    ]),
  );
}

function inflateFile(folder: Folder, name: string, limit: number): ReturnType<Inflate> {
  const inflate = folder.get(name);
  if (!inflate) throw new BackupRefusal('Part of the backup is missing.');
  return inflate(limit);
}

async function readManifest(folder: Folder): Promise<Manifest> {
  const json = parseJson(await inflateFile(folder, MANIFEST_NAME, MANIFEST_LIMIT));
  // The version comes first, because a later one may lay the rest out differently.
  if (!isKnownFormat(z.object({ format: z.unknown() }).parse(json).format)) {
    throw new BackupRefusal(
      'It was made by a version of Pipday that this one does not know. Update the app, then try again.',
    );
  }
  const manifest = manifestSchema.parse(json);
  refuseIfTooLarge(sumOf(manifest.parts, ({ size }) => size));
  const listed = new Set([MANIFEST_NAME, ...manifest.parts.map(({ name }) => name)]);
  if (listed.size <= manifest.parts.length) throw new BackupRefusal(ALTERED);
  const stray = [...folder.keys()].find((name) => !listed.has(name));
  if (stray) {
    throw new BackupRefusal(`It holds a file that is not part of the backup: ${stray.slice(-80)}`);
  }
  return manifest;
}

/** Checks the whole file. Anything wrong with it is thrown as a BackupRefusal. */
export async function readArchive(
  bytes: Uint8Array,
  checksum: Checksum,
  onProgress?: Progress,
): Promise<Backup> {
  try {
    const folder = await openFolder(bytes);
    const { format, parts } = await readManifest(folder);
    const whole = {};
    for (const [index, { name, size, sha256 }] of parts.entries()) {
      const part = await inflateFile(folder, name, size);
      if ((await checksum(part)) !== sha256) throw new BackupRefusal(ALTERED);
      for (const piece of piecesSchema.parse(parseJson(part))) placePiece(whole, piece);
      await onProgress?.((0.6 * (index + 1)) / parts.length);
    }
    const { createdAt, data } = backupSchema.parse(whole);
    return {
      createdAt,
      data: await checkRecords(migrate(data, format), stage(onProgress, 0.6, 1)),
    };
  } catch (cause) {
    throw cause instanceof BackupRefusal ? cause : new BackupRefusal(ALTERED, { cause });
  }
}
