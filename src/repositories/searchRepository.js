import { BOXES_WITH_PARENTS } from "@/repositories/containerRepository";
import { buildContainsCondition, joinConditions } from "@/repositories/sqlConditions";
import { parseCellLabel } from "@/utils/cell";

// Aliquots are searched with one of two plans that give the same result. A rare word narrows the
// search to a few candidates, which are then sorted. If every word is common, a scan in result
// order fills the page early. A probe of evenly spaced aliquots chooses between them.
const PROBE_ROW_COUNT = 48;
const PROBE_FRACTIONS = JSON.stringify(
  Array.from({ length: PROBE_ROW_COUNT }, (_, index) => (index + 1) / PROBE_ROW_COUNT),
);
const MAX_RARE_WORD_FREQUENCY = 0.25;

const BOX_PATH_TEXT = `freezers.search_text || ' / ' || racks.search_text || ' / ' || boxes.search_text`;
const ALIQUOT_TEXT = `samples.search_text || ' aliquot ' || aliquots.search_text`;
const BOXES_FROM_FREEZERS = `freezers
  CROSS JOIN racks ON racks.freezer_id = freezers.id
  CROSS JOIN boxes ON boxes.rack_id = racks.id`;
// Builds the paths once for a statement, however many words it tests.
const WITH_BOX_PATHS = `WITH box_paths AS MATERIALIZED (
  SELECT boxes.id, ${BOX_PATH_TEXT} AS path FROM ${BOXES_FROM_FREEZERS})`;
const IS_IN_MATCHING_BOX = "aliquots.box_id IN (SELECT id FROM box_paths WHERE instr(path, ?))";
const NAME_ORDER = "samples.sort_key, samples.id, aliquots.number";

const STORED_CONDITION = { sql: "aliquots.status <> 'consumed'", params: [] };
const CONSUMED_CONDITION = { sql: "aliquots.status = 'consumed'", params: [] };

function buildTextCondition(text) {
  return { sql: `instr(${ALIQUOT_TEXT}, ?) OR ${IS_IN_MATCHING_BOX}`, params: [text, text] };
}

/** Extends `condition` to the aliquots in the cell that `word` names, if it names one. */
function addCellMatch(condition, word) {
  const cell = parseCellLabel(word);
  if (!cell) return condition;
  return {
    sql: `${condition.sql} OR (aliquots.row_index = ? AND aliquots.col_index = ?)`,
    params: [...condition.params, cell.row, cell.col],
  };
}

function buildWordCondition(word) {
  return addCellMatch(buildTextCondition(word), word);
}

/**
 * Selects the same aliquots as `buildWordCondition`, but searches each table by itself. It can
 * ignore the literal "aliquot": every aliquot matches a part of that, so no such word is rare.
 */
function buildCandidateCondition(word) {
  const ownMatch = addCellMatch({ sql: "instr(aliquots.search_text, ?)", params: [word] }, word);
  return {
    sql: `aliquots.rowid IN (
      SELECT aliquots.rowid FROM samples INDEXED BY samples_by_search_text
      CROSS JOIN aliquots ON aliquots.sample_id = samples.id WHERE instr(samples.search_text, ?)
      UNION ALL SELECT rowid FROM aliquots WHERE ${IS_IN_MATCHING_BOX}
      UNION ALL SELECT rowid FROM aliquots WHERE ${ownMatch.sql})`,
    params: [word, word, ...ownMatch.params],
  };
}

function buildStatusCondition(status, now) {
  if (status === "overdue") {
    return { sql: "aliquots.status = 'out' AND aliquots.due_at < ?", params: [now] };
  }
  // Only a literal lets SQLite choose a partial index of checked-out aliquots.
  if (status === "out") return { sql: "aliquots.status = 'out'", params: [] };
  return status && { sql: "aliquots.status = ?", params: [status] };
}

