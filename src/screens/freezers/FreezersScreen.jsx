import { StyleSheet, View } from "react-native";

import { AppButton } from "@/components/button/AppButton";
import { FLOATING_ACTIONS_CLEARANCE, FloatingActions } from "@/components/button/FloatingActions";
import { BoxIllustration } from "@/components/feedback/BoxIllustration";
import { EmptyListView } from "@/components/feedback/EmptyListView";
import { QueryView } from "@/components/feedback/QueryView";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { FreezerCard } from "@/components/storage/FreezerCard";
import { RecentBoxes } from "@/components/storage/RecentBoxes";
import { SPACING } from "@/constants/theme";
import { useOpenArchiveScreen } from "@/hooks/actions/useOpenArchiveScreen";
import { useOpenCreateForm } from "@/hooks/actions/useOpenCreateForm";
import { useIsMultiColumn, useSelectedChildParams } from "@/hooks/navigation/useColumn";
import { useScreenNavigation } from "@/hooks/navigation/useScreenNavigation";
import { useFreezers } from "@/hooks/queries/freezerQueries";
import { getText } from "@/utils/locale";

function FirstLaunchView({ onAddFreezer }) {
  const openArchiveScreen = useOpenArchiveScreen();
  return (
    <ScrollBody>
      <EmptyListView
        illustration={<BoxIllustration />}
        title={getText("freezers.emptyTitle")}
        message={getText("freezers.emptyMessage")}
      >
        <AppButton icon="plus" label={getText("freezers.add")} onPress={onAddFreezer} />
        <AppButton
          variant="text"
          isCompact
          label={getText("freezers.restore")}
          onPress={() => openArchiveScreen("Restore")}
        />
      </EmptyListView>
    </ScrollBody>
  );
}

function FreezerList({ freezers, onAddFreezer }) {
  const { openScreen } = useScreenNavigation();
  const isMultiColumn = useIsMultiColumn();
  const selectedId = useSelectedChildParams().freezerId;
  return (
    <>
      <ScrollBody contentStyle={styles.content}>
        <View style={styles.cards}>
          {freezers.map((freezer) => (
            <FreezerCard
              key={freezer.id}
              freezer={freezer}
              hasIcon={!isMultiColumn}
              isSelected={freezer.id === selectedId}
              onPress={() => openScreen("Freezer", { freezerId: freezer.id })}
            />
          ))}
        </View>
        <RecentBoxes onPressBox={(box) => openScreen("Box", { boxId: box.id })} />
      </ScrollBody>
      <FloatingActions
        primary={{ icon: "plus", label: getText("freezers.add"), onPress: onAddFreezer }}
      />
    </>
  );
}

export function FreezersScreen() {
  const query = useFreezers();
  const { openScreen } = useScreenNavigation();
  const openCreateForm = useOpenCreateForm();
  const addFreezer = () => openCreateForm("freezer");
  const actions = [
    { icon: "test-tube", label: getText("samples.title"), onPress: () => openScreen("Samples") },
    { icon: "history", label: getText("log.title"), onPress: () => openScreen("CustodyLog") },
  ];
  return (
    <ScreenFrame>
      <ScreenHeader title={getText("tabs.freezers")} actions={actions} />
      <QueryView query={query} placeholderHeights={[124, 124]}>
        {(freezers) =>
          freezers.length === 0 ? (
            <FirstLaunchView onAddFreezer={addFreezer} />
          ) : (
            <FreezerList freezers={freezers} onAddFreezer={addFreezer} />
          )
        }
      </QueryView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_ACTIONS_CLEARANCE },
  cards: { gap: SPACING.md },
});
