import { useState } from "react";

import { BoxMap } from "@/components/boxMap/BoxMap";
import { AppButton } from "@/components/button/AppButton";
import { NoticeBanner } from "@/components/feedback/NoticeBanner";
import { QueryView } from "@/components/feedback/QueryView";
import { SampleField } from "@/components/input/SampleField";
import { VolumeFields } from "@/components/input/VolumeFields";
import { FormScreenFrame } from "@/components/layout/FormScreenFrame";
import { FieldCard } from "@/components/layout/RecordFormScreen";
import { BoxScannerLayout } from "@/components/scanner/BoxScannerLayout";
import { FullBoxBanner } from "@/components/storage/FullBoxBanner";
import { AppText } from "@/components/text/AppText";
import { useAliquotActions } from "@/hooks/actions/useAliquotActions";
import { useFeedback } from "@/hooks/actions/useFeedback";
import { useDiscardGuard } from "@/hooks/form/discardGuard";
import { useIntakePosition } from "@/hooks/form/useIntakePosition";
import { useValidatedForm } from "@/hooks/form/useValidatedForm";
import { useCreateAliquotInNextCell, useDeleteAliquots } from "@/hooks/queries/aliquotQueries";
import { useSample } from "@/hooks/queries/sampleQueries";
import { formatCellLabel } from "@/utils/cell";
import { formatAliquotTitle, formatVolume, joinDetails } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { fillFormSchema } from "@/validation/formSchemas";

function FillSetup({ position, onStart }) {
  const form = useValidatedForm(fillFormSchema, { sampleId: null, volume: "", volumeUnit: "µL" });
  useDiscardGuard(form.isDirty);
  return (
    <FormScreenFrame
      title={getText("fillBox.title")}
      subtitle={position.box?.name}
      buttons={
        <AppButton
          icon="barcode-scan"
          label={getText("fillBox.start")}
          onPress={form.createSubmitHandler(onStart)}
        />
      }
    >
      <FieldCard>
        <SampleField form={form} onChosen={() => form.setFocus("volume")} />
        <VolumeFields form={form} />
      </FieldCard>
      <NoticeBanner tone="primary" icon="information-outline" text={getText("fillBox.hint")} />
    </FormScreenFrame>
  );
}

function FillScanner({ navigation, position, fields }) {
  const feedback = useFeedback();
  const createAliquot = useCreateAliquotInNextCell();
  const deleteAliquots = useDeleteAliquots();
  const { offerToConsumeEmpty } = useAliquotActions();
  const sample = useSample(fields.sampleId).data;
  const [savedAliquots, setSavedAliquots] = useState([]);
  // Only the last scan can be undone, so a double tap never deletes two aliquots.
  const [lastAliquot, setLastAliquot] = useState(null);
  const { box, boxId, startCell, cells } = position;

  async function saveScan(barcode) {
    const aliquot = await createAliquot({ ...fields, boxId, startCell, barcode });
    setSavedAliquots((aliquots) => [...aliquots, aliquot]);
    setLastAliquot(aliquot);
    return {
      isAccepted: true,
      text: joinDetails(formatCellLabel(aliquot), formatAliquotTitle(aliquot)),
    };
  }

  function undoLastScan() {
    return deleteAliquots({ aliquotIds: [lastAliquot.id] }).then(() => {
      setSavedAliquots((aliquots) => aliquots.filter((aliquot) => aliquot !== lastAliquot));
      setLastAliquot((aliquot) => (aliquot === lastAliquot ? null : aliquot));
      feedback.signalSuccess(
        getText("fillBox.undone", { cellLabel: formatCellLabel(lastAliquot) }),
      );
    }, feedback.reportError);
  }

  // A prompt after each scan would need a touch between vials, so it comes once at the end.
  function finishFilling() {
    navigation.goBack();
    offerToConsumeEmpty(savedAliquots);
  }

  const undoLabel = lastAliquot
    ? getText("fillBox.undo", { cellLabel: formatCellLabel(lastAliquot) })
    : getText("common.undo");
  return (
    <BoxScannerLayout
      title={getText("fillBox.title")}
      subtitle={joinDetails(box?.name, getText("intake.added", { count: savedAliquots.length }))}
      onScan={saveScan}
      buttons={[
        <AppButton
          key="undo"
          variant="tonal"
          icon="undo"
          label={undoLabel}
          isDisabled={!lastAliquot}
          onPress={undoLastScan}
        />,
        <AppButton key="done" label={getText("common.done")} onPress={finishFilling} />,
      ]}
    >
      <QueryView query={position.boxQuery} placeholderHeights={[340]}>
        {() => (
          <>
            {cells.length === 0 ? (
              <FullBoxBanner box={box} onChangeBox={position.selectBox} />
            ) : (
              <AppText variant="title">
                {getText("fillBox.next", { cellLabel: formatCellLabel(cells[0]) })}
                <AppText color="mutedText">{` · ${joinDetails(sample?.name, formatVolume(fields))}`}</AppText>
              </AppText>
            )}
            <BoxMap box={box} target={cells} onPressCell={position.selectCell} />
          </>
        )}
      </QueryView>
    </BoxScannerLayout>
  );
}

/** Asks for the sample and volume once, then saves each new code into the next empty cell. */
export function FillBoxScreen({ navigation, route }) {
  const position = useIntakePosition({ boxId: route.params.boxId }, 1);
  const [fields, setFields] = useState(null);
  if (!fields) return <FillSetup position={position} onStart={setFields} />;
  return <FillScanner navigation={navigation} position={position} fields={fields} />;
}
