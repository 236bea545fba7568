import { RuleError } from "@/errors/RuleError";
import { insertCustodyEvents } from "@/services/custodyEvents";
import { sumOccupancy } from "@/utils/occupancy";
import { formatCellPathWithSlot } from "@/utils/path";

/** Refuses to delete `container` while any of its `boxSummaries` holds or reserves an aliquot. */
export function assertContainerEmpty(container, boxSummaries) {
  const { occupiedCount } = sumOccupancy(boxSummaries);
  if (occupiedCount > 0) {
    throw new RuleError(
      "CONTAINER_NOT_EMPTY",
      `container ${container.id} holds ${occupiedCount} aliquots`,
      { name: container.name, count: occupiedCount },
    );
  }
}

/** Logs a `move` for each aliquot of a moved container; `location` holds the path fields changed. */
export function insertContainerMoveEvents(transaction, context, aliquots, location) {
  const changes = aliquots.map((aliquot) => ({
    aliquot,
    event: {
      type: "move",
      fromPath: formatCellPathWithSlot(aliquot),
      toPath: formatCellPathWithSlot({ ...aliquot, ...location }),
    },
  }));
  return insertCustodyEvents(transaction, context, changes);
}
