import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/button/Touchable";
import { SurfaceCard } from "@/components/card/SurfaceCard";
import { CustodyChips, describeCustodyCounts } from "@/components/chip/CustodyChips";
import { QueryView } from "@/components/feedback/QueryView";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { BoxThumbnail } from "@/components/boxMap/BoxThumbnail";
import { AppIcon } from "@/components/text/AppIcon";
import { AppText } from "@/components/text/AppText";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import { useConfirmedDeletion } from "@/hooks/actions/useConfirmedDeletion";
import { useOpenCreateForm } from "@/hooks/actions/useOpenCreateForm";
import { useCloseWhenDeleted } from "@/hooks/navigation/useCloseWhenDeleted";
import { useSelectedChildParams } from "@/hooks/navigation/useColumn";
import { useScreenNavigation } from "@/hooks/navigation/useScreenNavigation";
import { useDeleteRack, useRack } from "@/hooks/queries/rackQueries";
import { openSheet } from "@/hooks/store/overlayStore";
import { joinDetails, joinLabelParts } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { countFreeCells } from "@/utils/occupancy";

function BoxCard({ box }) {
  const { openScreen } = useScreenNavigation();
  const selectedId = useSelectedChildParams().boxId;
  const details = joinDetails(
    getText("box.size", box),
    getText("count.free", { count: countFreeCells(box) }),
  );
  const slot = getText("rack.slot", { slotNumber: box.slotIndex + 1 });
  return (
    <SurfaceCard
      label={joinLabelParts(box.name, slot, details, describeCustodyCounts(box))}
      isSelected={box.id === selectedId}
      onPress={() => openScreen("Box", { boxId: box.id })}
      style={styles.boxCard}
    >
      <BoxThumbnail box={box} size={56} />
      <View style={styles.boxBody}>
        <View style={styles.boxTexts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {box.name}
          </AppText>
          <AppText variant="small" color="mutedText">
            {details}
          </AppText>
        </View>
        <CustodyChips counts={box} isCompact />
      </View>
    </SurfaceCard>
  );
}

function EmptySlot({ rack, slotIndex }) {
  const colors = useColors();
  const openCreateForm = useOpenCreateForm();
  return (
    <Touchable
      label={getText("rack.addBoxInSlot", { slotNumber: slotIndex + 1 })}
      onPress={() => openCreateForm("box", { rack, slotIndex })}
      style={[styles.emptySlot, { borderColor: colors.outline }]}
    >
      <AppIcon name="plus" color="primary" size={18} />
      <AppText variant="bodyStrong" color="primary">
        {getText("rack.addBox")}
      </AppText>
    </Touchable>
  );
}

function SlotList({ rack }) {
  const slots = Array.from({ length: rack.slotCount }, (_, slotIndex) => ({
    slotIndex,
    box: rack.boxes.find((box) => box.slotIndex === slotIndex),
  }));
  const renderSlot = ({ item: { slotIndex, box } }) => (
    <View style={styles.slot}>
      <AppText aria-hidden variant="code" color="mutedText" isCentered style={styles.slotNumber}>
        {slotIndex + 1}
      </AppText>
      {box ? <BoxCard box={box} /> : <EmptySlot rack={rack} slotIndex={slotIndex} />}
    </View>
  );
  return (
    <FlashList
      data={slots}
      keyExtractor={(slot) => String(slot.slotIndex)}
      getItemType={(slot) => (slot.box ? "box" : "empty")}
      renderItem={renderSlot}
      contentContainerStyle={styles.content}
    />
  );
}

export function RackScreen({ navigation, route }) {
  const { rackId } = route.params;
  const query = useRack(rackId);
  const rack = query.data;
  const deleteRack = useDeleteRack();
  const confirmDeletion = useConfirmedDeletion();
  useCloseWhenDeleted(query);

  const requestDeletion = () =>
    confirmDeletion({
      name: rack.name,
      message: getText("rack.deleteMessage", { count: rack.boxes.length }),
      storedAliquotCount: rack.occupiedCount,
      deleteRecord: () => deleteRack({ rackId }),
    });

  const menuItems = [
    {
      icon: "pencil-outline",
      label: getText("rackForm.editTitle"),
      onPress: () => navigation.navigate("RackForm", { rack }),
    },
    {
      icon: "arrow-all",
      label: getText("moveRack.title"),
      onPress: () => openSheet("moveRack", { rack }),
    },
    {
      icon: "delete-outline",
      label: getText("rack.delete"),
      isDestructive: true,
      onPress: requestDeletion,
    },
  ];

  const usage =
    rack &&
    getText("rack.usage", {
      boxes: getText("count.boxes", { count: rack.boxes.length }),
      slots: getText("count.slots", { count: rack.slotCount }),
    });

  return (
    <ScreenFrame>
      <ScreenHeader
        title={rack?.name}
        subtitle={joinDetails(rack?.freezerName, usage)}
        menuItems={rack && menuItems}
      />
      <QueryView query={query} placeholderHeights={[76, 76, 76, 76]}>
        {() => <SlotList rack={rack} />}
      </QueryView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm },
  slot: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs + 1,
  },
  slotNumber: { minWidth: SPACING.xl },
  boxCard: { flex: 1, flexDirection: "row", alignItems: "center", padding: SPACING.sm + 2 },
  boxBody: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
  boxTexts: { flexShrink: 1 },
  emptySlot: {
    flex: 1,
    minHeight: SIZES.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADII.card,
  },
});
