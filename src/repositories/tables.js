import { getBarcodeKey } from "@/utils/barcode";
import { buildSearchText, buildSortKey, foldText } from "@/utils/text";

// `columns` maps a record's fields to SQL columns. `derivedColumns` are computed from the record on
// every write, because SQLite cannot fold or naturally sort text outside ASCII.

export const FREEZERS = {
  name: "freezers",
  columns: {
    id: "id",
    name: "name",
    location: "location",
    tempC: "temp_c",
    notes: "notes",
    createdAt: "created_at",
    updatedAt: "updated_at",
  },
  derivedColumns: {
    search_text: (freezer) => foldText(freezer.name),
    sort_key: (freezer) => buildSortKey(freezer.name),
  },
};

export const RACKS = {
  name: "racks",
  columns: {
    id: "id",
    freezerId: "freezer_id",
    name: "name",
    slotCount: "slot_count",
    createdAt: "created_at",
  },
  derivedColumns: {
    search_text: (rack) => foldText(rack.name),
    sort_key: (rack) => buildSortKey(rack.name),
  },
};

export const BOXES = {
  name: "boxes",
  columns: {
    id: "id",
    rackId: "rack_id",
    slotIndex: "slot_index",
    name: "name",
    rows: "row_count",
    cols: "col_count",
    barcode: "barcode",
    boxType: "box_type",
    createdAt: "created_at",
  },
  derivedColumns: {
    barcode_key: (box) => getBarcodeKey(box.barcode),
    search_text: (box) => foldText(box.name),
    search_barcode: (box) => foldText(getBarcodeKey(box.barcode)),
  },
};

export const SAMPLES = {
  name: "samples",
  columns: {
    id: "id",
    name: "name",
    project: "project",
    sampleType: "sample_type",
    source: "source",
    collectedOn: "collected_on",
    barcode: "barcode",
    notes: "notes",
    nextAliquotNumber: "next_aliquot_number",
    colorIndex: "color_index",
    createdAt: "created_at",
    lastUsedAt: "last_used_at",
  },
  derivedColumns: {
    barcode_key: (sample) => getBarcodeKey(sample.barcode),
    // The name comes last, so that a search can append "aliquot" and an aliquot's search text.
    search_text: (sample) =>
      buildSearchText(sample.project, getBarcodeKey(sample.barcode), sample.name),
    sort_key: (sample) => buildSortKey(sample.name),
    project_sort_key: (sample) => sample.project && buildSortKey(sample.project),
  },
};

export const ALIQUOTS = {
  name: "aliquots",
  columns: {
    id: "id",
    sampleId: "sample_id",
    number: "number",
    boxId: "box_id",
    row: "row_index",
    col: "col_index",
    barcode: "barcode",
    volume: "volume",
    volumeUnit: "volume_unit",
    status: "status",
    holder: "holder",
    dueAt: "due_at",
    checkedOutAt: "checked_out_at",
    createdAt: "created_at",
    updatedAt: "updated_at",
  },
  derivedColumns: {
    barcode_key: (aliquot) => getBarcodeKey(aliquot.barcode),
    search_text: (aliquot) =>
      buildSearchText(String(aliquot.number), getBarcodeKey(aliquot.barcode)),
  },
};

export const CUSTODY_EVENTS = {
  name: "custody_events",
  columns: {
    id: "id",
    aliquotId: "aliquot_id",
    type: "type",
    at: "at",
    holder: "holder",
    purpose: "purpose",
    fromPath: "from_path",
    toPath: "to_path",
    volumeBefore: "volume_before",
    volumeAfter: "volume_after",
    device: "device",
    aliquotName: "aliquot_name",
    barcode: "barcode",
    volumeUnit: "volume_unit",
  },
  derivedColumns: {
    search_text: (event) =>
      buildSearchText(
        event.aliquotName,
        getBarcodeKey(event.barcode),
        event.holder,
        event.purpose,
        event.fromPath,
        event.toPath,
      ),
  },
};
