import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { Checksum } from '@/lib/services/checksum';

export const checksum: Checksum = async (bytes) => {
  const sum = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(sum, (byte) => byte.toString(16).padStart(2, '0')).join('');
};
