import { parseArchiveBody } from "@/services/archiveBody";
import { createArchiveTask } from "@/services/archiveTask";

import { readVectorPayload } from "./archiveFiles";

/** Returns the inventory that `openArchive` would for an archive of `payload`, without the cipher. */
export async function parseInventory(payload = readVectorPayload()) {
  return (await parseArchiveBody(payload, createArchiveTask({}))).inventory;
}
