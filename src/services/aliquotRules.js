import { assertFound, RuleError } from "@/errors/RuleError";
import { findAliquotsByIds, findOccupants } from "@/repositories/aliquotRepository";
import { findBoxesByIds } from "@/repositories/containerRepository";
import { formatCellLabel, isCellInBox } from "@/utils/cell";
import { formatAliquotName } from "@/utils/path";

const STATUS_ERROR_CODES = { in: "ALIQUOT_IN", out: "ALIQUOT_OUT", consumed: "ALIQUOT_CONSUMED" };

export function assertStatus(aliquots, allowedStatuses) {
  const refused = aliquots.find((aliquot) => !allowedStatuses.includes(aliquot.status));
  if (!refused) return;
  throw new RuleError(
    STATUS_ERROR_CODES[refused.status],
    `aliquot ${refused.id} has status ${refused.status}, expected ${allowedStatuses.join(" or ")}`,
    { aliquotName: formatAliquotName(refused) },
  );
}

/** Returns the aliquots in the order of `aliquotIds`. Each must exist and have an allowed status. */
export async function requireAliquots(executor, aliquotIds, allowedStatuses) {
  const aliquots = await findAliquotsByIds(executor, aliquotIds);
  const foundIds = new Set(aliquots.map((aliquot) => aliquot.id));
  aliquotIds.forEach((id) => assertFound(foundIds.has(id), "aliquot", id));
  assertStatus(aliquots, allowedStatuses);
  return aliquots;
}

function createCellError(code, position, reason) {
  const cellLabel = formatCellLabel(position);
  return new RuleError(code, `cell ${cellLabel} of box ${position.boxId} ${reason}`, { cellLabel });
}

function assertDistinctPositions(positions) {
  const positionKeys = new Set();
  for (const position of positions) {
    const positionKey = `${position.boxId} ${formatCellLabel(position)}`;
    if (positionKeys.has(positionKey)) {
      throw createCellError("CELL_OCCUPIED", position, "is the target of two aliquots");
    }
    positionKeys.add(positionKey);
  }
}

function addBoxLocation({ boxId, row, col }, box) {
  const { boxName, slotIndex, rackId, rackName, freezerId, freezerName } = box;
  return { boxId, row, col, boxName, slotIndex, rackId, rackName, freezerId, freezerName };
}

/**
 * Returns each `{ boxId, row, col }` with its box's location. Every position must exist and be
 * empty, or be held by one of `vacatingIds`, the aliquots that the same action places.
 */
export async function requireFreePositions(executor, positions, vacatingIds = []) {
  assertDistinctPositions(positions);
  const boxIds = positions.map((position) => position.boxId);
  const boxesById = new Map((await findBoxesByIds(executor, boxIds)).map((box) => [box.id, box]));
  const locatedPositions = positions.map((position) => {
    const box = assertFound(boxesById.get(position.boxId), "box", position.boxId);
    if (!isCellInBox(position, box)) {
      throw createCellError("CELL_OUTSIDE_BOX", position, `is outside ${box.rows} x ${box.cols}`);
    }
    return addBoxLocation(position, box);
  });

  const occupants = await findOccupants(executor, positions);
  const blocker = occupants.find((occupant) => !vacatingIds.includes(occupant.id));
  if (blocker) {
    const code = blocker.status === "out" ? "CELL_RESERVED" : "CELL_OCCUPIED";
    throw createCellError(code, blocker, `is held by aliquot ${blocker.id}`);
  }
  return locatedPositions;
}
