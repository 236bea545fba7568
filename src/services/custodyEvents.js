import { insertRecords, updateRecords } from "@/repositories/recordRepository";
import { ALIQUOTS, CUSTODY_EVENTS } from "@/repositories/tables";
import { getTimestamp } from "@/services/serviceContext";
import { formatAliquotName } from "@/utils/path";

// A change is `{ aliquot, event }`: the aliquot's new state and the event's own fields.

/** Appends each change's event, with the name, barcode and unit that its aliquot has now. */
export function insertCustodyEvents(transaction, context, changes) {
  const at = getTimestamp(context);
  const events = changes.map(({ aliquot, event }) => ({
    id: context.createId(),
    aliquotId: aliquot.id,
    at,
    device: context.deviceType,
    aliquotName: formatAliquotName(aliquot),
    barcode: aliquot.barcode,
    volumeUnit: aliquot.volumeUnit,
    ...event,
  }));
  return insertRecords(transaction, CUSTODY_EVENTS, events);
}

export function updateAliquots(transaction, context, aliquots) {
  const updatedAt = getTimestamp(context);
  const records = aliquots.map((aliquot) => ({ ...aliquot, updatedAt }));
  return updateRecords(transaction, ALIQUOTS, records);
}

/** Writes each change's aliquot and event, and returns the aliquots. */
export async function saveChanges(transaction, context, changes) {
  const aliquots = changes.map((change) => change.aliquot);
  await updateAliquots(transaction, context, aliquots);
  await insertCustodyEvents(transaction, context, changes);
  return aliquots;
}
