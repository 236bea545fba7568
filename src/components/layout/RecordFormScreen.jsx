import { StyleSheet } from "react-native";

import { AppButton } from "@/components/button/AppButton";
import { SurfaceCard } from "@/components/card/SurfaceCard";
import { FormScreenFrame } from "@/components/layout/FormScreenFrame";
import { SPACING } from "@/constants/theme";
import { useFeedback } from "@/hooks/actions/useFeedback";
import { useDiscardGuard } from "@/hooks/form/discardGuard";
import { getText } from "@/utils/locale";

export function FieldCard({ children }) {
  return <SurfaceCard style={styles.card}>{children}</SurfaceCard>;
}

/**
 * The form of one record, with its fields as `children`. `saveRecord(values)` resolves to the saved
 * record; the screen then closes, or leaves through `navigateAfterSave(record)`.
 */
export function RecordFormScreen({ form, saveRecord, navigateAfterSave, children, ...frameProps }) {
  const feedback = useFeedback();
  const leaveScreen = useDiscardGuard(form.isDirty);
  const submitForm = form.createSubmitHandler(async (values) => {
    const record = await saveRecord(values);
    feedback.signalSuccess(getText("common.saved"));
    leaveScreen(navigateAfterSave && (() => navigateAfterSave(record)));
  });
  return (
    <FormScreenFrame
      errorText={form.formError}
      buttons={<AppButton label={getText("common.save")} onPress={submitForm} />}
      {...frameProps}
    >
      <FieldCard>{children}</FieldCard>
    </FormScreenFrame>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: SPACING.lg } });
