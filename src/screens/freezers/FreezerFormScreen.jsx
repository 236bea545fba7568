import { useWatch } from "react-hook-form";
import { Platform } from "react-native";

import { ChipGroup } from "@/components/chip/ChipGroup";
import { ChoiceChip } from "@/components/chip/ChoiceChip";
import { FormTextField } from "@/components/input/TextField";
import { RecordFormScreen } from "@/components/layout/RecordFormScreen";
import { useValidatedForm } from "@/hooks/form/useValidatedForm";
import { useCreateFreezer, useUpdateFreezer } from "@/hooks/queries/freezerQueries";
import { formatTemperature } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { formatTemperatureNumber } from "@/utils/temperature";
import { freezerFormSchema } from "@/validation/formSchemas";

const TEMPERATURE_PRESETS = [4, -20, -80, -150, -196];
// The iOS number pad has no minus sign.
const SIGNED_NUMBER_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

export function FreezerFormScreen({ route }) {
  const freezer = route.params?.freezer;
  const createFreezer = useCreateFreezer();
  const updateFreezer = useUpdateFreezer();
  const form = useValidatedForm(freezerFormSchema, {
    name: freezer?.name ?? "",
    location: freezer?.location ?? "",
    tempC: formatTemperatureNumber(freezer?.tempC ?? null),
    notes: freezer?.notes ?? "",
  });
  const temperatureText = useWatch({ control: form.control, name: "tempC" });

  return (
    <RecordFormScreen
      title={getText(freezer ? "freezerForm.editTitle" : "freezerForm.addTitle")}
      form={form}
      saveRecord={(values) =>
        freezer ? updateFreezer({ freezerId: freezer.id, ...values }) : createFreezer(values)
      }
    >
      <FormTextField form={form} name="name" label={getText("field.name")} autoFocus={!freezer} />
      <FormTextField form={form} name="location" label={getText("field.location")} />
      <FormTextField
        form={form}
        name="tempC"
        label={getText("field.temperature")}
        keyboardType={SIGNED_NUMBER_KEYBOARD}
      />
      <ChipGroup>
        {TEMPERATURE_PRESETS.map((tempC) => (
          <ChoiceChip
            key={tempC}
            label={formatTemperatureNumber(tempC)}
            accessibilityLabel={formatTemperature(tempC)}
            isSelected={temperatureText.replace("-", "−") === formatTemperatureNumber(tempC)}
            onPress={() => form.setField("tempC", formatTemperatureNumber(tempC))}
          />
        ))}
      </ChipGroup>
      <FormTextField form={form} name="notes" label={getText("field.notes")} multiline />
    </RecordFormScreen>
  );
}
