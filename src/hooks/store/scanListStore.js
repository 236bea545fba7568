import { create } from "zustand";

/**
 * The Scan tab's mode ("lookUp", "checkout" or "return") and one list for each batch mode, newest
 * first. An entry is `{ key, title, ownerKind, aliquotId, volume? }`.
 */
export const useScanListStore = create(() => ({ mode: "lookUp", checkout: [], return: [] }));

export function setScanMode(mode) {
  useScanListStore.setState({ mode });
}

function updateList(mode, getEntries) {
  useScanListStore.setState((state) => ({ [mode]: getEntries(state[mode]) }));
}

/** Puts `entry` first, once for its code and its aliquot. A listed aliquot keeps its edited volume. */
export function addScanEntry(mode, entry) {
  const isSameAliquot = ({ aliquotId }) => Boolean(aliquotId) && aliquotId === entry.aliquotId;
  updateList(mode, (entries) => [
    { ...entries.find(isSameAliquot), ...entry },
    ...entries.filter((other) => other.key !== entry.key && !isSameAliquot(other)),
  ]);
}

export function setScanEntryVolume(key, volume) {
  updateList("return", (entries) =>
    entries.map((entry) => (entry.key === key ? { ...entry, volume } : entry)),
  );
}

export function removeScanEntries(mode, keys) {
  updateList(mode, (entries) => entries.filter(({ key }) => !keys.includes(key)));
}

export function clearScanLists() {
  useScanListStore.setState({ checkout: [], return: [] });
}
