import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";

import { createFileAdapter } from "@/adapters/files";

import { disk } from "../../test/storage/fakeFileSystem";

jest.mock("expo-file-system", () => jest.requireActual("../../test/storage/fakeFileSystem"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);
const EXPORT = { fileName: "lab.rimebox", bytes: BYTES };
const EXPORT_URI = "cache/Exports/lab.rimebox";
const PICKED_URI = "cache/DocumentPicker/copy.rimebox";

const files = createFileAdapter();

beforeEach(() => {
  disk.reset();
  shareAsync.mockReset().mockResolvedValue();
  getDocumentAsync.mockImplementation(async () => {
    disk.files.set(PICKED_URI, BYTES);
    return { canceled: false, assets: [{ name: "lab.rimebox", uri: PICKED_URI }] };
  });
});

test("shares a cache file and keeps it for the receiver", async () => {
  await files.shareFile(EXPORT);

  expect(shareAsync).toHaveBeenCalledWith(EXPORT_URI, expect.anything());
  expect(disk.files.get(EXPORT_URI)).toEqual(BYTES);
});

test("shares nothing and keeps nothing of a file that a full disk cut short", async () => {
  disk.availableByteCount = 2;

  await expect(files.shareFile(EXPORT)).rejects.toMatchObject({ code: "STORAGE_FULL" });

  expect(shareAsync).not.toHaveBeenCalled();
  expect(disk.files.size).toBe(0);
});

test("returns null when the picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test("gives a picked file's size although its provider reports none", async () => {
  expect(await files.pickFile()).toMatchObject({ name: "lab.rimebox", size: 3 });
});

test("deletes the picker's copy after reading it", async () => {
  const pickedFile = await files.pickFile();

  expect(await pickedFile.readBytes()).toEqual(BYTES);
  expect(disk.files.size).toBe(0);
});

test("deletes exports and unread copies, and no other cache file", async () => {
  disk.files.set("cache/font.ttf", BYTES);
  await files.shareFile(EXPORT);
  await files.pickFile();

  await files.deleteTemporaryFiles();

  expect([...disk.files.keys()]).toEqual(["cache/font.ttf"]);
});
