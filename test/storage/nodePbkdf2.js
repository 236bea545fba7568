import { pbkdf2Sync } from "node:crypto";

const keyCache = new Map();

/**
 * Replaces "@noble/hashes/pbkdf2.js" through `jest.mock` where a test is not about the derivation.
 * It returns the same keys, from node:crypto and at most once per password and salt.
 */
export async function pbkdf2Async(_hash, password, salt, { c: iterations, dkLen: keyLength }) {
  const cacheKey = [password, salt, iterations, keyLength].join(" ");
  if (!keyCache.has(cacheKey)) {
    keyCache.set(cacheKey, pbkdf2Sync(password, salt, iterations, keyLength, "sha256"));
  }
  return new Uint8Array(keyCache.get(cacheKey));
}
