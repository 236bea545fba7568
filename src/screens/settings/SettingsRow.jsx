import { IconTile } from "@/components/card/IconTile";
import { ListRow } from "@/components/card/ListRow";

export function SettingsRow({ icon, ...rowProps }) {
  return (
    <ListRow
      leading={<IconTile icon={icon} size={36} />}
      hasChevron={Boolean(rowProps.onPress)}
      {...rowProps}
    />
  );
}
