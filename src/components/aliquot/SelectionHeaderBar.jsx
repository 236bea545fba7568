import { HeaderBar } from "@/components/layout/HeaderBar";
import { getText } from "@/utils/locale";

/** A screen's header in selection mode. "Select all" toggles `selectableAliquots`. */
export function SelectionHeaderBar({ selection, selectableAliquots, menuAction, ...headerProps }) {
  const endAction = {
    icon: "close",
    label: getText("selection.end"),
    onPress: selection.endSelection,
  };
  const selectAllAction = {
    icon: "select-all",
    label: getText("selection.all"),
    onPress: () => selection.toggleAliquots(selectableAliquots),
  };

  return (
    <HeaderBar leadingAction={endAction} actions={[selectAllAction, menuAction]} {...headerProps} />
  );
}
