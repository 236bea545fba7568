import { useState } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { BoxMap } from "@/components/boxMap/BoxMap";
import { AppButton } from "@/components/button/AppButton";
import { QueryView } from "@/components/feedback/QueryView";
import { BarcodeField } from "@/components/input/BarcodeField";
import { CountInput } from "@/components/input/CountInput";
import { SampleField } from "@/components/input/SampleField";
import { VolumeFields } from "@/components/input/VolumeFields";
import { FormScreenFrame } from "@/components/layout/FormScreenFrame";
import { FieldCard } from "@/components/layout/RecordFormScreen";
import { FullBoxBanner } from "@/components/storage/FullBoxBanner";
import { SectionLabel } from "@/components/text/SectionLabel";
import { RuleError } from "@/errors/RuleError";
import { useAliquotActions } from "@/hooks/actions/useAliquotActions";
import { useFeedback } from "@/hooks/actions/useFeedback";
import { useDiscardGuard } from "@/hooks/form/discardGuard";
import { useIntakePosition } from "@/hooks/form/useIntakePosition";
import { useValidatedForm } from "@/hooks/form/useValidatedForm";
import { useCreateAliquots } from "@/hooks/queries/aliquotQueries";
import { openSheet } from "@/hooks/store/overlayStore";
import { addRecentBox } from "@/hooks/store/settingsStore";
import { describeAliquots, formatCellRange, joinDetails } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { countFreeCells } from "@/utils/occupancy";
import { intakeFormSchema, parseCount } from "@/validation/formSchemas";

// A save can finish between the two taps of a double tap, and the form stays valid for the second.
const DOUBLE_TAP_GUARD_MS = 400;

function PositionSection({ position, count }) {
  const { box, cells } = position;
  const openPicker = () =>
    openSheet("position", {
      title: getText("field.position"),
      count,
      onConfirm: (chosenBox, chosenCells) => position.selectBox(chosenBox.id, chosenCells[0]),
    });
  return (
    <View>
      <SectionLabel text={getText("intake.position", { cells: formatCellRange(cells) })}>
        <AppButton
          variant="text"
          isCompact
          label={getText("position.changeBox")}
          onPress={openPicker}
        />
      </SectionLabel>
      <QueryView query={position.boxQuery} placeholderHeights={[340]}>
        {() => <BoxMap box={box} target={cells} onPressCell={position.selectCell} />}
      </QueryView>
    </View>
  );
}

export function IntakeForm({ boxId, cell, sampleId = null, barcode = "" }) {
  const feedback = useFeedback();
  const createAliquots = useCreateAliquots();
  const { offerToConsumeEmpty } = useAliquotActions();
  const [addedCount, setAddedCount] = useState(0);
  const form = useValidatedForm(intakeFormSchema, {
    sampleId,
    volume: "",
    volumeUnit: "µL",
    count: "1",
    barcode,
  });
  const leaveScreen = useDiscardGuard(form.isDirty);
  const count = Math.max(1, parseCount(useWatch({ control: form.control, name: "count" })));
  const position = useIntakePosition({ boxId, startCell: cell }, count);
  const { box, cells } = position;
  const canSave = cells.length > 0;

  async function saveAliquots(values) {
    if (cells.length < values.count) {
      throw new RuleError(
        "NOT_ENOUGH_CELLS",
        `count ${values.count} exceeds ${cells.length} cells`,
        {
          field: "count",
          count: cells.length,
        },
      );
    }
    const aliquots = await createAliquots({ ...values, boxId: box.id, cells });
    addRecentBox(box.id);
    offerToConsumeEmpty(aliquots);
    return getText("intake.done", {
      subject: describeAliquots(aliquots),
      cells: formatCellRange(cells),
    });
  }

  const saveAndClose = form.createSubmitHandler(async (values) => {
    feedback.reportSuccess(await saveAliquots(values));
    leaveScreen();
  });

  const saveAndContinue = form.createSubmitHandler(async (values) => {
    feedback.signalSuccess(await saveAliquots(values));
    setAddedCount(addedCount + values.count);
    form.reset({ ...form.getValues(), count: "1", barcode: "" });
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_GUARD_MS));
  });

  return (
    <FormScreenFrame
      title={getText("intake.title")}
      subtitle={joinDetails(
        box?.name,
        addedCount > 0 && getText("intake.added", { count: addedCount }),
      )}
      errorText={form.formError}
      buttons={[
        <AppButton
          key="save"
          variant="tonal"
          label={getText("common.save")}
          isDisabled={!canSave}
          onPress={saveAndClose}
        />,
        <AppButton
          key="next"
          icon="arrow-right"
          label={getText("intake.saveAndNext")}
          isDisabled={!canSave}
          onPress={saveAndContinue}
        />,
      ]}
    >
      {box && !canSave && <FullBoxBanner box={box} onChangeBox={position.selectBox} />}
      <FieldCard>
        <SampleField form={form} />
        <VolumeFields form={form}>
          <CountInput
            form={form}
            name="count"
            label={getText("field.count")}
            max={box ? countFreeCells(box) : 1}
            style={styles.count}
          />
        </VolumeFields>
        <BarcodeField form={form} />
      </FieldCard>
      <PositionSection position={position} count={count} />
    </FormScreenFrame>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1, flexBasis: 120 } });
