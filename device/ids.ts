import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers offer `randomUUID` only on secure origins, so it is not used. */
export function newId(): string {
  const random = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-vxxx-xxxxxxxxxxxx'.replace(/[xv]/g, (mark, index: number) => {
    const digit = (random[index] ?? 0) % 16;
    return (mark === 'v' ? 8 + (digit % 4) : digit).toString(16);
  });
}

/** Hermes has no global `crypto`, and the calendar library draws its ids from it. */
export function installRandomSource(): void {
  globalThis.crypto ??= { getRandomValues } as Crypto;
}
