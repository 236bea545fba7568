import { Keyboard } from "react-native";
import { create } from "zustand";

// Sheets and dialogs live above the navigator, so they keep their state when the layout changes.
export const useOverlayStore = create(() => ({ sheets: [], nextSheetId: 1, dialog: null }));

/** Opens a sheet of `navigation/sheetRegistry.js`, unless it is open already. */
export function openSheet(name, props = {}) {
  Keyboard.dismiss();
  useOverlayStore.setState(({ sheets, nextSheetId }) => {
    if (sheets.some((sheet) => sheet.name === name && !sheet.isClosing)) return {};
    const sheet = { id: nextSheetId, name, props, isClosing: false };
    return { sheets: [...sheets, sheet], nextSheetId: nextSheetId + 1 };
  });
}

/** Starts the sheet's closing transition, at whose end it calls `removeSheet`. */
export function closeSheet(sheetId) {
  Keyboard.dismiss();
  useOverlayStore.setState(({ sheets }) => ({
    sheets: sheets.map((sheet) => (sheet.id === sheetId ? { ...sheet, isClosing: true } : sheet)),
  }));
}

export function removeSheet(sheetId) {
  useOverlayStore.setState(({ sheets }) => ({
    sheets: sheets.filter((sheet) => sheet.id !== sheetId),
  }));
}

export function removeAllSheets() {
  useOverlayStore.setState({ sheets: [] });
}

/**
 * Shows `{ title, message, confirmLabel?, cancelLabel?, isDestructive? }` and resolves to whether
 * the user confirmed. Without `confirmLabel` it is a notice with one button.
 */
export function showDialog(options) {
  Keyboard.dismiss();
  useOverlayStore.getState().dialog?.resolve(false);
  return new Promise((resolve) => useOverlayStore.setState({ dialog: { ...options, resolve } }));
}

export function resolveDialog(isConfirmed) {
  const { dialog } = useOverlayStore.getState();
  useOverlayStore.setState({ dialog: null });
  dialog?.resolve(isConfirmed);
}

export function useHasOverlay() {
  return useOverlayStore(
    ({ sheets, dialog }) => dialog !== null || sheets.some((sheet) => !sheet.isClosing),
  );
}
