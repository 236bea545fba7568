import { z } from "zod";

import { MAX_BARCODE_LENGTH } from "@/constants/limits";
import { parseJsonOrNull } from "@/utils/json";

// The message format is specified in docs/watch.md.

export const WATCH_MESSAGE_VERSION = 1;

/** Later instants have a six-digit year in ISO 8601, which no longer sorts as text. */
const MAX_ACTION_TIME = Date.UTC(9999, 0, 1);

const envelopeSchema = z.object({ id: z.uuid() });

const actionSchema = envelopeSchema
  .extend({
    version: z.literal(WATCH_MESSAGE_VERSION),
    type: z.enum(["checkout", "return"]),
    at: z.number().positive().max(MAX_ACTION_TIME),
    aliquotId: z.string().min(1).optional(),
    barcode: z.string().min(1).max(MAX_BARCODE_LENGTH).optional(),
  })
  .refine(({ aliquotId, barcode }) => Boolean(aliquotId) !== Boolean(barcode));

/** `action` is null for a malformed `payload`; `actionId` is null if even the id is unreadable. */
export function parseActionMessage(payload) {
  const message = parseJsonOrNull(payload);
  return {
    actionId: envelopeSchema.safeParse(message).data?.id ?? null,
    action: actionSchema.safeParse(message).data ?? null,
  };
}

export function buildResultMessage({ actionId, rejectionReason, now }) {
  const processedAt = now.getTime();
  return JSON.stringify({ version: WATCH_MESSAGE_VERSION, actionId, processedAt, rejectionReason });
}
