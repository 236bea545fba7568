import { Pressable, StyleSheet, Text, TextInput, View } from "react-native";

export function PanelSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

export function PanelText({ children }) {
  return <Text style={[styles.text, styles.line]}>{children}</Text>;
}

/** With `isOn` defined, the button is a switch. */
export function PanelButton({ label, isOn, onPress }) {
  return (
    <Pressable
      role={isOn === undefined ? "button" : "switch"}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.button, isOn && styles.activeButton]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

export function PanelInput({ label, ...props }) {
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor="#B6BEC4"
      autoCapitalize="none"
      style={[styles.button, styles.text, styles.line]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { color: "#F5BD5B", fontSize: 12, fontWeight: "700" },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  text: { color: "#FFFFFF", fontSize: 13 },
  line: { width: "100%" },
  button: { padding: 9, borderRadius: 6, backgroundColor: "#3A4248" },
  activeButton: { backgroundColor: "#0A7499" },
});
