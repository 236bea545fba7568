const BARCODE_TABLES = ["boxes", "samples", "aliquots"];

function buildBarcodeConstraints(table) {
  const triggerBody = `
    WHEN NEW.barcode_key IS NOT NULL AND EXISTS (
      SELECT 1 FROM barcode_owners WHERE barcode_key = NEW.barcode_key AND id <> NEW.id
    )
    BEGIN SELECT RAISE(ABORT, 'barcode_key is already in use'); END;`;
  return `
    CREATE UNIQUE INDEX ${table}_by_barcode ON ${table} (barcode_key) WHERE barcode_key IS NOT NULL;
    CREATE INDEX ${table}_by_near_barcode ON ${table} (ltrim(lower(barcode_key), '0'))
      WHERE barcode_key IS NOT NULL;
    CREATE TRIGGER ${table}_check_barcode_insert BEFORE INSERT ON ${table} ${triggerBody}
    CREATE TRIGGER ${table}_check_barcode_update BEFORE UPDATE OF barcode_key ON ${table}
      ${triggerBody}`;
}

export const CREATE_INVENTORY_SQL = `
  CREATE TABLE freezers (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    location TEXT,
    temp_c REAL CHECK (temp_c BETWEEN -200 AND 10),
    notes TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    search_text TEXT NOT NULL,
    sort_key TEXT NOT NULL
  ) STRICT;

  CREATE TABLE racks (
    id TEXT PRIMARY KEY,
    freezer_id TEXT NOT NULL REFERENCES freezers ON DELETE CASCADE,
    name TEXT NOT NULL,
    slot_count INTEGER NOT NULL CHECK (slot_count BETWEEN 1 AND 50),
    created_at TEXT NOT NULL,
    search_text TEXT NOT NULL,
    sort_key TEXT NOT NULL
  ) STRICT;
  CREATE INDEX racks_by_freezer ON racks (freezer_id);

  CREATE TABLE boxes (
    id TEXT PRIMARY KEY,
    rack_id TEXT NOT NULL REFERENCES racks ON DELETE CASCADE,
    slot_index INTEGER NOT NULL CHECK (slot_index >= 0),
    name TEXT NOT NULL,
    row_count INTEGER NOT NULL CHECK (row_count BETWEEN 1 AND 26),
    col_count INTEGER NOT NULL CHECK (col_count BETWEEN 1 AND 26),
    barcode TEXT,
    box_type TEXT,
    created_at TEXT NOT NULL,
    barcode_key TEXT,
    search_text TEXT NOT NULL,
    search_barcode TEXT NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX boxes_by_slot ON boxes (rack_id, slot_index);

  CREATE TABLE samples (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    project TEXT,
    sample_type TEXT,
    source TEXT,
    collected_on TEXT,
    barcode TEXT,
    notes TEXT,
    next_aliquot_number INTEGER NOT NULL,
    color_index INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    last_used_at TEXT NOT NULL,
    barcode_key TEXT,
    search_text TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    project_sort_key TEXT
  ) STRICT;
  CREATE INDEX samples_by_project ON samples (project_sort_key, project, sort_key);
  CREATE INDEX samples_by_name ON samples (sort_key, id);
  CREATE INDEX samples_by_search_text ON samples (search_text);
  CREATE INDEX samples_by_last_use ON samples (last_used_at);

  -- A batch move clears cells before it sets them, so a stored aliquot's cell is nullable here and
  -- the services require it.
  CREATE TABLE aliquots (
    id TEXT PRIMARY KEY,
    sample_id TEXT NOT NULL REFERENCES samples,
    number INTEGER NOT NULL CHECK (number >= 1),
    box_id TEXT REFERENCES boxes,
    row_index INTEGER CHECK (row_index >= 0),
    col_index INTEGER CHECK (col_index >= 0),
    barcode TEXT,
    volume REAL CHECK (volume >= 0),
    volume_unit TEXT NOT NULL CHECK (volume_unit IN ('µL', 'mL')),
    status TEXT NOT NULL CHECK (status IN ('in', 'out', 'consumed')),
    holder TEXT,
    due_at TEXT,
    checked_out_at TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    barcode_key TEXT,
    search_text TEXT NOT NULL,
    CHECK (status <> 'consumed' OR box_id IS NULL)
  ) STRICT;
  CREATE UNIQUE INDEX aliquots_by_cell ON aliquots (box_id, row_index, col_index);
  CREATE UNIQUE INDEX aliquots_by_sample ON aliquots (sample_id, number);
  -- A substring search cannot seek, but it scans this index faster than the table's wide rows.
  CREATE INDEX aliquots_by_search_text ON aliquots (search_text, row_index, col_index);
  CREATE INDEX aliquots_by_update ON aliquots (updated_at);
  CREATE INDEX aliquots_out_by_box ON aliquots (box_id, due_at) WHERE status = 'out';
  CREATE INDEX aliquots_out_by_due_date ON aliquots (due_at, checked_out_at) WHERE status = 'out';

  -- aliquot_id is no foreign key: events outlive their aliquot.
  CREATE TABLE custody_events (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    aliquot_id TEXT NOT NULL,
    type TEXT NOT NULL
      CHECK (type IN ('created', 'checkout', 'return', 'move', 'volume', 'consumed', 'deleted')),
    at TEXT NOT NULL,
    holder TEXT,
    purpose TEXT,
    from_path TEXT,
    to_path TEXT,
    volume_before REAL,
    volume_after REAL,
    device TEXT NOT NULL CHECK (device IN ('phone', 'tablet', 'watch')),
    aliquot_name TEXT,
    barcode TEXT,
    volume_unit TEXT,
    search_text TEXT NOT NULL
  ) STRICT;
  CREATE INDEX custody_events_by_aliquot ON custody_events (aliquot_id);
  CREATE INDEX custody_events_by_holder ON custody_events (holder) WHERE holder IS NOT NULL;
  CREATE TRIGGER custody_events_reject_update BEFORE UPDATE ON custody_events
    BEGIN SELECT RAISE(ABORT, 'custody_events is append-only'); END;
  CREATE TRIGGER custody_events_reject_delete BEFORE DELETE ON custody_events
    BEGIN SELECT RAISE(ABORT, 'custody_events is append-only'); END;

  CREATE VIEW barcode_owners (kind, id, barcode, barcode_key) AS
    SELECT 'box', id, barcode, barcode_key FROM boxes
    UNION ALL SELECT 'sample', id, barcode, barcode_key FROM samples
    UNION ALL SELECT 'aliquot', id, barcode, barcode_key FROM aliquots;

  ${BARCODE_TABLES.map(buildBarcodeConstraints).join("\n")}
`;
