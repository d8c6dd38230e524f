import { isUtf8 } from 'node:buffer';

import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';

const fresh = () => ({ files: new Map<string, Uint8Array>(), full: false, cancelsPicker: false });

export const disk = { ...fresh(), reset: () => void Object.assign(disk, fresh()) };

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1)!;
  }
}

class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  create({ overwrite = false } = {}) {
    if (this.uri.startsWith('content:')) throw new Error('Use Directory.createFile');
    if (disk.files.has(this.uri) && !overwrite) throw new Error('The file already exists');
    disk.files.set(this.uri, new Uint8Array());
  }

  /** Not atomic: a write that fails leaves its first half. */
  write(bytes: Uint8Array) {
    disk.files.set(this.uri, disk.full ? bytes.slice(0, bytes.length / 2) : bytes);
    if (disk.full) throw new Error('No space left on device');
  }

  async bytes() {
    if (!disk.files.has(this.uri)) throw new Error('No such file');
    return disk.files.get(this.uri)!;
  }

  async text() {
    const bytes = Buffer.from(await this.bytes());
    if (!isAndroid && !isUtf8(bytes)) throw new Error('The text encoding cannot be determined');
    return bytes.toString();
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error('No such file');
  }

  rename(name: string) {
    this.relocate(this.uri.replace(/[^/]+$/, name), false);
  }

  async move(to: File, { overwrite = false } = {}) {
    this.relocate(to.uri, overwrite);
  }

  private relocate(uri: string, overwrite: boolean) {
    if (disk.files.has(uri) && !overwrite) throw new Error('The destination already exists');
    disk.files.set(uri, disk.files.get(this.uri)!);
    this.delete();
    this.uri = uri;
  }
}

class Directory extends Entry {
  static async pickDirectoryAsync() {
    const code = isAndroid ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED';
    if (disk.cancelsPicker) throw Object.assign(new Error('Cancelled'), { code });
    return new Directory(isAndroid ? 'content://picked' : 'file:///picked');
  }

  create({ idempotent = false } = {}) {
    if (this.list().length > 0 && !idempotent) throw new Error('The folder already exists');
  }

  list() {
    return [...disk.files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }

  createFile(name: string) {
    const file = new File(this, name);
    if (disk.files.has(file.uri)) throw new Error('The file already exists');
    disk.files.set(file.uri, new Uint8Array());
    return file;
  }
}

export const fileSystemModule = {
  File,
  Directory,
  Paths: { cache: new Directory('file:///cache'), document: new Directory('file:///documents') },
};
