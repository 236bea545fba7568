import { useIsFocused } from "@react-navigation/native";
import { NativeStackView } from "@react-navigation/native-stack";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyListView } from "@/components/feedback/EmptyListView";
import { HeaderBar } from "@/components/layout/HeaderBar";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { useColors } from "@/contexts/AppearanceContext";
import { ColumnContext } from "@/contexts/ColumnContext";
import { useWindowLayout } from "@/hooks/navigation/useWindowLayout";
import { splitIntoColumns } from "@/navigation/splitIntoColumns";
import { getText } from "@/utils/locale";

// What each screen lets the user pick for the empty column beside it.
const CHILD_KINDS = {
  Freezers: { kind: "freezer", icon: "fridge-industrial-outline" },
  Freezer: { kind: "rack", icon: "view-grid-outline" },
  Rack: { kind: "box", icon: "dots-grid" },
  Samples: { kind: "sample", icon: "test-tube" },
};
const DEFAULT_CHILD_KIND = { kind: "aliquot", icon: "test-tube" };

function getChildKind(parentRoutes, columnCount) {
  const parentName = parentRoutes[parentRoutes.length - 1]?.name;
  // With two columns a freezer's racks open over the freezers, and the second column is the box's.
  if (!parentName || (parentName === "Freezers" && columnCount === 2)) return CHILD_KINDS.Rack;
  return CHILD_KINDS[parentName] ?? DEFAULT_CHILD_KIND;
}

function EmptyColumn({ kind, icon }) {
  return (
    <ScreenFrame>
      <HeaderBar />
      <EmptyListView
        icon={icon}
        tone="neutral"
        title={getText(`workspace.${kind}.title`)}
        message={getText(`workspace.${kind}.message`)}
      />
    </ScreenFrame>
  );
}

/**
 * Shows one tab's stack as up to `columnLimit` native stacks side by side. The navigation state is
 * the same at every width, so a rotation or split-screen keeps the user's position.
 */
export function WorkspaceLayout({ state, descriptors, navigation, columnLimit }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isTabFocused = useIsFocused();
  const { hasRail, maxColumnCount } = useWindowLayout();
  const columnCount = Math.min(columnLimit, maxColumnCount);
  const columns = splitIntoColumns(state.routes, columnCount);
  const listWidthStyle = columnCount === 3 ? styles.narrowColumn : styles.wideColumn;

  function renderColumn({ name, routes }, index) {
    const isLast = index === columns.length - 1;
    return (
      <View
        key={name}
        style={[isLast ? styles.lastColumn : listWidthStyle, { borderColor: colors.divider }]}
      >
        {routes.length > 0 ? (
          <ColumnContext value={{ routes, columnCount, isTabFocused }}>
            <NativeStackView
              state={{ ...state, routes, index: routes.length - 1 }}
              descriptors={descriptors}
              navigation={navigation}
            />
          </ColumnContext>
        ) : (
          <EmptyColumn {...getChildKind(columns[index - 1].routes, columnCount)} />
        )}
      </View>
    );
  }

  const frame = { paddingBottom: hasRail ? insets.bottom : 0, backgroundColor: colors.surface };
  return <View style={[styles.workspace, frame]}>{columns.map(renderColumn)}</View>;
}

const styles = StyleSheet.create({
  workspace: { flex: 1, flexDirection: "row" },
  narrowColumn: { width: "27%", minWidth: 270, borderRightWidth: 1 },
  wideColumn: { width: "46%", maxWidth: 420, borderRightWidth: 1 },
  lastColumn: { flex: 1 },
});
