import { z } from "zod";

import { COLLECTION_NAMES } from "@/constants/archive";
import {
  ALIQUOT_STATUSES,
  DEVICE_TYPES,
  EVENT_TYPES,
  SAMPLE_COLOR_COUNT,
  VOLUME_UNITS,
} from "@/constants/inventory";
import {
  barcodeSchema,
  createOptionalLineSchema,
  optionalInstantSchema,
  requireValue,
} from "@/validation/fieldSchemas";
import {
  aliquotSchema,
  boxSchema,
  freezerSchema,
  lineSchema,
  rackSchema,
  sampleSchema,
} from "@/validation/recordSchemas";

// Export validates with these schemas too, so they must accept every value that a service stores.

const MAX_ALIQUOT_NUMBER = 1_000_000_000;
const MAX_EVENT_TEXT_LENGTH = 1000;

function makeOptional(schema) {
  return schema.nullable().default(null);
}

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const instantSchema = requireValue(optionalInstantSchema);
const indexSchema = z.int().min(0);
const aliquotNumberSchema = z.int().min(1).max(MAX_ALIQUOT_NUMBER);
const eventTextSchema = createOptionalLineSchema(MAX_EVENT_TEXT_LENGTH);
// A change of unit converts an event's volume, which can then exceed the limit for typed volumes.
const eventVolumeSchema = makeOptional(z.number().min(0));

const commonFields = { id: idSchema, createdAt: instantSchema };

/** The body's outline. Records are parsed one at a time, with ARCHIVE_RECORD_SCHEMAS. */
export const archiveBodySchema = z.object({
  exportedAt: instantSchema,
  ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, z.custom(Array.isArray)])),
});

export const ARCHIVE_RECORD_SCHEMAS = {
  freezer: freezerSchema.extend({ ...commonFields, updatedAt: instantSchema }),
  rack: rackSchema.extend({ ...commonFields, freezerId: idSchema }),
  box: boxSchema.extend({ ...commonFields, rackId: idSchema, slotIndex: indexSchema }),
  sample: sampleSchema.extend({
    ...commonFields,
    nextAliquotNumber: makeOptional(aliquotNumberSchema),
    colorIndex: makeOptional(indexSchema.lt(SAMPLE_COLOR_COUNT)),
    lastUsedAt: optionalInstantSchema,
  }),
  aliquot: aliquotSchema.extend({
    ...commonFields,
    sampleId: idSchema,
    number: makeOptional(aliquotNumberSchema),
    boxId: makeOptional(idSchema),
    row: makeOptional(indexSchema),
    col: makeOptional(indexSchema),
    status: z.enum(ALIQUOT_STATUSES),
    holder: lineSchema,
    dueAt: optionalInstantSchema,
    checkedOutAt: optionalInstantSchema,
    updatedAt: instantSchema,
  }),
  event: z.object({
    id: idSchema,
    aliquotId: idSchema,
    type: z.enum(EVENT_TYPES),
    at: instantSchema,
    holder: lineSchema,
    purpose: lineSchema,
    fromPath: eventTextSchema,
    toPath: eventTextSchema,
    volumeBefore: eventVolumeSchema,
    volumeAfter: eventVolumeSchema,
    device: z.enum(DEVICE_TYPES),
    aliquotName: eventTextSchema,
    barcode: barcodeSchema,
    volumeUnit: makeOptional(z.enum(VOLUME_UNITS)),
  }),
};
