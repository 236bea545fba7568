import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { READABLE_WIDTH_STYLE } from "@/components/layout/ScrollBody";
import { ScreenScanner } from "@/components/scanner/ScreenScanner";
import { CAMERA_COLORS, RADII } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import { useIsScreenVisible } from "@/hooks/navigation/useColumn";
import { useScreenNavigation } from "@/hooks/navigation/useScreenNavigation";
import { useLookUpBarcode } from "@/hooks/queries/searchQueries";
import { useNow } from "@/hooks/store/clockStore";
import { addScanEntry, setScanMode, useScanListStore } from "@/hooks/store/scanListStore";
import { LookUpPanel } from "@/screens/scan/LookUpPanel";
import { ScanListPanel } from "@/screens/scan/ScanListPanel";
import { ScanModeSelector } from "@/screens/scan/ScanModeSelector";
import { getBarcodeKey } from "@/utils/barcode";
import { formatCellLabel } from "@/utils/cell";
import { joinDetails } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { describeScanRefusal } from "@/utils/scanText";

const OWNER_SCREENS = { aliquot: "Aliquot", sample: "Sample", box: "Box" };

export function ScanScreen({ navigation }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const isVisible = useIsScreenVisible();
  const { openScreen } = useScreenNavigation();
  const lookUpBarcode = useLookUpBarcode();
  const mode = useScanListStore((state) => state.mode);
  const [unknownCode, setUnknownCode] = useState(null);

  function openOwner({ kind, id }) {
    setUnknownCode(null);
    openScreen(OWNER_SCREENS[kind], { [`${kind}Id`]: id });
  }

  function createAliquot() {
    setUnknownCode(null);
    navigation.navigate("Intake", { barcode: unknownCode.barcode });
  }

  function showLookUpResult({ barcode, owner, nearMatch }) {
    // An earlier code of the same frame has opened its record, or the user has left.
    if (!navigation.isFocused()) return null;
    if (owner) openOwner(owner);
    else setUnknownCode({ barcode, nearMatch });
    return { isAccepted: Boolean(owner), text: owner?.name ?? getText("scan.unknownCode") };
  }

  function addToList({ barcode, owner }) {
    const aliquot = owner?.kind === "aliquot" ? owner.record : null;
    const title = owner?.name ?? barcode;
    const ownerKind = owner?.kind;
    addScanEntry(mode, { key: getBarcodeKey(barcode), title, ownerKind, aliquotId: aliquot?.id });
    const refusal = describeScanRefusal(mode, { ownerKind, aliquot }, now);
    return { isAccepted: !refusal, text: joinDetails(refusal ?? formatCellLabel(aliquot), title) };
  }

  async function handleScan(text) {
    const result = await lookUpBarcode(text);
    return mode === "lookUp" ? showLookUpResult(result) : addToList(result);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isVisible && <StatusBar style="light" />}
      <ScreenScanner mode={mode} onScan={handleScan} topInset={insets.top} style={styles.scanner}>
        <ScanModeSelector mode={mode} onChange={setScanMode} />
      </ScreenScanner>
      <View
        style={[
          styles.panel,
          mode === "lookUp" ? styles.lookUpPanel : styles.listPanel,
          { backgroundColor: colors.surface },
        ]}
      >
        {mode === "lookUp" ? (
          <LookUpPanel unknownCode={unknownCode} onOpen={openOwner} onCreate={createAliquot} />
        ) : (
          <ScanListPanel key={mode} mode={mode} />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: CAMERA_COLORS.background },
  scanner: { flex: 1 },
  panel: {
    ...READABLE_WIDTH_STYLE,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: "hidden",
  },
  lookUpPanel: { maxHeight: "44%" },
  // A fixed height keeps the reticle still while the list grows.
  listPanel: { height: "44%" },
});
