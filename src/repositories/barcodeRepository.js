/** Returns `{ kind, id, barcode }` of the box, sample or aliquot with this key, or null. */
export function findBarcodeOwner(executor, barcodeKey) {
  return executor.getFirst("SELECT kind, id, barcode FROM barcode_owners WHERE barcode_key = ?", [
    barcodeKey,
  ]);
}

/** Returns an owner whose key differs from `barcodeKey` only in letter case or leading zeros. */
export function findNearBarcodeOwner(executor, barcodeKey) {
  return executor.getFirst(
    `SELECT kind, id, barcode FROM barcode_owners
     WHERE barcode_key IS NOT NULL AND ltrim(lower(barcode_key), '0') = ltrim(lower(?), '0')
     LIMIT 1`,
    [barcodeKey],
  );
}
