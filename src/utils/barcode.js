// Scanners add line endings and GS1 group separators; pasted text adds zero-width characters.
const INVISIBLE_CHARACTERS = /[\u0000-\u001f\u007f\u200b-\u200f\u2060\ufeff]/g;

/** Returns the stored form of a typed or scanned code, or null if `text` is blank. */
export function normalizeBarcode(text) {
  return (text ?? "").replace(INVISIBLE_CHARACTERS, "").trim().normalize("NFC") || null;
}

/**
 * Returns the form in which codes are compared. iOS reports a UPC-A code as EAN-13 with a leading
 * zero and Android does not, so both map to the EAN-13 form.
 */
export function getBarcodeKey(text) {
  const barcode = normalizeBarcode(text);
  return barcode && isUpcA(barcode) ? `0${barcode}` : barcode;
}

function isUpcA(barcode) {
  if (!/^\d{12}$/.test(barcode)) return false;
  const checksum = [...barcode].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return checksum % 10 === 0;
}
