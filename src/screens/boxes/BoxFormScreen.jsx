import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { ChipGroup } from "@/components/chip/ChipGroup";
import { ChoiceChip } from "@/components/chip/ChoiceChip";
import { BarcodeField } from "@/components/input/BarcodeField";
import { CountInput } from "@/components/input/CountInput";
import { FormTextField } from "@/components/input/TextField";
import { RecordFormScreen } from "@/components/layout/RecordFormScreen";
import { MAX_BOX_DIMENSION } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useValidatedForm } from "@/hooks/form/useValidatedForm";
import { useCreateBox, useUpdateBox } from "@/hooks/queries/boxQueries";
import { formatSlotPath } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { boxFormSchema } from "@/validation/formSchemas";

const SIZE_PRESETS = [
  { rows: "9", cols: "9" },
  { rows: "10", cols: "10" },
  { rows: "8", cols: "12" },
  { rows: "5", cols: "5" },
];

function SizeFields({ form }) {
  const [rows, cols] = useWatch({ control: form.control, name: ["rows", "cols"] });

  function applyPreset(preset) {
    form.setField("rows", preset.rows);
    form.setField("cols", preset.cols);
  }

  return (
    <>
      <View style={styles.dimensions}>
        {["rows", "cols"].map((name) => (
          <CountInput
            key={name}
            form={form}
            name={name}
            label={getText(`field.${name}`)}
            max={MAX_BOX_DIMENSION}
            style={styles.dimension}
          />
        ))}
      </View>
      <ChipGroup>
        {SIZE_PRESETS.map((preset) => (
          <ChoiceChip
            key={preset.rows}
            label={getText("box.size", preset)}
            isSelected={preset.rows === rows && preset.cols === cols}
            onPress={() => applyPreset(preset)}
          />
        ))}
      </ChipGroup>
    </>
  );
}

/** Takes the `box` to edit, or the `rack` and `slotIndex` of a new one. */
export function BoxFormScreen({ route }) {
  const { box, rack, slotIndex } = route.params;
  const createBox = useCreateBox();
  const updateBox = useUpdateBox();
  const size = box ?? rack.boxes[0] ?? SIZE_PRESETS[0];
  const form = useValidatedForm(boxFormSchema, {
    name: box?.name ?? "",
    rows: String(size.rows),
    cols: String(size.cols),
    barcode: box?.barcode ?? "",
    boxType: box?.boxType ?? "",
  });
  return (
    <RecordFormScreen
      title={getText(box ? "boxForm.editTitle" : "boxForm.addTitle")}
      subtitle={formatSlotPath(
        box ?? { freezerName: rack.freezerName, rackName: rack.name, slotIndex },
      )}
      form={form}
      saveRecord={(values) =>
        box
          ? updateBox({ boxId: box.id, ...values })
          : createBox({ rackId: rack.id, slotIndex, ...values })
      }
    >
      <FormTextField form={form} name="name" label={getText("field.name")} autoFocus={!box} />
      <SizeFields form={form} />
      <BarcodeField form={form} />
      <FormTextField form={form} name="boxType" label={getText("field.boxType")} />
    </RecordFormScreen>
  );
}

const styles = StyleSheet.create({
  dimensions: { flexDirection: "row", gap: SPACING.sm },
  dimension: { flex: 1 },
});
