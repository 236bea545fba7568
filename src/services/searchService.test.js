import { updateAliquot } from "@/services/aliquotService";
import { moveBox, updateBox } from "@/services/boxService";
import { moveAliquots } from "@/services/custodyService";
import { updateFreezer } from "@/services/freezerService";
import { moveRack, updateRack } from "@/services/rackService";
import { updateSample } from "@/services/sampleService";
import { searchInventory } from "@/services/searchService";
import { formatAliquotName, formatCellPath } from "@/utils/path";

import {
  createTestAliquot,
  createTestBatch,
  createTestBox,
  createTestFreezer,
  createTestRack,
  createTestSample,
} from "../../test/factories";
import { createTestContext } from "../../test/testContext";

let context;
let box;

beforeEach(async () => {
  context = await createTestContext();
  box = await createTestBox(context, { name: "Cohort", barcode: "BOX-0007" });
});

async function storeAliquot(sampleFields, aliquotFields) {
  const sample = await createTestSample(context, sampleFields);
  return createTestAliquot(context, { box, sample, ...aliquotFields });
}

async function searchNames(text, status) {
  return (await searchInventory(context, { text, status })).items.map(formatAliquotName);
}

describe("matching", () => {
  test("lists every aliquot of a project with its path", async () => {
    await storeAliquot({ name: "Plasma", project: "P-12" }, { cell: "A1" });
    await storeAliquot({ name: "Serum", project: "P-12" }, { cell: "B3" });
    await storeAliquot({ name: "Urine", project: "P-9" }, { cell: "C1" });

    const { items } = await searchInventory(context, { text: "p-12" });

    expect(items.map(formatCellPath)).toEqual([
      "ULT-1 / Rack B / Cohort / A1",
      "ULT-1 / Rack B / Cohort / B3",
    ]);
  });

  test.each([
    ["part of the name", "ive"],
    ["the aliquot's name", "liver aliquot 1"],
    ["part of the aliquot's barcode", "44182"],
    ["the sample's barcode", "smp-77"],
    ["the freezer", "ult-1"],
    ["the rack", "rack b"],
    ["the box", "cohort"],
    ["a pasted path", "ULT-1 / Rack B / Cohort / B3"],
    ["words from different fields", "cohort liver 0364"],
    ["the cell", "B3"],
    ["the cell with a leading zero", "b03"],
  ])("finds an aliquot by %s", async (_, text) => {
    await storeAliquot({ name: "Liver", barcode: "SMP-77" }, { cell: "B3", barcode: "0364418207" });

    expect(await searchNames(text)).toEqual(["Liver aliquot 1"]);
  });

  test("requires every word to match", async () => {
    await storeAliquot({ name: "Liver RNA" });

    expect(await searchNames("liver dna")).toEqual([]);
  });

  test("matches a word that names a cell as text too", async () => {
    await storeAliquot({ name: "HEK293T P12" });

    expect(await searchNames("p12")).toEqual(["HEK293T P12 aliquot 1"]);
  });

  test.each([
    ["Sérum Küvette", "SERUM kuvette"],
    ["Serum", "sérum"],
    ["5 \u00b5M stock", "5 um"],
    ["5 uM stock", "\u03bcm"],
    ["5 \u03bcM stock", "\u00b5m"],
    ["Плазма", "ПЛАЗМА"],
    ["血漿サンプル", "血漿"],
    ["Mouse 🐭", "🐭"],
    ["CD4/CD8", "CD4/CD8"],
    [`5' "cap"`, `5' "cap"`],
  ])("keeps the name %s and finds it by %s", async (name, text) => {
    await storeAliquot({ name });

    expect(await searchNames(text)).toEqual([`${name} aliquot 1`]);
  });

  test.each(["%", "_", "'", '"', "\\", "*"])("treats %s as plain text", async (character) => {
    await storeAliquot({ name: `Lot${character}7` }, { cell: "A1" });
    await storeAliquot({ name: "Lot 8" }, { cell: "A2" });

    expect(await searchNames(character)).toEqual([`Lot${character}7 aliquot 1`]);
  });

  test("finds no match for a pasted text of thousands of words", async () => {
    await storeAliquot({ name: "Liver" });
    const text = Array.from({ length: 3000 }, (_, index) => `word${index}`).join(" ");

    expect(await searchNames(text)).toEqual([]);
  });

  test.each([
    ["in", ["Stored"]],
    ["out", ["Borrowed", "Late"]],
    ["overdue", ["Late"]],
    ["consumed", ["Used"]],
  ])("filters by the status %s", async (status, expectedNames) => {
    const dueAt = "2027-01-11T00:00:00.000Z";
    await storeAliquot({ name: "Stored" }, { cell: "A1" });
    await storeAliquot({ name: "Borrowed" }, { cell: "A2", status: "out" });
    await storeAliquot({ name: "Late" }, { cell: "A3", status: "out", dueAt });
    await storeAliquot({ name: "Used" }, { cell: "A4", status: "consumed" });
    context.clock.setNow("2027-01-12T00:00:00.000Z");

    expect(await searchNames("", status)).toEqual(expectedNames.map((name) => `${name} aliquot 1`));
  });
});

