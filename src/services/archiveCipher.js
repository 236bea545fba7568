import { gcm } from "@noble/ciphers/aes.js";
import { pbkdf2Async } from "@noble/hashes/pbkdf2.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";

import { RuleError } from "@/errors/RuleError";
import {
  assertArchiveSize,
  encodeHeader,
  KDF_ITERATIONS,
  LINE_FEED,
  splitArchive,
} from "@/services/archiveHeader";

const KEY_LENGTH = 32;
const TAG_LENGTH = 16;
// Key derivation yields to the event loop this often, so that Cancel stays responsive.
const KDF_YIELD_INTERVAL_MS = 100;

function deriveKey(password, salt) {
  return pbkdf2Async(sha256, utf8ToBytes(password.normalize("NFC")), salt, {
    c: KDF_ITERATIONS,
    dkLen: KEY_LENGTH,
    asyncTick: KDF_YIELD_INTERVAL_MS,
  });
}

function createAuthenticationError(message) {
  return new RuleError("ARCHIVE_AUTHENTICATION_FAILED", message, { field: "password" });
}

function decryptBody(key, { nonce, headerBytes, ciphertext }) {
  try {
    return gcm(key, nonce, headerBytes).decrypt(ciphertext);
  } catch (error) {
    // A RangeError is a failed allocation, which says nothing about the password.
    if (error instanceof RangeError) throw error;
    throw createAuthenticationError(error.message);
  }
}

function parseBody(plaintext) {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(plaintext));
  } catch {
    // The parser's own message quotes the plaintext.
    throw new RuleError("ARCHIVE_BODY_INVALID", "archive body is not UTF-8 JSON");
  }
}

/**
 * Returns the archive's bytes. `plaintext` is the body as UTF-8 JSON.
 * `beginStep` is awaited before "derivingKey" and "encrypting".
 */
export async function encryptArchive({ plaintext, password, salt, nonce, beginStep }) {
  const headerBytes = encodeHeader({ salt, nonce });
  assertArchiveSize(headerBytes.length + 1 + plaintext.length + TAG_LENGTH);
  await beginStep?.("derivingKey");
  const key = await deriveKey(password, salt);
  await beginStep?.("encrypting");
  const ciphertext = gcm(key, nonce, headerBytes).encrypt(plaintext);
  return concatBytes(headerBytes, Uint8Array.of(LINE_FEED), ciphertext);
}

/** Returns the unvalidated payload. `beginStep` is awaited before "derivingKey" and "decrypting". */
export async function decryptArchive({ bytes, password, beginStep }) {
  const archive = splitArchive(bytes);
  if (!archive) throw createAuthenticationError("archive header is truncated or altered");
  await beginStep?.("derivingKey");
  const key = await deriveKey(password, archive.salt);
  await beginStep?.("decrypting");
  return parseBody(decryptBody(key, archive));
}
