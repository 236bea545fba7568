import { PASSWORD, readVector } from "../storage/archiveFiles";
import { pressControl, pressTab, typeText } from "./user";

export async function openExportScreen() {
  await pressTab("Settings");
  await pressControl(/^Export archive/);
}

export async function submitExport(password = PASSWORD, confirmation = password) {
  await typeText("Password", password);
  await typeText("Repeat password", confirmation);
  await pressControl("Export");
}

export async function openRestoreScreen() {
  await pressTab("Settings");
  await pressControl("Restore archive");
}

export function pickArchive(adapters, bytes = readVector("valid.rimebox")) {
  adapters.files.setNextPickedFile({ name: "lab.rimebox", bytes });
  return pressControl("Choose file");
}

export async function unlockArchive(adapters, { bytes, password = PASSWORD } = {}) {
  await pickArchive(adapters, bytes);
  await typeText("Password", password);
  await pressControl("Open archive");
}

export async function confirmReplacement() {
  await typeText("Type REPLACE to confirm", "REPLACE");
  await pressControl("Replace all");
}
