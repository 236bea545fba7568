import { z } from "zod";

import { MAX_ARCHIVE_MEGABYTES } from "@/constants/archive";
import { RuleError } from "@/errors/RuleError";
import { parseJsonOrNull } from "@/utils/json";

export const ARCHIVE_VERSION = 1;
export const SALT_LENGTH = 16;
export const NONCE_LENGTH = 12;
export const KDF_ITERATIONS = 310_000;
export const LINE_FEED = 0x0a;

const FORMAT = "inv-archive";
const KDF = "PBKDF2-SHA256";
const CIPHER = "AES-256-GCM";
const MAX_HEADER_LENGTH = 4096;
const HEADER_PREFIX = `{"format":"${FORMAT}"`;

function createBytesSchema(byteCount) {
  return z
    .base64()
    .transform(z.util.base64ToUint8Array)
    .refine((bytes) => bytes.length === byteCount);
}

const algorithmSchema = z.object({
  version: z.literal(ARCHIVE_VERSION),
  kdf: z.literal(KDF),
  iterations: z.literal(KDF_ITERATIONS),
  cipher: z.literal(CIPHER),
});

const randomValuesSchema = z.object({
  salt: createBytesSchema(SALT_LENGTH),
  nonce: createBytesSchema(NONCE_LENGTH),
});

export function assertArchiveSize(byteCount) {
  if (byteCount === 0) throw new RuleError("ARCHIVE_EMPTY", "archive has 0 bytes");
  if (byteCount > MAX_ARCHIVE_MEGABYTES * 1024 * 1024) {
    const message = `archive has ${byteCount} bytes, more than ${MAX_ARCHIVE_MEGABYTES} MB`;
    throw new RuleError("ARCHIVE_TOO_LARGE", message, { limitMegabytes: MAX_ARCHIVE_MEGABYTES });
  }
}

/** Returns the header line's bytes, without the line feed. */
export function encodeHeader({ salt, nonce }) {
  const header = {
    format: FORMAT,
    version: ARCHIVE_VERSION,
    kdf: KDF,
    iterations: KDF_ITERATIONS,
    salt: z.util.uint8ArrayToBase64(salt),
    cipher: CIPHER,
    nonce: z.util.uint8ArrayToBase64(nonce),
  };
  return new TextEncoder().encode(JSON.stringify(header));
}

/**
 * Returns `{ headerBytes, salt, nonce, ciphertext }`, or null for an archive whose header is
 * truncated or altered. Throws for a file that no password could open in this version.
 */
export function splitArchive(bytes) {
  assertArchiveSize(bytes.length);
  const leadingBytes = bytes.subarray(0, MAX_HEADER_LENGTH);
  const lineFeedIndex = leadingBytes.indexOf(LINE_FEED);
  const headerBytes = lineFeedIndex === -1 ? leadingBytes : bytes.subarray(0, lineFeedIndex);
  const headerText = new TextDecoder().decode(headerBytes);
  const header = parseJsonOrNull(headerText);

  if (header?.format !== FORMAT) {
    if (headerText.startsWith(HEADER_PREFIX)) return null;
    throw new RuleError("ARCHIVE_NOT_RECOGNIZED", `file has no header with format "${FORMAT}"`);
  }
  if (Number.isInteger(header.version) && header.version > ARCHIVE_VERSION) {
    throw new RuleError(
      "ARCHIVE_NEWER",
      `version ${header.version} is newer than ${ARCHIVE_VERSION}`,
    );
  }
  if (!algorithmSchema.safeParse(header).success) {
    const message = `header is not version ${ARCHIVE_VERSION}, ${KDF} x ${KDF_ITERATIONS} and ${CIPHER}`;
    throw new RuleError("ARCHIVE_UNSUPPORTED", message);
  }
  const randomValues = randomValuesSchema.safeParse(header);
  if (!randomValues.success) return null;
  return { ...randomValues.data, headerBytes, ciphertext: bytes.subarray(headerBytes.length + 1) };
}
