import { pbkdf2Async } from "@noble/hashes/pbkdf2.js";
import { screen } from "@testing-library/react-native";

import { RuleError } from "@/errors/RuleError";

import {
  confirmReplacement,
  openExportScreen,
  openRestoreScreen,
  pickArchive,
  submitExport,
  unlockArchive,
} from "../app/archiveFlows";
import { relaunchApp } from "../app/relaunch";
import { installStorageFaults } from "../app/storageFaults";
import { createTestDevice } from "../app/testDevice";
import {
  advanceTime,
  getControl,
  getLastAnnouncement,
  launchApp,
  pressControl,
  pressTab,
  typeText,
} from "../app/user";
import { createTestAliquot, createTestFreezer, createTestSample } from "../factories";
import { dumpInventory } from "../inventoryDump";
import { readVector } from "../storage/archiveFiles";
import { createSampleInventory } from "../storage/sampleInventory";

jest.mock("@noble/hashes/pbkdf2.js", () => ({
  pbkdf2Async: jest.fn(jest.requireActual("../storage/nodePbkdf2").pbkdf2Async),
}));

const PHONE_DERIVATION_MS = 20_000;

beforeEach(() => pbkdf2Async.mockClear());

function delayNextKeyDerivation() {
  const deriveKey = pbkdf2Async.getMockImplementation();
  pbkdf2Async.mockImplementationOnce(async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, PHONE_DERIVATION_MS));
    return deriveKey(...args);
  });
}

async function launchPaidApp() {
  const { adapters, context } = await createTestDevice({ isPro: true });
  const faults = installStorageFaults(adapters);
  await createTestFreezer(context, { name: "Old freezer" });
  await launchApp(adapters);
  return { adapters, context, faults };
}

test("acceptance 10: an export restores every record and event onto an empty install", async () => {
  const source = await createTestDevice({ isPro: true });
  const clock = { setNow: (time) => jest.setSystemTime(new Date(time)) };
  await createSampleInventory({ ...source.context, clock });
  await launchApp(source.adapters);
  await openExportScreen();
  await submitExport();
  const [{ bytes }] = source.adapters.files.getSharedFiles();
  const target = await createTestDevice({ isPro: true });
  await relaunchApp(target.adapters);

  await pressControl("Restore an archive");
  await unlockArchive(target.adapters, { bytes });
  await confirmReplacement();

  expect(getControl(/^ULT-1, /)).toBeOnTheScreen();
  expect(await dumpInventory(target.context)).toEqual(await dumpInventory(source.context));
});

test("acceptance 11: a wrong restore password shows an error and changes nothing", async () => {
  const { adapters, context } = await createTestDevice({ isPro: true });
  await createTestAliquot(context, { status: "out" });
  const initialInventory = await dumpInventory(context);
  await launchApp(adapters);
  await openRestoreScreen();

  await unlockArchive(adapters, { password: "not the password" });

  expect(screen.getByText("Password incorrect or file damaged")).toBeOnTheScreen();
  expect(await dumpInventory(context)).toEqual(initialInventory);
});

