import { SampleBadge } from "@/components/aliquot/SampleBadge";
import { ListRow } from "@/components/card/ListRow";
import { joinDetails } from "@/utils/displayText";
import { getText } from "@/utils/locale";

/** A sample with `detail` and its count of stored aliquots. Other props go to ListRow. */
export function SampleRow({ sample, detail, badgeSize, ...rowProps }) {
  return (
    <ListRow
      title={sample.name}
      subtitle={joinDetails(detail, getText("count.vials", { count: sample.storedCount }))}
      leading={<SampleBadge name={sample.name} colorIndex={sample.colorIndex} size={badgeSize} />}
      {...rowProps}
    />
  );
}
