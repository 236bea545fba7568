import { buildBoxCheckRows } from "./boxCheck";

function buildAliquot(id, fields) {
  return { id, status: "in", boxId: "box", barcode: null, ...fields };
}

function listRows(aliquots, { presentAliquots = [], unknownBarcodes = [] }) {
  const rows = buildBoxCheckRows({ id: "box", aliquots }, { presentAliquots, unknownBarcodes });
  return rows.map(({ category, key }) => `${category} ${key}`);
}

test("lists what needs attention before what was found", () => {
  const [found, missing] = [buildAliquot("a"), buildAliquot("b")];
  const out = buildAliquot("c", { status: "out" });
  const consumed = buildAliquot("d", { status: "consumed", boxId: null });
  const elsewhere = buildAliquot("e", { boxId: "other" });

  const rows = listRows([found, missing, out], {
    presentAliquots: [found, consumed, out, elsewhere],
    unknownBarcodes: ["X1"],
  });

  expect(rows).toEqual([
    "elsewhere e",
    "out c",
    "consumed d",
    "unknown X1",
    "missing b",
    "found a",
  ]);
});

test("does not expect a checked-out aliquot to be in the box", () => {
  expect(listRows([buildAliquot("a", { status: "out" })], {})).toEqual([]);
});

test("lists a checked-out aliquot of another box as checked out", () => {
  const aliquot = buildAliquot("a", { status: "out", boxId: "other" });

  expect(listRows([], { presentAliquots: [aliquot] })).toEqual(["out a"]);
});

test("counts an unknown code as found once it is logged in the box, in either UPC form", () => {
  const aliquot = buildAliquot("a", { barcode: "0036000291452" });

  expect(listRows([aliquot], { unknownBarcodes: ["036000291452"] })).toEqual(["found a"]);
});

test("does not match an unknown code to an aliquot without a barcode", () => {
  expect(listRows([buildAliquot("a")], { unknownBarcodes: ["X1"] })).toEqual([
    "unknown X1",
    "missing a",
  ]);
});