describe("export", () => {
  test("refuses a short password and a differing confirmation", async () => {
    const { adapters } = await launchPaidApp();
    await openExportScreen();

    await submitExport("123456789", "12345678");

    expect(screen.getByText("Use at least 10 characters.")).toBeOnTheScreen();
    expect(screen.getByText("The two passwords differ.")).toBeOnTheScreen();
    expect(adapters.files.getSharedFiles()).toEqual([]);
  });

  test("names its current step", async () => {
    await launchPaidApp();
    await openExportScreen();
    delayNextKeyDerivation();

    await submitExport();

    expect(getLastAnnouncement()).toBe("Turning your password into a key");
  });

  test("holds the wake lock until the archive is ready", async () => {
    const { adapters } = await launchPaidApp();
    await openExportScreen();
    delayNextKeyDerivation();

    await submitExport();
    expect(adapters.device.isScreenKeptAwake()).toBe(true);

    await advanceTime(PHONE_DERIVATION_MS);
    expect(screen.getByText("Archive ready")).toBeOnTheScreen();
    expect(adapters.device.isScreenKeptAwake()).toBe(false);
  });

  test.each(["Cancel", "Close"])("%s leaves at once and discards the result", async (name) => {
    const { adapters } = await launchPaidApp();
    await openExportScreen();
    delayNextKeyDerivation();
    await submitExport();

    await pressControl(name);
    expect(screen.queryByText("Turning your password into a key")).toBeNull();
    expect(adapters.device.isScreenKeptAwake()).toBe(false);

    await advanceTime(PHONE_DERIVATION_MS);
    expect(adapters.files.getSharedFiles()).toEqual([]);
  });

  describe("after a failed write", () => {
    beforeEach(async () => {
      const { adapters } = await launchPaidApp();
      const fullDiskError = new RuleError("STORAGE_FULL", "no space left on device");
      jest.spyOn(adapters.files, "shareFile").mockRejectedValueOnce(fullDiskError);
      await openExportScreen();
      await submitExport();
    });

    test("names the cause", () => {
      expect(screen.getByText(/^This device is full/)).toBeOnTheScreen();
    });

    test("retries without deriving a second key", async () => {
      await pressControl("Share again");

      expect(pbkdf2Async).toHaveBeenCalledTimes(1);
    });

    test("counts as exported only once a retry succeeds", async () => {
      expect(screen.getByText("Never exported", { includeHiddenElements: true })).toBeTruthy();

      await pressControl("Share again");
      await pressControl("Done");

      expect(screen.getByText("Last exported 10 Jan, 10:00")).toBeOnTheScreen();
    });
  });
});

describe("restore", () => {
  test("refuses a file by its header before asking for the password", async () => {
    const { adapters } = await launchPaidApp();
    await openRestoreScreen();

    await pickArchive(adapters, readVector("newer-version.rimebox"));

    expect(screen.getByText(/made by a newer version/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Password")).toBeNull();
  });

  test("refuses a cell conflict before the preview and names the cell", async () => {
    const { adapters } = await launchPaidApp();
    await openRestoreScreen();

    await unlockArchive(adapters, { bytes: readVector("cell-conflict.rimebox") });

    expect(screen.getByText(/two vials in one cell: A\d of Plasma 2026/)).toBeOnTheScreen();
    expect(screen.queryByText("Replace all")).toBeNull();
  });

  test("previews the archive's date and its counts beside the device's", async () => {
    const { adapters } = await launchPaidApp();
    await openRestoreScreen();

    await unlockArchive(adapters);

    expect(screen.getByText("Exported on 9 January 2027 at 02:00")).toBeOnTheScreen();
    expect(screen.getByLabelText("Custody events, This device 0, Archive 8")).toBeOnTheScreen();
  });

  test("disables Replace all until REPLACE is typed", async () => {
    const { adapters } = await launchPaidApp();
    await openRestoreScreen();
    await unlockArchive(adapters);

    await typeText("Type REPLACE to confirm", "REPLAC");

    expect(getControl("Replace all")).toBeDisabled();
  });

  test("leaves nothing of the previous inventory on any screen", async () => {
    const { adapters, context } = await createTestDevice({ isPro: true });
    const sample = await createTestSample(context, { name: "Old serum" });
    await createTestAliquot(context, { sample, status: "out", dueAt: "2027-01-12T23:00:00.000Z" });
    await launchApp(adapters);
    await pressTab("Search");
    await pressTab("Due");
    await openRestoreScreen();

    await unlockArchive(adapters);
    await confirmReplacement();
    for (const tabName of ["Search", "Due", "Settings"]) await pressTab(tabName);

    expect(screen.queryAllByText(/Old serum/, { includeHiddenElements: true })).toEqual([]);
    expect(screen.getByText("Last exported 9 Jan, 02:00")).toBeOnTheScreen();
  });

  test("keeps the inventory and the preview when the disk is full", async () => {
    const { adapters, context, faults } = await launchPaidApp();
    const initialInventory = await dumpInventory(context);
    await openRestoreScreen();
    await unlockArchive(adapters);
    faults.fillDisk();

    await confirmReplacement();

    expect(screen.getByText(/^This device is full/)).toBeOnTheScreen();
    expect(getControl("Replace all")).toBeEnabled();
    expect(await dumpInventory(context)).toEqual(initialInventory);
  });
});
