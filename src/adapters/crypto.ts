export interface Crypto {
  /** A random UUID. */
  generateId(): string;
  generateRandomBytes(byteCount: number): Promise<Uint8Array>;
  /** Lowercase hexadecimal digest of the UTF-8 encoding of `text`. */
  computeSha256(text: string): Promise<string>;
}
