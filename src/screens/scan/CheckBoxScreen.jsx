import { useState } from "react";

import { BoxMap } from "@/components/boxMap/BoxMap";
import { AppButton } from "@/components/button/AppButton";
import { RecordLoader } from "@/components/layout/RecordLoader";
import { BoxScannerLayout } from "@/components/scanner/BoxScannerLayout";
import { AppText } from "@/components/text/AppText";
import { useDiscardGuard } from "@/hooks/form/discardGuard";
import { useAliquotsByIds } from "@/hooks/queries/aliquotQueries";
import { useBox } from "@/hooks/queries/boxQueries";
import { useLookUpBarcode } from "@/hooks/queries/searchQueries";
import { BoxCheckSummary } from "@/screens/scan/BoxCheckSummary";
import { getBarcodeKey } from "@/utils/barcode";
import { buildBoxCheckRows, classifyPresentAliquot } from "@/utils/boxCheck";
import { formatCellLabel } from "@/utils/cell";
import { joinDetails } from "@/utils/displayText";
import { getText } from "@/utils/locale";

function BoxCheck({ box }) {
  const lookUpBarcode = useLookUpBarcode();
  const [presentIds, setPresentIds] = useState([]);
  const [unknownBarcodes, setUnknownBarcodes] = useState([]);
  const [isReviewing, setIsReviewing] = useState(false);
  const leaveScreen = useDiscardGuard(presentIds.length + unknownBarcodes.length > 0);

  const presentAliquots = useAliquotsByIds(presentIds).data ?? [];
  const rows = buildBoxCheckRows(box, { presentAliquots, unknownBarcodes });
  const foundAliquots = rows.filter((row) => row.category === "found").map((row) => row.aliquot);
  const presentOutAliquots = presentAliquots.filter(
    (aliquot) => aliquot.status === "out" && aliquot.boxId === box.id,
  );
  const expectedCount = box.occupiedCount - box.outCount;
  const progress = getText("checkBox.progress", {
    foundCount: foundAliquots.length,
    expectedCount,
  });

  async function recordScan(text) {
    const { barcode, owner } = await lookUpBarcode(text);
    if (!owner) {
      const isOtherCode = (other) => getBarcodeKey(other) !== getBarcodeKey(barcode);
      setUnknownBarcodes((barcodes) => [...barcodes.filter(isOtherCode), barcode]);
      return { isAccepted: false, text: joinDetails(getText("scan.unknownCode"), barcode) };
    }
    if (owner.kind !== "aliquot") {
      return {
        isAccepted: false,
        text: joinDetails(getText(`scan.notAVial.${owner.kind}`), owner.name),
      };
    }
    setPresentIds((ids) => (ids.includes(owner.id) ? ids : [...ids, owner.id]));
    const category = classifyPresentAliquot(owner.record, box.id);
    const isAccepted = category === "found";
    const finding = isAccepted ? formatCellLabel(owner.record) : getText(`checkBox.${category}`);
    return { isAccepted, text: joinDetails(finding, owner.name) };
  }

  function toggleCell(_, aliquot) {
    if (!aliquot) return;
    const otherIds = presentIds.filter((id) => id !== aliquot.id);
    setPresentIds(presentIds.includes(aliquot.id) ? otherIds : [...otherIds, aliquot.id]);
  }

  if (isReviewing) {
    return (
      <BoxCheckSummary
        box={box}
        rows={rows}
        progress={progress}
        onResume={() => setIsReviewing(false)}
        onDone={() => leaveScreen()}
      />
    );
  }
  return (
    <BoxScannerLayout
      title={getText("checkBox.title")}
      subtitle={box.name}
      onScan={recordScan}
      buttons={
        <AppButton
          icon="clipboard-check-outline"
          label={getText("checkBox.review")}
          onPress={() => setIsReviewing(true)}
        />
      }
    >
      <AppText variant="title">
        {progress}
        <AppText color="mutedText">{` · ${getText("checkBox.tapHint")}`}</AppText>
      </AppText>
      <BoxMap
        box={box}
        verified={[...foundAliquots, ...presentOutAliquots]}
        onPressCell={toggleCell}
      />
    </BoxScannerLayout>
  );
}

/** Ticks off what is physically in a box. It changes no record by itself. */
export function CheckBoxScreen({ route }) {
  return (
    <RecordLoader title={getText("checkBox.title")} query={useBox(route.params.boxId)}>
      {(box) => <BoxCheck box={box} />}
    </RecordLoader>
  );
}
