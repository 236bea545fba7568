import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";

// An implementation of docs/archive-format.md on node:crypto that shares no code with the app.

export const PASSWORD = "minus eighty °C café";
export const FIXTURE_DIRECTORY = join(__dirname, "../fixtures");

export function readVector(fileName) {
  return new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, "archiveVectors", fileName)));
}

/** Returns a new copy of the body of valid.rimebox, which has none of the optional added fields. */
export function readVectorPayload() {
  return JSON.parse(Buffer.from(readVector("valid.json")).toString());
}

export function readHeader(bytes) {
  return JSON.parse(Buffer.from(bytes.subarray(0, bytes.indexOf(0x0a))).toString());
}

export function replaceHeaderFields(bytes, fields) {
  const headerBytes = Buffer.from(JSON.stringify({ ...readHeader(bytes), ...fields }));
  return Buffer.concat([headerBytes, bytes.subarray(bytes.indexOf(0x0a))]);
}

function deriveKey(password, { salt, iterations }) {
  const saltBytes = Buffer.from(salt, "base64");
  return pbkdf2Sync(password.normalize("NFC"), saltBytes, iterations, 32, "sha256");
}

export function decryptWithNodeCrypto(bytes, password) {
  const header = readHeader(bytes);
  const headerLength = bytes.indexOf(0x0a);
  const nonce = Buffer.from(header.nonce, "base64");
  const decipher = createDecipheriv("aes-256-gcm", deriveKey(password, header), nonce);
  decipher.setAAD(bytes.subarray(0, headerLength));
  decipher.setAuthTag(bytes.subarray(-16));
  const body = decipher.update(bytes.subarray(headerLength + 1, -16));
  return JSON.parse(Buffer.concat([body, decipher.final()]).toString());
}

/** Returns an authentic archive whose plaintext is `body`, a string or bytes. */
export function encryptWithNodeCrypto(body, password) {
  const nonce = randomBytes(12);
  const header = { ...readHeader(readVector("valid.rimebox")), nonce: nonce.toString("base64") };
  const headerBytes = Buffer.from(JSON.stringify(header));
  const cipher = createCipheriv("aes-256-gcm", deriveKey(password, header), nonce);
  cipher.setAAD(headerBytes);
  const ciphertext = Buffer.concat([cipher.update(body), cipher.final(), cipher.getAuthTag()]);
  return Buffer.concat([headerBytes, Buffer.from("\n"), ciphertext]);
}
