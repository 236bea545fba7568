import { RuleError } from "@/errors/RuleError";
import { findAliquotsByIds } from "@/repositories/aliquotRepository";
import { findBarcodeOwner, findNearBarcodeOwner } from "@/repositories/barcodeRepository";
import { findBoxById } from "@/repositories/containerRepository";
import { findRecordById } from "@/repositories/recordRepository";
import { SAMPLES } from "@/repositories/tables";
import { getBarcodeKey } from "@/utils/barcode";
import { formatAliquotName, formatBoxPath, formatCellPath } from "@/utils/path";
import { barcodeSchema, requireValue } from "@/validation/fieldSchemas";
import { parseInput } from "@/validation/parseInput";

const scannedBarcodeSchema = requireValue(barcodeSchema);

/** Adds the owner's `record`, its `name` and its `path` (null if it has no position). */
async function loadOwner(executor, owner) {
  if (owner.kind === "aliquot") {
    const [record] = await findAliquotsByIds(executor, [owner.id]);
    return { ...owner, record, name: formatAliquotName(record), path: formatCellPath(record) };
  }
  if (owner.kind === "box") {
    const record = await findBoxById(executor, owner.id);
    return { ...owner, record, name: record.name, path: formatBoxPath(record) };
  }
  const record = await findRecordById(executor, SAMPLES, owner.id);
  return { ...owner, record, name: record.name, path: null };
}

/** Refuses `barcode` if a record other than `recordId` has it. */
export async function assertBarcodeAvailable(executor, barcode, recordId) {
  if (barcode === null) return;
  const owner = await findBarcodeOwner(executor, getBarcodeKey(barcode));
  if (!owner || owner.id === recordId) return;
  const { name, path } = await loadOwner(executor, owner);
  throw new RuleError("BARCODE_IN_USE", `barcode is used by ${owner.kind} ${owner.id}`, {
    field: "barcode",
    ownerKind: owner.kind,
    ownerName: name,
    ownerPath: path,
  });
}

/** Returns the normalized `barcode` with its `owner`, or with a `nearMatch` to suggest. */
export function lookUpBarcode(context, { text }) {
  return context.database.runQuery(async (executor) => {
    const barcode = parseInput(scannedBarcodeSchema, text);
    const barcodeKey = getBarcodeKey(barcode);
    const owner = await findBarcodeOwner(executor, barcodeKey);
    if (owner) return { barcode, owner: await loadOwner(executor, owner), nearMatch: null };
    const nearOwner = await findNearBarcodeOwner(executor, barcodeKey);
    return { barcode, owner: null, nearMatch: nearOwner && (await loadOwner(executor, nearOwner)) };
  });
}
