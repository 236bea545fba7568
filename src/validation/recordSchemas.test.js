import { parseInput } from "@/validation/parseInput";
import {
  aliquotSchema,
  boxSchema,
  checkoutSchema,
  freezerSchema,
  rackSchema,
  sampleSchema,
} from "@/validation/recordSchemas";

const RECORDS = {
  freezer: [freezerSchema, { name: "ULT-1" }],
  rack: [rackSchema, { name: "Rack B", slotCount: 8 }],
  box: [boxSchema, { name: "Plasma 2026", rows: 9, cols: 9 }],
  sample: [sampleSchema, { name: "Plasma lot 7" }],
  aliquot: [aliquotSchema, { volumeUnit: "µL" }],
  checkout: [checkoutSchema, { holder: "Bench 2" }],
};

function parseField(kind, field, value) {
  const [schema, validInput] = RECORDS[kind];
  return parseInput(schema, { ...validInput, [field]: value })[field];
}

function matchError(code, params) {
  return expect.objectContaining({ code, params: expect.objectContaining(params) });
}

describe.each([
  ["freezer", "name", 60],
  ["rack", "name", 60],
  ["box", "name", 60],
  ["freezer", "location", 120],
  ["box", "boxType", 120],
  ["sample", "name", 120],
  ["sample", "project", 120],
  ["sample", "sampleType", 120],
  ["sample", "source", 120],
  ["checkout", "holder", 120],
  ["checkout", "purpose", 120],
  ["freezer", "notes", 2000],
  ["sample", "notes", 2000],
  ["box", "barcode", 256],
  ["sample", "barcode", 256],
  ["aliquot", "barcode", 256],
])("%s %s", (kind, field, limit) => {
  test(`accepts ${limit} characters`, () => {
    expect(parseField(kind, field, "x".repeat(limit))).toHaveLength(limit);
  });

  test(`rejects ${limit + 1} characters`, () => {
    expect(() => parseField(kind, field, "x".repeat(limit + 1))).toThrow(
      matchError("TEXT_TOO_LONG", { field, limit }),
    );
  });
});

describe.each([
  ["freezer", "tempC", -200, 10, "NUMBER_OUT_OF_RANGE"],
  ["aliquot", "volume", 0, 1_000_000, "NUMBER_OUT_OF_RANGE"],
  ["rack", "slotCount", 1, 50, "INTEGER_OUT_OF_RANGE"],
  ["box", "rows", 1, 26, "INTEGER_OUT_OF_RANGE"],
  ["box", "cols", 1, 26, "INTEGER_OUT_OF_RANGE"],
])("%s %s", (kind, field, min, max, code) => {
  test.each([min, max])("accepts %d", (value) => {
    expect(parseField(kind, field, value)).toBe(value);
  });

  test.each([min - 1, max + 1])("rejects %d", (value) => {
    expect(() => parseField(kind, field, value)).toThrow(matchError(code, { field, min, max }));
  });
});

test.each([
  ["freezer", "name"],
  ["rack", "name"],
  ["box", "name"],
  ["sample", "name"],
  ["checkout", "holder"],
])("requires %s %s to hold more than spaces", (kind, field) => {
  expect(() => parseField(kind, field, "   ")).toThrow(matchError("REQUIRED", { field }));
});

test.each(["\u200b", " \u2060 ", "\u200d\ufe0f"])(
  "treats the invisible name %j as blank",
  (name) => {
    expect(() => parseField("sample", "name", name)).toThrow(matchError("REQUIRED", {}));
  },
);

test.each(["Sérum", "血漿", "👩‍🔬", "CD4 / CD8", `5' "cap"`])("keeps the name %s", (name) => {
  expect(parseField("sample", "name", name)).toBe(name);
});

test("counts an emoji as one character", () => {
  expect(parseField("box", "name", "🐭".repeat(60))).toBe("🐭".repeat(60));
});

test("joins a pasted line break in a single-line field", () => {
  expect(parseField("sample", "name", " Plasma\r\nlot 7 ")).toBe("Plasma lot 7");
});

test("keeps line breaks in notes", () => {
  expect(parseField("sample", "notes", "first\r\nsecond")).toBe("first\nsecond");
});

test("stores a blank optional field as null", () => {
  expect(parseField("sample", "project", " ")).toBeNull();
});

test("stores an instant with milliseconds, so that instants compare as text", () => {
  expect(parseField("checkout", "dueAt", "2027-01-11T23:00:00Z")).toBe("2027-01-11T23:00:00.000Z");
});

test.each([
  ["box", "rows", 1.5],
  ["aliquot", "volume", NaN],
  ["aliquot", "volumeUnit", "L"],
  ["sample", "collectedOn", "2027-02-30"],
  ["checkout", "dueAt", "tomorrow"],
])("rejects %s %s of %s at the field", (kind, field, value) => {
  expect(() => parseField(kind, field, value)).toThrow(matchError(expect.any(String), { field }));
});
