import { z } from "zod";

export const THEME_NAMES = ["system", "light", "dark"];

// Each field falls back by itself, so one damaged value does not reset the others.
export const settingsSchema = z.object({
  theme: z.enum(THEME_NAMES).catch("system"),
  defaultHolder: z.string().nullable().catch(null),
  lastHolder: z.string().nullable().catch(null),
  reminderHour: z.int().min(0).max(23).catch(9),
  isBoxListPreferred: z.boolean().catch(false),
  recentBoxIds: z.array(z.string()).catch([]),
  lastExportedAt: z.iso.datetime().nullable().catch(null),
});

export const DEFAULT_SETTINGS = settingsSchema.parse({});
