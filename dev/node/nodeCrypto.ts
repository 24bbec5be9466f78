import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { Crypto } from '../../src/adapters/crypto';

export const nodeCrypto: Crypto = {
  generateId: () => randomUUID(),
  generateRandomBytes: async (byteCount) => new Uint8Array(randomBytes(byteCount)),
  computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
};
