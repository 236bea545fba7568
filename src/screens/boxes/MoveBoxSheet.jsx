import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "@/components/button/AppButton";
import { ListRow } from "@/components/card/ListRow";
import { SectionedList } from "@/components/card/SectionedList";
import { ChipGroup } from "@/components/chip/ChipGroup";
import { ChoiceChip } from "@/components/chip/ChoiceChip";
import { QueryView } from "@/components/feedback/QueryView";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { SheetFrame } from "@/components/sheet/SheetFrame";
import { SPACING } from "@/constants/theme";
import { useFeedback } from "@/hooks/actions/useFeedback";
import { useSheetAction } from "@/hooks/actions/useSheetAction";
import { useHasLargeText } from "@/hooks/lifecycle/useHasLargeText";
import { useMoveBox } from "@/hooks/queries/boxQueries";
import { useRacks } from "@/hooks/queries/rackQueries";
import { formatSlotPath, joinDetails, joinLabelParts } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { listFreeSlotIndexes } from "@/utils/occupancy";

function listFreeSlots(rack) {
  return listFreeSlotIndexes(rack.slotCount, rack.usedSlotIndexes);
}

function formatSlot(slotIndex) {
  return getText("rack.slot", { slotNumber: slotIndex + 1 });
}

export function MoveBoxSheet({ box }) {
  const hasLargeText = useHasLargeText();
  const feedback = useFeedback();
  const query = useRacks();
  const moveBox = useMoveBox();
  const { errorText, runAndClose } = useSheetAction();
  const [target, setTarget] = useState(null);
  const destination =
    target &&
    formatSlotPath({ ...target.rack, rackName: target.rack.name, slotIndex: target.slotIndex });

  async function commitMove() {
    await moveBox({ boxId: box.id, rackId: target.rack.id, slotIndex: target.slotIndex });
    feedback.reportSuccess(getText("move.done", { subject: box.name, destination }));
  }

  function renderRack(rack) {
    const freeSlots = listFreeSlots(rack);
    const isChecked = rack.id === target?.rack.id;
    const subtitle = getText("moveBox.freeSlots", { count: freeSlots.length });
    return (
      <ListRow
        role="radio"
        isChecked={isChecked}
        isDisabled={freeSlots.length === 0}
        title={rack.name}
        subtitle={subtitle}
        label={joinLabelParts(rack.freezerName, rack.name, subtitle)}
        hasCheckMark
        onPress={() => setTarget({ rack, slotIndex: freeSlots[0] })}
      />
    );
  }

  return (
    <SheetFrame
      isFullHeight
      title={getText("moveBox.title")}
      subtitle={joinDetails(box.name, formatSlotPath(box))}
      errorText={errorText}
      buttons={
        <AppButton
          icon="arrow-all"
          label={
            target
              ? getText("move.confirm", {
                  destination: hasLargeText ? formatSlot(target.slotIndex) : destination,
                })
              : getText("moveBox.choose")
          }
          isDisabled={!target}
          onPress={() => runAndClose(commitMove)}
        />
      }
    >
      <ScreenFrame>
        <QueryView query={query}>
          {(racks) => (
            <SectionedList
              items={racks}
              getSection={(rack) => ({ key: rack.freezerId, text: rack.freezerName })}
              renderItem={renderRack}
            />
          )}
        </QueryView>
      </ScreenFrame>
      {target && (
        <View style={styles.slots}>
          <ChipGroup isScrollable>
            {listFreeSlots(target.rack).map((slotIndex) => (
              <ChoiceChip
                key={slotIndex}
                label={formatSlot(slotIndex)}
                isSelected={slotIndex === target.slotIndex}
                onPress={() => setTarget({ ...target, slotIndex })}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  slots: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
