/** The SHA-256 of the bytes, in lower-case hex. */
export type Checksum = (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
