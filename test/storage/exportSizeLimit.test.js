import { randomBytes } from "node:crypto";

import { exportArchive } from "@/services/exportService";

import { generateInventory } from "../../dev/generateInventory";
import { PASSWORD } from "./archiveFiles";
import { createTestContext } from "../testContext";

jest.mock("@/constants/archive", () => ({
  ...jest.requireActual("@/constants/archive"),
  MAX_ARCHIVE_MEGABYTES: 1,
}));

test("export refuses an inventory over the size limit before it derives a key", async () => {
  const context = await createTestContext();
  await generateInventory(context, { aliquotCount: 1000, seed: 1 });
  const onStep = jest.fn();

  const result = exportArchive(context, {
    password: PASSWORD,
    getRandomBytes: randomBytes,
    onStep,
  });

  await expect(result).rejects.toMatchObject({ code: "ARCHIVE_TOO_LARGE" });
  expect(onStep).not.toHaveBeenCalledWith("derivingKey");
});
