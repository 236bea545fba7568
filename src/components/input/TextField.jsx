import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";

import { IconAction } from "@/components/button/IconAction";
import { FieldMessage } from "@/components/input/FieldMessage";
import { SheetAwareInput } from "@/components/input/SheetAwareInput";
import { FIELD_OUTLINE_OFFSET, FONTS, RADII, SIZES, SPACING } from "@/constants/theme";

function renderInput(props) {
  return <SheetAwareInput {...props} />;
}

/**
 * An outlined input. `action` is an optional `{ icon, label, onPress }` at its end. With
 * `hasExternalMessage`, the parent shows the error, where it has more room.
 */
export function TextField({
  label,
  errorText,
  hintText,
  hasExternalMessage = false,
  isCode,
  action,
  style,
  ...inputProps
}) {
  return (
    <View style={style}>
      <View>
        <TextInput
          mode="outlined"
          label={label}
          aria-label={label}
          accessibilityHint={errorText ?? hintText}
          error={Boolean(errorText)}
          render={renderInput}
          outlineStyle={styles.outline}
          style={inputProps.multiline && styles.multiline}
          contentStyle={[isCode && styles.code, action && styles.beforeAction]}
          {...(isCode && { autoCapitalize: "none" })}
          {...inputProps}
        />
        {action && (
          <View style={styles.action}>
            <IconAction color="primary" {...action} />
          </View>
        )}
      </View>
      {!hasExternalMessage && <FieldMessage errorText={errorText} hintText={hintText} />}
    </View>
  );
}

/** A TextField bound to the field `name` of a `useValidatedForm` form. */
export function FormTextField({ form, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorText={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADII.input },
  multiline: { minHeight: 96 },
  code: { fontFamily: FONTS.mono },
  beforeAction: { paddingRight: SIZES.touchTarget + SPACING.sm },
  action: {
    position: "absolute",
    top: FIELD_OUTLINE_OFFSET,
    bottom: 0,
    right: SPACING.xs,
    justifyContent: "center",
  },
});
