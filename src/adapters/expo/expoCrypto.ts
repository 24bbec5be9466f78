import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';

import type { Crypto } from '../crypto';

export const expoCrypto: Crypto = {
  generateId: () => randomUUID(),
  generateRandomBytes: (byteCount) => getRandomBytesAsync(byteCount),
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
