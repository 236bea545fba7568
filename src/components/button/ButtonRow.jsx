import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

/** Buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.item}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  item: { flexGrow: 1, minWidth: "36%", maxWidth: "100%" },
});
