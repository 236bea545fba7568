import { formatVolume, formatVolumeInput } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { removeCommonPrefix } from "@/utils/path";

function describePosition({ fromPath, toPath }) {
  if (!fromPath || !toPath || fromPath === toPath) return toPath ?? fromPath;
  return removeCommonPrefix(fromPath, toPath).join(" → ");
}

function describeVolume({ type, volumeBefore, volumeAfter, volumeUnit }) {
  const after = formatVolume({ volume: volumeAfter, volumeUnit });
  if (type === "created" || volumeBefore === volumeAfter) return after;
  const unknown = getText("aliquot.unknownVolume");
  if (after === null) return `${formatVolume({ volume: volumeBefore, volumeUnit })} → ${unknown}`;
  return `${volumeBefore === null ? unknown : formatVolumeInput(volumeBefore)} → ${after}`;
}

/** Returns the `{ label, value }` lines that `event` has a value for. */
export function listEventDetails(event) {
  const device = event.device === "phone" ? null : getText(`device.${event.device}`);
  return [
    { label: getText("field.holder"), value: event.holder },
    { label: getText("field.purpose"), value: event.purpose },
    { label: getText("field.position"), value: describePosition(event) },
    { label: getText("field.volume"), value: describeVolume(event) },
    { label: getText("event.device"), value: device },
  ].filter((detail) => detail.value);
}
