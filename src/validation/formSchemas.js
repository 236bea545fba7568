import { z } from "zod";

import { DECIMAL_SEPARATOR } from "@/utils/locale";
import { parseTemperature } from "@/utils/temperature";
import { parseVolume } from "@/utils/volume";
import { requireValue, volumeSchema } from "@/validation/fieldSchemas";
import {
  aliquotSchema,
  boxSchema,
  freezerSchema,
  lineSchema,
  rackSchema,
} from "@/validation/recordSchemas";

// A form holds numbers as the text that was typed. These schemas parse that text, then apply the
// record's own rules.

function createParsedTextSchema(parseText, valueSchema) {
  return z
    .string()
    .transform((text, context) => {
      try {
        return parseText(text);
      } catch (error) {
        context.issues.push({
          code: "custom",
          input: text,
          params: { code: error.code, ...error.params },
        });
        return z.NEVER;
      }
    })
    .pipe(valueSchema);
}

/** Returns 0, which no count field accepts, for text that is not a whole number. */
export function parseCount(text) {
  const digits = text.normalize("NFKC").trim();
  return /^\d{1,9}$/.test(digits) ? Number(digits) : 0;
}

const volumeTextSchema = createParsedTextSchema(
  (text) => parseVolume(text, DECIMAL_SEPARATOR),
  volumeSchema,
);

export const freezerFormSchema = freezerSchema.extend({
  tempC: createParsedTextSchema(parseTemperature, freezerSchema.shape.tempC),
});

export const rackFormSchema = rackSchema.extend({
  slotCount: createParsedTextSchema(parseCount, rackSchema.shape.slotCount),
});

export const boxFormSchema = boxSchema.extend({
  rows: createParsedTextSchema(parseCount, boxSchema.shape.rows),
  cols: createParsedTextSchema(parseCount, boxSchema.shape.cols),
});

export const volumeFormSchema = z.object({ volume: volumeTextSchema });

export const aliquotFormSchema = aliquotSchema.extend({ volume: volumeTextSchema });

export const fillFormSchema = aliquotFormSchema
  .omit({ barcode: true })
  .extend({ sampleId: requireValue(z.string().nullable()) });

export const intakeFormSchema = fillFormSchema.extend({
  barcode: aliquotSchema.shape.barcode,
  count: createParsedTextSchema(
    parseCount,
    z.number().refine((count) => count >= 1, { params: { code: "COUNT_INVALID" } }),
  ),
});

export const holderFormSchema = z.object({ holder: lineSchema });

export const passwordFormSchema = z.object({
  password: z.string().refine((password) => password !== "", { params: { code: "REQUIRED" } }),
});

export const replacementFormSchema = z.object({
  confirmation: z.string().trim().toUpperCase().pipe(z.literal("REPLACE")),
});
