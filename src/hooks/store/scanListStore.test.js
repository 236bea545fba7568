import {
  addScanEntry,
  clearScanLists,
  setScanEntryVolume,
  useScanListStore,
} from "./scanListStore";

beforeEach(() => {
  clearScanLists();
  addScanEntry("return", { key: "V1", aliquotId: "a" });
  setScanEntryVolume("V1", 40);
});

test("an aliquot that is scanned again under a new code is listed once, with its volume", () => {
  addScanEntry("return", { key: "V9", aliquotId: "a" });

  expect(useScanListStore.getState().return).toEqual([{ key: "V9", aliquotId: "a", volume: 40 }]);
});

test("a code that now belongs to another aliquot does not pass on the edited volume", () => {
  addScanEntry("return", { key: "V1", aliquotId: "b" });

  expect(useScanListStore.getState().return).toEqual([{ key: "V1", aliquotId: "b" }]);
});

test("different unknown codes are listed separately, newest first", () => {
  addScanEntry("checkout", { key: "X1" });
  addScanEntry("checkout", { key: "X2" });

  expect(useScanListStore.getState().checkout).toEqual([{ key: "X2" }, { key: "X1" }]);
});
