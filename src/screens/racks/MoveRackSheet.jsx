import { useState } from "react";

import { AppButton } from "@/components/button/AppButton";
import { IconTile } from "@/components/card/IconTile";
import { ListRow } from "@/components/card/ListRow";
import { NoticeBanner } from "@/components/feedback/NoticeBanner";
import { SheetFrame } from "@/components/sheet/SheetFrame";
import { SheetRows } from "@/components/sheet/SheetRows";
import { getFreezerIcon } from "@/components/storage/FreezerCard";
import { useFeedback } from "@/hooks/actions/useFeedback";
import { useSheetAction } from "@/hooks/actions/useSheetAction";
import { useFreezers } from "@/hooks/queries/freezerQueries";
import { useMoveRack } from "@/hooks/queries/rackQueries";
import { formatTemperature, joinDetails } from "@/utils/displayText";
import { getText } from "@/utils/locale";

export function MoveRackSheet({ rack }) {
  const feedback = useFeedback();
  const moveRack = useMoveRack();
  const { errorText, runAndClose } = useSheetAction();
  const otherFreezers = useFreezers().data?.filter((freezer) => freezer.id !== rack.freezerId);
  const [target, setTarget] = useState(null);

  async function commitMove() {
    await moveRack({ rackId: rack.id, freezerId: target.id });
    feedback.reportSuccess(getText("move.done", { subject: rack.name, destination: target.name }));
  }

  return (
    <SheetFrame
      title={getText("moveRack.title")}
      subtitle={joinDetails(rack.name, getText("count.vials", { count: rack.occupiedCount }))}
      errorText={errorText}
      buttons={
        <AppButton
          icon="arrow-all"
          label={
            target
              ? getText("move.confirm", { destination: target.name })
              : getText("moveRack.choose")
          }
          isDisabled={!target}
          onPress={() => runAndClose(commitMove)}
        />
      }
    >
      {otherFreezers?.length === 0 && (
        <NoticeBanner
          tone="primary"
          icon="information-outline"
          text={getText("moveRack.noFreezer")}
        />
      )}
      <SheetRows>
        {otherFreezers?.map((freezer) => (
          <ListRow
            key={freezer.id}
            role="radio"
            isChecked={freezer.id === target?.id}
            title={freezer.name}
            subtitle={joinDetails(freezer.location, formatTemperature(freezer.tempC))}
            leading={<IconTile icon={getFreezerIcon(freezer)} />}
            hasCheckMark
            onPress={() => setTarget(freezer)}
          />
        ))}
      </SheetRows>
    </SheetFrame>
  );
}
