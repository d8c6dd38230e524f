import type JSZip from 'jszip';

import { joinBytes } from '@/lib/join-bytes';
import type { Progress } from '@/lib/progress';

type Bytes = Uint8Array<ArrayBuffer>;
type ByteStream = JSZip.JSZipStreamHelper<Uint8Array>;

// JSZip documents this method, but its types leave it out.
interface StreamedEntry extends JSZip.JSZipObject {
  internalStream(type: 'uint8array'): ByteStream;
}

/** Rejects as soon as more than `limit` bytes have come out, whatever the zip claims. */
export type Inflate = (limit: number) => Promise<Bytes>;

/** Gathers a stream, which waits while `afterChunk` runs and stops for good if it throws. */
function gather(
  stream: ByteStream,
  afterChunk: (length: number, share: number) => Promise<void>,
): Promise<Bytes> {
  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    let length = 0;
    let checked = Promise.resolve();
    stream.on('data', (chunk, { percent }) => {
      chunks.push(chunk);
      length += chunk.length;
      stream.pause();
      const turn = (checked = checked.then(() => afterChunk(length, percent / 100)));
      turn.then(() => turn === checked && stream.resume(), reject);
    });
    stream.on('end', () => checked.then(() => resolve(joinBytes(chunks)), reject));
    stream.on('error', reject).resume();
  });
}

export async function zip(
  entries: ReadonlyMap<string, Uint8Array>,
  onProgress: Progress,
): Promise<Bytes> {
  const { default: Zip } = await import('jszip');
  const archive = new Zip();
  for (const [name, bytes] of entries) archive.file(name, bytes);
  const stream = archive.generateInternalStream({
    type: 'uint8array',
    compression: 'DEFLATE',
    // Compression runs in JavaScript, so the quickest level it is.
    compressionOptions: { level: 1 },
  });
  return gather(stream, async (_, share) => onProgress(share));
}

/** The zip's files by path. Nothing is inflated until it is asked for. */
export async function unzip(bytes: Uint8Array): Promise<Map<string, Inflate>> {
  const { default: Zip } = await import('jszip');
  const entries = Object.values((await Zip.loadAsync(bytes)).files) as StreamedEntry[];
  const files = new Map<string, Inflate>();
  for (const entry of entries) {
    // Some Windows tools write paths with backslashes.
    const path = entry.name.replaceAll('\\', '/');
    if (path.endsWith('/')) continue;
    files.set(path, (limit) =>
      gather(entry.internalStream('uint8array'), async (length) => {
        if (length > limit) throw new Error(`${path} unpacks to more than ${limit} bytes`);
      }),
    );
  }
  return files;
}