/** Returns the word that the fewest probed aliquots match, or null if every word is common. */
async function findRareWord(executor, words) {
  if (words.length === 0) return null;
  const conditions = words.map(buildWordCondition);
  const columns = conditions.map(({ sql }, index) => `avg((${sql}) IS TRUE) AS "${index}"`);
  const frequencies = await executor.getFirst(
    `WITH probe AS MATERIALIZED (
       SELECT sample_id, box_id, row_index, col_index, search_text FROM aliquots
       WHERE rowid IN (SELECT round(value * (SELECT max(rowid) FROM aliquots)) FROM json_each(?))
     ), box_paths AS MATERIALIZED (
       SELECT boxes.id, ${BOX_PATH_TEXT} AS path FROM ${BOXES_WITH_PARENTS}
       WHERE boxes.id IN (SELECT box_id FROM probe)
     )
     SELECT ${columns.join(", ")}
     FROM probe AS aliquots CROSS JOIN samples ON samples.id = aliquots.sample_id`,
    [PROBE_FRACTIONS, ...conditions.flatMap((condition) => condition.params)],
  );
  const [rarest] = words
    .map((word, index) => ({ word, frequency: frequencies[index] ?? 0 }))
    .sort((first, second) => first.frequency - second.frequency);
  return rarest.frequency <= MAX_RARE_WORD_FREQUENCY ? rarest.word : null;
}

/** Sorts every match, so `conditions` must let an index narrow the aliquots. */
async function findIdsBySorting(executor, conditions, { phrase, limit, offset }) {
  const condition = joinConditions(conditions);
  const phraseMatch = buildTextCondition(phrase);
  const rows = await executor.getAll(
    `${WITH_BOX_PATHS}
     SELECT aliquots.id FROM aliquots CROSS JOIN samples ON samples.id = aliquots.sample_id
     WHERE ${condition.sql}
     ORDER BY ${CONSUMED_CONDITION.sql}, (${phraseMatch.sql}) IS NOT TRUE, ${NAME_ORDER}
     LIMIT ? OFFSET ?`,
    [...condition.params, ...phraseMatch.params, limit, offset],
  );
  return rows.map((row) => row.id);
}

/** Returns the conditions of each group of results, in the order of the groups. */
function listRankConditions({ phrase, status }) {
  const phraseMatch = buildTextCondition(phrase);
  const phraseMismatch = { ...phraseMatch, sql: `(${phraseMatch.sql}) IS NOT TRUE` };
  const statusRanks = status ? [null] : [STORED_CONDITION, CONSUMED_CONDITION];
  return statusRanks.flatMap((statusRank) => [
    [statusRank, phraseMatch],
    [statusRank, phraseMismatch],
  ]);
}

/** Reads each group of results in name order, and stops as soon as the page is full. */
async function findIdsByScanning(executor, conditions, { limit, offset, ...query }) {
  const ids = [];
  for (const rankConditions of listRankConditions(query)) {
    const missingCount = offset + limit - ids.length;
    if (missingCount === 0) break;
    const condition = joinConditions([...rankConditions, ...conditions]);
    const rows = await executor.getAll(
      `${WITH_BOX_PATHS}
       SELECT aliquots.id FROM samples CROSS JOIN aliquots ON aliquots.sample_id = samples.id
       WHERE ${condition.sql} ORDER BY ${NAME_ORDER} LIMIT ?`,
      [...condition.params, missingCount],
    );
    rows.forEach((row) => ids.push(row.id));
  }
  return ids.slice(offset);
}

/**
 * `query` is `{ words, phrase, status, now, limit, offset }`. Orders stored aliquots before
 * consumed ones, then whole-phrase matches first, then by name.
 */
export async function findMatchingAliquotIds(executor, query) {
  const { words, status, now } = query;
  const isCheckedOutOnly = status === "out" || status === "overdue";
  const rareWord = isCheckedOutOnly ? null : await findRareWord(executor, words);
  const conditions = [
    buildStatusCondition(status, now),
    ...words.map((word) =>
      word === rareWord ? buildCandidateCondition(word) : buildWordCondition(word),
    ),
  ];
  return isCheckedOutOnly || rareWord !== null
    ? findIdsBySorting(executor, conditions, query)
    : findIdsByScanning(executor, conditions, query);
}

/** Orders whole-phrase matches first, then by freezer, rack and slot. */
export async function findMatchingBoxIds(executor, { words, phrase, limit }) {
  const boxText = `${BOX_PATH_TEXT} || char(10) || boxes.search_barcode`;
  const condition = buildContainsCondition(boxText, words);
  const rows = await executor.getAll(
    `SELECT boxes.id FROM ${BOXES_FROM_FREEZERS} WHERE ${condition.sql}
     ORDER BY instr(${boxText}, ?) = 0, freezers.sort_key, freezers.id, racks.sort_key, racks.id,
              boxes.slot_index
     LIMIT ?`,
    [...condition.params, phrase, limit],
  );
  return rows.map((row) => row.id);
}
