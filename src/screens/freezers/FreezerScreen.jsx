import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { AppButton } from "@/components/button/AppButton";
import { FLOATING_ACTIONS_CLEARANCE, FloatingActions } from "@/components/button/FloatingActions";
import { EmptyListView } from "@/components/feedback/EmptyListView";
import { FillBar } from "@/components/feedback/FillBar";
import { QueryView } from "@/components/feedback/QueryView";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { FillSummary } from "@/components/storage/FillSummary";
import { RackCard } from "@/components/storage/RackCard";
import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import { useConfirmedDeletion } from "@/hooks/actions/useConfirmedDeletion";
import { useOpenCreateForm } from "@/hooks/actions/useOpenCreateForm";
import { useHasLargeText } from "@/hooks/lifecycle/useHasLargeText";
import { useCloseWhenDeleted } from "@/hooks/navigation/useCloseWhenDeleted";
import { useScreenNavigation } from "@/hooks/navigation/useScreenNavigation";
import { useDeleteFreezer, useFreezer } from "@/hooks/queries/freezerQueries";
import { splitIntoChunks } from "@/utils/chunks";
import { formatTemperature, joinDetails } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { getFillPercent } from "@/utils/occupancy";

function RackShelves({ freezer }) {
  const colors = useColors();
  const { openScreen } = useScreenNavigation();
  const racksPerShelf = useHasLargeText() ? 1 : 2;
  const percent = getFillPercent(freezer);

  const renderShelf = ({ item: racks }) => (
    <View style={styles.shelf}>
      <View style={styles.racks}>
        {Array.from({ length: racksPerShelf }, (_, index) => (
          <View key={index} style={styles.rackArea}>
            {racks[index] && (
              <RackCard
                rack={racks[index]}
                onPress={() => openScreen("Rack", { rackId: racks[index].id })}
              />
            )}
          </View>
        ))}
      </View>
      <View style={[styles.shelfEdge, { backgroundColor: colors.divider }]} />
    </View>
  );

  const header = (
    <View style={styles.summary}>
      <FillSummary headline={getText("freezer.fill", { percent })} counts={freezer} />
      <FillBar percent={percent} />
      {freezer.notes && (
        <AppText variant="small" color="mutedText">
          {freezer.notes}
        </AppText>
      )}
    </View>
  );

  return (
    <FlashList
      data={splitIntoChunks(freezer.racks, racksPerShelf)}
      keyExtractor={(racks) => racks[0].id}
      renderItem={renderShelf}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

function FreezerContent({ freezer }) {
  const openCreateForm = useOpenCreateForm();
  const addAction = {
    icon: "plus",
    label: getText("freezer.addRack"),
    onPress: () =>
      openCreateForm("rack", { freezerId: freezer.id, slotCount: freezer.racks[0]?.slotCount }),
  };
  if (freezer.racks.length === 0) {
    return (
      <ScrollBody>
        <EmptyListView
          icon="view-grid-plus-outline"
          title={getText("freezer.emptyTitle")}
          message={getText("freezer.emptyMessage")}
        >
          <AppButton {...addAction} />
        </EmptyListView>
      </ScrollBody>
    );
  }
  return (
    <>
      <RackShelves freezer={freezer} />
      <FloatingActions primary={addAction} />
    </>
  );
}

export function FreezerScreen({ navigation, route }) {
  const { freezerId } = route.params;
  const query = useFreezer(freezerId);
  const freezer = query.data;
  const deleteFreezer = useDeleteFreezer();
  const confirmDeletion = useConfirmedDeletion();
  useCloseWhenDeleted(query);

  const requestDeletion = () =>
    confirmDeletion({
      name: freezer.name,
      message: getText(
        freezer.boxCount > 0 ? "freezer.deleteWithBoxesMessage" : "freezer.deleteMessage",
        {
          count: freezer.racks.length,
          racks: getText("count.racks", { count: freezer.racks.length }),
          boxes: getText("count.emptyBoxes", { count: freezer.boxCount }),
        },
      ),
      storedAliquotCount: freezer.occupiedCount,
      deleteRecord: () => deleteFreezer({ freezerId }),
    });

  const menuItems = [
    {
      icon: "pencil-outline",
      label: getText("freezerForm.editTitle"),
      onPress: () => navigation.navigate("FreezerForm", { freezer }),
    },
    {
      icon: "delete-outline",
      label: getText("freezer.delete"),
      isDestructive: true,
      onPress: requestDeletion,
    },
  ];

  return (
    <ScreenFrame>
      <ScreenHeader
        title={freezer?.name}
        subtitle={freezer && joinDetails(freezer.location, formatTemperature(freezer.tempC))}
        menuItems={freezer && menuItems}
      />
      <QueryView query={query} placeholderHeights={[36, 150, 150]}>
        {() => <FreezerContent freezer={freezer} />}
      </QueryView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_ACTIONS_CLEARANCE },
  summary: { padding: SPACING.md, gap: SPACING.sm },
  shelf: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md },
  racks: { flexDirection: "row", gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  rackArea: { flex: 1 },
  shelfEdge: { height: 6, borderRadius: 3 },
});
