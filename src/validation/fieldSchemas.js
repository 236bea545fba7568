import { z } from "zod";

import { MAX_BARCODE_LENGTH, MAX_NOTES_LENGTH, MAX_VOLUME } from "@/constants/limits";
import { normalizeBarcode } from "@/utils/barcode";

// Each check names an error code and its parameters in `params`, as a RuleError does.

const LINE_CONTROL_CHARACTERS = /[\u0000-\u001f\u007f\u2028\u2029]+/g;
const NOTES_CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f]/g;
const VISIBLE_CHARACTER = /[^\s\ufe0f\u00ad\u200b-\u200f\u2060]/;

function trimToNull(text) {
  return VISIBLE_CHARACTER.test(text) ? text.trim() : null;
}

function normalizeLine(text) {
  return trimToNull(text.replace(LINE_CONTROL_CHARACTERS, " "));
}

function normalizeNotes(text) {
  return trimToNull(text.replace(NOTES_CONTROL_CHARACTERS, ""));
}

function createTextSchema(normalize, limit) {
  return z
    .string()
    .nullish()
    .transform((text) => normalize(text ?? ""))
    .refine((text) => text === null || text.length <= limit || [...text].length <= limit, {
      params: { code: "TEXT_TOO_LONG", limit },
    });
}

export function createOptionalLineSchema(limit) {
  return createTextSchema(normalizeLine, limit);
}

export function requireValue(schema) {
  return schema.refine((value) => value !== null, { params: { code: "REQUIRED" } });
}

export function createOptionalNumberSchema(min, max) {
  return z
    .number()
    .nullish()
    .transform((number) => number ?? null)
    .refine((number) => number === null || (number >= min && number <= max), {
      params: { code: "NUMBER_OUT_OF_RANGE", min, max },
    });
}

export function createIntegerSchema(min, max) {
  return z.number().refine((number) => Number.isInteger(number) && number >= min && number <= max, {
    params: { code: "INTEGER_OUT_OF_RANGE", min, max },
  });
}

export const notesSchema = createTextSchema(normalizeNotes, MAX_NOTES_LENGTH);
export const barcodeSchema = createTextSchema(normalizeBarcode, MAX_BARCODE_LENGTH);
export const volumeSchema = createOptionalNumberSchema(0, MAX_VOLUME);

export const calendarDateSchema = z.iso
  .date()
  .nullish()
  .transform((date) => date ?? null);

/** Stored instants all have millisecond precision in UTC, so SQL can compare them as text. */
export const optionalInstantSchema = z.iso
  .datetime()
  .nullish()
  .transform((instant) => (instant ? new Date(instant).toISOString() : null));
