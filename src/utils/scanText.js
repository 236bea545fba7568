import { REQUIRED_STATUSES } from "@/constants/inventory";
import { describeCheckout } from "@/utils/displayText";
import { getText } from "@/utils/locale";

/** Returns why a scanned code cannot take the action of `mode`, or null if it can. */
export function describeScanRefusal(mode, { ownerKind, aliquot }, now) {
  if (!ownerKind) return getText("scan.unknownCode");
  if (ownerKind !== "aliquot") return getText(`scan.notAVial.${ownerKind}`);
  if (!aliquot) return getText("scan.deleted");
  if (aliquot.status === REQUIRED_STATUSES[mode]) return null;
  if (aliquot.status === "out") return describeCheckout(aliquot, now);
  return getText(`scan.already.${aliquot.status}`);
}
