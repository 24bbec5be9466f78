import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';

import { decryptToken, encryptToken } from '../src/auth/tokenEncryption.js';

const key = randomBytes(32);
const encrypted = encryptToken('refresh-token', key, 'session-1');

test('decryptToken reverses encryptToken', () => {
  expect(decryptToken(encrypted, key, 'session-1')).toBe('refresh-token');
});

test('encryptToken returns a different value on each call', () => {
  expect(encryptToken('refresh-token', key, 'session-1')).not.toEqual(encrypted);
});

test("decryptToken returns null for another session's value", () => {
  expect(decryptToken(encrypted, key, 'session-2')).toBeNull();
});

test('decryptToken returns null for a truncated value', () => {
  expect(decryptToken(encrypted.subarray(0, -1), key, 'session-1')).toBeNull();
});
