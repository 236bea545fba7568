import { decryptArchive, encryptArchive } from "@/services/archiveCipher";

import {
  decryptWithNodeCrypto,
  PASSWORD,
  readHeader,
  readVector,
  readVectorPayload,
} from "../../test/storage/archiveFiles";

// These tests run the app's real key derivation. Other archive tests replace it with node:crypto's.

test("decrypts the valid vector, with the password typed in decomposed form", async () => {
  const password = PASSWORD.normalize("NFD");

  const payload = await decryptArchive({ bytes: readVector("valid.rimebox"), password });

  expect(payload).toEqual(readVectorPayload());
});

test("writes the valid vector byte for byte from its body, salt and nonce", async () => {
  const expected = readVector("valid.rimebox");
  const { salt, nonce } = readHeader(expected);

  const bytes = await encryptArchive({
    plaintext: Buffer.from(JSON.stringify(decryptWithNodeCrypto(expected, PASSWORD))),
    password: PASSWORD,
    salt: Buffer.from(salt, "base64"),
    nonce: Buffer.from(nonce, "base64"),
  });

  expect(bytes).toEqual(expected);
});
