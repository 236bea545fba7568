import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

/** List rows inside a sheet's body. The negative margin cancels the rows' own padding. */
export function SheetRows({ children }) {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.md } });
