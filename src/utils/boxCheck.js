import { getBarcodeKey } from "@/utils/barcode";

/** Returns "found", "elsewhere", "out" or "consumed" for an aliquot that is physically in the box. */
export function classifyPresentAliquot(aliquot, boxId) {
  if (aliquot.status !== "in") return aliquot.status;
  return aliquot.boxId === boxId ? "found" : "elsewhere";
}

/**
 * Compares what is physically in `box` with its records. Returns rows of
 * `{ key, category, aliquot | barcode }`, those that need attention first. An unknown code that has
 * since been logged into the box counts as found.
 */
export function buildBoxCheckRows(box, { presentAliquots, unknownBarcodes }) {
  const unknownKeys = new Set(unknownBarcodes.map(getBarcodeKey));
  const boxKeys = new Set(box.aliquots.map((aliquot) => getBarcodeKey(aliquot.barcode)));
  const presentIds = new Set(presentAliquots.map((aliquot) => aliquot.id));
  const isPresent = (aliquot) =>
    presentIds.has(aliquot.id) || unknownKeys.has(getBarcodeKey(aliquot.barcode));
  const expectedAliquots = box.aliquots.filter((aliquot) => aliquot.status === "in");

  const buildRows = (category, aliquots) =>
    aliquots.map((aliquot) => ({ key: aliquot.id, category, aliquot }));
  const buildPresentRows = (category) =>
    buildRows(
      category,
      presentAliquots.filter((aliquot) => classifyPresentAliquot(aliquot, box.id) === category),
    );

  return [
    ...["elsewhere", "out", "consumed"].flatMap(buildPresentRows),
    ...unknownBarcodes
      .filter((barcode) => !boxKeys.has(getBarcodeKey(barcode)))
      .map((barcode) => ({ key: barcode, category: "unknown", barcode })),
    ...buildRows(
      "missing",
      expectedAliquots.filter((aliquot) => !isPresent(aliquot)),
    ),
    ...buildRows("found", expectedAliquots.filter(isPresent)),
  ];
}
