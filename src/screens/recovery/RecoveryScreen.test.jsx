import { readFileSync, writeFileSync } from "node:fs";
import { screen } from "@testing-library/react-native";

import {
  confirmReplacement,
  openExportScreen,
  openRestoreScreen,
  submitExport,
  unlockArchive,
} from "../../../test/app/archiveFlows";
import {
  DAMAGE_MESSAGE,
  FULL_DISK_MESSAGE,
  installStorageFaults,
} from "../../../test/app/storageFaults";
import { createTestDevice } from "../../../test/app/testDevice";
import { getControl, launchApp, pressControl, pressTab, scanCode } from "../../../test/app/user";
import { createTestAliquot } from "../../../test/factories";
import { createNodeSqlite } from "../../../test/nodeSqlite";
import { executeSql, registerDatabasePath } from "../../../test/storage/databaseFiles";

jest.mock("@noble/hashes/pbkdf2.js", () => jest.requireActual("../../../test/storage/nodePbkdf2"));

const DAMAGED_TITLE = "Your inventory can't be read";
const DAMAGED_CONTENT = "this text is not a SQLite database file".repeat(100);

const getDatabasePath = registerDatabasePath();

async function launchWithDamagedFile() {
  const { adapters } = await createTestDevice({ isPro: true });
  writeFileSync(getDatabasePath(), DAMAGED_CONTENT);
  adapters.sqlite = createNodeSqlite(getDatabasePath());
  const faults = installStorageFaults(adapters);
  await launchApp(adapters);
  return { adapters, faults };
}

async function launchWithStorageFaults() {
  const { adapters, context } = await createTestDevice({ isPro: true });
  const faults = installStorageFaults(adapters);
  await createTestAliquot(context, { status: "out" });
  await launchApp(adapters);
  return { adapters, faults };
}

test("asks for an update, and offers no way to replace a newer database", async () => {
  const { adapters, context } = await createTestDevice();
  await executeSql(context.database, "PRAGMA user_version = 999");

  await launchApp(adapters);

  expect(screen.getByText("Update Rimebox")).toBeOnTheScreen();
  expect(screen.getAllByRole("button")).toEqual([getControl("Try again")]);
});

describe("a file that is damaged at launch", () => {
  test("is unchanged after a failed retry and a cancelled empty start", async () => {
    const { adapters } = await launchWithDamagedFile();

    for (const name of ["Try again", "Start empty", "Cancel"]) await pressControl(name);

    expect(adapters.toast.getCurrentToast().text).toBe("The inventory still can't be opened.");
    expect(readFileSync(getDatabasePath(), "utf8")).toBe(DAMAGED_CONTENT);
  });

  test("is kept aside when the user confirms starting empty", async () => {
    await launchWithDamagedFile();

    await pressControl("Start empty");
    await pressControl("Start empty");

    expect(screen.getByText("Add your first freezer")).toBeOnTheScreen();
    expect(readFileSync(getDatabasePath("rimebox.db.damaged-1"), "utf8")).toBe(DAMAGED_CONTENT);
  });

  test("is kept aside when the user restores an archive", async () => {
    const { adapters } = await launchWithDamagedFile();

    await pressControl("Restore an archive");
    await unlockArchive(adapters);
    await confirmReplacement();

    expect(getControl(/^ULT-1, /)).toBeOnTheScreen();
    expect(readFileSync(getDatabasePath("rimebox.db.damaged-1"), "utf8")).toBe(DAMAGED_CONTENT);
  });

  test("stays in place when restoring an archive fails", async () => {
    const { adapters, faults } = await launchWithDamagedFile();
    await pressControl("Restore an archive");
    await unlockArchive(adapters);
    faults.failStatements(/INSERT INTO aliquots/, FULL_DISK_MESSAGE);

    await confirmReplacement();

    expect(screen.getByText(/^This device is full/)).toBeOnTheScreen();
    expect(readFileSync(getDatabasePath(), "utf8")).toBe(DAMAGED_CONTENT);
  });
});

describe("damage that is found while the app runs", () => {
  test("replaces an open sheet with the recovery screen, from which a retry can succeed", async () => {
    const { faults } = await launchWithStorageFaults();
    await pressTab("Due");
    await pressControl(/^Return Plasma lot 7/);
    faults.failStatements(/^COMMIT/, DAMAGE_MESSAGE);

    await pressControl("Return to A1");
    expect(screen.getByText(DAMAGED_TITLE)).toBeOnTheScreen();

    faults.clearFault();
    await pressControl("Try again");
    expect(getControl(/^ULT-1, /)).toBeOnTheScreen();
  });

  test("leads from a scan to the recovery screen", async () => {
    const { adapters, faults } = await launchWithStorageFaults();
    await pressTab("Scan");
    faults.failStatements(/FROM barcode_owners/, DAMAGE_MESSAGE);

    await scanCode(adapters, "AB1");

    expect(screen.getByText(DAMAGED_TITLE)).toBeOnTheScreen();
  });

  test("leads from an export to the recovery screen", async () => {
    const { faults } = await launchWithStorageFaults();
    await openExportScreen();
    faults.failStatements(/FROM custody_events/, DAMAGE_MESSAGE);

    await submitExport();

    expect(screen.getByText(DAMAGED_TITLE)).toBeOnTheScreen();
  });

  test("leads from a restore to the recovery screen", async () => {
    const { adapters, faults } = await launchWithStorageFaults();
    await openRestoreScreen();
    await unlockArchive(adapters);
    faults.failStatements(/^COMMIT/, DAMAGE_MESSAGE);

    await confirmReplacement();

    expect(screen.getByText(DAMAGED_TITLE)).toBeOnTheScreen();
  });
});

test("a render error shows a screen that leads back to the inventory", async () => {
  const { adapters } = await launchWithStorageFaults();
  const renderError = new Error("appVersion is unavailable");
  Object.defineProperty(adapters.device, "appVersion", {
    get() {
      throw renderError;
    },
  });

  await pressTab("Settings");
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  // React logs the error that a boundary catches.
  expect(console.error.mock.calls.splice(0).flat()).toContain(renderError);

  await pressControl("Back to Freezers");
  expect(getControl(/^ULT-1, /)).toBeOnTheScreen();
});
