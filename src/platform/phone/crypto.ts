import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';

import type { Crypto } from '../device';

export const crypto: Crypto = {
  createUuid: () => randomUUID(),
  // The module's own `getRandomBytes` can fall back to `Math.random` in development builds.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
