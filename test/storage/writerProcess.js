// Usage: writerProcess.js <database path> <seed>. Writes one byte to stdout per committed action.
import { writeSync } from "node:fs";

import { createNodeSqlite } from "../nodeSqlite";
import { createActionSequence } from "./randomActions";

async function writeUntilKilled(filePath, seed) {
  const sequence = await createActionSequence({ sqlite: createNodeSqlite(filePath), seed });
  for (;;) {
    await sequence.runNextAction();
    writeSync(process.stdout.fd, ".");
  }
}

writeUntilKilled(process.argv[2], Number(process.argv[3]));
