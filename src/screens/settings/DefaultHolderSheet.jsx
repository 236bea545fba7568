import { FormTextField } from "@/components/input/TextField";
import { FormSheet } from "@/components/sheet/FormSheet";
import { useValidatedForm } from "@/hooks/form/useValidatedForm";
import { updateSettings, useSettingsStore } from "@/hooks/store/settingsStore";
import { getText } from "@/utils/locale";
import { holderFormSchema } from "@/validation/formSchemas";

export function DefaultHolderSheet() {
  const defaultHolder = useSettingsStore((settings) => settings.defaultHolder);
  const form = useValidatedForm(holderFormSchema, { holder: defaultHolder ?? "" });
  return (
    <FormSheet
      title={getText("settings.defaultHolder")}
      form={form}
      saveValues={({ holder }) => updateSettings({ defaultHolder: holder })}
    >
      <FormTextField
        form={form}
        name="holder"
        label={getText("field.holder")}
        hintText={getText("settings.defaultHolderHint")}
        autoCapitalize="words"
        autoFocus
      />
    </FormSheet>
  );
}
