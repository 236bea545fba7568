import { create } from "zustand";

/** `now` advances each minute and on return to the foreground; see `useClockTicks`. */
export const useClockStore = create(() => ({ now: null }));

export function useNow() {
  return useClockStore((state) => state.now);
}
