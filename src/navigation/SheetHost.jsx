import { StyleSheet, View } from "react-native";

import { SheetContext } from "@/contexts/SheetContext";
import { closeSheet, removeSheet, useOverlayStore } from "@/hooks/store/overlayStore";
import { SHEETS } from "@/navigation/sheetRegistry";

/** Renders the open sheets. Only the topmost takes touches and the screen reader's focus. */
export function SheetHost() {
  const sheets = useOverlayStore((state) => state.sheets);
  const hasDialog = useOverlayStore((state) => state.dialog !== null);
  const topmostSheet = hasDialog ? null : sheets.findLast((sheet) => !sheet.isClosing);

  return sheets.map(({ id, name, props, isClosing }) => {
    const Sheet = SHEETS[name];
    const isTopmost = id === topmostSheet?.id;
    const sheet = {
      isClosing,
      isTopmost,
      closeSheet: () => closeSheet(id),
      removeSheet: () => removeSheet(id),
    };
    return (
      // While a sheet closes, this layer absorbs the second tap of a double tap. A collapsable
      // view would be flattened while topmost, and each change would detach the sheet's native views.
      <View key={id} aria-hidden={!isTopmost} collapsable={false} style={StyleSheet.absoluteFill}>
        <View role="dialog" collapsable={false} style={[styles.layer, !isTopmost && styles.inert]}>
          <SheetContext value={sheet}>
            <Sheet {...props} />
          </SheetContext>
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({ layer: { flex: 1 }, inert: { pointerEvents: "none" } });
