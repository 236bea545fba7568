import { createTestAliquot, createTestBox, createTestSample } from "../../../test/factories";
import { createTestContext } from "../../../test/testContext";

let context;

// Two boxes in separate racks, both in slot 0; one sample; aliquots 1 and 2 at A1 and A2.
beforeEach(async () => {
  context = await createTestContext();
  const box = await createTestBox(context, { barcode: "boxes" });
  await createTestBox(context, { name: "Empty" });
  const sample = await createTestSample(context, { barcode: "samples" });
  await createTestAliquot(context, { box, sample, cell: "A1", barcode: "aliquots" });
  await createTestAliquot(context, { box, sample, cell: "A2", status: "out" });
  await createTestSample(context, { name: "Unused" });
});

function runSql(sql) {
  return context.database.runTransaction((transaction) => transaction.run(sql));
}

test("refuses a second aliquot in a cell", async () => {
  await expect(runSql("UPDATE aliquots SET col_index = 0")).rejects.toThrow(/UNIQUE.*col_index/);
});

test("refuses a second box in a slot", async () => {
  const result = runSql("UPDATE boxes SET rack_id = (SELECT min(id) FROM racks)");

  await expect(result).rejects.toThrow(/UNIQUE.*slot_index/);
});

test("refuses a repeated aliquot number within a sample", async () => {
  await expect(runSql("UPDATE aliquots SET number = 1")).rejects.toThrow(/UNIQUE.*number/);
});

describe.each(["boxes", "samples", "aliquots"])("a row of %s", (table) => {
  const ownerTables = ["boxes", "samples", "aliquots"];

  test.each(ownerTables)("cannot be updated to a barcode used in %s", async (barcodeKey) => {
    const sql = `UPDATE ${table} SET barcode_key = '${barcodeKey}' WHERE barcode_key IS NULL`;

    await expect(runSql(sql)).rejects.toThrow("barcode_key is already in use");
  });

  test.each(ownerTables)("cannot be inserted with a barcode used in %s", async (barcodeKey) => {
    const sql = `INSERT INTO ${table} (id, barcode_key) VALUES ('new', '${barcodeKey}')`;

    await expect(runSql(sql)).rejects.toThrow("barcode_key is already in use");
  });
});

test.each(["UPDATE custody_events SET holder = 'Bench 9'", "DELETE FROM custody_events"])(
  "refuses %s",
  async (sql) => {
    await expect(runSql(sql)).rejects.toThrow("custody_events is append-only");
  },
);

test.each(["freezers", "racks", "boxes", "samples"])(
  "refuses to delete %s that have aliquots",
  async (table) => {
    await expect(runSql(`DELETE FROM ${table}`)).rejects.toThrow("FOREIGN KEY");
  },
);

test.each([
  ["a negative volume", "UPDATE aliquots SET volume = -1"],
  ["an unknown status", "UPDATE aliquots SET status = 'lost'"],
  ["a consumed aliquot in a box", "UPDATE aliquots SET status = 'consumed'"],
  ["a box of 27 rows", "UPDATE boxes SET row_count = 27"],
  ["a rack of 51 slots", "UPDATE racks SET slot_count = 51"],
  ["a freezer above 10 degrees", "UPDATE freezers SET temp_c = 11"],
])("refuses %s", async (_, sql) => {
  await expect(runSql(sql)).rejects.toThrow("CHECK constraint failed");
});
