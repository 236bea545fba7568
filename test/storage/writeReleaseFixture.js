// Usage: npx tsx --tsconfig jsconfig.json test/storage/writeReleaseFixture.js <schema|archive>
// Writes the current version's fixture and the records that it holds. It replaces no file.

import { randomBytes } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { MIGRATIONS } from "@/database/migrations";
import { ARCHIVE_VERSION } from "@/services/archiveHeader";
import { exportArchive } from "@/services/exportService";

import { createTestContext } from "../testContext";
import { decryptWithNodeCrypto, FIXTURE_DIRECTORY, PASSWORD } from "./archiveFiles";
import { createSampleInventory } from "./sampleInventory";

const VERSIONS = { schema: MIGRATIONS.length, archive: ARCHIVE_VERSION };

async function writeReleaseFixture(kind) {
  if (!VERSIONS[kind]) throw new Error(`kind "${kind}" is not "schema" or "archive"`);
  const basePath = join(FIXTURE_DIRECTORY, "releases", `${kind}-${VERSIONS[kind]}`);
  const context = await createTestContext();
  await createSampleInventory(context);
  const input = { password: PASSWORD, getRandomBytes: randomBytes };
  const { bytes } = await exportArchive(context, input);
  const { exportedAt, ...records } = decryptWithNodeCrypto(bytes, PASSWORD);

  writeFileSync(`${basePath}.json`, `${JSON.stringify(records, null, 2)}\n`, { flag: "wx" });
  if (kind === "archive") {
    writeFileSync(`${basePath}.rimebox`, bytes, { flag: "wx" });
  } else {
    await context.database.runQuery((executor) =>
      executor.run("VACUUM INTO ?", [`${basePath}.db`]),
    );
  }
}

writeReleaseFixture(process.argv[2]);
