import { create } from "zustand";

/** One screen at a time selects aliquots. `routeKey` names it, or is null when none does. */
export const useSelectionStore = create(() => ({ routeKey: null, aliquotIds: [] }));

export function startSelection(routeKey) {
  useSelectionStore.setState({ routeKey, aliquotIds: [] });
}

export function endSelection() {
  useSelectionStore.setState({ routeKey: null, aliquotIds: [] });
}

/** Deselects `toggledIds` if all are selected, and otherwise selects them all. */
export function toggleSelection(routeKey, toggledIds) {
  useSelectionStore.setState((state) => {
    const selectedIds = state.routeKey === routeKey ? state.aliquotIds : [];
    const otherIds = selectedIds.filter((id) => !toggledIds.includes(id));
    const areAllSelected = toggledIds.every((id) => selectedIds.includes(id));
    return { routeKey, aliquotIds: areAllSelected ? otherIds : [...otherIds, ...toggledIds] };
  });
}
