import { create } from "zustand";

/**
 * `database` is null until it has opened, and while `error` says why it cannot be used. `revision`
 * counts committed writes, and `generation` counts replacements of the whole inventory.
 */
export const useDatabaseStore = create(() => ({
  database: null,
  error: null,
  revision: 0,
  generation: 0,
}));
