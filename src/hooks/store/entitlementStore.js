import { create } from "zustand";

/** Mirrors the entitlement that `entitlementService` holds. Both are set at launch. */
export const useEntitlementStore = create(() => ({ entitlementService: null, entitlement: null }));
