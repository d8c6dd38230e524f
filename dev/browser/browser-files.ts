import { get, set } from 'idb-keyval';

import type { Files, OutgoingFile, ReadableFile } from '@/lib/services/files';

const DOWNLOAD_GRACE_MS = 60_000;

function readable(file: File): ReadableFile {
  return {
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
    text: () => file.text(),
  };
}

function download({ name, mimeType, bytes }: OutgoingFile): File {
  const file = new File([bytes.slice()], name, { type: mimeType });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
  return file;
}

function choose(): Promise<ReadableFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    const answer = (): void => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? readable(file) : null);
    };
    input.addEventListener('change', answer);
    input.addEventListener('cancel', answer);
    document.body.append(input);
    input.click();
  });
}

export function createBrowserFiles(farmName: string): Files {
  const snapshotKey = `snapshot-${farmName}`;
  return {
    pick: choose,
    save: async (file) => readable(download(file)),
    async share(file) {
      download(file);
    },
    snapshot: {
      read: async () => (await get<Uint8Array>(snapshotKey)) ?? null,
      write: (bytes) => set(snapshotKey, bytes),
    },
  };
}
