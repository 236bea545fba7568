import { spawn } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { join } from "node:path";

import { openInventory } from "@/services/databaseService";

import { dumpInventory } from "../inventoryDump";
import { createNodeSqlite } from "../nodeSqlite";
import { querySql, registerDatabasePath } from "./databaseFiles";
import { createActionSequence } from "./randomActions";

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 3);
const MAX_KILL_DELAY_MS = 150;

const getDatabasePath = registerDatabasePath();

/** Kills the writer a random time after its first action. Returns its acknowledged action count. */
async function runWriterUntilKilled(seed) {
  const scriptPath = join(__dirname, "writerProcess.js");
  const writer = spawn(process.execPath, ["--import", "tsx", scriptPath, getDatabasePath(), seed], {
    cwd: join(__dirname, "../.."),
    env: { ...process.env, TSX_TSCONFIG_PATH: "jsconfig.json" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  let acknowledgedCount = 0;
  writer.stdout.on("data", (bytes) => (acknowledgedCount += bytes.length));
  writer.stdout.once("data", () => {
    setTimeout(() => writer.kill("SIGKILL"), randomInt(MAX_KILL_DELAY_MS));
  });
  const [, signal] = await once(writer, "close");
  expect(signal).toBe("SIGKILL");
  return acknowledgedCount;
}

/** The kill can fall between a commit and its acknowledgement, so one more action is allowed. */
async function listAllowedDumps(seed, acknowledgedCount) {
  const { context, runNextAction } = await createActionSequence({ seed });
  for (let index = 0; index < acknowledgedCount; index += 1) await runNextAction();
  const acknowledgedDump = await dumpInventory(context);
  await runNextAction();
  return [acknowledgedDump, await dumpInventory(context)];
}

const SEEDS = Array.from({ length: KILL_COUNT }, (_, index) => index + 1);

test.each(SEEDS)("a killed writer leaves whole actions and loses none (seed %i)", async (seed) => {
  const acknowledgedCount = await runWriterUntilKilled(seed);

  const database = await openInventory(createNodeSqlite(getDatabasePath()));
  const dump = await dumpInventory({ database });
  const integrity = await querySql(database, "PRAGMA integrity_check");
  await database.close();

  expect(integrity).toEqual([{ integrity_check: "ok" }]);
  expect(await listAllowedDumps(seed, acknowledgedCount)).toContainEqual(dump);
});
