import { HeaderBar } from "@/components/layout/HeaderBar";
import { useIsFirstInColumn } from "@/hooks/navigation/useColumn";
import { useScreenNavigation } from "@/hooks/navigation/useScreenNavigation";
import { openSheet } from "@/hooks/store/overlayStore";
import { getText } from "@/utils/locale";

/** The header of a screen inside a tab. `menuItems` open in an action sheet from a "more" button. */
export function ScreenHeader({ title, subtitle, actions = [], menuItems }) {
  const isFirstInColumn = useIsFirstInColumn();
  const { closeScreen } = useScreenNavigation();
  const backAction = { icon: "chevron-left", label: getText("common.back"), onPress: closeScreen };
  const menuAction = menuItems && {
    icon: "dots-vertical",
    label: getText("common.moreActionsFor", { name: title }),
    onPress: () => openSheet("menu", { title, items: menuItems }),
  };
  return (
    <HeaderBar
      title={title}
      subtitle={subtitle}
      leadingAction={!isFirstInColumn && backAction}
      actions={[...actions, menuAction]}
    />
  );
}
