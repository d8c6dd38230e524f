export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** A file whose size is known before any of it is read. */
export interface ReadableFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
  text(): Promise<string>;
}

/** One private file outside the key-value store, which outlives a wipe of that store. */
export interface SnapshotFile {
  read(): Promise<Uint8Array | null>;
  /** A write that is cut off leaves the earlier snapshot readable. */
  write(bytes: Uint8Array): Promise<void>;
}

export interface Files {
  /** Null when the keeper cancels. */
  pick(): Promise<ReadableFile | null>;
  /** Writes a new file where the keeper chooses. Null when the keeper cancels. */
  save(file: OutgoingFile): Promise<ReadableFile | null>;
  /** Resolves alike whether the keeper sends the file or cancels. */
  share(file: OutgoingFile): Promise<void>;
  snapshot: SnapshotFile;
}
