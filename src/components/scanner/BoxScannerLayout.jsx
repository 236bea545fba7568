import { StyleSheet } from "react-native";

import { ActionBar } from "@/components/layout/ActionBar";
import { ModalHeader } from "@/components/layout/ModalHeader";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { READABLE_WIDTH_STYLE, ScrollBody } from "@/components/layout/ScrollBody";
import { ScreenScanner } from "@/components/scanner/ScreenScanner";
import { SPACING } from "@/constants/theme";

/** The screen for working through one box: the scanner above, the box's map in `children` below. */
export function BoxScannerLayout({ title, subtitle, onScan, buttons, children }) {
  return (
    <ScreenFrame>
      <ModalHeader title={title} subtitle={subtitle} />
      <ScreenScanner onScan={onScan} style={styles.scanner} />
      <ScrollBody contentStyle={styles.content}>{children}</ScrollBody>
      <ActionBar>{buttons}</ActionBar>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scanner: { height: 244, maxHeight: "38%" },
  content: { ...READABLE_WIDTH_STYLE, gap: SPACING.sm },
});
