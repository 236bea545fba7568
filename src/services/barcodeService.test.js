import { deleteAliquots, updateAliquot } from "@/services/aliquotService";
import { lookUpBarcode } from "@/services/barcodeService";
import { updateBox } from "@/services/boxService";
import { updateSample } from "@/services/sampleService";

import { createTestAliquot, createTestBox, createTestSample } from "../../test/factories";
import { createTestContext } from "../../test/testContext";

const CREATORS = { box: createTestBox, sample: createTestSample, aliquot: createTestAliquot };
const UPDATERS = { box: updateBox, sample: updateSample, aliquot: updateAliquot };
const KINDS = Object.keys(CREATORS);

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function setBarcode(kind, record, barcode) {
  return UPDATERS[kind](context, { ...record, [`${kind}Id`]: record.id, barcode });
}

describe.each(KINDS)("the barcode of a %s", (ownerKind) => {
  const duplicateError = { code: "BARCODE_IN_USE", params: { field: "barcode", ownerKind } };
  let owner;

  beforeEach(async () => {
    owner = await CREATORS[ownerKind](context, { barcode: "AB1" });
  });

  test("resolves to its owner", async () => {
    expect(await lookUpBarcode(context, { text: "AB1\r\n" })).toMatchObject({
      barcode: "AB1",
      owner: { kind: ownerKind, id: owner.id },
    });
  });

  test.each(KINDS)("is refused for a new %s", async (kind) => {
    await expect(CREATORS[kind](context, { barcode: " AB1 " })).rejects.toMatchObject(
      duplicateError,
    );
  });

  test.each(KINDS)("is refused for an edited %s", async (kind) => {
    const record = await CREATORS[kind](context);

    await expect(setBarcode(kind, record, "AB1")).rejects.toMatchObject(duplicateError);
  });

  test("is no duplicate of itself in an edit", async () => {
    await expect(setBarcode(ownerKind, owner, "AB1")).resolves.toMatchObject({ barcode: "AB1" });
  });

  test("may be blank on any number of records", async () => {
    await setBarcode(ownerKind, owner, "");

    expect((await CREATORS[ownerKind](context, { barcode: " " })).barcode).toBeNull();
  });
});

test("names the owner of a duplicate and where it is", async () => {
  await createTestAliquot(context, { barcode: "AB1", cell: "B3" });

  await expect(createTestSample(context, { barcode: "AB1" })).rejects.toMatchObject({
    params: { ownerName: "Plasma lot 7 aliquot 1", ownerPath: "ULT-1 / Rack B / Plasma 2026 / B3" },
  });
});

test.each([
  ["036000291452", "0036000291452"],
  ["0036000291452", "036000291452"],
  ["0105012345678900", "\u001d0105012345678900"],
  ["https://example.com/a?b=1", "https://example.com/a?b=1"],
])("resolves the stored code %j from the scan %j", async (barcode, text) => {
  const { id } = await createTestSample(context, { barcode });

  expect((await lookUpBarcode(context, { text })).owner.id).toBe(id);
});

describe.each([
  ["0364418207", "364418207"],
  ["AB1", "ab1"],
])("with %s stored", (barcode, text) => {
  beforeEach(() => createTestAliquot(context, { barcode }));

  test(`${text} only suggests it`, async () => {
    expect(await lookUpBarcode(context, { text })).toMatchObject({
      owner: null,
      nearMatch: { barcode },
    });
  });

  test(`${text} can be given to another record`, async () => {
    expect((await createTestSample(context, { barcode: text })).barcode).toBe(text);
  });
});

test("suggests nothing for an unrelated code", async () => {
  await createTestSample(context, { barcode: "AB1" });

  expect(await lookUpBarcode(context, { text: "AB2" })).toEqual({
    barcode: "AB2",
    owner: null,
    nearMatch: null,
  });
});

test("refuses to look up a blank code", async () => {
  await expect(lookUpBarcode(context, { text: "\r\n" })).rejects.toMatchObject({
    code: "REQUIRED",
  });
});

test("keeps the barcode of a consumed aliquot", async () => {
  const { id } = await createTestAliquot(context, { barcode: "AB1", status: "consumed" });

  expect((await lookUpBarcode(context, { text: "AB1" })).owner).toMatchObject({ id, path: null });
});

test("frees the barcode of a deleted aliquot", async () => {
  const { id } = await createTestAliquot(context, { barcode: "AB1" });

  await deleteAliquots(context, { aliquotIds: [id] });

  expect((await lookUpBarcode(context, { text: "AB1" })).owner).toBeNull();
});
