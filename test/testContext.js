import { randomUUID } from "node:crypto";

import { openDatabase } from "@/database/openDatabase";
import { createServiceContext } from "@/services/serviceContext";

import { createFakeClock } from "../dev/fakeClock";
import { createNodeSqlite } from "./nodeSqlite";

/** Sunday 10 January 2027, 10:00 in the tests' time zone. */
export const TEST_START_TIME = "2027-01-10T16:00:00.000Z";

/** Returns a service context on an empty database, with its fake `clock`. */
export async function createTestContext({
  isPro = true,
  sqlite = createNodeSqlite(),
  clock = createFakeClock(TEST_START_TIME),
} = {}) {
  const adapters = { clock, random: { createId: randomUUID }, device: { type: "phone" } };
  const database = await openDatabase(sqlite);
  return { ...createServiceContext({ database, adapters, isPro: () => isPro }), clock };
}
