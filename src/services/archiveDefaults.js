import { SAMPLE_COLOR_COUNT } from "@/constants/inventory";
import { indexById } from "@/services/archiveRules";
import { formatAliquotName } from "@/utils/path";

// These functions change records in place, because a copy would double the memory of a restore.

function fillSampleFields({ samples, aliquots }, samplesById) {
  const latestIntakes = new Map(samples.map((sample) => [sample.id, sample.createdAt]));
  for (const { sampleId, createdAt } of aliquots) {
    if (createdAt > latestIntakes.get(sampleId)) latestIntakes.set(sampleId, createdAt);
  }
  samples.forEach((sample, index) => {
    sample.colorIndex ??= index % SAMPLE_COLOR_COUNT;
    sample.lastUsedAt ??= latestIntakes.get(sample.id);
    sample.nextAliquotNumber ??= 1;
  });
  for (const { sampleId, number } of aliquots) {
    const sample = samplesById.get(sampleId);
    if (number !== null) sample.nextAliquotNumber = Math.max(sample.nextAliquotNumber, number + 1);
  }
}

/** Numbers the unnumbered aliquots, oldest first, above every number that their sample has used. */
function fillAliquotNumbers({ aliquots }, samplesById) {
  const unnumbered = aliquots.filter((aliquot) => aliquot.number === null);
  unnumbered.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  for (const aliquot of unnumbered) {
    const sample = samplesById.get(aliquot.sampleId);
    aliquot.number = sample.nextAliquotNumber;
    sample.nextAliquotNumber += 1;
  }
}

/** Only a checked-out aliquot has check-out fields, and a consumed one has no cell. */
function alignFieldsWithStatus({ aliquots, events }) {
  const checkouts = events.filter((event) => event.type === "checkout");
  const latestCheckouts = new Map(checkouts.map((event) => [event.aliquotId, event.at]));
  for (const aliquot of aliquots) {
    if (aliquot.status === "out") {
      aliquot.checkedOutAt ??= latestCheckouts.get(aliquot.id) ?? aliquot.updatedAt;
    } else {
      Object.assign(aliquot, { holder: null, dueAt: null, checkedOutAt: null });
    }
    if (aliquot.status === "consumed")
      Object.assign(aliquot, { boxId: null, row: null, col: null });
  }
}

/** An event that has a name keeps its own barcode, even a null one: the aliquot had none then. */
function fillEventFields({ aliquots, events }, samplesById) {
  const aliquotsById = indexById(aliquots);
  for (const event of events) {
    const aliquot = aliquotsById.get(event.aliquotId);
    if (!aliquot) continue;
    event.volumeUnit ??= aliquot.volumeUnit;
    if (event.aliquotName !== null) continue;
    const sampleName = samplesById.get(aliquot.sampleId).name;
    event.aliquotName = formatAliquotName({ sampleName, number: aliquot.number });
    event.barcode ??= aliquot.barcode;
  }
}

/** Derives the fields that the database requires and an archive may omit. */
export function fillInventoryDefaults(inventory) {
  const samplesById = indexById(inventory.samples);
  fillSampleFields(inventory, samplesById);
  fillAliquotNumbers(inventory, samplesById);
  alignFieldsWithStatus(inventory);
  fillEventFields(inventory, samplesById);
}
