import { z } from "zod";

import { VOLUME_UNITS } from "@/constants/inventory";
import {
  MAX_BOX_DIMENSION,
  MAX_CONTAINER_NAME_LENGTH,
  MAX_LINE_LENGTH,
  MAX_SLOT_COUNT,
  MAX_TEMPERATURE,
  MIN_TEMPERATURE,
} from "@/constants/limits";
import {
  barcodeSchema,
  calendarDateSchema,
  createIntegerSchema,
  createOptionalLineSchema,
  createOptionalNumberSchema,
  notesSchema,
  optionalInstantSchema,
  requireValue,
  volumeSchema,
} from "@/validation/fieldSchemas";

// The fields that a user edits. Forms, services and archive restore all build on these schemas.

export const lineSchema = createOptionalLineSchema(MAX_LINE_LENGTH);
const containerNameSchema = requireValue(createOptionalLineSchema(MAX_CONTAINER_NAME_LENGTH));

export const freezerSchema = z.object({
  name: containerNameSchema,
  location: lineSchema,
  tempC: createOptionalNumberSchema(MIN_TEMPERATURE, MAX_TEMPERATURE),
  notes: notesSchema,
});

export const rackSchema = z.object({
  name: containerNameSchema,
  slotCount: createIntegerSchema(1, MAX_SLOT_COUNT),
});

export const boxSchema = z.object({
  name: containerNameSchema,
  rows: createIntegerSchema(1, MAX_BOX_DIMENSION),
  cols: createIntegerSchema(1, MAX_BOX_DIMENSION),
  barcode: barcodeSchema,
  boxType: lineSchema,
});

export const sampleSchema = z.object({
  name: requireValue(lineSchema),
  project: lineSchema,
  sampleType: lineSchema,
  source: lineSchema,
  collectedOn: calendarDateSchema,
  barcode: barcodeSchema,
  notes: notesSchema,
});

export const aliquotSchema = z.object({
  barcode: barcodeSchema,
  volume: volumeSchema,
  volumeUnit: z.enum(VOLUME_UNITS),
});

export const dueDateSchema = z.object({ dueAt: optionalInstantSchema });

export const checkoutSchema = dueDateSchema.extend({
  holder: requireValue(lineSchema),
  purpose: lineSchema,
});

export const returnSchema = aliquotSchema.pick({ volume: true });
