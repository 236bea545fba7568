import { Fragment } from "react";
import { View } from "react-native";

import { AliquotRow } from "@/components/aliquot/AliquotRow";
import { SheetRows } from "@/components/sheet/SheetRows";
import { SectionLabel } from "@/components/text/SectionLabel";
import { formatBoxPath, sortByPosition } from "@/utils/path";
import { formatVolume } from "@/utils/displayText";

/** Aliquots under their box's path, in freezer order, so that each box is opened once. */
export function AliquotPickList({ aliquots }) {
  const sortedAliquots = sortByPosition(aliquots);
  return (
    <View>
      {sortedAliquots.map((aliquot, index) => (
        <Fragment key={aliquot.id}>
          {aliquot.boxId !== sortedAliquots[index - 1]?.boxId && (
            <SectionLabel text={formatBoxPath(aliquot)} />
          )}
          <SheetRows>
            <AliquotRow
              aliquot={aliquot}
              subtitle={formatVolume(aliquot) ?? ""}
              chip={null}
              badgeSize={36}
            />
          </SheetRows>
        </Fragment>
      ))}
    </View>
  );
}
