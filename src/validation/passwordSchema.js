import { z } from "zod";

import { MIN_PASSWORD_LENGTH } from "@/constants/archive";

// The key is derived from the password in NFC, so that form is counted and compared. Never trim it.

export const newPasswordSchema = z.object({
  password: z.string().refine((text) => [...text.normalize("NFC")].length >= MIN_PASSWORD_LENGTH, {
    params: { code: "PASSWORD_TOO_SHORT", limit: MIN_PASSWORD_LENGTH },
  }),
});

export const exportPasswordSchema = newPasswordSchema
  .extend({ confirmation: z.string() })
  .refine(
    ({ password, confirmation }) => password.normalize("NFC") === confirmation.normalize("NFC"),
    { path: ["confirmation"], params: { code: "PASSWORD_MISMATCH" } },
  );
