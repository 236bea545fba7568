import { readVectorPayload } from "../../test/storage/archiveFiles";
import { parseInventory } from "../../test/storage/vectorInventory";

// The vector's aliquots are, in order: in at A1, out at A2, consumed, and in at A5.

let payload;

beforeEach(() => {
  payload = readVectorPayload();
});

describe("refusals", () => {
  test.each(["exportedAt", "freezers", "events"])("a body without %s", async (fieldName) => {
    delete payload[fieldName];

    await expect(parseInventory(payload)).rejects.toMatchObject({ code: "ARCHIVE_BODY_INVALID" });
  });

  test.each([
    ["freezers", "freezer", 1, "name", "  "],
    ["freezers", "freezer", 1, "tempC", 11],
    ["racks", "rack", 1, "freezerId", "unknown"],
    ["racks", "rack", 1, "slotCount", 51],
    ["boxes", "box", 1, "rackId", "unknown"],
    ["boxes", "box", 1, "slotIndex", 8],
    ["samples", "sample", 1, "collectedOn", "2026-02-30"],
    ["aliquots", "aliquot", 1, "sampleId", "unknown"],
    ["aliquots", "aliquot", 2, "boxId", null],
    ["aliquots", "aliquot", 1, "row", 9],
    ["aliquots", "aliquot", 4, "col", null],
    ["aliquots", "aliquot", 1, "volume", -1],
    ["aliquots", "aliquot", 1, "status", "lost"],
    ["aliquots", "aliquot", 1, "id", readVectorPayload().samples[0].id],
    ["events", "event", 2, "id", readVectorPayload().events[0].id],
    ["events", "event", 8, "at", "yesterday"],
  ])("%s: %s %i with %s %j", async (collectionName, kind, recordNumber, fieldName, value) => {
    payload[collectionName][recordNumber - 1][fieldName] = value;

    await expect(parseInventory(payload)).rejects.toMatchObject({
      code: "ARCHIVE_RECORD_INVALID",
      params: { kind, recordNumber, fieldName },
    });
  });

  test("a record that is not an object", async () => {
    payload.racks.push(null);

    await expect(parseInventory(payload)).rejects.toMatchObject({
      params: { kind: "rack", recordNumber: 2, fieldName: "id" },
    });
  });

  test("two aliquots of a sample with one number", async () => {
    payload.aliquots[0].number = 3;
    payload.aliquots[1].number = 3;

    await expect(parseInventory(payload)).rejects.toMatchObject({
      params: { kind: "aliquot", recordNumber: 2, fieldName: "number" },
    });
  });

  test("an aliquot in a reserved cell", async () => {
    payload.aliquots[3].col = 1;

    await expect(parseInventory(payload)).rejects.toMatchObject({
      code: "ARCHIVE_CELL_CONFLICT",
      params: { cellLabel: "A2", boxName: "Plasma 2026" },
    });
  });

  test("two boxes in one slot", async () => {
    payload.boxes.push({ ...payload.boxes[0], id: "second-box", barcode: null });

    await expect(parseInventory(payload)).rejects.toMatchObject({
      code: "ARCHIVE_SLOT_CONFLICT",
      params: { slotNumber: 3, rackName: "Rack B" },
    });
  });

  test("one barcode as UPC-A on a box and as EAN-13 on an aliquot", async () => {
    payload.boxes[0].barcode = "036000291452";
    payload.aliquots[0].barcode = "0036000291452";

    await expect(parseInventory(payload)).rejects.toMatchObject({
      code: "ARCHIVE_BARCODE_CONFLICT",
      params: { barcode: "0036000291452" },
    });
  });
});

describe("defaults", () => {
  async function listAliquotNumbers() {
    return (await parseInventory(payload)).aliquots.map((aliquot) => aliquot.number);
  }

  test("numbers a sample's aliquots from the oldest", async () => {
    payload.aliquots[3].createdAt = "2026-12-01T00:00:00.000Z";

    expect(await listAliquotNumbers()).toEqual([2, 3, 4, 1]);
  });

  test("numbers an aliquot above the numbers that others have", async () => {
    payload.aliquots[1].number = 7;

    expect(await listAliquotNumbers()).toEqual([8, 7, 9, 10]);
  });

  test("reuses no number below the sample's counter", async () => {
    payload.samples[0].nextAliquotNumber = 20;

    expect(await listAliquotNumbers()).toEqual([20, 21, 22, 23]);
  });

  test("gives consecutive samples different colors", async () => {
    payload.samples.push({ ...payload.samples[0], id: "second-sample" });

    const { samples } = await parseInventory(payload);

    expect(samples.map((sample) => sample.colorIndex)).toEqual([0, 1]);
  });

  test("dates a sample's last use from its newest aliquot", async () => {
    payload.aliquots[1].createdAt = "2027-01-01T00:00:00.000Z";

    expect((await parseInventory(payload)).samples[0].lastUsedAt).toBe("2027-01-01T00:00:00.000Z");
  });

  test("dates a check-out from its event", async () => {
    payload.events[5].at = "2027-01-05T08:00:00Z";

    const { aliquots } = await parseInventory(payload);

    expect(aliquots[1].checkedOutAt).toBe("2027-01-05T08:00:00.000Z");
  });

  test("drops the holder and due date of an aliquot that is not out", async () => {
    payload.aliquots[1].status = "in";

    expect((await parseInventory(payload)).aliquots[1]).toMatchObject({
      holder: null,
      dueAt: null,
    });
  });

  test("drops the cell of a consumed aliquot", async () => {
    payload.aliquots[0].status = "consumed";

    const { aliquots } = await parseInventory(payload);

    expect(aliquots[0]).toMatchObject({ boxId: null, row: null, col: null });
  });

  test("gives an event its aliquot's name, barcode and unit", async () => {
    expect((await parseInventory(payload)).events[1]).toMatchObject({
      aliquotName: "Plasma lot 7 aliquot 2",
      barcode: "0364418202",
      volumeUnit: "µL",
    });
  });

  test("keeps the name and the absent barcode that an event recorded", async () => {
    payload.events[0].aliquotName = "Former name aliquot 1";

    const { events } = await parseInventory(payload);

    expect(events[0]).toMatchObject({ aliquotName: "Former name aliquot 1", barcode: null });
  });

  test("keeps a deleted aliquot's event without a name", async () => {
    const { events } = await parseInventory(payload);

    expect(events[7]).toMatchObject({ type: "deleted", aliquotName: null });
  });

  test("ignores reminderId", async () => {
    payload.aliquots[1].reminderId = "notification-1";

    expect((await parseInventory(payload)).aliquots[1]).not.toHaveProperty("reminderId");
  });
});
