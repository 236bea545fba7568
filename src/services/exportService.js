import { format } from "date-fns";

import { ARCHIVE_FILE_EXTENSION } from "@/constants/archive";
import { encryptArchive } from "@/services/archiveCipher";
import { NONCE_LENGTH, SALT_LENGTH } from "@/services/archiveHeader";
import { encodeSnapshot } from "@/services/archiveSnapshot";
import { assertArchivePlan, createArchiveTask } from "@/services/archiveTask";
import { getTimestamp } from "@/services/serviceContext";
import { parseInput } from "@/validation/parseInput";
import { newPasswordSchema } from "@/validation/passwordSchema";

/**
 * Returns `{ fileName, bytes, counts, exportedAt }`. `onStep` receives "reading", "derivingKey"
 * and "encrypting". `getRandomBytes(byteCount)` must be cryptographically secure.
 */
export async function exportArchive(context, { password, getRandomBytes, onStep, signal }) {
  assertArchivePlan(context);
  parseInput(newPasswordSchema, { password });
  const task = createArchiveTask({ onStep, signal });

  await task.beginStep("reading");
  const exportedAt = getTimestamp(context);
  // One task of the database's queue, so that no write falls between two reads.
  const { bodyBytes, counts } = await context.database.runQuery((executor) =>
    encodeSnapshot(executor, { exportedAt, task }),
  );
  const bytes = await encryptArchive({
    plaintext: bodyBytes,
    password,
    salt: await getRandomBytes(SALT_LENGTH),
    nonce: await getRandomBytes(NONCE_LENGTH),
    beginStep: task.beginStep,
  });
  await task.yieldToEventLoop();

  const fileName = `Rimebox-${format(exportedAt, "yyyy-MM-dd-HHmmss")}.${ARCHIVE_FILE_EXTENSION}`;
  return { fileName, bytes, counts, exportedAt };
}
