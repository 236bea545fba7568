import { useEffect } from "react";

import { FloatingActions } from "@/components/button/FloatingActions";
import { QueryView } from "@/components/feedback/QueryView";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useConfirmedDeletion } from "@/hooks/actions/useConfirmedDeletion";
import { useHasLargeText } from "@/hooks/lifecycle/useHasLargeText";
import { useAliquotSelection } from "@/hooks/navigation/useAliquotSelection";
import { useCloseWhenDeleted } from "@/hooks/navigation/useCloseWhenDeleted";
import { useBox, useDeleteBox } from "@/hooks/queries/boxQueries";
import { openSheet } from "@/hooks/store/overlayStore";
import { addRecentBox, updateSettings, useSettingsStore } from "@/hooks/store/settingsStore";
import { BoxContent } from "@/screens/boxes/BoxContent";
import { SelectionActionBar, SelectionHeader } from "@/screens/boxes/BoxSelectionBars";
import { formatSlotPath } from "@/utils/displayText";
import { getText } from "@/utils/locale";

function buildScanItems(navigation, boxId) {
  return [
    {
      icon: "barcode-scan",
      label: getText("fillBox.title"),
      description: getText("fillBox.description"),
      onPress: () => navigation.navigate("FillBox", { boxId }),
    },
    {
      icon: "clipboard-check-outline",
      label: getText("checkBox.title"),
      description: getText("checkBox.description"),
      onPress: () => navigation.navigate("CheckBox", { boxId }),
    },
  ];
}

function BoxHeader({ navigation, box, isList, canShowMap, onSelect }) {
  const deleteBox = useDeleteBox();
  const confirmDeletion = useConfirmedDeletion();
  const requestDeletion = () =>
    confirmDeletion({
      name: box.name,
      message: getText("box.deleteMessage"),
      storedAliquotCount: box.occupiedCount,
      deleteRecord: () => deleteBox({ boxId: box.id }),
    });

  const menuItems = [
    canShowMap && {
      icon: isList ? "dots-grid" : "format-list-bulleted",
      label: getText(isList ? "box.showMap" : "box.showList"),
      onPress: () => updateSettings({ isBoxListPreferred: !isList }),
    },
    {
      icon: "pencil-outline",
      label: getText("boxForm.editTitle"),
      onPress: () => navigation.navigate("BoxForm", { box }),
    },
    {
      icon: "arrow-all",
      label: getText("moveBox.title"),
      onPress: () => openSheet("moveBox", { box }),
    },
    {
      icon: "delete-outline",
      label: getText("box.delete"),
      isDestructive: true,
      onPress: requestDeletion,
    },
  ];
  const selectAction = {
    icon: "checkbox-multiple-marked-circle-outline",
    label: getText("selection.start"),
    onPress: onSelect,
  };
  return (
    <ScreenHeader
      title={box?.name}
      subtitle={box && formatSlotPath(box)}
      actions={[box?.occupiedCount > 0 && selectAction]}
      menuItems={box && menuItems}
    />
  );
}

/** Takes `boxId`, and optionally the `pointedAliquotId` that the user is looking for. */
export function BoxScreen({ navigation, route }) {
  const { boxId, pointedAliquotId } = route.params;
  const query = useBox(boxId);
  const box = query.data;
  const selection = useAliquotSelection();
  const hasLargeText = useHasLargeText();
  const isList = useSettingsStore((settings) => settings.isBoxListPreferred) || hasLargeText;
  const selected = box?.aliquots.filter(({ id }) => selection.selectedIds.includes(id)) ?? [];
  const isSelecting = Boolean(box) && selection.isSelecting;
  useCloseWhenDeleted(query);
  useEffect(() => addRecentBox(boxId), [boxId]);

  return (
    <ScreenFrame>
      {isSelecting ? (
        <SelectionHeader box={box} selected={selected} selection={selection} />
      ) : (
        <BoxHeader
          navigation={navigation}
          box={box}
          isList={isList}
          canShowMap={!hasLargeText}
          onSelect={selection.startSelection}
        />
      )}
      <QueryView query={query} placeholderHeights={[24, 360, 120]}>
        {() => (
          <BoxContent
            box={box}
            isList={isList}
            pointedCell={box.aliquots.find(({ id }) => id === pointedAliquotId)}
            selected={selected}
            selection={selection}
          />
        )}
      </QueryView>
      {isSelecting && <SelectionActionBar selected={selected} onDone={selection.endSelection} />}
      {box && !isSelecting && (
        <FloatingActions
          primary={{
            icon: "barcode-scan",
            label: getText("box.scan"),
            onPress: () =>
              openSheet("menu", { title: box.name, items: buildScanItems(navigation, boxId) }),
          }}
          secondary={{
            icon: "plus",
            label: getText("intake.title"),
            onPress: () => navigation.navigate("Intake", { boxId }),
          }}
        />
      )}
    </ScreenFrame>
  );
}