describe("order", () => {
  test("sorts a whole-phrase match first", async () => {
    await storeAliquot({ name: "A RNA of liver" }, { cell: "A1" });
    await storeAliquot({ name: "Z liver RNA" }, { cell: "A2" });

    expect((await searchNames("liver rna"))[0]).toBe("Z liver RNA aliquot 1");
  });

  test("sorts consumed aliquots last, even a whole-phrase match", async () => {
    await storeAliquot({ name: "Liver RNA" }, { status: "consumed" });
    await storeAliquot({ name: "RNA of liver" });

    expect((await searchNames("liver rna"))[1]).toBe("Liver RNA aliquot 1");
  });

  test("sorts names naturally", async () => {
    await storeAliquot({ name: "Lot 10" }, { cell: "A1" });
    await storeAliquot({ name: "Lot 2" }, { cell: "A2" });

    expect(await searchNames("lot")).toEqual(["Lot 2 aliquot 1", "Lot 10 aliquot 1"]);
  });

  test("continues the next page after the fiftieth result", async () => {
    await createTestBatch(context, { box, count: 52 });

    const { nextCursor } = await searchInventory(context, { text: "plasma" });
    const page = await searchInventory(context, { text: "plasma", cursor: nextCursor });

    expect(page).toMatchObject({ items: [{ number: 51 }, { number: 52 }], nextCursor: null });
  });
});

describe("boxes and samples", () => {
  test.each(["cohort", "box-0007"])("lists an empty box that matches %s", async (text) => {
    expect((await searchInventory(context, { text })).boxes).toMatchObject([{ id: box.id }]);
  });

  test("lists a matching sample that has no aliquots", async () => {
    const { id } = await createTestSample(context, { name: "Liver" });

    expect((await searchInventory(context, { text: "liver" })).samples).toMatchObject([{ id }]);
  });

  test("sorts a sample with the whole phrase first", async () => {
    await createTestSample(context, { name: "A RNA of liver" });
    await createTestSample(context, { name: "Z liver RNA" });

    const { samples } = await searchInventory(context, { text: "liver rna" });

    expect(samples.map((sample) => sample.name)).toEqual(["Z liver RNA", "A RNA of liver"]);
  });

  test("sorts boxes by the natural order of their freezers", async () => {
    for (const name of ["Dewar 10", "Dewar 2"]) {
      const freezer = await createTestFreezer(context, { name });
      await createTestBox(context, { rack: await createTestRack(context, { freezer }) });
    }

    const { boxes } = await searchInventory(context, { text: "dewar" });

    expect(boxes.map((result) => result.freezerName)).toEqual(["Dewar 2", "Dewar 10"]);
  });
});

describe("the next search", () => {
  const name = "Zebra";
  const createRackInZebra = async () =>
    createTestRack(context, { freezer: await createTestFreezer(context, { name }) });

  test.each([
    ["renaming the freezer", ({ freezerId }) => updateFreezer(context, { freezerId, name })],
    ["renaming the rack", ({ rackId }) => updateRack(context, { rackId, name, slotCount: 8 })],
    ["renaming the box", ({ boxId }) => updateBox(context, { ...box, boxId, name })],
    ["renaming the sample", ({ sampleId }) => updateSample(context, { sampleId, name })],
    [
      "changing the barcode",
      (aliquot) => updateAliquot(context, { ...aliquot, aliquotId: aliquot.id, barcode: name }),
    ],
    [
      "moving the rack",
      async ({ rackId }) =>
        moveRack(context, { rackId, freezerId: (await createRackInZebra()).freezerId }),
    ],
    [
      "moving the box",
      async ({ boxId }) =>
        moveBox(context, { boxId, rackId: (await createRackInZebra()).id, slotIndex: 0 }),
    ],
    [
      "moving the aliquot",
      async ({ id }) => {
        const boxId = (await createTestBox(context, { name })).id;
        await moveAliquots(context, { moves: [{ aliquotId: id, boxId, row: 0, col: 0 }] });
      },
    ],
  ])("finds the new text after %s", async (_, applyChange) => {
    const aliquot = await storeAliquot({ name: "Liver" });

    await applyChange(aliquot);

    expect((await searchInventory(context, { text: name })).items).toMatchObject([
      { id: aliquot.id },
    ]);
  });

  test("does not find the old name", async () => {
    const { freezerId } = await storeAliquot({ name: "Liver" });

    await updateFreezer(context, { freezerId, name });

    expect(await searchNames("ult-1")).toEqual([]);
  });
});
