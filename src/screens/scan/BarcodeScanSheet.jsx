import { useRef } from "react";
import { StyleSheet } from "react-native";

import { Scanner } from "@/components/scanner/Scanner";
import { SheetFrame } from "@/components/sheet/SheetFrame";
import { useSheet } from "@/contexts/SheetContext";
import { normalizeBarcode } from "@/utils/barcode";
import { getText } from "@/utils/locale";

/** Reads one code for a barcode field. */
export function BarcodeScanSheet({ onScan }) {
  const { closeSheet, isTopmost } = useSheet();
  const hasScannedRef = useRef(false);

  async function handleScan(text) {
    // One camera frame can hold several codes.
    if (hasScannedRef.current) return null;
    hasScannedRef.current = true;
    const barcode = normalizeBarcode(text);
    onScan(barcode);
    closeSheet();
    return { isAccepted: true, text: barcode };
  }

  return (
    <SheetFrame isFullHeight title={getText("scanner.scanBarcode")}>
      <Scanner isActive={isTopmost} onScan={handleScan} style={styles.scanner} />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ scanner: { flex: 1 } });
