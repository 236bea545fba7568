import { CREATE_INVENTORY_SQL } from "@/database/migrations/001_createInventory";

/** The entry at index N takes the schema from version N to N + 1. */
export const MIGRATIONS = [CREATE_INVENTORY_SQL];
