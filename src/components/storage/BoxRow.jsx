import { BoxThumbnail } from "@/components/boxMap/BoxThumbnail";
import { IconTile } from "@/components/card/IconTile";
import { ListRow } from "@/components/card/ListRow";

/** A box's thumbnail, if its cells are loaded, and its name. Other props go to ListRow. */
export function BoxRow({ box, thumbnailSize = 44, selected, ...rowProps }) {
  const leading = box.aliquots ? (
    <BoxThumbnail box={box} size={thumbnailSize} selected={selected} />
  ) : (
    <IconTile icon="dots-grid" size={thumbnailSize} />
  );
  return <ListRow title={box.name} leading={leading} {...rowProps} />;
}
