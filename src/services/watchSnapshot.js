import {
  countCheckedOutAliquots,
  findAliquotsByBoxes,
  findCheckedOutAliquots,
  findRecentAliquots,
} from "@/repositories/aliquotRepository";
import { WATCH_MESSAGE_VERSION } from "@/services/watchMessages";
import { formatCellLabel } from "@/utils/cell";
import { formatAliquotName, formatBoxPath } from "@/utils/path";

// WatchConnectivity refuses payloads above about 64 KB, so both lists also have a byte limit.
const CHECKED_OUT_LIMITS = { entryCount: 100, byteCount: 36_000 };
const RECENT_LIMITS = { entryCount: 100, byteCount: 24_000 };
const RECENT_BOX_COUNT = 3;

function buildEntry(aliquot) {
  return {
    id: aliquot.id,
    name: formatAliquotName(aliquot),
    barcode: aliquot.barcode,
    boxPath: formatBoxPath(aliquot),
    cellLabel: formatCellLabel(aliquot),
    status: aliquot.status,
    dueAt: aliquot.dueAt && Date.parse(aliquot.dueAt),
  };
}

/** A property list stores a string as UTF-16 if any one of its characters is outside ASCII. */
function getMaxByteCount(entry) {
  const text = `${JSON.stringify(entry)},`;
  return Math.max(text.length * 2, new TextEncoder().encode(text).length);
}

function buildEntries(aliquots, limits) {
  const entries = [];
  let byteCount = 0;
  for (const entry of aliquots.slice(0, limits.entryCount).map(buildEntry)) {
    byteCount += getMaxByteCount(entry);
    if (byteCount > limits.byteCount) break;
    entries.push(entry);
  }
  return entries;
}

/** Returns the stored aliquots of the boxes that changed last, by box and then by cell. */
async function findRecentBoxAliquots(executor) {
  const changedAliquots = await findRecentAliquots(executor, RECENT_LIMITS.entryCount);
  const changedBoxIds = changedAliquots.map(({ boxId }) => boxId).filter(Boolean);
  const boxIds = [...new Set(changedBoxIds)].slice(0, RECENT_BOX_COUNT);
  const aliquots = await findAliquotsByBoxes(executor, boxIds);
  return boxIds.flatMap((id) =>
    aliquots.filter(({ boxId, status }) => boxId === id && status === "in"),
  );
}

export function buildSnapshotMessage(context) {
  return context.database.runQuery(async (executor) => {
    const range = { limit: CHECKED_OUT_LIMITS.entryCount, offset: 0 };
    const checkedOutAliquots = await findCheckedOutAliquots(executor, range);
    const checkedOutEntries = buildEntries(checkedOutAliquots, CHECKED_OUT_LIMITS);
    const recentEntries = buildEntries(await findRecentBoxAliquots(executor), RECENT_LIMITS);
    return JSON.stringify({
      version: WATCH_MESSAGE_VERSION,
      generatedAt: context.getNow().getTime(),
      omittedCheckedOutCount: (await countCheckedOutAliquots(executor)) - checkedOutEntries.length,
      aliquots: [...checkedOutEntries, ...recentEntries],
    });
  });
}
