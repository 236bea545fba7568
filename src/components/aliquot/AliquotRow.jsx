import { CellBadge } from "@/components/aliquot/SampleBadge";
import { ListRow } from "@/components/card/ListRow";
import { StatusChip } from "@/components/chip/StatusChip";
import { STATUS_TONES } from "@/constants/theme";
import { useNow } from "@/hooks/store/clockStore";
import { formatCellLabel } from "@/utils/cell";
import { formatAliquotTitle, joinLabelParts } from "@/utils/displayText";
import { getDisplayStatus } from "@/utils/dueDate";
import { getText } from "@/utils/locale";
import { formatBoxPath } from "@/utils/path";

/**
 * An aliquot's cell, name, path and status. `chip` is `{ label, tone }` in place of the status, or
 * null for none. Other props go to ListRow.
 */
export function AliquotRow({ aliquot, title, subtitle, chip, badgeSize, ...rowProps }) {
  const status = getDisplayStatus(aliquot, useNow());
  const hasCell = aliquot.boxId !== null;
  const statusChip = { label: getText(`status.${status}`), tone: STATUS_TONES[status] };
  const shownChip = chip === undefined ? statusChip : chip;
  const shownTitle = title ?? formatAliquotTitle(aliquot);
  const shownSubtitle = subtitle ?? (hasCell ? formatBoxPath(aliquot) : null);
  const cellLabel = hasCell && formatCellLabel(aliquot);
  return (
    <ListRow
      title={shownTitle}
      subtitle={shownSubtitle}
      label={joinLabelParts(shownTitle, shownSubtitle, cellLabel, shownChip?.label)}
      leading={<CellBadge aliquot={aliquot} size={badgeSize} />}
      trailing={shownChip && <StatusChip {...shownChip} />}
      {...rowProps}
    />
  );
}
