import { createStore } from "zustand";

/** Holds the latest toast, which replaces the previous one as a snackbar does. */
export function createFakeToast() {
  const store = createStore(() => ({ toast: null }));
  return {
    show: (toast) => store.setState({ toast }),

    store,
    getCurrentToast: () => store.getState().toast,
    dismissToast: () => store.setState({ toast: null }),
  };
}
