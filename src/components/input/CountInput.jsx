import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { IconAction } from "@/components/button/IconAction";
import { OutlinedFrame } from "@/components/input/OutlinedFrame";
import { SheetAwareInput } from "@/components/input/SheetAwareInput";
import { FONTS } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import { getText } from "@/utils/locale";
import { parseCount } from "@/validation/formSchemas";

/** A whole number from 1 to `max`, typed or stepped. The form holds it as text. */
export function CountInput({ form, name, label, max, style }) {
  const colors = useColors();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const count = parseCount(value);
  const setCount = (nextCount) => onChange(String(Math.max(1, Math.min(max, nextCount))));
  return (
    <OutlinedFrame label={label} errorText={fieldState.error?.message} style={style}>
      <IconAction
        icon="minus"
        color="primary"
        label={getText("common.decrease", { label })}
        isDisabled={count <= 1}
        onPress={() => setCount(count - 1)}
      />
      <SheetAwareInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        keyboardType="number-pad"
        selectTextOnFocus
        style={[styles.input, { color: colors.text }]}
      />
      <IconAction
        icon="plus"
        color="primary"
        label={getText("common.increase", { label })}
        isDisabled={count >= max}
        onPress={() => setCount(count + 1)}
      />
    </OutlinedFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: 0,
    textAlign: "center",
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});
