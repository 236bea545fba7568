import { SAMPLE_COLOR_COUNT } from "@/constants/inventory";
import { listCells } from "@/utils/cell";

const RACKS_PER_FREEZER = 12;
const SLOTS_PER_RACK = 12;
const BOX_SIZES = [9, 9, 9, 10];
const BOX_NAMES = ["Cohort", "Cell bank", "Extracts", "Stocks", "Archive", "Working", "Backup"];
const ORIGINS = ["Liver", "Kidney", "Spleen", "Lung", "Cortex", "Tumour", "HEK293T", "HeLa"];
const MATERIALS = ["plasma", "serum", "RNA", "DNA", "lysate", "pellet", "cDNA", "supernatant"];
const VOLUMES = [20, 50, 100, 200, 250, 500, 1000];
const BARCODED_ALIQUOT_FRACTION = 0.8;
const BARCODED_SAMPLE_FRACTION = 0.2;
const SKIPPED_CELL_FRACTION = 0.1;

/** Yields `{ boxId, row, col }` with its path names without end, adding containers to `records`. */
function* generatePositions({ context, random, records, createdAt }) {
  const barcodeBase = random.getInteger(100_000, 800_000);
  const addRecord = (list, fields) => {
    list.push({ ...fields, id: context.createId(), createdAt });
    return list[list.length - 1];
  };
  while (true) {
    const freezer = addRecord(records.freezers, {
      name: `ULT-${records.freezers.length + 1}`,
      location: `Room ${random.getInteger(101, 399)}`,
      tempC: -80,
      updatedAt: createdAt,
    });
    for (let rackIndex = 0; rackIndex < RACKS_PER_FREEZER; rackIndex += 1) {
      const rack = addRecord(records.racks, {
        freezerId: freezer.id,
        name: `Rack ${rackIndex + 1}`,
        slotCount: SLOTS_PER_RACK,
      });
      const boxCount = random.getInteger(SLOTS_PER_RACK - 3, SLOTS_PER_RACK);
      for (let slotIndex = 0; slotIndex < boxCount; slotIndex += 1) {
        const size = random.pickItem(BOX_SIZES);
        const box = addRecord(records.boxes, {
          rackId: rack.id,
          slotIndex,
          name: `${random.pickItem(BOX_NAMES)} ${records.boxes.length + 1}`,
          rows: size,
          cols: size,
          barcode: `BX${barcodeBase + records.boxes.length}`,
          boxType: "Cryobox",
        });
        const names = { freezerName: freezer.name, rackName: rack.name, boxName: box.name };
        const cells = listCells(box).slice(0, random.getInteger(size * 6, size * size));
        for (const cell of cells) {
          if (random.getFraction() >= SKIPPED_CELL_FRACTION) {
            yield { boxId: box.id, ...cell, ...names };
          }
        }
      }
    }
  }
}

/** Returns `{ freezers, racks, boxes, samples, aliquots }`, with each aliquot as first logged. */
export function generateRecords(context, { aliquotCount, random, createdAt }) {
  const records = { freezers: [], racks: [], boxes: [], samples: [], aliquots: [] };
  const positions = generatePositions({ context, random, records, createdAt });
  let barcodeNumber = random.getInteger(100_000_000, 800_000_000);
  const createBarcode = (prefix, fraction) => {
    barcodeNumber += random.getInteger(1, 999);
    return random.getFraction() < fraction ? `${prefix}${barcodeNumber}` : null;
  };

  while (records.aliquots.length < aliquotCount) {
    const count = Math.min(random.getInteger(2, 18), aliquotCount - records.aliquots.length);
    const sampleType = random.pickItem(MATERIALS);
    const sample = {
      id: context.createId(),
      name: `${random.pickItem(ORIGINS)} ${sampleType} ${random.getInteger(1, 9999)}`,
      project: `P-${random.getInteger(1, 99)}`,
      sampleType,
      collectedOn: createdAt.slice(0, 10),
      barcode: createBarcode("S", BARCODED_SAMPLE_FRACTION),
      nextAliquotNumber: count + 1,
      colorIndex: records.samples.length % SAMPLE_COLOR_COUNT,
      createdAt,
      lastUsedAt: createdAt,
    };
    records.samples.push(sample);
    const volume = random.pickItem(VOLUMES);
    for (let number = 1; number <= count; number += 1) {
      records.aliquots.push({
        ...positions.next().value,
        id: context.createId(),
        sampleId: sample.id,
        sampleName: sample.name,
        number,
        barcode: createBarcode("0", BARCODED_ALIQUOT_FRACTION),
        volume,
        volumeUnit: "µL",
        status: "in",
      });
    }
  }
  return records;
}
